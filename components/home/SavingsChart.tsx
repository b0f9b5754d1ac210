import { useState } from 'react';

import { BarChart } from '@/components/ui/BarChart';
import { Card } from '@/components/ui/Card';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useAppSelector } from '@/hooks/store';
import { useDateText } from '@/hooks/useDateText';
import { useDeferredLedger } from '@/hooks/useDeferredLedger';
import { useTabLinks } from '@/hooks/useTabLinks';
import {
  CHART_PERIODS,
  firstPeriodWithRecords,
  periodBars,
  type ChartPeriod,
} from '@/lib/domain/bars';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { selectToday } from '@/lib/store/selectors';
import { usePalette } from '@/lib/theme/usePalette';

export function SavingsChart() {
  const { t } = useTranslation();
  const { money } = usePalette();
  const dates = useDateText();
  const { openHistory } = useTabLinks();
  const ledger = useDeferredLedger();
  const today = useAppSelector(selectToday);
  const [selected, setSelected] = useState<ChartPeriod>();
  const period = selected ?? firstPeriodWithRecords(ledger, today);

  return (
    <Card padded>
      <SegmentedControl
        name="chart"
        label={t('common.period')}
        options={CHART_PERIODS}
        selected={period}
        labelOf={(each) => t(`chart.${each}`)}
        onSelect={setSelected}
      />
      <BarChart
        testID="home-chart"
        bars={periodBars(ledger, today, period)}
        color={money}
        nameOf={dates.short}
        onSelect={(key) => openHistory({ period: key })}
      />
    </Card>
  );
}
