import { BarChart } from '@/components/ui/BarChart';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { StatRow } from '@/components/ui/StatRow';
import { useAppSelector } from '@/hooks/store';
import { useDateText } from '@/hooks/useDateText';
import { useOpenHistory } from '@/hooks/useOpenHistory';
import { twelveMonthBars } from '@/lib/domain/bars';
import { monthAgainstLast } from '@/lib/domain/breakdown';
import { formatYen } from '@/lib/domain/money';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { selectLedger, selectToday } from '@/lib/store/selectors';

export function CategoryTrend({ categoryId, color }: { categoryId: string; color: string }) {
  const { t } = useTranslation();
  const dates = useDateText();
  const openHistory = useOpenHistory();
  const ledger = useAppSelector(selectLedger);
  const today = useAppSelector(selectToday);
  const { thisYen, lastYen } = monthAgainstLast(ledger, today, categoryId);
  return (
    <Section title={t('breakdown.byMonth')}>
      <StatRow
        parts={[
          {
            label: t('breakdown.thisMonth'),
            figure: formatYen(thisYen),
            testID: 'category-this-month',
            color: thisYen > lastYen ? 'money' : 'text',
          },
          {
            label: t('breakdown.lastMonth'),
            figure: formatYen(lastYen),
            testID: 'category-last-month',
          },
        ]}
      />
      <Card padded>
        <BarChart
          testID="category-chart"
          bars={twelveMonthBars(ledger, today, categoryId)}
          color={color}
          nameOf={dates.short}
          onOpen={(period) => openHistory({ period, categoryId })}
        />
      </Card>
    </Section>
  );
}
