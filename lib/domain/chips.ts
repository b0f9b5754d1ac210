import { visibleCategories } from './categories';
import type { Day } from './days';
import { habitKey, learnHabits, repeatKey, type LearnedHabit } from './habits';
import { keepPlaces } from './lists';
import type { Favorite, Repeat, UserData } from './model';

const CHIPS_WITH_LEARNED = 4;

/** A one-tap chip. Only a favourite has an id. */
export type RepeatChip = Repeat & { id?: string };

/** Home's chips: the favourites, then learned ones in the places that `order` gives by habit key. */
export function homeChips(userData: UserData, today: Day, order: readonly string[]) {
  const offered = new Set(visibleCategories(userData.categories).map(({ id }) => id));
  const favorites = userData.favorites.filter(({ categoryId }) => offered.has(categoryId));
  const taken = new Set([...favorites, ...userData.dismissedHabits].map(habitKey));

  // A newcomer has to pass a chip, not only match it, to take its place.
  const weight = (habit: LearnedHabit) => habit.times + (order.includes(habitKey(habit)) ? 0.5 : 0);
  const best = learnHabits(userData.ledger)(today)
    .filter((habit) => offered.has(habit.categoryId) && !taken.has(habitKey(habit)))
    .sort((a, b) => weight(b) - weight(a))
    .slice(0, Math.max(CHIPS_WITH_LEARNED - favorites.length, 0));

  const learned: RepeatChip[] = keepPlaces(order, best.map(habitKey)).flatMap((key) =>
    best
      .filter((habit) => habitKey(habit) === key)
      .map(({ amountYen, categoryId, note }) => ({ amountYen, categoryId, note })),
  );
  return { favorites, learned };
}

export const findFavorite = (favorites: Favorite[], repeat: Repeat): Favorite | undefined =>
  favorites.find((favorite) => repeatKey(favorite) === repeatKey(repeat));

/** Everyday examples for a Home with no records. */
export const STARTERS = [
  { id: 'coffee', amountYen: 480, categoryId: 'cafe' },
  { id: 'drink', amountYen: 160, categoryId: 'convenience-store' },
  { id: 'lunch', amountYen: 1000, categoryId: 'eating-out' },
  { id: 'sweets', amountYen: 200, categoryId: 'snacks' },
] as const;

export const chipKey = (chip: RepeatChip): string => chip.id ?? habitKey(chip);
