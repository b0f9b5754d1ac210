import { useRef } from 'react';

import { useAppDispatch } from '@/hooks/store';
import type { RepeatChip } from '@/lib/domain/chips';
import { repeatKey } from '@/lib/domain/habits';
import { withErrorToast } from '@/lib/store/thunks/commit';
import { repeatSkip } from '@/lib/store/thunks/skips';

import { useConfirmedSave } from './useConfirmedSave';

/** Records a chip or a held item. The same one is ignored while it is being stored. */
export function useOneTapRecord() {
  const dispatch = useAppDispatch();
  const { confirmThen, dialog } = useConfirmedSave();
  const saving = useRef(new Set<string>());

  function record(chip: RepeatChip, heldId?: string) {
    const key = repeatKey(chip);
    if (saving.current.has(key)) return;
    confirmThen({ amountYen: chip.amountYen, isFavorite: chip.id !== undefined }, async () => {
      saving.current.add(key);
      await dispatch(withErrorToast(repeatSkip(chip, heldId)));
      saving.current.delete(key);
    });
  }

  return { record, dialog };
}
