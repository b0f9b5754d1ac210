import { createSlice, original, type Draft, type PayloadAction } from '@reduxjs/toolkit';

import { reorderCategory, upsertCategory } from '@/lib/domain/categories';
import type { Moment } from '@/lib/domain/days';
import { upsertGoal } from '@/lib/domain/goals';
import { insertSkip, refOf, removeSkip } from '@/lib/domain/ledger';
import type { UserData, Category, Goal, Settings, Skip } from '@/lib/domain/model';
import {
  applyMerge,
  initialUserData,
  revertMerge,
  updateGoalsAndBadges,
  type Merge,
} from '@/lib/domain/userData';

/**
 * One event is one transition: the change, then the goal statuses and badges that follow from it.
 * It works on the plain state, since reading a long history through a draft is slow.
 */
const change =
  <Payload>(apply: (userData: UserData, payload: Payload) => Partial<UserData>) =>
  (draft: Draft<UserData>, { payload }: PayloadAction<Payload & { now: Moment }>): UserData => {
    const userData = original(draft) as UserData;
    return updateGoalsAndBadges({ ...userData, ...apply(userData, payload) }, payload.now);
  };

export const userDataSlice = createSlice({
  name: 'userData',
  initialState: initialUserData,
  reducers: {
    skipRecorded: change(({ ledger, settings }, { skip }: { skip: Skip }) => ({
      ledger: insertSkip(ledger, skip),
      settings:
        settings.lastCategoryId === skip.categoryId
          ? settings
          : { ...settings, lastCategoryId: skip.categoryId },
    })),
    /** An edit has both sides, a deletion only `from`, and a restoration only `to`. */
    skipReplaced: change(({ ledger }, { from, to }: { from?: Skip; to?: Skip }) => {
      const without = from ? removeSkip(ledger, refOf(from)) : ledger;
      return { ledger: to ? insertSkip(without, to) : without };
    }),
    categorySaved: change(({ categories }, { category }: { category: Category }) => ({
      categories: upsertCategory(categories, category),
    })),
    categoryReordered: change(({ categories }, { id, place }: { id: string; place: number }) => ({
      categories: reorderCategory(categories, id, place),
    })),
    categoryMerged: change((userData, { merge }: { merge: Merge }) => applyMerge(userData, merge)),
    mergeUndone: change((userData, { merge, holderId }: { merge: Merge; holderId: string }) =>
      revertMerge(userData, merge, holderId),
    ),
    goalSaved: change(({ goals }, { goal }: { goal: Goal }) => ({
      goals: upsertGoal(goals, goal),
    })),
    settingsChanged: change(({ settings }, { changes }: { changes: Partial<Settings> }) => ({
      settings: { ...settings, ...changes },
    })),
    userDataReplaced: change((_, { userData }: { userData: UserData }) => userData),
  },
});

export const userDataActions = userDataSlice.actions;
