import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/components/ui/layout';
import { SwipeToDelete } from '@/components/ui/SwipeToDelete';
import { Text } from '@/components/ui/Text';
import { useAppDispatch } from '@/hooks/store';
import { useDateText } from '@/hooks/useDateText';
import { dayOf, type Day } from '@/lib/domain/days';
import { refOf } from '@/lib/domain/ledger';
import type { ListedSkip } from '@/lib/domain/listing';
import type { Skip } from '@/lib/domain/model';
import { formatYen } from '@/lib/domain/money';
import { withErrorToast } from '@/lib/store/thunks/commit';
import { deleteSkip } from '@/lib/store/thunks/skips';
import { themedStyles } from '@/lib/theme/themedStyles';
import { RADIUS } from '@/lib/theme/tokens';

import { SkipRow } from './SkipRow';

function DayHeading({ day, yen, testID }: { day: Day; yen: number; testID: string }) {
  const dates = useDateText();
  return (
    <View accessible style={[layout.ends, styles.heading]}>
      <Text variant="labelLarge">{dates.heading(day)}</Text>
      <Text variant="labelLarge" color="muted" testID={testID} style={layout.digits}>
        {formatYen(yen)}
      </Text>
    </View>
  );
}

type Props = ListedSkip & {
  /** Test ids are `<list>-row` and `<list>-day-total`. */
  list: string;
  isSelected?: boolean;
  onToggle?: (skip: Skip) => void;
};

/** One record, with its share of the day's card, so that a virtual list can mount rows singly. */
export const SkipItem = memo(function SkipItem({
  skip,
  dayYen,
  endsDay,
  list,
  isSelected = false,
  onToggle,
}: Props) {
  const fills = useFills();
  const dispatch = useAppDispatch();
  const remove = () => dispatch(withErrorToast(deleteSkip(refOf(skip))));
  const testID = `${list}-row`;
  const slice = [
    styles.slice,
    fills.slice,
    dayYen !== null && styles.first,
    endsDay && styles.last,
  ];

  return (
    <>
      {dayYen !== null && (
        <DayHeading day={dayOf(skip.occurredAt)} yen={dayYen} testID={`${list}-day-total`} />
      )}
      {onToggle ? (
        <View style={slice}>
          <SkipRow
            skip={skip}
            testID={testID}
            selection={{ isSelected, onToggle: () => onToggle(skip) }}
          />
        </View>
      ) : (
        <SwipeToDelete onDelete={remove} style={slice}>
          <SkipRow skip={skip} testID={testID} onDelete={remove} />
        </SwipeToDelete>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  heading: { paddingTop: 6, paddingBottom: 8 },
  slice: { borderWidth: 1, borderTopWidth: 0, overflow: 'hidden' },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADIUS, borderTopRightRadius: RADIUS },
  last: { borderBottomLeftRadius: RADIUS, borderBottomRightRadius: RADIUS, marginBottom: 10 },
});

const useFills = themedStyles(({ card, line }) => ({
  slice: { backgroundColor: card, borderColor: line },
}));
