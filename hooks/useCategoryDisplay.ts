import type { TFunction } from 'i18next';

import { GENERIC_ICON, type IconKey } from '@/lib/domain/appearance';
import { displayedIcon, translatableId } from '@/lib/domain/categories';
import type { Category } from '@/lib/domain/model';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { selectCategories, selectIsPro } from '@/lib/store/selectors';
import { categoryColor } from '@/lib/theme/palette';
import { usePalette } from '@/lib/theme/usePalette';

import { useAppSelector } from './store';

type CategoryDisplay = { name: string; icon: IconKey; color: string };

export function categoryName(category: Category, t: TFunction): string {
  const builtIn = translatableId(category);
  return builtIn ? t(`builtIn.${builtIn}`) : category.name;
}

/** How each category is shown in this language, mode and tier. */
export function useCategoryDisplay(): (id: string) => CategoryDisplay {
  const { t } = useTranslation();
  const { dark, muted } = usePalette();
  const categories = useAppSelector(selectCategories);
  const isPro = useAppSelector(selectIsPro);
  return (id) => {
    const category = categories.find((each) => each.id === id);
    if (!category) return { name: '', icon: GENERIC_ICON, color: muted };
    return {
      name: categoryName(category, t),
      icon: displayedIcon(category, isPro),
      color: categoryColor(category.colorKey, dark),
    };
  };
}
