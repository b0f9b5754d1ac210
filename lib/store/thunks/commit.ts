import type { UnknownAction } from '@reduxjs/toolkit';

import type { Moment } from '@/lib/domain/days';

import type { Notice, Problem } from '../notices';
import { phaseChanged, toastShown } from '../sessionSlice';
import { StorageFault, type Saved } from '../storage/format';
import { ChangedElsewhere } from '../storage/vault';
import type { RootState, Thunk } from '../types';

import { readClock, reloadSaved } from './lifecycle';
import { track } from './track';

/** Resolves to null once the change is durable, or to the reason that nothing changed. */
export type Change = Thunk<Promise<Problem | null>>;

/** Decides on the state as it is when the change's turn comes. Null means there is nothing to do. */
type Decide = (
  state: RootState,
  now: Moment,
  newId: () => string,
) => { event: UnknownAction; notice?: Notice } | Problem | null;

const takeBack =
  (before: Saved, error: unknown): Thunk<Promise<Problem>> =>
  async (dispatch, _, { persistence }) => {
    await persistence.restore(before);
    if (error instanceof ChangedElsewhere) {
      await dispatch(reloadSaved());
      return 'changedElsewhere';
    }
    dispatch(
      track('storageFault', {
        reason: error instanceof StorageFault ? error.reason : 'writeFailed',
      }),
    );
    if (error instanceof StorageFault) dispatch(phaseChanged(error.reason));
    return 'writeFailed';
  };

/** The one way that stored state changes. */
export const commit =
  (decide: Decide): Change =>
  (dispatch, getState, { persistence, clock, newId }) =>
    persistence.inTurn(async () => {
      if (getState().session.phase !== 'ready') return 'writeFailed';
      dispatch(readClock());
      const before = getState().saved;
      const decision = decide(getState(), clock.now(), newId);
      if (decision === null || typeof decision === 'string') return decision;

      try {
        await persistence.write(decision.event);
      } catch (error) {
        return dispatch(takeBack(before, error));
      }

      const { notice } = decision;
      const earned = getState().saved.book.badgeAwards.slice(before.book.badgeAwards.length);
      const badges = notice?.kind === 'imported' ? [] : earned.map(({ badgeKey }) => badgeKey);
      if (notice || badges.length)
        dispatch(toastShown({ notice: notice ?? { kind: 'badges' }, badges }));
      return null;
    });

/** For a change made outside a form, whose failure has nowhere to show but a toast. */
export const orToast =
  (change: Change): Change =>
  async (dispatch) => {
    const problem = await dispatch(change);
    if (problem) dispatch(toastShown({ notice: { kind: 'problem', problem } }));
    return problem;
  };
