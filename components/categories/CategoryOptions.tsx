import { useState } from 'react';
import type { LayoutRectangle } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { useCategoryDisplay } from '@/hooks/useCategoryDisplay';
import type { Category } from '@/lib/domain/model';

type Props = {
  /** Each chip's test id is `<name>-<category id>`. */
  name: string;
  categories: Category[];
  selectedId: string | null;
  onSelect: (id: string) => void;
  /** Reports where the chosen chip is, unless it was tapped and so is in view already. */
  onReveal?: (place: LayoutRectangle) => void;
};

/** A chip for each category, for the caller to lay out. */
export function CategoryOptions({ name, categories, selectedId, onSelect, onReveal }: Props) {
  const getCategoryDisplay = useCategoryDisplay();
  const [tappedId, setTappedId] = useState<string | null>(null);
  return categories.map(({ id }) => {
    const look = getCategoryDisplay(id);
    const reveals = id === selectedId && id !== tappedId;
    return (
      <Chip
        // Layout is reported on mounting, so a new key gets the one measurement that is needed.
        key={`${id} ${reveals}`}
        testID={`${name}-${id}`}
        label={look.name}
        icon={look.icon}
        iconColor={look.color}
        selected={id === selectedId}
        onLayout={reveals ? ({ nativeEvent }) => onReveal?.(nativeEvent.layout) : undefined}
        onPress={() => {
          if (id !== selectedId) setTappedId(id);
          onSelect(id);
        }}
      />
    );
  });
}
