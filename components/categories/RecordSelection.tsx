import { useState } from 'react';
import { View } from 'react-native';

import { SkipListPage } from '@/components/skips/SkipListPage';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { layout } from '@/components/ui/layout';
import { PageFooter } from '@/components/ui/PageFooter';
import { Text } from '@/components/ui/Text';
import { useAppSelector } from '@/hooks/store';
import { useBackAction } from '@/hooks/useBackAction';
import { ALL_DAYS } from '@/lib/domain/days';
import { latestSkips } from '@/lib/domain/listing';
import type { Skip } from '@/lib/domain/model';
import { formatYen } from '@/lib/domain/money';
import { summariseRange, tallyIn } from '@/lib/domain/totals';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { selectHistoryStart, selectLedger } from '@/lib/store/selectors';
import { moveRecords } from '@/lib/store/thunks/categories';

import { MoveDialog } from './MoveDialog';

type Props = { categoryId: string; onClose: () => void };

/** A category's records, to tick and move to another. */
export function RecordSelection({ categoryId, onClose }: Props) {
  const { t } = useTranslation();
  const ledger = useAppSelector(selectLedger);
  const from = useAppSelector(selectHistoryStart);
  const [selected, setSelected] = useState<ReadonlyMap<string, number>>(new Map());
  const [isMoving, setIsMoving] = useState(false);

  const listed = { from, to: ALL_DAYS.to };
  const isAllSelected =
    selected.size === tallyIn(summariseRange(ledger, listed), { categoryId }).count;
  const tally = {
    count: selected.size,
    yen: [...selected.values()].reduce((sum, yen) => sum + yen, 0),
  };

  useBackAction(onClose);

  const toggle = ({ id, amountYen }: Skip) =>
    setSelected((old) => {
      const next = new Map(old);
      if (!next.delete(id)) next.set(id, amountYen);
      return next;
    });

  function toggleAll() {
    const skips = isAllSelected ? [] : latestSkips(ledger, listed, { categoryId }, Infinity);
    setSelected(new Map(skips.map(({ id, amountYen }) => [id, amountYen])));
  }

  return (
    <>
      <SkipListPage
        title={t('categories.selectTitle')}
        list="category"
        categoryId={categoryId}
        selection={{ ids: selected, onToggle: toggle }}
        onBack={onClose}
        header={
          <Chip
            testID="category-select-all"
            role="checkbox"
            label={t('categories.selectAll')}
            selected={isAllSelected && selected.size > 0}
            onPress={toggleAll}
          />
        }
        footer={
          <PageFooter>
            <View style={layout.row}>
              <Text
                testID="category-selected"
                variant="labelLarge"
                aria-live="polite"
                style={layout.fill}
              >
                {`${t('common.records', { count: tally.count })} · ${formatYen(tally.yen)}`}
              </Text>
              <Button
                testID="category-move"
                label={t('categories.move')}
                disabled={tally.count === 0}
                onPress={() => setIsMoving(true)}
              />
            </View>
          </PageFooter>
        }
      />
      {isMoving && (
        <MoveDialog
          title={t('categories.moveTitle')}
          fromId={categoryId}
          tally={tally}
          confirm={{ label: t('categories.moveConfirm'), testID: 'category-move-confirm' }}
          move={(intoId) => moveRecords(categoryId, new Set(selected.keys()), intoId)}
          moveToNew={(fields) => moveRecords(categoryId, new Set(selected.keys()), fields)}
          onMoved={onClose}
          onCancel={() => setIsMoving(false)}
        />
      )}
    </>
  );
}
