import type { GoalFields } from '@/lib/domain/goals';
import { LIMITS } from '@/lib/domain/model';
import { goalSchema } from '@/lib/domain/schema';
import { unassignedTally } from '@/lib/domain/totals';

import { selectGoal, selectGoals, selectLedger } from '../selectors';
import { userDataActions } from '../userDataSlice';

import { commit, type WriteThunk } from './commit';

type Options = { id?: string; takesUnassigned?: boolean };

/** Edits the goal with this id, or adds one. It can take the records that have no goal. */
export const saveGoal = (fields: GoalFields, { id, takesUnassigned }: Options = {}): WriteThunk =>
  commit((state, now, newId) => {
    if (!id && selectGoals(state).length >= LIMITS.goals) return 'tooManyGoals';
    const base = id
      ? selectGoal(state, id)
      : { id: newId(), status: 'active', createdAt: now.instant };
    if (!base) return 'gone';
    const goal = goalSchema.safeParse({ ...base, ...fields }).data;
    if (!goal) return 'invalid';
    return {
      event: userDataActions.goalSaved({ goal, takesUnassigned, now }),
      notice: takesUnassigned
        ? { kind: 'goalFilled', count: unassignedTally(selectLedger(state)).count }
        : { kind: 'goalSaved' },
    };
  });

export const setGoalArchived = (id: string, archived: boolean): WriteThunk =>
  commit((state, now) => {
    const goal = selectGoal(state, id);
    if (!goal) return 'gone';
    return {
      event: userDataActions.goalSaved({
        goal: { ...goal, status: archived ? 'archived' : 'active' },
        now,
      }),
      notice: { kind: archived ? 'goalArchived' : 'goalRestored', id },
    };
  });

/** Its records stay, with no goal. */
export const removeGoal = (id: string): WriteThunk =>
  commit((state, now) =>
    selectGoal(state, id)
      ? { event: userDataActions.goalDeleted({ id, now }), notice: { kind: 'goalDeleted', id } }
      : 'gone',
  );
