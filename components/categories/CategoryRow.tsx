import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';

import { Card } from '@/components/ui/Card';
import { Icon, IconDisc } from '@/components/ui/Icon';
import { IconTap } from '@/components/ui/IconTap';
import { ListRow } from '@/components/ui/ListRow';
import { openCategoryForm } from '@/hooks/navigation';
import { useCategoryLooks } from '@/hooks/useCategoryLooks';
import { useSelect } from '@/hooks/useStore';
import { formatYen } from '@/lib/domain/money';
import { tallyOverall } from '@/lib/domain/totals';
import { useWords } from '@/lib/i18n/useWords';
import { selectLedger } from '@/lib/store/selectors';

export function CategoryRow({
  id,
  ...rest
}: { id: string } & Partial<ComponentProps<typeof ListRow>>) {
  const { t } = useWords();
  const { name, icon, color } = useCategoryLooks()(id);
  const { yen, count } = tallyOverall(useSelect(selectLedger), { categoryId: id });
  return (
    <ListRow
      testID={`category-row-${id}`}
      leading={<IconDisc name={icon} color={color} />}
      title={name}
      detail={`${t('common.records', { count })} · ${formatYen(yen)}`}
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
  const { t } = useWords();
  const { name } = useCategoryLooks()(id);
  const moves = [
    { name: 'up', by: -1, label: t('categories.moveUp'), disabled: isFirst },
    { name: 'down', by: 1, label: t('categories.moveDown'), disabled: isLast },
  ] as const;
  return (
    <Card style={styles.card}>
      <CategoryRow
        id={id}
        trailing={null}
        {...(withArrows && { detail: null })}
        style={styles.row}
        accessibilityActions={moves
          .filter(({ disabled }) => !disabled)
          .map((move) => ({ name: move.name, label: move.label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          onMove(nativeEvent.actionName === 'up' ? -1 : 1)
        }
      />
      {withArrows ? (
        moves.map((move) => (
          <IconTap
            key={move.name}
            testID={`category-${move.name}-${id}`}
            icon={`arrow-${move.name}`}
            label={`${move.label}: ${name}`}
            disabled={move.disabled}
            onPress={() => onMove(move.by)}
          />
        ))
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
