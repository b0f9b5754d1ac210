import { DEFAULT_THEME } from './appearance';
import { awardBadges } from './badges';
import { numbered, putCategory, seedCategories } from './categories';
import type { Moment } from './days';
import { reviewGoals } from './goals';
import { recategorise } from './ledger';
import { LIMITS, type Book, type Category, type Ledger, type Skip } from './model';
import { summariseAll } from './totals';

export const freshBook = (): Book => ({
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
export function settle(book: Book, now: Moment): Book {
  const goals = reviewGoals(book.goals, book.ledger, now.instant);
  const badgeAwards = awardBadges({ ...book, goals }, now);
  return goals === book.goals && badgeAwards === book.badgeAwards
    ? book
    : { ...book, goals, badgeAwards };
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

export function applyMerge(book: Book, { category, intoId, wasLastUsed }: Merge): Book {
  return {
    ...book,
    ledger: recategorise(book.ledger, (skip) => skip.categoryId === category.id, intoId),
    categories: numbered(book.categories.filter(({ id }) => id !== category.id)),
    settings: wasLastUsed ? { ...book.settings, lastCategoryId: intoId } : book.settings,
  };
}

/** `holderId` is where the moved records are now. One that was since edited elsewhere stays put. */
export function revertMerge(
  book: Book,
  { category, movedIds, wasLastUsed }: Merge,
  holderId: string,
): Book {
  const moved = new Set(movedIds);
  const returns = (skip: Skip) => skip.categoryId === holderId && moved.has(skip.id);
  return {
    ...book,
    ledger: recategorise(book.ledger, returns, category.id),
    categories: putCategory(book.categories, category),
    settings: wasLastUsed ? { ...book.settings, lastCategoryId: category.id } : book.settings,
  };
}
