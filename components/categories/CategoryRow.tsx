import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';

import { Card } from '@/components/ui/Card';
import { Icon, IconAvatar } from '@/components/ui/Icon';
import { ListItem } from '@/components/ui/ListItem';
import { MoveButtons } from '@/components/ui/MoveButtons';
import { openCategoryForm } from '@/hooks/navigation';
import { useAppSelector } from '@/hooks/store';
import { useCategoryDisplay } from '@/hooks/useCategoryDisplay';
import { formatYen } from '@/lib/domain/money';
import { tallyOverall } from '@/lib/domain/totals';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { selectLedger } from '@/lib/store/selectors';

export function CategoryRow({
  id,
  ...rest
}: { id: string } & Partial<ComponentProps<typeof ListItem>>) {
  const { t } = useTranslation();
  const { name, icon, color } = useCategoryDisplay()(id);
  const { yen, count } = tallyOverall(useAppSelector(selectLedger), { categoryId: id });
  return (
    <ListItem
      testID={`category-row-${id}`}
      left={<IconAvatar name={icon} color={color} />}
      title={name}
      description={`${t('common.records', { count })} · ${formatYen(yen)}`}
      onPress={() => openCategoryForm(id)}
      {...rest}
    />
  );
}

type Props = {
  id: string;
  withArrows: boolean;
  isFirst: boolean;
  isLast: boolean;
  onMove: (by: number) => void;
};

export function MovableCategoryRow({ id, withArrows, isFirst, isLast, onMove }: Props) {
  const { t } = useTranslation();
  const { name } = useCategoryDisplay()(id);
  const moves = [
    { name: 'up', label: t('common.moveUp'), disabled: isFirst },
    { name: 'down', label: t('common.moveDown'), disabled: isLast },
  ] as const;
  return (
    <Card style={styles.card}>
      <CategoryRow
        id={id}
        right={null}
        {...(withArrows && { description: null })}
        style={styles.row}
        accessibilityActions={moves
          .filter(({ disabled }) => !disabled)
          .map((move) => ({ name: move.name, label: move.label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          onMove(nativeEvent.actionName === 'up' ? -1 : 1)
        }
      />
      {withArrows ? (
        <MoveButtons
          name={name}
          testIDs={[`category-up-${id}`, `category-down-${id}`]}
          isFirst={isFirst}
          isLast={isLast}
          onMove={onMove}
        />
      ) : (
        <Sortable.Handle>
          <View testID={`category-handle-${id}`} style={styles.handle}>
            <Icon name="drag-horizontal-variant" />
          </View>
        </Sortable.Handle>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: 4 },
  row: { flex: 1, paddingRight: 0 },
  handle: { width: 48, height: 60, alignItems: 'center', justifyContent: 'center' },
});
