import type { UnknownAction } from '@reduxjs/toolkit';

import type { Moment } from '@/lib/domain/days';

import type { Notice, ErrorCode } from '../notices';
import { phaseChanged, toastShown } from '../sessionSlice';
import { StorageError, type PersistedState } from '../storage/format';
import { ConflictError } from '../storage/storageEngine';
import type { RootState, AppThunk } from '../types';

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

/** The one way that stored state changes. */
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

      const { notice } = decision;
      const earned = getState().persisted.userData.badgeAwards.slice(
        before.userData.badgeAwards.length,
      );
      const badges = notice?.kind === 'imported' ? [] : earned.map(({ badgeKey }) => badgeKey);
      if (notice || badges.length)
        dispatch(toastShown({ notice: notice ?? { kind: 'badges' }, badges }));
      return null;
    });

/** For a change made outside a form, whose failure has nowhere to show but a toast. */
export const withErrorToast =
  (change: WriteThunk): WriteThunk =>
  async (dispatch) => {
    const error = await dispatch(change);
    if (error) dispatch(toastShown({ notice: { kind: 'error', error } }));
    return error;
  };
