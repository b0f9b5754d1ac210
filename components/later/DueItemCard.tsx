import { StyleSheet, View } from 'react-native';

import { useOneTapRecord } from '@/components/record/useOneTapRecord';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconAvatar } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { useCategoryDisplay } from '@/hooks/useCategoryDisplay';
import { shiftDay } from '@/lib/domain/days';
import { DEFAULT_WAIT, dueItems } from '@/lib/domain/heldItems';
import type { HeldItem } from '@/lib/domain/model';
import { formatYen } from '@/lib/domain/money';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { selectToday, selectUserData } from '@/lib/store/selectors';
import { withErrorToast, type WriteThunk } from '@/lib/store/thunks/commit';
import { removeHeldItem, saveHeldItem } from '@/lib/store/thunks/heldItems';

function DueItem({ item, othersCount }: { item: HeldItem; othersCount: number }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const { name, icon, color } = useCategoryDisplay()(item.categoryId);
  const { record, dialog } = useOneTapRecord();
  const { id, amountYen, categoryId } = item;
  const run = (thunk: WriteThunk) => dispatch(withErrorToast(thunk));

  return (
    <Card padded testID="later-card" style={styles.card}>
      <View accessible style={layout.row}>
        <IconAvatar name={icon} color={color} />
        <View style={layout.fill}>
          <Text variant="titleMedium">{t('later.stillWant')}</Text>
          <Text>{`${item.name ?? name} · ${formatYen(amountYen)}`}</Text>
          {othersCount > 0 && (
            <Text variant="bodySmall" color="muted">
              {t('later.moreDue', { count: othersCount })}
            </Text>
          )}
        </View>
      </View>
      <View>
        <View style={[layout.wrap, styles.buttons]}>
          <Button
            testID="later-skipped"
            label={t('later.skipped')}
            onPress={() => record({ amountYen, categoryId, note: item.name }, id)}
            style={styles.button}
          />
          <Button
            testID="later-bought"
            mode="outlined"
            label={t('later.bought')}
            onPress={() => run(removeHeldItem(id, 'heldBought'))}
            style={styles.button}
          />
        </View>
        <Button
          testID="later-wait"
          mode="text"
          label={t('later.waitMore', { count: DEFAULT_WAIT })}
          onPress={() => run(saveHeldItem({ ...item, dueOn: shiftDay(today, DEFAULT_WAIT) }, id))}
        />
      </View>
      {dialog}
    </Card>
  );
}

/** Asks about the held item that has been due the longest. */
export function DueItemCard() {
  const [item, ...others] = dueItems(
    useAppSelector((state) => selectUserData(state).heldItems),
    useAppSelector(selectToday),
  );
  return item ? <DueItem item={item} othersCount={others.length} /> : null;
}

const styles = StyleSheet.create({
  card: { paddingBottom: 4 },
  buttons: { rowGap: 6 },
  button: { flexGrow: 1 },
});
