import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import { DEFAULT_THEME } from '@/lib/domain/appearance';
import { backupNudgeCount } from '@/lib/domain/backup/nudge';
import { preselectedCategoryId, visibleCategories } from '@/lib/domain/categories';
import { homeChips } from '@/lib/domain/chips';
import { historyStart } from '@/lib/domain/listing';
import { typicalSkip } from '@/lib/domain/ownTerms';
import { paceOn } from '@/lib/domain/pace';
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
export const selectDevice = (state: RootState) => state.persisted.device;
export const selectToasts = (state: RootState) => state.toasts.shown;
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

/** A category that exists, for something whose own may have been deleted. */
export const selectLiveCategoryId = (state: RootState, id: string): string =>
  selectMergeTargetId(state, id) ?? preselectedCategoryId(selectCategories(state), 'other');

export const selectHeldItem = (state: RootState, id: string | undefined) =>
  selectUserData(state).heldItems.find((item) => item.id === id);

export const selectHomeChips = createSelector(
  [selectUserData, selectToday, (state: RootState) => selectDevice(state).chipOrder],
  homeChips,
  // Most saves leave the chips as they were, and so need not redraw them.
  {
    memoize: lruMemoize,
    memoizeOptions: { resultEqualityCheck: (a, b) => JSON.stringify(a) === JSON.stringify(b) },
  },
);

/** The pace of all records, as Home, a goal's page and the calculator start from it. */
export const selectPace = createSelector([selectLedger, selectToday], (ledger, today) =>
  paceOn(ledger, today),
);

export const selectBackupNudgeCount = createSelector(
  [selectLedger, selectDevice, selectToday],
  backupNudgeCount,
);

export const selectTypicalSkip = createSelector([selectLedger, selectToday], typicalSkip);
