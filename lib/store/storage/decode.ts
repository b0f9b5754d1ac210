import { visibleCategories } from '@/lib/domain/categories';
import { monthOf } from '@/lib/domain/days';
import type { Book, Skip } from '@/lib/domain/model';
import { summariseAll } from '@/lib/domain/totals';

import {
  HEAD_KEY,
  headSchema,
  pageKey,
  StorageFault,
  type Migration,
  type PageIndex,
  type Saved,
  type Snapshot,
} from './format';
import { decodePage } from './pageCodec';

function must(holds: unknown, what: string): asserts holds {
  if (!holds) throw new Error(`Expected ${what}`);
}

function checkReferences({ ledger, categories, goals }: Book) {
  const { byCategory, byGoal } = summariseAll(ledger);
  const allIn = (ids: Iterable<string>, list: { id: string }[]) =>
    [...ids].every((id) => list.some((item) => item.id === id));
  must(allIn(byCategory.keys(), categories) && allIn(byGoal.keys(), goals), 'known references');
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
  must(monthOf(latest) === month, 'records of this month');
  return list;
}

/** Turns stored rows into state, or throws a StorageFault. */
export function decodeRows(rows: Map<string, string | null>, migrations: Migration[]) {
  try {
    const head = JSON.parse(rows.get(HEAD_KEY) ?? '');
    must(Number.isInteger(head.version) && head.version >= 1, 'a format version');
    if (head.version > migrations.length + 1) throw new StorageFault('newer');
    const pending = migrations.slice(head.version - 1);
    const snapshot = pending.reduce<Snapshot>((old, migrate) => migrate(old), { head, rows });

    const { pages, book: details, install } = headSchema.parse(snapshot.head);
    const index: PageIndex = {};
    const ledger: Record<string, readonly Skip[]> = {};
    for (const [month, pageIds] of Object.entries(pages)) {
      const list = (index[month] = readMonth(month, pageIds, snapshot.rows));
      ledger[month] = Object.freeze(([] as Skip[]).concat(...list.map((page) => page.skips)));
    }
    const saved: Saved = { book: { ledger, ...details }, install };
    checkReferences(saved.book);
    // Migrated pages exist only in memory, so none of the stored ones can be kept.
    return { saved, index: pending.length ? {} : index };
  } catch (error) {
    throw error instanceof StorageFault ? error : new StorageFault('damaged', error);
  }
}
