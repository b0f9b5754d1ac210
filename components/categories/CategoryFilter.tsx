import { useRef } from 'react';
import type { ScrollView } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { useAppSelector } from '@/hooks/store';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { selectCategories } from '@/lib/store/selectors';

import { CategoryOptions } from './CategoryOptions';

type Props = {
  name: string;
  selectedId: string | null;
  inset?: number;
  onSelect: (id: string | null) => void;
};

// Leaves a glimpse of the chip before, so that it is clear the strip has scrolled.
const LEAD_IN = 56;

/** All categories or one, hidden ones included. A choice made from another screen is scrolled to. */
export function CategoryFilter({ name, selectedId, inset, onSelect }: Props) {
  const { t } = useTranslation();
  const categories = useAppSelector(selectCategories);
  const strip = useRef<ScrollView>(null);
  const reveal = ({ x }: { x: number }) =>
    strip.current?.scrollTo({ x: Math.max(x - LEAD_IN, 0), animated: false });

  return (
    <ChipRow ref={strip} inset={inset}>
      <Chip
        testID={`${name}-all`}
        label={t('categories.all')}
        selected={selectedId === null}
        onPress={() => onSelect(null)}
      />
      <CategoryOptions
        name={name}
        categories={categories}
        selectedId={selectedId}
        onSelect={onSelect}
        onReveal={reveal}
      />
    </ChipRow>
  );
}
