import { COLOR_KEYS, GENERIC_ICON, type ColorKey, type IconKey } from './appearance';
import { LIMITS, type Category } from './model';
import { foldName, validateName, TEXT_LIMITS } from './text';

const BUILT_IN = [
  { id: 'convenience-store', name: 'Convenience store', iconKey: 'store', colorKey: 'blue' },
  { id: 'cafe', name: 'Café', iconKey: 'coffee', colorKey: 'amber' },
  { id: 'eating-out', name: 'Eating out', iconKey: 'silverware-fork-knife', colorKey: 'red' },
  { id: 'subscription', name: 'Subscription', iconKey: 'autorenew', colorKey: 'violet' },
  { id: 'snacks', name: 'Snacks', iconKey: 'cookie', colorKey: 'pink' },
  { id: 'shopping', name: 'Shopping', iconKey: 'shopping', colorKey: 'teal' },
  { id: 'other', name: 'Other', iconKey: 'tag', colorKey: 'slate' },
] as const;

export type BuiltInId = (typeof BUILT_IN)[number]['id'];
export type CategoryFields = Pick<Category, 'name' | 'iconKey' | 'colorKey'>;

export const withSortOrder = (categories: Category[]): Category[] =>
  categories.map((category, sortOrder) =>
    category.sortOrder === sortOrder ? category : { ...category, sortOrder },
  );

export const seedCategories = (): Category[] =>
  BUILT_IN.map((seed, sortOrder) => ({ ...seed, sortOrder, isBuiltIn: true, hidden: false }));

const seedOf = (category: Category) =>
  category.isBuiltIn ? BUILT_IN.find(({ id }) => id === category.id) : undefined;

/** The id to translate by, for a built-in that has not been renamed. */
export function translatableId(category: Category): BuiltInId | undefined {
  const seed = seedOf(category);
  return seed?.name === category.name ? seed.id : undefined;
}

export const displayedIcon = (category: Category, isPro: boolean): IconKey =>
  isPro ? category.iconKey : (seedOf(category)?.iconKey ?? GENERIC_ICON);

export const visibleCategories = (categories: Category[]) =>
  categories.filter(({ hidden }) => !hidden);

/** The wanted category if it is visible, else the first visible one. */
export function preselectedCategoryId(categories: Category[], wantedId: string): string {
  const visible = visibleCategories(categories);
  return (visible.find(({ id }) => id === wantedId) ?? visible[0])?.id ?? wantedId;
}

export const isLastVisible = (categories: Category[], id: string): boolean =>
  visibleCategories(categories).every((category) => category.id === id);

export function leastUsedColor(categories: Category[]): ColorKey {
  const uses = (key: ColorKey) => categories.filter(({ colorKey }) => colorKey === key).length;
  return COLOR_KEYS.reduce((least, key) => (uses(key) < uses(least) ? key : least));
}

/** Why a category cannot be stored under this name, if it cannot. A new one has no id yet. */
export function validateCategory(
  categories: Category[],
  { id, name }: { id?: string; name: string },
  translationsOf: (id: BuiltInId) => string[],
) {
  const others = categories.filter((category) => category.id !== id);
  if (others.length >= LIMITS.categories) return 'tooManyCategories';
  const error = validateName(name, TEXT_LIMITS.categoryName);
  if (error) return error;
  const clash = others.find((other) => {
    const builtIn = translatableId(other);
    const names = builtIn ? translationsOf(builtIn) : [other.name];
    return names.map(foldName).includes(foldName(name));
  });
  if (!clash) return null;
  return clash.hidden ? 'nameTakenByHidden' : 'nameTaken';
}

export const upsertCategory = (categories: Category[], category: Category): Category[] =>
  categories.some(({ id }) => id === category.id)
    ? categories.map((other) => (other.id === category.id ? category : other))
    : withSortOrder([
        ...categories.slice(0, category.sortOrder),
        category,
        ...categories.slice(category.sortOrder),
      ]);

/** Moves a visible category to a place among the visible ones. Hidden ones keep their slots. */
export function reorderCategory(categories: Category[], id: string, place: number): Category[] {
  const visible = visibleCategories(categories);
  const order = visible.filter((category) => category.id !== id);
  order.splice(Math.max(place, 0), 0, ...visible.filter((category) => category.id === id));
  return withSortOrder(
    categories.map((category) => (category.hidden ? category : (order.shift() ?? category))),
  );
}
