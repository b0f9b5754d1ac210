import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { ChipStrip } from '@/components/ui/ChipStrip';
import { useSelect } from '@/hooks/useStore';
import { selectCategories } from '@/lib/store/selectors';

import { CategoryChoices } from './CategoryChoices';

type Props = {
  name: string;
  chosenId: string | null;
  inset?: number;
  onChoose: (id: string | null) => void;
};

// Leaves a glimpse of the chip before, so that it is clear the strip has scrolled.
const LEAD_IN = 56;

/** All categories or one, hidden ones included. A choice made from another screen is scrolled to. */
export function CategoryFilter({ name, chosenId, inset, onChoose }: Props) {
  const { t } = useTranslation();
  const categories = useSelect(selectCategories);
  const strip = useRef<ScrollView>(null);
  const lefts = useRef(new Map<string | null, number>());
  const reveal = () =>
    strip.current?.scrollTo({ x: Math.max((lefts.current.get(chosenId) ?? 0) - LEAD_IN, 0) });
  useEffect(reveal, [chosenId]);

  return (
    <ChipStrip ref={strip} inset={inset}>
      <Chip
        testID={`${name}-all`}
        label={t('categories.all')}
        chosen={chosenId === null}
        onPress={() => onChoose(null)}
      />
      <CategoryChoices
        name={name}
        categories={categories}
        chosenId={chosenId}
        onChoose={onChoose}
        onChipLayout={(id) =>
          ({ nativeEvent }) => {
            lefts.current.set(id, nativeEvent.layout.x);
            if (id === chosenId) reveal();
          }}
      />
    </ChipStrip>
  );
}
