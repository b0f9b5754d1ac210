import type { FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { CategoryFilter } from '@/components/categories/CategoryFilter';
import { RecordButton } from '@/components/record/RecordButton';
import { RangeTotal } from '@/components/skips/RangeTotal';
import { SkipListPage } from '@/components/skips/SkipListPage';
import { Chip } from '@/components/ui/Chip';
import { EmptyMessage } from '@/components/ui/EmptyMessage';
import { layout } from '@/components/ui/layout';
import { openBlankRecord } from '@/hooks/navigation';
import { useAppSelector, useAppDispatch } from '@/hooks/store';
import { useCategoryDisplay } from '@/hooks/useCategoryDisplay';
import { useDateText } from '@/hooks/useDateText';
import { ALL_DAYS, monthOf, rangeOf } from '@/lib/domain/days';
import type { ListedSkip } from '@/lib/domain/listing';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { selectCategory } from '@/lib/store/selectors';
import { historyFiltered } from '@/lib/store/sessionSlice';
import { MIN_TOUCH_SIZE } from '@/lib/theme/tokens';

import { MonthCapsule } from './MonthCapsule';

/** A link starts the page afresh, at the top. */
export function HistoryScreen() {
  return <HistoryPage key={useAppSelector((state) => state.session.history.visit)} />;
}

function HistoryPage() {
  const list = useRef<FlashListRef<ListedSkip>>(null);
  useScrollToTop(list);
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const dates = useDateText();
  const getCategoryDisplay = useCategoryDisplay();
  const period = useAppSelector((state) => state.session.history.period);
  const categoryId = useAppSelector(
    (state) => selectCategory(state, state.session.history.categoryId)?.id ?? null,
  );
  const range = period ? rangeOf(period) : ALL_DAYS;
  const filterName = [
    period && dates.short(period),
    categoryId && getCategoryDisplay(categoryId).name,
  ]
    .filter(Boolean)
    .join(' · ');
  const clear = () => dispatch(historyFiltered({ period: null, categoryId: null }));

  return (
    <SkipListPage
      title={t('tabs.history')}
      list="history"
      isTab
      listRef={list}
      range={range}
      categoryId={categoryId}
      floating={<RecordButton testID="history-record-open" categoryId={categoryId ?? undefined} />}
      header={
        <View style={styles.filters}>
          <MonthCapsule
            selected={period && monthOf(period)}
            onSelect={(month) => dispatch(historyFiltered({ period: month }))}
          />
          <CategoryFilter
            name="filter"
            selectedId={categoryId}
            onSelect={(id) => dispatch(historyFiltered({ categoryId: id }))}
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
          <EmptyMessage
            icon="filter-outline"
            body={t('history.noMatch')}
            action={t('history.showAll')}
            onPress={clear}
          />
        ) : (
          <EmptyMessage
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

const styles = StyleSheet.create({ filters: { gap: 4 }, total: { minHeight: MIN_TOUCH_SIZE } });
