import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { PageFrame, type PageFrameProps } from '@/components/ui/PageFrame';
import { useAppSelector } from '@/hooks/store';
import { useSkipList } from '@/hooks/useSkipList';
import type { DayRange } from '@/lib/domain/days';
import type { ListedSkip } from '@/lib/domain/listing';
import type { Skip } from '@/lib/domain/model';
import type { SkipFilter } from '@/lib/domain/totals';
import { selectLedger } from '@/lib/store/selectors';

import { LockedBanner } from './LockedBanner';
import { SkipItem } from './SkipItem';

type Props = SkipFilter &
  PageFrameProps & {
    list: string;
    range?: DayRange;
    header: ReactNode;
    /** Shown when nothing is listed and nothing is held back. */
    empty?: ReactNode;
    /** Makes the rows checkboxes. */
    selection?: { ids: { has(id: string): boolean }; onToggle: (skip: Skip) => void };
    listRef?: Ref<FlashListRef<ListedSkip>>;
  };

const BATCH = 100;
const ROW_HEIGHT = 64;
const DRAW_DISTANCE = 250;

/** A page of records of any length: rows are read in batches, and only those near the view are mounted. */
export function SkipListPage({
  list,
  range,
  categoryId,
  goalId,
  header,
  empty,
  selection,
  listRef,
  ...frame
}: Props) {
  const query = [range?.from, range?.to, categoryId, goalId].join();
  const [read, setRead] = useState({ query, limit: BATCH });
  if (read.query !== query) setRead({ query, limit: BATCH });
  const { limit } = read;
  const [hasScrolled, setHasScrolled] = useState(false);
  const { height } = useWindowDimensions();
  const { rows, lockedCount } = useSkipList(
    useAppSelector(selectLedger),
    limit,
    { categoryId, goalId },
    range,
  );

  return (
    <PageFrame {...frame}>
      {({ heading, scrollY, scrollProps }) => (
        <FlashList
          {...scrollProps}
          ref={listRef}
          testID={`${list}-list`}
          data={rows}
          keyExtractor={({ skip }) => skip.id}
          renderItem={({ item }) => (
            <SkipItem
              {...item}
              list={list}
              isSelected={selection?.ids.has(item.skip.id)}
              onToggle={selection?.onToggle}
            />
          )}
          // Holding the first row in place would hide a new record above it.
          maintainVisibleContentPosition={{ disabled: true }}
          // At the top the list draws a header's height ahead unasked, which is enough to start on.
          drawDistance={hasScrolled ? DRAW_DISTANCE : 0}
          // A screenful in one pass. Left alone, the list measures after every two rows.
          overrideProps={{ initialDrawBatchSize: Math.ceil(height / ROW_HEIGHT) - 3 }}
          onScroll={({ nativeEvent }) => {
            scrollY.setValue(nativeEvent.contentOffset.y);
            setHasScrolled(true);
          }}
          onEndReachedThreshold={3}
          onEndReached={() => rows.length === limit && setRead({ query, limit: 2 * limit })}
          ListHeaderComponent={
            <View style={styles.header}>
              {heading}
              {header}
            </View>
          }
          ListEmptyComponent={lockedCount ? null : <>{empty}</>}
          ListFooterComponent={
            rows.length < limit ? <LockedBanner count={lockedCount} list={list} /> : null
          }
        />
      )}
    </PageFrame>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: 10 } });
