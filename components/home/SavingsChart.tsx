import { useState } from 'react';

import { BarChart } from '@/components/ui/BarChart';
import { Card } from '@/components/ui/Card';
import { Pills } from '@/components/ui/Pills';
import { useDateWords } from '@/hooks/useDateWords';
import { useOpenHistory } from '@/hooks/useOpenHistory';
import { useUnhurriedLedger } from '@/hooks/useSkipList';
import { useSelect } from '@/hooks/useStore';
import { CHART_PERIODS, periodBars, type ChartPeriod } from '@/lib/domain/bars';
import { useWords } from '@/lib/i18n/useWords';
import { selectToday } from '@/lib/store/selectors';
import { usePalette } from '@/lib/theme/usePalette';

export function SavingsChart() {
  const { t } = useWords();
  const { money } = usePalette();
  const dates = useDateWords();
  const openHistory = useOpenHistory();
  const [period, setPeriod] = useState<ChartPeriod>('week');
  const bars = periodBars(useUnhurriedLedger(), useSelect(selectToday), period);
  return (
    <Card padded>
      <Pills
        name="chart"
        label={t('common.period')}
        options={CHART_PERIODS}
        chosen={period}
        labelOf={(each) => t(`chart.${each}`)}
        onChoose={setPeriod}
      />
      <BarChart
        testID="home-chart"
        bars={bars}
        color={money}
        nameOf={dates.short}
        onOpen={(key) => openHistory({ period: key })}
      />
    </Card>
  );
}
