import type { Moment } from '@/lib/domain/days';
import { findSkip, refOf } from '@/lib/domain/ledger';

import { bookEvents } from '../bookSlice';
import type { Notice } from '../notices';
import { selectHeirId, selectLedger } from '../selectors';
import { toastDismissed } from '../sessionSlice';
import type { RootState } from '../types';

import { checkCategory } from './categories';
import { commit, orToast, type Change } from './commit';
import { admit } from './skips';

function reversal(state: RootState, notice: Notice, now: Moment) {
  if (notice.kind === 'merged') {
    const { merge } = notice;
    const holderId = selectHeirId(state, merge.intoId) ?? merge.intoId;
    return checkCategory(state, merge.category) ?? bookEvents.mergeUndone({ merge, holderId, now });
  }
  if (!('skip' in notice)) return 'gone';

  const from = findSkip(selectLedger(state), refOf(notice.skip));
  if (!from !== (notice.kind === 'deleted')) return 'gone';
  if (notice.kind === 'recorded') return bookEvents.skipReplaced({ from, now });
  const to = admit(state, notice.kind === 'edited' ? notice.previous : notice.skip, from);
  return typeof to === 'string' ? to : bookEvents.skipReplaced({ from, to, now });
}

/** The toast stays if the undo fails, so that it can be tried again. */
export const undo =
  (toastId: number): Change =>
  async (dispatch, getState) => {
    const toast = getState().session.toasts.find(({ id }) => id === toastId);
    if (!toast) return null;
    const problem = await dispatch(
      orToast(
        commit((state, now) => {
          const event = reversal(state, toast.notice, now);
          return typeof event === 'string' ? event : { event };
        }),
      ),
    );
    if (!problem) dispatch(toastDismissed(toastId));
    return problem;
  };
