import type * as z from 'zod/mini';

import { DEFAULT_THEME, GENERIC_ICON } from '../appearance';
import {
  preselectedCategoryId,
  seedCategories,
  visibleCategories,
  withSortOrder,
} from '../categories';
import type { Instant } from '../days';
import { DEFAULT_GOAL_EMOJI, upsertGoal } from '../goals';
import { ledgerOf, updateSkips } from '../ledger';
import { uniqueBy } from '../lists';
import { LIMITS, type Category, type Goal, type Ledger, type Skip, type UserData } from '../model';
import { MAX_TARGET } from '../money';
import {
  badgeAwardSchema,
  categorySchema,
  favoriteSchema,
  goalSchema,
  habitSchema,
  heldItemSchema,
  isId,
  settingsSchema,
} from '../schema';
import { claimName, fitsLength, TEXT_LIMITS } from '../text';
import { summariseAll, tallyOverall } from '../totals';
import { initialUserData, relinkCategories } from '../userData';

type Fields = Record<string, unknown>;

/** Takes each field that is valid, and the default for each that is not. */
export function withDefaults<Value extends object>(
  shape: Record<string, z.ZodMiniType>,
  stored: unknown,
  defaults: Value,
): Value {
  const valid = Object.entries(shape).flatMap(([key, schema]) => {
    const { data } = schema.safeParse(Object(stored)[key]);
    return data === undefined ? [] : [[key, data]];
  });
  return { ...defaults, ...Object.fromEntries(valid) };
}

const itemsOf = (list: unknown): Fields[] => (Array.isArray(list) ? list.map(Object) : []);

const validItems = <Item>(list: unknown, schema: z.ZodMiniType<Item>): Item[] =>
  itemsOf(list).flatMap((item) => schema.safeParse(item).data ?? []);

export type RepairOptions = { now: Instant; newId: () => string; standInName: string };

/** The stored items that still have an id, then a bare one for each other id that is referred to. */
function withStandIns(stored: unknown, referred: (string | null)[]): (Fields & { id: string })[] {
  const identified = itemsOf(stored).filter((item): item is Fields & { id: string } =>
    isId(item.id),
  );
  const known = new Set<string | null>([null, ...identified.map(({ id }) => id)]);
  return [
    ...identified,
    ...[...new Set(referred)].flatMap((id) => (id && !known.has(id) ? [{ id }] : [])),
  ];
}

/** Exact twins become one. Of two that share only their id, the second gets a new one. */
function withUniqueIds<Item extends { id: string }>(items: Item[], newId: () => string): Item[] {
  const firsts = new Map<string, Item>();
  return items.flatMap((item) => {
    const first = firsts.get(item.id);
    if (!first) firsts.set(item.id, item);
    if (!first) return [item];
    return JSON.stringify(first) === JSON.stringify(item) ? [] : [{ ...item, id: newId() }];
  });
}

function repairCategories(
  stored: unknown,
  referred: string[],
  { newId, standInName }: RepairOptions,
): Category[] {
  const seeds = seedCategories();
  const items = withUniqueIds(
    withStandIns(itemsOf(stored).length ? stored : seeds, referred),
    newId,
  );
  const names = new Set<string>();

  const categories = (items.length ? items : seeds).slice(0, LIMITS.categories).map((item) => {
    const defaults = seeds.find(({ id }) => id === item.id) ?? {
      id: item.id,
      name: standInName,
      iconKey: GENERIC_ICON,
      colorKey: DEFAULT_THEME.themeColor,
      sortOrder: 0,
      isBuiltIn: false,
      hidden: false,
    };
    const category = withDefaults<Category>(categorySchema.shape, item, defaults);
    const name = claimName(category.name, names);
    return {
      ...category,
      name: fitsLength(name, TEXT_LIMITS.categoryName) ? name : claimName(standInName, names),
    };
  });
  const noneVisible = visibleCategories(categories).length === 0;
  return withSortOrder(
    noneVisible ? categories.map((each) => ({ ...each, hidden: false })) : categories,
  );
}

// A target that is lost is put above what has been saved, so that it earns no badge.
const TARGET_STEP = 100_000;

function repairGoals(
  stored: unknown,
  ledger: Ledger,
  { now, newId, standInName }: RepairOptions,
): Goal[] {
  const referred = [...summariseAll(ledger).groups.values()].map(({ goalId }) => goalId);
  const goals = withUniqueIds(withStandIns(stored, referred), newId)
    .slice(0, LIMITS.goals)
    .map((item) => {
      const steps = Math.floor(tallyOverall(ledger, { goalId: item.id }).yen / TARGET_STEP) + 1;
      return withDefaults<Goal>(goalSchema.shape, item, {
        id: item.id,
        name: standInName,
        emoji: DEFAULT_GOAL_EMOJI,
        targetYen: Math.min(steps * TARGET_STEP, MAX_TARGET),
        deadline: null,
        isDefault: false,
        status: 'active',
        achievedAt: null,
        createdAt: now,
      });
    });
  const firstDefault = goals.find((goal) => goal.isDefault);
  return firstDefault ? upsertGoal(goals, firstDefault) : goals;
}

/** Makes data that opens and imports out of valid records and whatever is left of the rest. */
export function repairUserData(skips: Skip[], stored: Fields, options: RepairOptions): UserData {
  const listOf = <Item extends { id: string }>(
    name: 'favorites' | 'heldItems',
    schema: z.ZodMiniType<Item>,
  ) => withUniqueIds(validItems(stored[name], schema), options.newId).slice(0, LIMITS[name]);
  const favorites = listOf('favorites', favoriteSchema);
  const heldItems = listOf('heldItems', heldItemSchema);

  const found = ledgerOf(withUniqueIds(skips, options.newId));
  const referred = [...summariseAll(found).groups.values(), ...favorites, ...heldItems].map(
    ({ categoryId }) => categoryId,
  );
  const categories = repairCategories(stored.categories, referred, options);
  const goals = repairGoals(stored.goals, found, options);

  // Only past the limits on categories and goals is anything still without its own.
  const categoryIds = new Set(categories.map(({ id }) => id));
  const goalIds = new Set([null, ...goals.map(({ id }) => id)]);
  const spareId = preselectedCategoryId(categories, 'other');
  const filed = updateSkips(found, (skip) => !categoryIds.has(skip.categoryId), {
    categoryId: spareId,
  });

  return relinkCategories(
    {
      ledger: updateSkips(filed, (skip) => !goalIds.has(skip.goalId), { goalId: null }),
      categories,
      goals,
      badgeAwards: uniqueBy(
        validItems(stored.badgeAwards, badgeAwardSchema),
        ({ badgeKey }) => badgeKey,
      ),
      favorites,
      dismissedHabits: validItems(stored.dismissedHabits, habitSchema).slice(
        0,
        LIMITS.dismissedHabits,
      ),
      heldItems,
      settings: withDefaults(settingsSchema.shape, stored.settings, {
        ...initialUserData().settings,
        diagnosticsEnabled: false,
      }),
    },
    (id) => (categoryIds.has(id) ? id : spareId),
  );
}
