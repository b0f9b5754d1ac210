import { useState } from 'react';
import type { LayoutRectangle } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { useCategoryDisplay } from '@/hooks/useCategoryDisplay';
import type { Category } from '@/lib/domain/model';
import { useTranslation } from '@/lib/i18n/useTranslation';

type Props = {
  /** Each chip's test id is `<name>-<category id>`. */
  name: string;
  categories: Category[];
  selectedId: string | null;
  onSelect: (id: string) => void;
  /** Reports where the chip is that was selected from the start. */
  onReveal?: (place: LayoutRectangle) => void;
};

/** A chip for each category, for the caller to lay out. */
export function CategoryOptions({ name, categories, selectedId, onSelect, onReveal }: Props) {
  const { t } = useTranslation();
  const getCategoryDisplay = useCategoryDisplay();
  const [initialId] = useState(selectedId);

  return categories.map(({ id, hidden }) => {
    const { name: label, icon, color } = getCategoryDisplay(id);
    return (
      <Chip
        key={id}
        testID={`${name}-${id}`}
        label={hidden ? t('categories.hiddenName', { name: label }) : label}
        icon={icon}
        iconColor={color}
        selected={id === selectedId}
        onLayout={
          id === initialId ? ({ nativeEvent }) => onReveal?.(nativeEvent.layout) : undefined
        }
        onPress={() => onSelect(id)}
      />
    );
  });
}
