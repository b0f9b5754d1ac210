import { createSelector } from '@reduxjs/toolkit';

import { DEFAULT_THEME } from '@/lib/domain/appearance';
import { visibleCategories } from '@/lib/domain/categories';
import { historyStart } from '@/lib/domain/listing';
import { streakOn } from '@/lib/domain/streak';
import { headlineTotals, summariseAll } from '@/lib/domain/totals';

import type { RootState } from './types';

export const selectUserData = (state: RootState) => state.persisted.userData;
export const selectLedger = (state: RootState) => state.persisted.userData.ledger;
export const selectCategories = (state: RootState) => state.persisted.userData.categories;
export const selectGoals = (state: RootState) => state.persisted.userData.goals;
export const selectSettings = (state: RootState) => state.persisted.userData.settings;
export const selectWeekStart = (state: RootState) => state.persisted.userData.settings.weekStart;
export const selectIsPro = (state: RootState) => state.persisted.device.entitlement?.isPro ?? false;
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
export const selectHistoryStart = createSelector([selectToday, selectIsPro], historyStart);

/** A category that has since been deleted stands for the one that took its records. */
export function selectMergeTargetId(state: RootState, id: string): string | undefined {
  if (selectCategory(state, id)) return id;
  const intoId = state.session.mergedInto.findLast(([fromId]) => fromId === id)?.[1];
  return intoId && selectMergeTargetId(state, intoId);
}

/** Without Pro the choice stays stored, and the default is shown. */
export const selectTheme = (state: RootState) =>
  selectIsPro(state) ? selectSettings(state) : DEFAULT_THEME;
