import { useRef } from 'react';
import type { ScrollView } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { ChipStrip } from '@/components/ui/ChipStrip';
import { useSelect } from '@/hooks/useStore';
import { useWords } from '@/lib/i18n/useWords';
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
  const { t } = useWords();
  const categories = useSelect(selectCategories);
  const strip = useRef<ScrollView>(null);
  const reveal = ({ x }: { x: number }) =>
    strip.current?.scrollTo({ x: Math.max(x - LEAD_IN, 0), animated: false });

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
        onReveal={reveal}
      />
    </ChipStrip>
  );
}
