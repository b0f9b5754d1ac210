import { monthOf } from '@/lib/domain/days';
import { LIMITS } from '@/lib/domain/model';
import { isId } from '@/lib/domain/schema';

import { parseOrNull, readField, readRows } from './damagedText';
import { pageKey, retiredKey, type StoredPage } from './format';
import type { Snapshot } from './migrations';
import { decodePage, encodePage } from './pageCodec';

export type RecoveredPage = StoredPage & { month: string | undefined; isIntact: boolean };

function readPage(id: string, text: string): RecoveredPage {
  const whole = parseOrNull(text);
  const rows = readRows(whole ? JSON.stringify(whole) : text);

  const stored = readField(whole ? JSON.stringify(whole) : text, 'refs');
  const positions: number[] = rows.flatMap((row) => [Object(row)[2], Object(row)[3]]);
  // A position just past the end means that a name is lost, and the rest may have shifted.
  const isUsable =
    Array.isArray(stored) &&
    stored[0] === null &&
    stored.slice(1).every(isId) &&
    !positions.includes(stored.length);
  const names: unknown[] = isUsable ? stored : [null];
  // Each position with no name gets a stand-in of its own.
  const refs = Array.from(
    { length: Math.min(Math.max(0, ...positions), MOST_REFS) + 1 },
    (_, at) => (at < names.length ? names[at] : `${id.slice(0, 24)}-${at}`),
  );

  const skips = decodePage({ refs, rows }).filter((skip) => skip !== null);
  const month = skips[0] && monthOf(skips[0].occurredAt);
  return { id, skips, month, isIntact: skips.length > 0 && encodePage(skips) === text };
}

const MOST_REFS = LIMITS.categories + LIMITS.goals;

// Page ids are random, so two that share this much are one id, damaged.
const resembles = (a: string, b: string) =>
  a.slice(0, 5) === b.slice(0, 5) || a.slice(-5) === b.slice(-5);

type Index = { pages: Record<string, string[]>; counts: Record<string, number>; isWhole: boolean };

/**
 * The pages that hold live records. One that the index does not name was left by an interrupted
 * save and may hold deleted records, so it is taken only where the index itself is damaged.
 */
export function recoverPages(rows: Snapshot['rows'], index: Index): RecoveredPage[] {
  const all = [...rows].flatMap(([key, text]) =>
    key.startsWith(pageKey('')) ? [readPage(key.slice(pageKey('').length), text ?? '')] : [],
  );
  const namedIds = Object.values(index.pages).flat();
  const lostIds = namedIds.filter((id) => !rows.has(pageKey(id)));
  const pages = all.filter(({ id }) => namedIds.includes(id));

  const retired = [...rows].flatMap(([key, text]) =>
    key.startsWith(retiredKey('')) ? (parseOrNull(text) ?? []) : [],
  );
  const isMonthLost = ({ month = '' }: RecoveredPage) =>
    !index.pages[month] && (!index.isWhole || month in index.counts);
  const isShort = ({ month = '' }: RecoveredPage) =>
    lostIds.length === 0 &&
    pages.reduce((count, page) => count + (page.month === month ? page.skips.length : 0), 0) <
      (index.counts[month] ?? 0) &&
    pages.every((page) => page.isIntact);
  const candidates = all
    .filter(({ id }) => !namedIds.includes(id) && !retired.includes(pageKey(id)))
    .filter(
      (page) => isMonthLost(page) || isShort(page) || lostIds.some((id) => resembles(id, page.id)),
    )
    // Of two versions of a page, the shorter cannot bring back a deleted record.
    .sort((a, b) => a.skips.length - b.skips.length);

  const seen = new Set(pages.flatMap(({ skips }) => skips.map(({ id }) => id)));
  for (const page of candidates) {
    if (page.skips.some(({ id }) => seen.has(id))) continue;
    page.skips.forEach(({ id }) => seen.add(id));
    pages.push(page);
  }
  return pages;
}
