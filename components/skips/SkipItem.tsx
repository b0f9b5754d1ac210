import { StyleSheet, View } from 'react-native';

import { IconAvatar } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { ListItem } from '@/components/ui/ListItem';
import { SwipeToDelete } from '@/components/ui/SwipeToDelete';
import { Text } from '@/components/ui/Text';
import { openSkip } from '@/hooks/navigation';
import { useAppDispatch } from '@/hooks/store';
import { useCategoryDisplay } from '@/hooks/useCategoryDisplay';
import { useDateText } from '@/hooks/useDateText';
import { clockOf, dayOf, type Day } from '@/lib/domain/days';
import { refOf } from '@/lib/domain/ledger';
import type { ListedSkip } from '@/lib/domain/listing';
import { formatYen } from '@/lib/domain/money';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { withErrorToast } from '@/lib/store/thunks/commit';
import { deleteSkip } from '@/lib/store/thunks/skips';
import { RADIUS } from '@/lib/theme/tokens';
import { usePalette } from '@/lib/theme/usePalette';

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
  swipes?: boolean;
};

/** One record, with its share of the day's card, so that a virtual list can mount rows singly. */
export function SkipItem({ skip, dayYen, endsDay, list, swipes }: Props) {
  const { t } = useTranslation();
  const { card, line } = usePalette();
  const dispatch = useAppDispatch();
  const { name, icon, color } = useCategoryDisplay()(skip.categoryId);
  const time = clockOf(skip.occurredAt);
  const remove = () => dispatch(withErrorToast(deleteSkip(refOf(skip))));

  const row = (
    <ListItem
      testID={`${list}-row`}
      title={name}
      description={skip.note ? `${time} · ${skip.note}` : time}

      left={<IconAvatar name={icon} color={color} />}
      right={
        <Text variant="titleSmall" color="money" maxFontSizeMultiplier={1.3} style={layout.digits}>
          {formatYen(skip.amountYen)}
        </Text>
      }
      accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
      onAccessibilityAction={remove}
      onPress={() => openSkip(skip)}
    />
  );

  return (
    <View>
      {dayYen !== null && (
        <DayHeading day={dayOf(skip.occurredAt)} yen={dayYen} testID={`${list}-day-total`} />
      )}
      <View
        style={[
          styles.slice,
          dayYen !== null && styles.first,
          endsDay && styles.last,
          { backgroundColor: card, borderColor: line },
        ]}
      >
        {swipes ? <SwipeToDelete onDelete={remove}>{row}</SwipeToDelete> : row}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: 6, paddingBottom: 8 },
  slice: { borderWidth: 1, borderTopWidth: 0, overflow: 'hidden' },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADIUS, borderTopRightRadius: RADIUS },
  last: { borderBottomLeftRadius: RADIUS, borderBottomRightRadius: RADIUS, marginBottom: 10 },
});
