import { useState } from 'react';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { useOneTapRecord } from '@/components/record/useOneTapRecord';
import { Chip } from '@/components/ui/Chip';
import { layout } from '@/components/ui/layout';
import { Section } from '@/components/ui/Section';
import { useAppSelector } from '@/hooks/store';
import { usualAmounts } from '@/lib/domain/habits';
import { keepPlaces } from '@/lib/domain/lists';
import { formatYen } from '@/lib/domain/money';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { selectToday, selectUserData } from '@/lib/store/selectors';

/** A category's favourites, then its usual amounts, each saved in one tap. */
export function QuickAmounts({ categoryId }: { categoryId: string }) {
  const { t } = useTranslation();
  const { record, dialog } = useOneTapRecord();
  const { ledger, favorites } = useAppSelector(selectUserData);
  const today = useAppSelector(selectToday);
  const pinned = favorites.filter((favorite) => favorite.categoryId === categoryId);
  const usual = usualAmounts(ledger, today, categoryId).filter(
    (yen) => !pinned.some(({ amountYen, note }) => amountYen === yen && !note),
  );

  // They follow the records, but each holds its place, so that none moves under a finger.
  const [places, setPlaces] = useState(usual);
  const amounts = keepPlaces(places, usual);
  if (!shallowEqual(amounts, places)) setPlaces(amounts);
  if (pinned.length + amounts.length === 0) return null;

  return (
    <Section title={t('breakdown.usual')}>
      <View style={layout.wrap}>
        {pinned.map((favorite) => (
          <Chip
            key={favorite.id}
            testID="category-favorite"
            icon="pin"
            label={[formatYen(favorite.amountYen), favorite.note].filter(Boolean).join(' ')}
            onPress={() => record(favorite)}
          />
        ))}
        {amounts.map((amountYen) => (
          <Chip
            key={amountYen}
            testID="category-usual"
            icon="plus"
            label={formatYen(amountYen)}
            onPress={() => record({ amountYen, categoryId, note: null })}
          />
        ))}
      </View>
      {dialog}
    </Section>
  );
}
