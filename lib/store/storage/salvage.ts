import type * as z from 'zod/mini';

import {
  withSortOrder,
  preselectedCategoryId,
  seedCategories,
  visibleCategories,
} from '@/lib/domain/categories';
import { ledgerOf } from '@/lib/domain/ledger';
import type { UserData, Skip } from '@/lib/domain/model';
import {
  badgeAwardSchema,
  categorySchema,
  goalSchema,
  deviceSchema,
  settingsSchema,
  skipSchema,
} from '@/lib/domain/schema';
import type { KeyValueStore } from '@/lib/platform/keyValueStore';

import { HEAD_KEY, headSchema, pageKey } from './format';
import { decodePage } from './pageCodec';
import { initialPersistedState, ownKeys } from './storageEngine';

function parsed(text: string | null | undefined): Record<string, unknown> {
  try {
    return Object(JSON.parse(text ?? ''));
  } catch {
    return {};
  }
}

const validItems = <Item>(list: unknown, schema: z.ZodMiniType<Item>): Item[] =>
  (Array.isArray(list) ? list : []).flatMap((item) => schema.safeParse(item).data ?? []);

function salvageDetails(stored: Record<string, unknown>, fresh: UserData) {
  const found = validItems(stored.categories, categorySchema);
  const categories = withSortOrder(found.length ? found : seedCategories());
  return {
    categories: visibleCategories(categories).length
      ? categories
      : categories.map((each) => ({ ...each, hidden: false })),
    goals: validItems(stored.goals, goalSchema),
    badgeAwards: validItems(stored.badgeAwards, badgeAwardSchema),
    settings: settingsSchema.safeParse(stored.settings).data ?? fresh.settings,
  };
}

/** Reads all that can be read, and writes nothing. `raw` keeps the text of the head and of damaged pages. */
export async function salvage(storage: KeyValueStore) {
  const rows = new Map<string, string | null>();
  // One at a time, so that an unreadable row costs only itself.
  for (const key of await ownKeys(storage))
    rows.set(key, await storage.getItem(key).catch(() => null));

  const fresh = initialPersistedState();
  const head = parsed(rows.get(HEAD_KEY));
  const details = salvageDetails(Object(head.book), fresh.userData);
  const categoryIds = new Set(details.categories.map(({ id }) => id));
  const goalIds = new Set<string | null>(details.goals.map(({ id }) => id));
  const spareId = preselectedCategoryId(details.categories, 'other');

  // Pages that the head does not name hold deleted records, unless the head is what broke.
  const index = headSchema.shape.pages.safeParse(head.pages).data;
  const named = index && Object.values(index).flat().map(pageKey);
  const trusted = named?.every((key) => rows.has(key)) ? new Set(named) : rows;

  const skips = new Map<string, Skip>();
  const raw: Record<string, string | null> = {};
  for (const [key, text] of rows) {
    const decoded = decodePage(parsed(text));
    const valid = validItems(decoded, skipSchema);
    if (valid.length < decoded.length) raw[key] = text;
    for (const skip of trusted.has(key) ? valid : []) {
      if ((skips.get(skip.id)?.updatedAt ?? '') > skip.updatedAt) continue;
      skips.set(skip.id, {
        ...skip,
        categoryId: categoryIds.has(skip.categoryId) ? skip.categoryId : spareId,
        goalId: goalIds.has(skip.goalId) ? skip.goalId : null,
      });
    }
  }

  return {
    userData: { ledger: ledgerOf(skips.values()), ...details },
    device: deviceSchema.safeParse(head.install).data ?? fresh.device,
    raw,
    isWhole:
      trusted !== rows &&
      headSchema.safeParse(head).success &&
      !Object.keys(raw).some((key) => trusted.has(key)),
  };
}
