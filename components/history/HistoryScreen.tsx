import { StyleSheet, View } from 'react-native';

import { CategoryFilter } from '@/components/categories/CategoryFilter';
import { RecordButton } from '@/components/record/RecordButton';
import { SkipListPage } from '@/components/skips/SkipListPage';
import { Chip } from '@/components/ui/Chip';
import { Invitation } from '@/components/ui/Invitation';
import { layout } from '@/components/ui/layout';
import { Txt } from '@/components/ui/Txt';
import { openBlankRecord } from '@/hooks/navigation';
import { useCategoryLooks } from '@/hooks/useCategoryLooks';
import { useDateWords } from '@/hooks/useDateWords';
import { useSelect, useSend } from '@/hooks/useStore';
import { ALL_DAYS, monthOf, type DayRange } from '@/lib/domain/days';
import { formatYen } from '@/lib/domain/money';
import { rangeOf, summariseRange, tallyIn } from '@/lib/domain/totals';
import { useWords } from '@/lib/i18n/useWords';
import { selectCategory, selectLedger } from '@/lib/store/selectors';
import { historyFiltered } from '@/lib/store/sessionSlice';
import { TOUCH } from '@/lib/theme/tokens';

import { MonthCapsule } from './MonthCapsule';

function RangeTotal({ range, categoryId }: { range: DayRange; categoryId: string | null }) {
  const { t } = useWords();
  const { yen, count } = tallyIn(summariseRange(useSelect(selectLedger), range), { categoryId });
  return (
    <View accessible style={layout.tightRow}>
      <Txt
        testID="history-total"
        kind="heading"
        ink="money"
        maxFontSizeMultiplier={1.4}
        style={layout.digits}
      >
        {formatYen(yen)}
      </Txt>
      <Txt kind="detail" ink="muted" maxFontSizeMultiplier={1.4}>
        {t('common.records', { count })}
      </Txt>
    </View>
  );
}

export function HistoryScreen() {
  const { t } = useWords();
  const send = useSend();
  const dates = useDateWords();
  const lookOf = useCategoryLooks();
  const period = useSelect((state) => state.session.historyFilter.period);
  const categoryId = useSelect(
    (state) => selectCategory(state, state.session.historyFilter.categoryId)?.id ?? null,
  );
  const range = period ? rangeOf(period) : ALL_DAYS;
  const filterName = [period && dates.short(period), categoryId && lookOf(categoryId).name]
    .filter(Boolean)
    .join(' · ');
  const clear = () => send(historyFiltered({ period: null, categoryId: null }));

  return (
    <SkipListPage
      title={t('tabs.history')}
      list="history"
      range={range}
      categoryId={categoryId}
      floating={<RecordButton testID="history-record-open" />}
      header={
        <View style={styles.filters}>
          <MonthCapsule
            chosen={period && monthOf(period)}
            onChoose={(month) => send(historyFiltered({ period: month }))}
          />
          <CategoryFilter
            name="filter"
            chosenId={categoryId}
            onChoose={(id) => send(historyFiltered({ categoryId: id }))}
          />
          <View style={[layout.ends, styles.total]}>
            <RangeTotal range={range} categoryId={categoryId} />
            {filterName !== '' && (
              <Chip
                testID="history-clear"
                icon="close"
                label={filterName}
                aria-label={t('history.clearFilter', { filter: filterName })}
                onPress={clear}
              />
            )}
          </View>
        </View>
      }
      empty={
        filterName ? (
          <Invitation
            icon="filter-outline"
            body={t('history.noMatch')}
            action={t('history.showAll')}
            onPress={clear}
          />
        ) : (
          <Invitation
            icon="clock-outline"
            body={t('history.empty')}
            action={t('home.emptyAction')}
            onPress={openBlankRecord}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ filters: { gap: 4 }, total: { minHeight: TOUCH } });
