import { hasRoomFor } from '@/lib/domain/capacity';
import { findFavorite } from '@/lib/domain/chips';
import { dayOf, onDay, type Day, type Moment } from '@/lib/domain/days';
import { preselectedGoalId } from '@/lib/domain/goals';
import { findSkip, type SkipRef } from '@/lib/domain/ledger';
import { withoutId } from '@/lib/domain/lists';
import { LIMITS, type Favorite, type Repeat, type Skip } from '@/lib/domain/model';
import { skipSchema } from '@/lib/domain/schema';

import type { ErrorCode } from '../notices';
import {
  selectGoal,
  selectGoals,
  selectHeldItem,
  selectLedger,
  selectLiveCategoryId,
  selectUserData,
} from '../selectors';
import type { RootState } from '../types';
import { userDataActions } from '../userDataSlice';

import { commit, type WriteThunk } from './commit';
import { track } from './track';

export type SkipDraft = Repeat & {
  goalId: string | null;
  /** Null while the user has not touched the date. */
  day: Day | null;
  /** Whether this amount, category and note are to be a favourite. Left out, nothing changes. */
  pinned?: boolean;
};

type Base = Pick<Skip, 'id' | 'occurredAt' | 'createdAt'>;

/** The record as it may be stored now, pointing only at what still exists. */
function validateSkip(
  state: RootState,
  draft: SkipDraft,
  base: Base,
  now: Moment,
  replaced?: Skip,
): Skip | ErrorCode {
  if (draft.day && draft.day > dayOf(now.wallTime)) return 'invalid';
  const { data } = skipSchema.safeParse({
    ...draft,
    id: base.id,
    categoryId: selectLiveCategoryId(state, draft.categoryId),
    goalId: selectGoal(state, draft.goalId)?.id,
    occurredAt: draft.day ? onDay(draft.day, base.occurredAt) : base.occurredAt,
    createdAt: base.createdAt,
    updatedAt: now.instant,
  });
  if (!data) return 'invalid';
  return hasRoomFor(selectLedger(state), data, replaced) ? data : 'full';
}

function applyPin(
  state: RootState,
  { amountYen, categoryId, note }: Skip,
  pinned: boolean | undefined,
  newId: () => string,
): Favorite[] | ErrorCode {
  const { favorites } = selectUserData(state);
  const existing = findFavorite(favorites, { amountYen, categoryId, note });
  if (existing) return pinned === false ? withoutId(favorites, existing.id) : favorites;
  if (!pinned) return favorites;
  return favorites.length < LIMITS.favorites
    ? [...favorites, { id: newId(), amountYen, categoryId, note }]
    : 'tooManyFavorites';
}

type Source = { via?: 'sheet' | 'repeat'; heldId?: string };

export const recordSkip =
  (draft: SkipDraft, { via = 'sheet', heldId }: Source = {}): WriteThunk =>
  async (dispatch) => {
    const add = commit((state, now, newId) => {
      if (heldId && !selectHeldItem(state, heldId)) return 'gone';
      const skip = validateSkip(
        state,
        draft,
        { id: newId(), occurredAt: now.wallTime, createdAt: now.instant },
        now,
      );
      if (typeof skip === 'string') return skip;
      const favorites = applyPin(state, skip, draft.pinned, newId);
      if (typeof favorites === 'string') return favorites;
      return {
        event: userDataActions.skipRecorded({ skip, favorites, heldId, now }),
        notice: { kind: 'recorded', skip },
      };
    });
    let error = await dispatch(add);
    // A new record overwrites nothing, so it can follow another tab's change without asking.
    if (error === 'changedElsewhere') error = await dispatch(add);
    if (!error) dispatch(track('recorded', { via }));
    return error;
  };

/** Records something in one tap: now, and to the default goal. A held item that it was is let go. */
export const repeatSkip =
  ({ amountYen, categoryId, note }: Repeat, heldId?: string): WriteThunk =>
  (dispatch, getState) => {
    const goalId = preselectedGoalId(selectGoals(getState()));
    return dispatch(
      recordSkip({ amountYen, categoryId, note, goalId, day: null }, { via: 'repeat', heldId }),
    );
  };

export const editSkip = (ref: SkipRef, draft: SkipDraft): WriteThunk =>
  commit((state, now, newId) => {
    const from = findSkip(selectLedger(state), ref);
    if (!from) return 'gone';
    const skip = validateSkip(state, draft, from, now, from);
    if (typeof skip === 'string') return skip;
    const favorites = applyPin(state, skip, draft.pinned, newId);
    if (typeof favorites === 'string') return favorites;
    return {
      event: userDataActions.skipEdited({ from, to: skip, favorites, now }),
      notice: { kind: 'edited', skip },
    };
  });

export const deleteSkip = (ref: SkipRef): WriteThunk =>
  commit((state, now) => {
    const skip = findSkip(selectLedger(state), ref);
    return skip
      ? { event: userDataActions.skipDeleted({ skip, now }), notice: { kind: 'deleted', skip } }
      : 'gone';
  });
