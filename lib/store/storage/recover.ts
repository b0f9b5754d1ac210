import { repairUserData, withDefaults, type RepairOptions } from '@/lib/domain/backup/repair';
import { isRecordMonth, type Month } from '@/lib/domain/days';
import type { Entitlement } from '@/lib/domain/model';
import { deviceSchema, entitlementSchema, userDetailsSchema } from '@/lib/domain/schema';
import { initialDeviceState } from '@/lib/domain/userData';
import { PRO_PRODUCT_ID } from '@/lib/platform/billing/billing';
import type { KeyValueStore } from '@/lib/platform/keyValueStore';

import { HEAD_KEY, ownKeys, pageKey, type PageIndex, type PersistedState } from './format';
import { migrate, type Migration, type Snapshot } from './migrations';
import { recoverHead } from './recoverHead';
import { recoverPages } from './recoverPages';

export type Recovery = {
  state: PersistedState;
  /** Stored pages that a repair can keep, so that it needs no room for a second copy. */
  intactPages: PageIndex;
  /** A count is null where the head no longer says how many records the month had. */
  missing: { month: Month; count: number | null }[];
  /** Some categories, goals or settings may have taken defaults, or be gone. */
  isHeadDamaged: boolean;
  /** Whole months may be gone without a trace. */
  isIndexDamaged: boolean;
  /** The text of the head and of each page that is not kept as it is. */
  raw: Record<string, string | null>;
};

const PURCHASE_DEFAULTS = { isPro: false, source: 'purchase', productId: PRO_PRODUCT_ID } as const;

function migrateIfPossible(snapshot: Snapshot, migrations: Migration[]): Snapshot {
  try {
    return migrate(snapshot, migrations);
  } catch {
    return snapshot;
  }
}

/** Reads all that can be read, and writes nothing. */
export async function recover(
  storage: KeyValueStore,
  migrations: Migration[],
  options: RepairOptions,
): Promise<Recovery> {
  const stored: Snapshot['rows'] = new Map();
  // One at a time, so that an unreadable row costs only itself.
  for (const key of await ownKeys(storage))
    stored.set(key, await storage.getItem(key).catch(() => null));

  const { head: found, isIndexWhole, areListsWhole } = recoverHead(stored.get(HEAD_KEY));
  const { head, rows } = migrateIfPossible({ head: found, rows: stored }, migrations);
  const pages = recoverPages(rows, { ...found, isWhole: isIndexWhole });

  const userData = repairUserData(
    pages.flatMap(({ skips }) => skips),
    Object(head.book),
    options,
  );
  const install = Object(head.install);
  const entitlement = withDefaults<Entitlement>(entitlementSchema.shape, install.entitlement, {
    ...PURCHASE_DEFAULTS,
    verifiedAt: options.now,
  });
  const device = {
    ...withDefaults(deviceSchema.shape, install, initialDeviceState()),
    entitlement: entitlement.isPro ? entitlement : null,
  };

  const intactPages: PageIndex = {};
  const raw = Object.fromEntries(stored);
  for (const page of pages) {
    if (!page.isIntact || !page.month || rows !== stored) continue;
    (intactPages[page.month] ??= []).push(page);
    delete raw[pageKey(page.id)];
  }
  // A page that is known to be out of date holds deleted records, which stay out of any file.
  for (const key of Object.keys(raw))
    if (key !== HEAD_KEY && !pages.some(({ id }) => pageKey(id) === key)) delete raw[key];

  const months = new Set([
    ...Object.keys(found.pages),
    ...Object.keys(found.counts),
    ...Object.keys(userData.ledger),
  ]);
  const missing = [...months].sort().flatMap((month) => {
    if (!isRecordMonth(month)) return [];
    const expected = found.counts[month];
    if (expected !== undefined) {
      const count = expected - (userData.ledger[month]?.length ?? 0);
      return count > 0 ? [{ month, count }] : [];
    }
    const isLost = (id: string) => !pages.some((page) => page.id === id && page.isIntact);
    const isDamaged =
      found.pages[month]?.some(isLost) ??
      pages.some((page) => page.month === month && !page.isIntact);
    return isDamaged ? [{ month, count: null as number | null }] : [];
  });

  const { data: book } = userDetailsSchema.safeParse(
    head.book && { ...initialLists, ...head.book },
  );
  const isHeadDamaged =
    !areListsWhole || JSON.stringify(book) !== JSON.stringify(userDetailsSchema.parse(userData));
  return {
    state: { userData, device },
    intactPages,
    missing,
    isHeadDamaged,
    isIndexDamaged: !isIndexWhole,
    raw,
  };
}

// An empty list leaves no item to be found.
const initialLists = {
  goals: [],
  badgeAwards: [],
  favorites: [],
  dismissedHabits: [],
  heldItems: [],
};
