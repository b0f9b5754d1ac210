import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { Donut } from '@/components/ui/Donut';
import { IconTap } from '@/components/ui/IconTap';
import { Invitation } from '@/components/ui/Invitation';
import { layout } from '@/components/ui/layout';
import { Page } from '@/components/ui/Page';
import { Pills } from '@/components/ui/Pills';
import { Txt } from '@/components/ui/Txt';
import { goBack, openBlankRecord, openCategory } from '@/hooks/navigation';
import { useCategoryLooks } from '@/hooks/useCategoryLooks';
import { useDateWords } from '@/hooks/useDateWords';
import { useSelect } from '@/hooks/useStore';
import {
  INSIGHT_PERIODS,
  periodRange,
  rankCategories,
  type InsightPeriod,
} from '@/lib/domain/insight';
import { formatYen } from '@/lib/domain/money';
import { firstRecordDay } from '@/lib/domain/totals';
import { formatDate } from '@/lib/i18n/dates';
import { useWords } from '@/lib/i18n/useWords';
import { selectLedger, selectToday, selectWeekStart } from '@/lib/store/selectors';

import { ShareRows } from './ShareRows';

export function InsightScreen() {
  const { t } = useWords();
  const dates = useDateWords();
  const lookOf = useCategoryLooks();
  const ledger = useSelect(selectLedger);
  const today = useSelect(selectToday);
  const weekStart = useSelect(selectWeekStart);
  const [{ period, back }, setView] = useState<{ period: InsightPeriod; back: number }>({
    period: 'month',
    back: 0,
  });

  const range = periodRange(period, back, today, weekStart);
  const { yen, count, shares } = rankCategories(ledger, range);
  const first = firstRecordDay(ledger);
  const rangeName = {
    week: () => t('insight.span', { from: dates.short(range.from), to: dates.short(range.to) }),
    month: () => formatDate(t, range.from, 'monthYear'),
    year: () => formatDate(t, range.from, 'year'),
    all: () =>
      first ? t('insight.since', { day: formatDate(t, first, 'dayYear') }) : t('insight.all'),
  }[period]();
  const spokenShares = shares
    .slice(0, 5)
    .map(({ categoryId, percent }) => `${lookOf(categoryId).name} ${percent}%`);

  return (
    <Page title={t('insight.title')} onBack={goBack}>
      <View>
        <Pills
          name="period"
          label={t('common.period')}
          options={INSIGHT_PERIODS}
          chosen={period}
          labelOf={(each) => t(`insight.${each}`)}
          onChoose={(each) => setView({ period: each, back: 0 })}
        />
        <View style={layout.tightRow}>
          <IconTap
            testID="period-earlier"
            icon="chevron-left"
            label={t('insight.earlier')}
            disabled={!first || range.from <= first}
            onPress={() => setView({ period, back: back + 1 })}
          />
          <Txt testID="period-name" kind="strong" centred aria-live="polite" style={layout.fill}>
            {rangeName}
          </Txt>
          <IconTap
            testID="period-later"
            icon="chevron-right"
            label={t('insight.later')}
            disabled={back === 0}
            onPress={() => setView({ period, back: back - 1 })}
          />
        </View>
      </View>
      {count === 0 ? (
        <Invitation
          icon="chart-donut"
          title={t('insight.emptyTitle')}
          body={t('insight.emptyBody')}
          action={t('record.title')}
          onPress={openBlankRecord}
        />
      ) : (
        <>
          <Donut
            slices={shares.map(({ categoryId, yen: value }) => ({
              key: categoryId,
              value,
              color: lookOf(categoryId).color,
            }))}
            caption={t('common.skips', { count })}
            figure={formatYen(yen)}
            summary={t('insight.summary', {
              period: rangeName,
              total: formatYen(yen),
              shares: spokenShares.join(t('common.listSeparator')),
            })}
          />
          <ShareRows list="share" shares={shares} onOpen={openCategory} />
        </>
      )}
      <ActionButton
        look="outlined"
        label={t('insight.manage')}
        onPress={() => router.navigate('/settings/categories')}
      />
    </Page>
  );
}
