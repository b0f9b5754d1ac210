import { COLOR_KEYS, GENERIC_ICON, type ColorKey, type IconKey } from './appearance';
import { moveItem } from './lists';
import { LIMITS, type Category } from './model';
import { claimName, nameAsSeen, TEXT_LIMITS, validateName, visibleText } from './text';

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
  return seed?.name === category.name && !category.isRenamed ? seed.id : undefined;
}

export function renamed({ isRenamed: _, ...category }: Category, name: string): Category {
  return { ...category, name, ...(seedOf(category)?.name === name && { isRenamed: true }) };
}

/** Each category's name by id. Imported names that look alike, or blank, are told apart. */
export function displayNames(
  categories: Category[],
  translate: (id: BuiltInId) => string,
  blankName: string,
): Map<string, string> {
  const taken = new Set<string>();
  const builtInFirst = [...categories].sort((a, b) => Number(b.isBuiltIn) - Number(a.isBuiltIn));
  return new Map(
    builtInFirst.map((category) => {
      const builtIn = translatableId(category);
      const name = builtIn ? translate(builtIn) : visibleText(category.name) && category.name;
      return [category.id, claimName(name || blankName, taken)];
    }),
  );
}

export const displayedIcon = (category: Category, isPro: boolean): IconKey =>
  isPro ? category.iconKey : (seedOf(category)?.iconKey ?? GENERIC_ICON);

export const visibleCategories = (categories: Category[]) =>
  categories.filter(({ hidden }) => !hidden);

/** The categories that a form offers. `keptId` is the one that it opened on, hidden or not. */
export const selectableCategories = (categories: Category[], keptId: string): Category[] =>
  categories.filter(({ id, hidden }) => !hidden || id === keptId);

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
    return names.map(nameAsSeen).includes(nameAsSeen(name));
  });
  if (!clash) return null;
  return clash.hidden ? 'nameTakenByHidden' : 'nameTaken';
}

/** Moves a visible category to a place among the visible ones. Hidden ones keep their slots. */
export function reorderCategory(categories: Category[], id: string, place: number): Category[] {
  const order = moveItem(visibleCategories(categories), (category) => category.id === id, place);
  return withSortOrder(
    categories.map((category) => (category.hidden ? category : (order.shift() ?? category))),
  );
}
