import { useState, type ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { PageFrame } from '@/components/ui/Page';
import { useSkipList } from '@/hooks/useSkipList';
import type { DayRange } from '@/lib/domain/days';
import type { SkipFilter } from '@/lib/domain/totals';

import { LockedBanner } from './LockedBanner';
import { SkipItem } from './SkipItem';

type Props = SkipFilter & {
  title: string;
  list: string;
  range?: DayRange;
  header: ReactNode;
  /** Shown when nothing is listed and nothing is held back. */
  empty: ReactNode;
  floating?: ReactNode;
  onBack?: () => void;
};

// A screenful is drawn at once, and the rest follows as the list asks for it.
const FIRST_ROWS = 9;
const BATCH = 100;

/** A page of records of any length: rows are read in batches, and only those near the view are mounted. */
export function SkipListPage({ list, range, categoryId, goalId, header, empty, ...frame }: Props) {
  const query = [range?.from, range?.to, categoryId, goalId].join();
  const [read, setRead] = useState({ query, limit: FIRST_ROWS });
  if (read.query !== query) setRead({ query, limit: FIRST_ROWS });
  const { limit } = read;
  const { rows, lockedCount } = useSkipList(limit, { categoryId, goalId }, range);
  return (
    <PageFrame {...frame}>
      {(heading, scroller) => (
        <Animated.FlatList
          {...scroller}
          testID={`${list}-list`}
          data={rows}
          keyExtractor={({ skip }) => skip.id}
          renderItem={({ item }) => <SkipItem {...item} list={list} swipes />}
          initialNumToRender={FIRST_ROWS}
          maxToRenderPerBatch={4}
          windowSize={3}
          onEndReachedThreshold={3}
          onEndReached={() => setRead({ query, limit: rows.length + BATCH })}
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
