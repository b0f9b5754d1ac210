import { BarChart } from '@/components/ui/BarChart';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { SplitFigures } from '@/components/ui/SplitFigures';
import { useDateWords } from '@/hooks/useDateWords';
import { useOpenHistory } from '@/hooks/useOpenHistory';
import { useSelect } from '@/hooks/useStore';
import { twelveMonthBars } from '@/lib/domain/bars';
import { monthAgainstLast } from '@/lib/domain/insight';
import { formatYen } from '@/lib/domain/money';
import { useWords } from '@/lib/i18n/useWords';
import { selectLedger, selectToday } from '@/lib/store/selectors';

export function CategoryTrend({ categoryId, color }: { categoryId: string; color: string }) {
  const { t } = useWords();
  const dates = useDateWords();
  const openHistory = useOpenHistory();
  const ledger = useSelect(selectLedger);
  const today = useSelect(selectToday);
  const { thisYen, lastYen } = monthAgainstLast(ledger, today, categoryId);
  return (
    <Section title={t('insight.byMonth')}>
      <SplitFigures
        parts={[
          {
            label: t('insight.thisMonth'),
            figure: formatYen(thisYen),
            testID: 'category-this-month',
            ink: thisYen > lastYen ? 'money' : 'text',
          },
          {
            label: t('insight.lastMonth'),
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
