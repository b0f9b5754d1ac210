import { useState } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { layout } from '@/components/ui/layout';
import { Section } from '@/components/ui/Section';
import { useAppSelector } from '@/hooks/store';
import { useOneTapRecord } from '@/hooks/useOneTapRecord';
import { usualAmounts } from '@/lib/domain/habits';
import { formatYen } from '@/lib/domain/money';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { selectLedger, selectToday } from '@/lib/store/selectors';

export function QuickAmounts({ categoryId }: { categoryId: string }) {
  const { t } = useTranslation();
  const record = useOneTapRecord();
  const ledger = useAppSelector(selectLedger);
  const today = useAppSelector(selectToday);
  // Read once, so that a tap does not reorder the chips.
  const [amounts] = useState(() => usualAmounts(ledger, today, categoryId));
  if (amounts.length === 0) return null;
  return (
    <Section title={t('breakdown.usual')}>
      <View style={layout.wrap}>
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
    </Section>
  );
}
