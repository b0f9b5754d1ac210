import { View } from 'react-native';

import { Hero } from '@/components/ui/Hero';
import { layout } from '@/components/ui/layout';
import { SplitFigures } from '@/components/ui/SplitFigures';
import { useSelect } from '@/hooks/useStore';
import { formatYen } from '@/lib/domain/money';
import { useWords } from '@/lib/i18n/useWords';
import { selectTotals } from '@/lib/store/selectors';

const PERIODS = ['today', 'week', 'month'] as const;

export function Totals() {
  const { t } = useWords();
  const totals = useSelect(selectTotals);
  return (
    <View style={layout.stack}>
      <Hero caption={t('home.all')} figure={formatYen(totals.all)} testID="total-all" />
      <SplitFigures
        parts={PERIODS.map((period) => ({
          label: t(`home.${period}`),
          figure: formatYen(totals[period]),
          testID: `total-${period}`,
        }))}
      />
    </View>
  );
}
