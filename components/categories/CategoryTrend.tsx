import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { BarChart } from '@/components/ui/BarChart';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { layout } from '@/components/ui/layout';
import { Section } from '@/components/ui/Section';
import { StatRow } from '@/components/ui/StatRow';
import { Text } from '@/components/ui/Text';
import { openCategoryMonth } from '@/hooks/navigation';
import { useAppSelector } from '@/hooks/store';
import { useDateText } from '@/hooks/useDateText';
import { twelveMonthBars } from '@/lib/domain/bars';
import { monthAgainstLast } from '@/lib/domain/breakdown';
import { monthOf, type Month } from '@/lib/domain/days';
import { formatYen } from '@/lib/domain/money';
import { tallyOn } from '@/lib/domain/totals';
import { formatDate } from '@/lib/i18n/dates';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { selectLedger, selectToday } from '@/lib/store/selectors';

type Props = { categoryId: string; color: string; initialMonth?: Month };

export function CategoryTrend({ categoryId, color, initialMonth }: Props) {
  const { t } = useTranslation();
  const dates = useDateText();
  const ledger = useAppSelector(selectLedger);
  const today = useAppSelector(selectToday);
  const [month, setMonth] = useState(initialMonth ?? monthOf(today));
  const { thisYen, lastYen } = monthAgainstLast(ledger, today, categoryId);
  const { yen, count } = tallyOn(ledger, month, { categoryId });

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
      <Card padded style={styles.card}>
        <BarChart
          testID="category-chart"
          bars={twelveMonthBars(ledger, today, categoryId, initialMonth)}
          color={color}
          selectedKey={month}
          nameOf={dates.short}
          onSelect={(key) => setMonth(monthOf(key))}
        />
        <View style={[layout.row, styles.figures]}>
          <View testID="trend-month" accessible aria-live="polite" style={layout.fill}>
            <Text variant="bodySmall" color="muted">
              {formatDate(t, month, 'monthYear')}
            </Text>
            <Text variant="titleSmall">{`${formatYen(yen)} · ${t('common.skips', { count })}`}</Text>
          </View>
          {count > 0 && (
            <Button
              testID="trend-records"
              mode="text"
              label={t('breakdown.seeRecords')}
              onPress={() => openCategoryMonth(categoryId, month)}
            />
          )}
        </View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, paddingBottom: 8 },
  figures: { minHeight: 48 },
});
