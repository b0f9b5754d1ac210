import { newBadges } from '@/lib/domain/badges';
import { fitsInBackup } from '@/lib/domain/capacity';
import { findOverLimit } from '@/lib/domain/consistency';
import type { UserData } from '@/lib/domain/model';
import { summariseAll } from '@/lib/domain/totals';
import { revertChange } from '@/lib/domain/undo';

import { replacesEverything, type ErrorCode, type Toast } from '../notices';
import { selectLiveCategoryId, selectToasts, selectUserData } from '../selectors';
import { dataSwapped } from '../sessionSlice';
import { badgesHandedOn, toastDismissed } from '../toastsSlice';
import { userDataActions } from '../userDataSlice';

import { commit, withErrorToast, type WriteThunk } from './commit';

function limitError(reverted: UserData, current: UserData): ErrorCode | null {
  const list = findOverLimit(reverted);
  if (list === 'favorites') return 'tooManyFavorites';
  if (list === 'heldItems') return 'tooManyHeld';
  const [was, is] = [summariseAll(current.ledger), summariseAll(reverted.ledger)];
  const grows = is.count > was.count || is.noteUnits > was.noteUnits;
  return list || (grows && fitsInBackup(was) && !fitsInBackup(is)) ? 'full' : null;
}

/** The toast stays if the undo fails, so that it can be tried again. */
export const undo =
  (toastId: number): WriteThunk =>
  async (dispatch, getState) => {
    let undone: Toast | undefined;
    const error = await dispatch(
      withErrorToast(
        commit((state, now) => {
          undone = selectToasts(state).find(({ id }) => id === toastId);
          if (!undone?.change) return null;
          const { before, after } = undone.change;
          const current = selectUserData(state);
          const userData = revertChange(current, before.userData, after, {
            now,
            resolveCategoryId: (id) => selectLiveCategoryId(state, id),
          });
          const { chipOrder, backedUpAt, lastExportAt } = before.device;
          // A backup made in between does not hold the records that come back.
          const device = replacesEverything(undone.notice)
            ? { chipOrder, backedUpAt, lastExportAt }
            : { chipOrder };
          return (
            limitError(userData, current) ?? {
              event: userDataActions.userDataReplaced({ userData, device, now }),
            }
          );
        }),
      ),
    );
    if (error || !undone?.change) return error;

    if (replacesEverything(undone.notice)) dispatch(dataSwapped());
    dispatch(toastDismissed(toastId));
    const { before, after } = undone.change;
    const kept = newBadges(before.userData, selectUserData(getState()));
    const badges = newBadges(before.userData, after).filter((key) => kept.includes(key));
    if (badges.length) dispatch(badgesHandedOn({ fromId: toastId, badges }));
    return null;
  };
