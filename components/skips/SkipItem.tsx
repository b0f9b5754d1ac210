import { StyleSheet, View } from 'react-native';

import { IconDisc } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/ListRow';
import { SwipeAway } from '@/components/ui/SwipeAway';
import { Txt } from '@/components/ui/Txt';
import { openSkip } from '@/hooks/navigation';
import { useCategoryLooks } from '@/hooks/useCategoryLooks';
import { useDateWords } from '@/hooks/useDateWords';
import { useSend } from '@/hooks/useStore';
import { dayOf, type Day } from '@/lib/domain/days';
import { refOf } from '@/lib/domain/ledger';
import type { ListedSkip } from '@/lib/domain/listing';
import { formatYen } from '@/lib/domain/money';
import { useWords } from '@/lib/i18n/useWords';
import { orToast } from '@/lib/store/thunks/commit';
import { deleteSkip } from '@/lib/store/thunks/skips';
import { RADIUS } from '@/lib/theme/tokens';
import { usePalette } from '@/lib/theme/usePalette';

function DayHeading({ day, yen, testID }: { day: Day; yen: number; testID: string }) {
  const dates = useDateWords();
  return (
    <View accessible style={[layout.ends, styles.heading]}>
      <Txt kind="label">{dates.heading(day)}</Txt>
      <Txt kind="label" ink="muted" testID={testID} style={layout.digits}>
        {formatYen(yen)}
      </Txt>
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
  const { t } = useWords();
  const { card, line } = usePalette();
  const send = useSend();
  const { name, icon, color } = useCategoryLooks()(skip.categoryId);
  const time = skip.occurredAt.slice(11, 16);
  const remove = () => send(orToast(deleteSkip(refOf(skip))));

  const row = (
    <ListRow
      testID={`${list}-row`}
      title={name}
      detail={skip.note ? `${time} · ${skip.note}` : time}
      detailLines={3}
      leading={<IconDisc name={icon} color={color} />}
      trailing={
        <Txt kind="strong" ink="money" maxFontSizeMultiplier={1.3} style={layout.digits}>
          {formatYen(skip.amountYen)}
        </Txt>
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
        {swipes ? <SwipeAway onSwiped={remove}>{row}</SwipeAway> : row}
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
