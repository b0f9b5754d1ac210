import { createSlice, original, type Draft, type PayloadAction } from '@reduxjs/toolkit';

import { reorderCategory } from '@/lib/domain/categories';
import type { Moment } from '@/lib/domain/days';
import { upsertGoal } from '@/lib/domain/goals';
import { insertSkip, refOf, removeSkip, updateSkips } from '@/lib/domain/ledger';
import { upsert, withoutId } from '@/lib/domain/lists';
import type {
  Category,
  DeviceState,
  Favorite,
  Goal,
  HeldItem,
  Settings,
  Skip,
  UserData,
} from '@/lib/domain/model';
import { initialUserData, mergeInto, moveSkips, updateGoalsAndBadges } from '@/lib/domain/userData';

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

/** The favourites as they are to be, when a record's pin changed them. */
type Pinning = { favorites?: Favorite[] };

export const userDataSlice = createSlice({
  name: 'userData',
  initialState: initialUserData,
  reducers: {
    skipRecorded: change(
      (
        old,
        { skip, favorites = old.favorites, heldId }: { skip: Skip; heldId?: string } & Pinning,
      ) => ({
        ledger: insertSkip(old.ledger, skip),
        favorites,
        heldItems: heldId ? withoutId(old.heldItems, heldId) : old.heldItems,
        settings:
          old.settings.lastCategoryId === skip.categoryId
            ? old.settings
            : { ...old.settings, lastCategoryId: skip.categoryId },
      }),
    ),
    skipEdited: change(
      (old, { from, to, favorites = old.favorites }: { from: Skip; to: Skip } & Pinning) => ({
        ledger: insertSkip(removeSkip(old.ledger, refOf(from)), to),
        favorites,
      }),
    ),
    skipDeleted: change(({ ledger }, { skip }: { skip: Skip }) => ({
      ledger: removeSkip(ledger, refOf(skip)),
    })),
    /** `into` may be a new category. */
    skipsMoved: change(
      (
        { ledger, categories },
        { fromId, into, ids }: { fromId: string; into: Category; ids: ReadonlySet<string> },
      ) => ({
        ledger: moveSkips(ledger, fromId, into.id, ids),
        categories: upsert(categories, into),
      }),
    ),
    categorySaved: change(({ categories }, { category }: { category: Category }) => ({
      categories: upsert(categories, category),
    })),
    categoryReordered: change(({ categories }, { id, place }: { id: string; place: number }) => ({
      categories: reorderCategory(categories, id, place),
    })),
    categoryMerged: change((userData, { fromId, intoId }: { fromId: string; intoId: string }) =>
      mergeInto(userData, fromId, intoId),
    ),
    goalSaved: change(
      (
        { goals, ledger },
        { goal, takesUnassigned }: { goal: Goal; takesUnassigned?: boolean },
      ) => ({
        goals: upsertGoal(goals, goal),
        ledger: takesUnassigned
          ? updateSkips(ledger, (skip) => skip.goalId === null, { goalId: goal.id })
          : ledger,
      }),
    ),
    goalDeleted: change(({ goals, ledger }, { id }: { id: string }) => ({
      goals: withoutId(goals, id),
      ledger: updateSkips(ledger, (skip) => skip.goalId === id, { goalId: null }),
    })),
    chipsChanged: change(
      (_, { chips }: { chips: Partial<Pick<UserData, 'favorites' | 'dismissedHabits'>> }) => chips,
    ),
    heldItemSaved: change(({ heldItems }, { item }: { item: HeldItem }) => ({
      heldItems: upsert(heldItems, item),
    })),
    heldItemRemoved: change(({ heldItems }, { id }: { id: string }) => ({
      heldItems: withoutId(heldItems, id),
    })),
    settingsChanged: change(({ settings }, { changes }: { changes: Partial<Settings> }) => ({
      settings: { ...settings, ...changes },
    })),
    /** Keeps the data's identity if it needs nothing, so that Undos made in turn are each exact. */
    userDataReplaced: (
      _,
      {
        payload,
      }: PayloadAction<{ userData: UserData; device?: Partial<DeviceState>; now: Moment }>,
    ) => updateGoalsAndBadges(payload.userData, payload.now),
  },
});

export const userDataActions = userDataSlice.actions;
