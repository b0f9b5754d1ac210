import { useState } from 'react';
import type { LayoutRectangle } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { useCategoryLooks } from '@/hooks/useCategoryLooks';
import type { Category } from '@/lib/domain/model';

type Props = {
  /** Each chip's test id is `<name>-<category id>`. */
  name: string;
  categories: Category[];
  chosenId: string | null;
  onChoose: (id: string) => void;
  /** Reports where the chosen chip is, unless it was tapped and so is in view already. */
  onReveal?: (place: LayoutRectangle) => void;
};

/** A chip for each category, for the caller to lay out. */
export function CategoryChoices({ name, categories, chosenId, onChoose, onReveal }: Props) {
  const lookOf = useCategoryLooks();
  const [tappedId, setTappedId] = useState<string | null>(null);
  return categories.map(({ id }) => {
    const look = lookOf(id);
    const reveals = id === chosenId && id !== tappedId;
    return (
      <Chip
        // Layout is reported on mounting, so a new key gets the one measurement that is needed.
        key={`${id} ${reveals}`}
        testID={`${name}-${id}`}
        label={look.name}
        icon={look.icon}
        iconColor={look.color}
        chosen={id === chosenId}
        onLayout={reveals ? ({ nativeEvent }) => onReveal?.(nativeEvent.layout) : undefined}
        onPress={() => {
          if (id !== chosenId) setTappedId(id);
          onChoose(id);
        }}
      />
    );
  });
}
