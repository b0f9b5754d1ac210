import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyMessage } from '@/components/ui/EmptyMessage';
import { IconButton } from '@/components/ui/IconButton';
import { layout } from '@/components/ui/layout';
import { Page } from '@/components/ui/Page';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { goBack, openRecord } from '@/hooks/navigation';
import { useAppSelector } from '@/hooks/store';
import { useDateText } from '@/hooks/useDateText';
import {
  BREAKDOWN_PERIODS,
  comparisonRange,
  periodRange,
  rankCategories,
  type BreakdownPeriod,
} from '@/lib/domain/breakdown';
import { monthOf } from '@/lib/domain/days';
import { firstRecordDay } from '@/lib/domain/totals';
import { formatDate } from '@/lib/i18n/dates';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { selectLedger, selectToday, selectWeekStart } from '@/lib/store/selectors';

import { BreakdownChart } from './BreakdownChart';

export function BreakdownScreen() {
  const { t } = useTranslation();
  const dates = useDateText();
  const ledger = useAppSelector(selectLedger);
  const today = useAppSelector(selectToday);
  const weekStart = useAppSelector(selectWeekStart);
  const [{ period, back }, setView] = useState<{ period: BreakdownPeriod; back: number }>({
    period: 'month',
    back: 0,
  });

  const range = periodRange(period, back, today, weekStart);
  const ranking = rankCategories(ledger, range);
  const first = firstRecordDay(ledger);
  const rangeName = {
    week: () => t('breakdown.span', { from: dates.short(range.from), to: dates.short(range.to) }),
    month: () => formatDate(t, range.from, 'monthYear'),
    year: () => formatDate(t, range.from, 'year'),
    all: () =>
      first ? t('breakdown.since', { day: formatDate(t, first, 'dayYear') }) : t('breakdown.all'),
  }[period]();

  return (
    <Page title={t('breakdown.title')} onBack={goBack}>
      <View>
        <SegmentedControl
          name="period"
          label={t('common.period')}
          options={BREAKDOWN_PERIODS}
          selected={period}
          labelOf={(each) => t(`breakdown.${each}`)}
          onSelect={(each) => setView({ period: each, back: 0 })}
        />
        <View style={layout.tightRow}>
          <IconButton
            testID="period-earlier"
            tapMode="every"
            icon="chevron-left"
            label={t('breakdown.earlier')}
            disabled={!first || range.from <= first}
            onPress={() => setView({ period, back: back + 1 })}
          />
          <Text
            testID="period-name"
            variant="titleSmall"
            centered
            aria-live="polite"
            style={layout.fill}
          >
            {rangeName}
          </Text>
          <IconButton
            testID="period-later"
            tapMode="every"
            icon="chevron-right"
            label={t('breakdown.later')}
            disabled={back === 0}
            onPress={() => setView({ period, back: back - 1 })}
          />
        </View>
      </View>
      {ranking.count === 0 ? (
        <EmptyMessage
          icon="chart-donut"
          title={t('breakdown.emptyTitle')}
          body={t('breakdown.emptyBody')}
          action={t('record.title')}
          testID="breakdown-record"
          onPress={() => openRecord({ day: back > 0 ? range.to : undefined })}
        />
      ) : (
        <BreakdownChart
          key={range.from}
          ranking={ranking}
          rangeName={rangeName}
          month={period === 'month' ? monthOf(range.from) : undefined}
          comparison={
            period === 'all'
              ? null
              : {
                  period,
                  range: comparisonRange(period, back, today, weekStart),
                  isPartial: back === 0,
                }
          }
        />
      )}
      <Button
        mode="outlined"
        label={t('breakdown.manage')}
        onPress={() => router.navigate('/settings/categories')}
      />
    </Page>
  );
}
