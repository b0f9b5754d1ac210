import { findInconsistency } from '@/lib/domain/consistency';
import type { UserData, Skip } from '@/lib/domain/model';
import { summariseAll } from '@/lib/domain/totals';

import {
  HEAD_KEY,
  headSchema,
  pageKey,
  StorageError,
  type PageIndex,
  type PersistedState,
} from './format';
import { migrate, type Migration, type Snapshot } from './migrations';
import { decodePage } from './pageCodec';

function must(holds: unknown, what: string): asserts holds {
  if (!holds) throw new Error(`Expected ${what}`);
}

function checkReferences(userData: UserData) {
  const { ledger, categories, goals } = userData;
  const has = (list: { id: string }[], id: string) => list.some((item) => item.id === id);
  for (const { categoryId, goalId } of summariseAll(ledger).groups.values())
    must(has(categories, categoryId) && (!goalId || has(goals, goalId)), 'known references');
  must(!findInconsistency(userData), 'consistent lists');
}

function readMonth(month: string, pageIds: string[], rows: Snapshot['rows'], ids: Set<string>) {
  let latest = month;
  const list = pageIds.map((id) => {
    const skips = decodePage(JSON.parse(rows.get(pageKey(id)) ?? ''));
    for (const skip of skips) {
      must(skip && skip.occurredAt >= latest, 'valid records in order');
      latest = skip.occurredAt;
      ids.add(skip.id);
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
    const snapshot = migrate({ head, rows }, migrations);

    const { pages, counts, book: details, install: device } = headSchema.parse(snapshot.head);
    const index: PageIndex = {};
    const ids = new Set<string>();
    const ledger: Record<string, readonly Skip[]> = {};
    for (const [month, pageIds] of Object.entries(pages)) {
      const list = (index[month] = readMonth(month, pageIds, snapshot.rows, ids));
      ledger[month] = Object.freeze(([] as Skip[]).concat(...list.map((page) => page.skips)));
    }
    const persisted: PersistedState = { userData: { ledger, ...details }, device };
    checkReferences(persisted.userData);
    must(ids.size === summariseAll(ledger).count, 'a different id on each record');
    for (const [month, count] of Object.entries(counts ?? {}))
      must(ledger[month]?.length === count, 'every record');
    // Pages that a migration changed exist only in memory, so no stored one can be kept.
    return { persisted, index: snapshot.rows === rows ? index : {} };
  } catch (error) {
    throw error instanceof StorageError ? error : new StorageError('damaged', error);
  }
}
