import type { UnknownAction } from '@reduxjs/toolkit';

import { newBadges } from '@/lib/domain/badges';
import type { Moment } from '@/lib/domain/days';
import { newlyAchieved } from '@/lib/domain/goals';

import { canUndo, isBulk, replacesEverything, type ErrorCode, type Notice } from '../notices';
import { selectToasts, selectUserData } from '../selectors';
import { dataSwapped, phaseChanged } from '../sessionSlice';
import { StorageError, type PersistedState } from '../storage/format';
import { ConflictError } from '../storage/storageEngine';
import { bulkUndoEnded, toastShown } from '../toastsSlice';
import type { AppThunk, RootState } from '../types';

import { refreshToday, reloadPersistedState } from './lifecycle';
import { track } from './track';

/** Resolves to null once the change is durable, or to the reason that nothing changed. */
export type WriteThunk = AppThunk<Promise<ErrorCode | null>>;

/** Decides on the state as it is when the change's turn comes. Null means there is nothing to do. */
type Decide = (
  state: RootState,
  now: Moment,
  newId: () => string,
) => { event: UnknownAction; notice?: Notice } | ErrorCode | null;

const rollBack =
  (before: PersistedState, error: unknown): AppThunk<Promise<ErrorCode>> =>
  async (dispatch, _, { persistence }) => {
    await persistence.restore(before);
    if (error instanceof ConflictError) {
      await dispatch(reloadPersistedState());
      return 'changedElsewhere';
    }
    dispatch(
      track('storageFault', {
        reason: error instanceof StorageError ? error.reason : 'writeFailed',
      }),
    );
    if (error instanceof StorageError) dispatch(phaseChanged(error.reason));
    return 'writeFailed';
  };

const report =
  (before: PersistedState, notice: Notice | undefined): AppThunk<void> =>
  (dispatch, getState) => {
    const after = selectUserData(getState());
    const isNewData = notice !== undefined && replacesEverything(notice);
    if (isNewData) dispatch(dataSwapped());
    else if (
      after !== before.userData &&
      selectToasts(getState()).some((toast) => isBulk(toast.notice))
    )
      dispatch(bulkUndoEnded());

    const badges = isNewData ? [] : newBadges(before.userData, after);
    if (!notice && badges.length === 0) return;
    dispatch(
      toastShown({
        notice: notice ?? { kind: 'badges' },
        badges,
        reachedGoalId: isNewData
          ? undefined
          : newlyAchieved(before.userData.goals, after.goals)?.id,
        change: notice && canUndo(notice) ? { before, after } : undefined,
      }),
    );
  };

/** The way that stored state changes while the app is open. */
export const commit =
  (decide: Decide): WriteThunk =>
  (dispatch, getState, { persistence, clock, newId }) =>
    persistence.enqueue(async () => {
      if (getState().session.phase !== 'ready') return 'writeFailed';
      dispatch(refreshToday());
      const before = getState().persisted;
      const decision = decide(getState(), clock.now(), newId);
      if (decision === null || typeof decision === 'string') return decision;

      try {
        await persistence.write(decision.event);
      } catch (error) {
        return dispatch(rollBack(before, error));
      }
      dispatch(report(before, decision.notice));
      return null;
    });

/** For a change made outside a form, whose failure has nowhere to show but a toast. */
export const withErrorToast =
  (thunk: WriteThunk): WriteThunk =>
  async (dispatch) => {
    const error = await dispatch(thunk);
    if (error) dispatch(toastShown({ notice: { kind: 'error', error } }));
    return error;
  };
