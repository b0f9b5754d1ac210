import { useState } from 'react';

import { useAppStore } from '@/hooks/store';
import { preselectedCategoryId } from '@/lib/domain/categories';
import { withoutId } from '@/lib/domain/lists';
import { tallyOverall } from '@/lib/domain/totals';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { selectUserData } from '@/lib/store/selectors';
import { mergeCategory } from '@/lib/store/thunks/categories';

import { MoveDialog } from './MoveDialog';

type Props = { id: string; name: string; onCancel: () => void; onMerged: () => void };

export function MergeDialog({ id, name, onCancel, onMerged }: Props) {
  const { t } = useTranslation();
  const store = useAppStore();
  const [{ ledger, categories, favorites, heldItems }] = useState(() =>
    selectUserData(store.getState()),
  );
  const tally = tallyOverall(ledger, { categoryId: id });
  const isUsed =
    tally.count > 0 || [...favorites, ...heldItems].some(({ categoryId }) => categoryId === id);

  return (
    <MoveDialog
      title={t('categories.deleteTitle', { name })}
      body={t(isUsed ? 'categories.chooseReplacement' : 'categories.noRecords')}
      fromId={id}
      tally={tally}
      fixedIntoId={isUsed ? undefined : preselectedCategoryId(withoutId(categories, id), '')}
      confirm={{
        label: t(isUsed ? 'categories.moveAndDelete' : 'common.delete'),
        testID: 'category-delete-confirm',
        danger: true,
      }}
      move={(intoId) => mergeCategory(id, intoId)}
      onMoved={onMerged}
      onCancel={onCancel}
    />
  );
}
