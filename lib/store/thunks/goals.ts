import type { GoalFields } from '@/lib/domain/goals';
import { LIMITS } from '@/lib/domain/model';
import { goalSchema } from '@/lib/domain/schema';

import { selectGoal, selectGoals } from '../selectors';
import { userDataActions } from '../userDataSlice';

import { commit, type WriteThunk } from './commit';

/** Edits the goal with this id, or adds one. */
export const saveGoal = (fields: GoalFields, id?: string): WriteThunk =>
  commit((state, now, newId) => {
    if (!id && selectGoals(state).length >= LIMITS.goals) return 'tooManyGoals';
    const base = id
      ? selectGoal(state, id)
      : { id: newId(), status: 'active', createdAt: now.instant };
    if (!base) return 'gone';
    const goal = goalSchema.safeParse({ ...base, ...fields }).data;
    return goal
      ? { event: userDataActions.goalSaved({ goal, now }), notice: { kind: 'goalSaved' } }
      : 'invalid';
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
      notice: { kind: archived ? 'goalArchived' : 'goalRestored' },
    };
  });
