import { useState } from 'react';
import { View } from 'react-native';

import { HeroAmount } from '@/components/ui/HeroAmount';
import { layout } from '@/components/ui/layout';
import { StatRow } from '@/components/ui/StatRow';
import { useAppSelector } from '@/hooks/store';
import { formatYen } from '@/lib/domain/money';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { selectTotals } from '@/lib/store/selectors';

import { CountUp } from './CountUp';

const PERIODS = ['today', 'week', 'month'] as const;

export function Totals() {
  const { t } = useTranslation();
  const totals = useAppSelector(selectTotals);
  // The total that is settled on screen. While the real one is higher, the figure counts up to it.
  const [settled, setSettled] = useState(totals.all);
  if (totals.all < settled) setSettled(totals.all);

  return (
    <View style={layout.stack}>
      <HeroAmount
        caption={t('home.all')}
        figure={formatYen(totals.all)}
        testID="total-all"
        cover={
          totals.all > settled && <CountUp from={settled} to={totals.all} onDone={setSettled} />
        }
      />
      <StatRow
        parts={PERIODS.map((period) => ({
          label: t(`home.${period}`),
          figure: formatYen(totals[period]),
          testID: `total-${period}`,
        }))}
      />
    </View>
  );
}
