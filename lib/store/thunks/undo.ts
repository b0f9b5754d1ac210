import type { Moment } from '@/lib/domain/days';
import { findSkip, refOf } from '@/lib/domain/ledger';

import type { Notice } from '../notices';
import { selectMergeTargetId, selectLedger } from '../selectors';
import { toastDismissed } from '../sessionSlice';
import type { RootState } from '../types';
import { userDataActions } from '../userDataSlice';

import { checkCategory } from './categories';
import { commit, withErrorToast, type WriteThunk } from './commit';
import { validateSkip } from './skips';

function reversal(state: RootState, notice: Notice, now: Moment) {
  if (notice.kind === 'merged') {
    const { merge } = notice;
    const holderId = selectMergeTargetId(state, merge.intoId) ?? merge.intoId;
    return (
      checkCategory(state, merge.category) ?? userDataActions.mergeUndone({ merge, holderId, now })
    );
  }
  if (!('skip' in notice)) return 'gone';

  const from = findSkip(selectLedger(state), refOf(notice.skip));
  if (!from !== (notice.kind === 'deleted')) return 'gone';
  if (notice.kind === 'recorded') return userDataActions.skipReplaced({ from, now });
  const to = validateSkip(state, notice.kind === 'edited' ? notice.previous : notice.skip, from);
  return typeof to === 'string' ? to : userDataActions.skipReplaced({ from, to, now });
}

/** The toast stays if the undo fails, so that it can be tried again. */
export const undo =
  (toastId: number): WriteThunk =>
  async (dispatch, getState) => {
    const toast = getState().session.toasts.find(({ id }) => id === toastId);
    if (!toast) return null;
    const error = await dispatch(
      withErrorToast(
        commit((state, now) => {
          const event = reversal(state, toast.notice, now);
          return typeof event === 'string' ? event : { event };
        }),
      ),
    );
    if (!error) dispatch(toastDismissed(toastId));
    return error;
  };
