import { randomUUID } from 'node:crypto';

import { shiftDay } from '@/lib/domain/days';
import { ledgerOf } from '@/lib/domain/ledger';
import { initialDeviceState, initialUserData, updateGoalsAndBadges } from '@/lib/domain/userData';
import { createStorageEngine } from '@/lib/store/storage/storageEngine';

import { fakeStorage } from './fakeStorage';

export const TODAY = '2027-01-20';
export const FAMILY = '👨‍👩‍👧‍👦';
export const PRO = {
  isPro: true,
  source: 'purchase',
  verifiedAt: '2027-01-01T00:00:00.000Z',
  productId: 'pro',
};

export const momentAt = (wallTime) => ({ wallTime, instant: `${wallTime}.000Z` });

/** `when` is a day or a wall time. */
export function skipOn(when, amountYen = 480, fields = {}) {
  const occurredAt = when.length === 10 ? `${when}T09:00:00` : when;
  const { instant } = momentAt(occurredAt);
  return {
    id: randomUUID(),
    amountYen,
    categoryId: 'cafe',
    goalId: null,
    note: null,
    occurredAt,
    createdAt: instant,
    updatedAt: instant,
    ...fields,
  };
}

export const goalOf = (fields = {}) => ({
  id: 'trip',
  name: 'Trip to Kyoto',
  emoji: '🚄',
  targetYen: 10_000,
  deadline: null,
  isDefault: false,
  status: 'active',
  achievedAt: null,
  createdAt: '2026-01-01T00:00:00.000Z',
  ...fields,
});

/** The built-ins, followed by `count` of the user's own. */
export function withOwnCategories(count, nameOf = (index) => `Own ${index}`) {
  const { categories } = initialUserData();
  const own = Array.from({ length: count }, (_, index) => ({
    id: `own-${index}`,
    name: nameOf(index),
    iconKey: 'taxi',
    colorKey: 'green',
    sortOrder: categories.length + index,
    isBuiltIn: false,
    hidden: false,
  }));
  return [...categories, ...own];
}

export function userDataOf({ skips = [], settings = {}, today = TODAY, ...details } = {}) {
  const fresh = initialUserData();
  const userData = {
    ...fresh,
    ...details,
    ledger: ledgerOf(skips),
    settings: { ...fresh.settings, ...settings },
  };
  return updateGoalsAndBadges(userData, momentAt(`${today}T12:00:00`));
}

/** The rows that the app would have stored for this data. */
export async function storedRows({ entitlement = null, device = {}, ...data } = {}) {
  const storage = fakeStorage();
  await createStorageEngine(storage, randomUUID).overwrite({
    userData: userDataOf(data),
    device: { ...initialDeviceState(), entitlement, ...device },
  });
  return storage.rows;
}

const HABITS = [
  ['cafe', 480, null, null],
  ['cafe', 480, null, null],
  ['cafe', 620, 'Made coffee at home', '家でコーヒー'],
  ['convenience-store', 160, 'Brought my bottle', 'マイボトル持参'],
  ['convenience-store', 0, null, null],
  ['eating-out', 1200, 'Packed lunch', 'お弁当を作った'],
  ['snacks', 0, null, null],
  ['shopping', 0, null, null],
  ['subscription', 990, null, null],
  ['other', 0, null, null],
];

/** A seeded history of `count` skips over `days` days, with habits among one-offs. */
export function history(
  count,
  { days = 1826, today = TODAY, seed = 1, japanese = false, goalId = null } = {},
) {
  let state = seed;
  const below = (limit) =>
    Math.floor(((state = (Math.imul(state, 1664525) + 1013904223) >>> 0) / 2 ** 32) * limit);
  const calendar = Array.from({ length: days }, (_, back) => shiftDay(today, -back));
  const two = (value) => String(value).padStart(2, '0');
  return Array.from({ length: count }, () => {
    const [categoryId, usual, english, inJapanese] = HABITS[below(HABITS.length)];
    const when = `${calendar[below(days)]}T${two(6 + below(6))}:${two(below(60))}:${two(below(60))}`;
    return skipOn(when, usual || 100 + 10 * below(150), {
      categoryId,
      note: japanese ? inJapanese : english,
      goalId: below(20) ? null : goalId,
    });
  });
}
