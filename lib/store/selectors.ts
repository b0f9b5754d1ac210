import { createSelector } from '@reduxjs/toolkit';

import { visibleCategories } from '@/lib/domain/categories';
import { listedFrom } from '@/lib/domain/listing';
import { streakOn } from '@/lib/domain/streak';
import { headlineTotals, summariseAll } from '@/lib/domain/totals';

import type { RootState } from './types';

export const selectBook = (state: RootState) => state.saved.book;
export const selectLedger = (state: RootState) => state.saved.book.ledger;
export const selectCategories = (state: RootState) => state.saved.book.categories;
export const selectGoals = (state: RootState) => state.saved.book.goals;
export const selectSettings = (state: RootState) => state.saved.book.settings;
export const selectWeekStart = (state: RootState) => state.saved.book.settings.weekStart;
export const selectIsPro = (state: RootState) => state.saved.install.entitlement?.isPro ?? false;
export const selectToday = (state: RootState) => state.session.today;
export const selectRecordCount = (state: RootState) => summariseAll(selectLedger(state)).count;

export const selectCategory = (state: RootState, id: string | null | undefined) =>
  selectCategories(state).find((category) => category.id === id);

export const selectGoal = (state: RootState, id: string | null | undefined) =>
  selectGoals(state).find((goal) => goal.id === id);

export const selectVisibleCategories = createSelector([selectCategories], visibleCategories);
export const selectTotals = createSelector(
  [selectLedger, selectToday, selectWeekStart],
  headlineTotals,
);
export const selectStreak = createSelector([selectLedger, selectToday], streakOn);
export const selectListedFrom = createSelector([selectToday, selectIsPro], listedFrom);

/** A category that has since been deleted stands for the one that took its records. */
export function selectHeirId(state: RootState, id: string): string | undefined {
  if (selectCategory(state, id)) return id;
  const intoId = state.session.mergedInto.findLast(([fromId]) => fromId === id)?.[1];
  return intoId && selectHeirId(state, intoId);
}
