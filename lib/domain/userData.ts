import { DEFAULT_THEME } from './appearance';
import { awardBadges } from './badges';
import { withSortOrder, upsertCategory, seedCategories } from './categories';
import type { Moment } from './days';
import { updateGoalStatuses } from './goals';
import { recategorise } from './ledger';
import { LIMITS, type UserData, type Category, type Ledger, type Skip } from './model';
import { summariseAll } from './totals';

export const initialUserData = (): UserData => ({
  ledger: {},
  categories: seedCategories(),
  goals: [],
  badgeAwards: [],
  settings: {
    ...DEFAULT_THEME,
    calcDefaultRate: 3,
    diagnosticsEnabled: true,
    lastCategoryId: 'convenience-store',
    weekStart: 'sunday',
  },
});

/** Makes goal statuses and badges follow the records. Returns the same book when they already do. */
export function updateGoalsAndBadges(userData: UserData, now: Moment): UserData {
  const goals = updateGoalStatuses(userData.goals, userData.ledger, now.instant);
  const badgeAwards = awardBadges({ ...userData, goals }, now);
  return goals === userData.goals && badgeAwards === userData.badgeAwards
    ? userData
    : { ...userData, goals, badgeAwards };
}

// Upper estimates of a backup's size, so that the app never makes a file its import would refuse.
const BYTES = { record: 292, noteUnit: 3, everythingElse: 2_000_000 };

export function hasRoomFor(ledger: Ledger, skip: Skip, replaced?: Skip): boolean {
  const all = summariseAll(ledger);
  const noteGrowth = (skip.note?.length ?? 0) - (replaced?.note?.length ?? 0);
  if (replaced && noteGrowth <= 0) return true;
  const count = all.count + (replaced ? 0 : 1);
  const bytes =
    count * BYTES.record + (all.noteUnits + noteGrowth) * BYTES.noteUnit + BYTES.everythingElse;
  return count <= LIMITS.records && bytes <= LIMITS.backupBytes;
}

/** A deleted category, with all that is needed to put it back. */
export type Merge = {
  category: Category;
  intoId: string;
  movedIds: readonly string[];
  wasLastUsed: boolean;
};

export function applyMerge(userData: UserData, { category, intoId, wasLastUsed }: Merge): UserData {
  return {
    ...userData,
    ledger: recategorise(userData.ledger, (skip) => skip.categoryId === category.id, intoId),
    categories: withSortOrder(userData.categories.filter(({ id }) => id !== category.id)),
    settings: wasLastUsed ? { ...userData.settings, lastCategoryId: intoId } : userData.settings,
  };
}

/** `holderId` is where the moved records are now. One that was since edited elsewhere stays put. */
export function revertMerge(
  userData: UserData,
  { category, movedIds, wasLastUsed }: Merge,
  holderId: string,
): UserData {
  const moved = new Set(movedIds);
  const returns = (skip: Skip) => skip.categoryId === holderId && moved.has(skip.id);
  return {
    ...userData,
    ledger: recategorise(userData.ledger, returns, category.id),
    categories: upsertCategory(userData.categories, category),
    settings: wasLastUsed
      ? { ...userData.settings, lastCategoryId: category.id }
      : userData.settings,
  };
}
