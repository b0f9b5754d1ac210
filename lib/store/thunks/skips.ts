import { preselectedCategoryId } from '@/lib/domain/categories';
import { dayOf, onDay, type Day, type Moment } from '@/lib/domain/days';
import { preselectedGoalId } from '@/lib/domain/goals';
import type { Repeat } from '@/lib/domain/habits';
import { findSkip, type SkipRef } from '@/lib/domain/ledger';
import type { Skip } from '@/lib/domain/model';
import { skipSchema } from '@/lib/domain/schema';
import { hasRoomFor } from '@/lib/domain/userData';

import type { ErrorCode } from '../notices';
import {
  selectCategories,
  selectGoal,
  selectGoals,
  selectMergeTargetId,
  selectLedger,
} from '../selectors';
import type { RootState } from '../types';
import { userDataActions } from '../userDataSlice';

import { commit, type WriteThunk } from './commit';
import { track } from './track';

/** `day` is null while the user has not touched the date. */
export type SkipDraft = Repeat & { goalId: string | null; day: Day | null };

/** The record as it may be stored now, pointing only at what still exists. */
export function validateSkip(state: RootState, skip: Skip, replaced?: Skip): Skip | ErrorCode {
  const { data } = skipSchema.safeParse({
    ...skip,
    categoryId:
      selectMergeTargetId(state, skip.categoryId) ??
      preselectedCategoryId(selectCategories(state), 'other'),
    goalId: selectGoal(state, skip.goalId)?.id,
  });
  if (!data) return 'invalid';
  return hasRoomFor(selectLedger(state), data, replaced) ? data : 'full';
}

function fillIn(
  state: RootState,
  { day, ...fields }: SkipDraft,
  base: Pick<Skip, 'id' | 'occurredAt' | 'createdAt'>,
  now: Moment,
  replaced?: Skip,
) {
  if (day && day > dayOf(now.wallTime)) return 'invalid';
  const occurredAt = day ? onDay(day, base.occurredAt) : base.occurredAt;
  return validateSkip(state, { ...base, ...fields, occurredAt, updatedAt: now.instant }, replaced);
}

export const recordSkip =
  (draft: SkipDraft, via: 'sheet' | 'repeat' = 'sheet'): WriteThunk =>
  async (dispatch) => {
    const error = await dispatch(
      commit((state, now, newId) => {
        const skip = fillIn(
          state,
          draft,
          { id: newId(), occurredAt: now.wallTime, createdAt: now.instant },
          now,
        );
        if (typeof skip === 'string') return skip;
        return {
          event: userDataActions.skipRecorded({ skip, now }),
          notice: { kind: 'recorded', skip },
        };
      }),
    );
    if (!error) dispatch(track('recorded', { via }));
    return error;
  };

/** Records the same thing again: now, and to the default goal. */
export const repeatSkip =
  ({ amountYen, categoryId, note }: Repeat): WriteThunk =>
  (dispatch, getState) => {
    const goalId = preselectedGoalId(selectGoals(getState()));
    return dispatch(recordSkip({ amountYen, categoryId, note, goalId, day: null }, 'repeat'));
  };

export const editSkip = (ref: SkipRef, draft: SkipDraft): WriteThunk =>
  commit((state, now) => {
    const previous = findSkip(selectLedger(state), ref);
    if (!previous) return 'gone';
    const skip = fillIn(state, draft, previous, now, previous);
    if (typeof skip === 'string') return skip;
    return {
      event: userDataActions.skipReplaced({ from: previous, to: skip, now }),
      notice: { kind: 'edited', skip, previous },
    };
  });

export const deleteSkip = (ref: SkipRef): WriteThunk =>
  commit((state, now) => {
    const skip = findSkip(selectLedger(state), ref);
    if (!skip) return 'gone';
    return {
      event: userDataActions.skipReplaced({ from: skip, now }),
      notice: { kind: 'deleted', skip },
    };
  });
