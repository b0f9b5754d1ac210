import { useState } from 'react';

import { BarChart } from '@/components/ui/BarChart';
import { Card } from '@/components/ui/Card';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useAppSelector } from '@/hooks/store';
import { useDateText } from '@/hooks/useDateText';
import { useOpenHistory } from '@/hooks/useOpenHistory';
import { useDeferredLedger } from '@/hooks/useSkipList';
import { CHART_PERIODS, periodBars, type ChartPeriod } from '@/lib/domain/bars';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { selectToday } from '@/lib/store/selectors';
import { usePalette } from '@/lib/theme/usePalette';

export function SavingsChart() {
  const { t } = useTranslation();
  const { money } = usePalette();
  const dates = useDateText();
  const openHistory = useOpenHistory();
  const [period, setPeriod] = useState<ChartPeriod>('week');
  const bars = periodBars(useDeferredLedger(), useAppSelector(selectToday), period);
  return (
    <Card padded>
      <SegmentedControl
        name="chart"
        label={t('common.period')}
        options={CHART_PERIODS}
        selected={period}
        labelOf={(each) => t(`chart.${each}`)}
        onSelect={setPeriod}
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
