import { DEFAULT_THEME } from './appearance';
import { awardBadges } from './badges';
import { seedCategories, withSortOrder } from './categories';
import type { Moment } from './days';
import { updateGoalStatuses } from './goals';
import { habitKey, repeatKey } from './habits';
import { updateSkips } from './ledger';
import { uniqueBy } from './lists';
import type { DeviceState, Ledger, UserData } from './model';

export const initialUserData = (): UserData => ({
  ledger: {},
  categories: seedCategories(),
  goals: [],
  badgeAwards: [],
  favorites: [],
  dismissedHabits: [],
  heldItems: [],
  settings: {
    ...DEFAULT_THEME,
    calcDefaultRate: 3,
    diagnosticsEnabled: true,
    lastCategoryId: 'convenience-store',
    weekStart: 'sunday',
    openOnPad: false,
  },
});

/** Makes goal statuses and badges follow the records. Returns the same data when they already do. */
export function updateGoalsAndBadges(userData: UserData, now: Moment): UserData {
  const goals = updateGoalStatuses(userData.goals, userData.ledger, now.instant);
  const badgeAwards = awardBadges({ ...userData, goals }, now);
  return goals === userData.goals && badgeAwards === userData.badgeAwards
    ? userData
    : { ...userData, goals, badgeAwards };
}

/** Points everything but the records at the category that `resolve` gives for its own. */
export function relinkCategories(userData: UserData, resolve: (id: string) => string): UserData {
  const relink = <Item extends { categoryId: string }>(items: Item[]) =>
    items.map((item) =>
      resolve(item.categoryId) === item.categoryId
        ? item
        : { ...item, categoryId: resolve(item.categoryId) },
    );
  const { favorites, dismissedHabits, heldItems, settings } = userData;
  return {
    ...userData,
    favorites: uniqueBy(relink(favorites), repeatKey),
    dismissedHabits: uniqueBy(relink(dismissedHabits), habitKey),
    heldItems: relink(heldItems),
    settings: { ...settings, lastCategoryId: resolve(settings.lastCategoryId) },
  };
}

/** Moves the records with these ids, or all of them, from one category to another. */
export const moveSkips = (
  ledger: Ledger,
  fromId: string,
  intoId: string,
  ids?: ReadonlySet<string>,
): Ledger =>
  updateSkips(ledger, (skip) => skip.categoryId === fromId && (!ids || ids.has(skip.id)), {
    categoryId: intoId,
  });

/** Deletes a category, and gives all that it had to another. */
export const mergeInto = (userData: UserData, fromId: string, intoId: string): UserData => ({
  ...relinkCategories(userData, (id) => (id === fromId ? intoId : id)),
  ledger: moveSkips(userData.ledger, fromId, intoId),
  categories: withSortOrder(userData.categories.filter(({ id }) => id !== fromId)),
});

export const initialDeviceState = (): DeviceState => ({
  entitlement: null,
  lastExportAt: null,
  backedUpAt: null,
  nudgeDismissedOn: null,
  chipOrder: [],
});
