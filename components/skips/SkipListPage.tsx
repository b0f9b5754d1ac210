import { useState, type ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { PageFrame } from '@/components/ui/Page';
import { useSkipList } from '@/hooks/useSkipList';
import type { DayRange } from '@/lib/domain/days';
import type { Scope } from '@/lib/domain/totals';

import { LockedBanner } from './LockedBanner';
import { SkipItem } from './SkipItem';

type Props = Scope & {
  title: string;
  list: string;
  range?: DayRange;
  header: ReactNode;
  /** Shown when nothing is listed and nothing is held back. */
  empty: ReactNode;
  floating?: ReactNode;
  onBack?: () => void;
};

const BATCH = 100;

/** A page of records of any length: rows are read in batches, and only those near the view are mounted. */
export function SkipListPage({ list, range, categoryId, goalId, header, empty, ...frame }: Props) {
  const [limit, setLimit] = useState(BATCH);
  const { rows, heldBack } = useSkipList(limit, { categoryId, goalId }, range);
  return (
    <PageFrame {...frame}>
      {(heading, scroller) => (
        <Animated.FlatList
          {...scroller}
          testID={`${list}-list`}
          data={rows}
          keyExtractor={({ skip }) => skip.id}
          renderItem={({ item }) => <SkipItem {...item} list={list} swipes />}
          initialNumToRender={8}
          maxToRenderPerBatch={6}
          windowSize={5}
          onEndReachedThreshold={3}
          onEndReached={() => setLimit(Math.max(limit, rows.length + BATCH))}
          ListHeaderComponent={
            <View style={styles.header}>
              {heading}
              {header}
            </View>
          }
          ListEmptyComponent={heldBack ? null : <>{empty}</>}
          ListFooterComponent={
            rows.length < limit ? <LockedBanner count={heldBack} list={list} /> : null
          }
        />
      )}
    </PageFrame>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: 10 } });
