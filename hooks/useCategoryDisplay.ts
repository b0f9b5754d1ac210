import type { TFunction } from 'i18next';

import { GENERIC_ICON, type IconKey } from '@/lib/domain/appearance';
import { displayedIcon, displayNames } from '@/lib/domain/categories';
import { memoByIdentity, memoLast } from '@/lib/domain/memo';
import type { Category } from '@/lib/domain/model';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { selectCategories, selectIsPro } from '@/lib/store/selectors';
import { categoryColor } from '@/lib/theme/palette';
import { usePalette } from '@/lib/theme/usePalette';

import { useAppSelector } from './store';

export type CategoryDisplay = { name: string; icon: IconKey; color: string; hidden: boolean };

// Shared by every row of a list.
const namesOf = memoByIdentity((categories: Category[]) =>
  memoLast((t: TFunction) =>
    displayNames(categories, (id) => t(`builtIn.${id}`), t('categories.unnamed')),
  ),
);

/** For a category that is no longer in the list. */
export const deletedCategoryName = (category: Category, t: TFunction): string =>
  namesOf([category])(t).get(category.id) ?? '';

/** How each category is shown in this language, mode and tier. */
export function useCategoryDisplay(): (id: string) => CategoryDisplay {
  const { t } = useTranslation();
  const { dark, muted } = usePalette();
  const categories = useAppSelector(selectCategories);
  const isPro = useAppSelector(selectIsPro);

  return (id) => {
    const category = categories.find((each) => each.id === id);
    if (!category) return { name: '', icon: GENERIC_ICON, color: muted, hidden: false };
    return {
      name: namesOf(categories)(t).get(id) ?? '',
      icon: displayedIcon(category, isPro),
      color: categoryColor(category.colorKey, dark),
      hidden: category.hidden,
    };
  };
}
