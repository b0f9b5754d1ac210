import { visibleCategories } from '@/lib/domain/categories';
import type { UserData, Skip } from '@/lib/domain/model';
import { summariseAll } from '@/lib/domain/totals';

import {
  HEAD_KEY,
  headSchema,
  pageKey,
  StorageError,
  type Migration,
  type PageIndex,
  type PersistedState,
  type Snapshot,
} from './format';
import { decodePage } from './pageCodec';

function must(holds: unknown, what: string): asserts holds {
  if (!holds) throw new Error(`Expected ${what}`);
}

function checkReferences({ ledger, categories, goals }: UserData) {
  const has = (list: { id: string }[], id: string) => list.some((item) => item.id === id);
  for (const { categoryId, goalId } of summariseAll(ledger).groups.values())
    must(has(categories, categoryId) && (!goalId || has(goals, goalId)), 'known references');
  must(visibleCategories(categories).length, 'a visible category');
}

function readMonth(month: string, pageIds: string[], rows: Snapshot['rows']) {
  let latest = month;
  const list = pageIds.map((id) => {
    const skips = decodePage(JSON.parse(rows.get(pageKey(id)) ?? ''));
    for (const skip of skips) {
      must(skip && skip.occurredAt >= latest, 'valid records in order');
      latest = skip.occurredAt;
    }
    return { id, skips: skips as Skip[] };
  });
  must(latest.startsWith(month), 'records of this month');
  return list;
}

/** Turns stored rows into state, or throws a StorageFault. */
export function decodeRows(rows: Map<string, string | null>, migrations: Migration[]) {
  try {
    const head = JSON.parse(rows.get(HEAD_KEY) ?? '');
    must(Number.isInteger(head.version) && head.version >= 1, 'a format version');
    if (head.version > migrations.length + 1) throw new StorageError('newer');
    const pending = migrations.slice(head.version - 1);
    const snapshot = pending.reduce<Snapshot>((old, migrate) => migrate(old), { head, rows });

    const { pages, book: details, install: device } = headSchema.parse(snapshot.head);
    const index: PageIndex = {};
    const ledger: Record<string, readonly Skip[]> = {};
    for (const [month, pageIds] of Object.entries(pages)) {
      const list = (index[month] = readMonth(month, pageIds, snapshot.rows));
      ledger[month] = Object.freeze(([] as Skip[]).concat(...list.map((page) => page.skips)));
    }
    const persisted: PersistedState = { userData: { ledger, ...details }, device };
    checkReferences(persisted.userData);
    // Migrated pages exist only in memory, so none of the stored ones can be kept.
    return { persisted, index: pending.length ? {} : index };
  } catch (error) {
    throw error instanceof StorageError ? error : new StorageError('damaged', error);
  }
}
