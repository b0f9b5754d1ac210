import { monthOf, type Month } from './days';
import { memoByIdentity } from './memo';
import type { Ledger, Skip } from './model';

export type SkipRef = { id: string; month: string };

export const refOf = (skip: Skip): SkipRef => ({ id: skip.id, month: monthOf(skip.occurredAt) });

export const monthsOldestFirst = memoByIdentity((ledger: Ledger) =>
  (Object.entries(ledger) as [Month, readonly Skip[]][]).sort(([a], [b]) => (a < b ? -1 : 1)),
);

function comesBefore(a: Skip, b: Skip): boolean {
  if (a.occurredAt !== b.occurredAt) return a.occurredAt < b.occurredAt;
  return a.createdAt === b.createdAt ? a.id < b.id : a.createdAt < b.createdAt;
}

// Frozen months are skipped by Immer, which would otherwise walk every record on each change.
function withMonth(ledger: Ledger, month: string, skips: Skip[]): Ledger {
  const next = { ...ledger, [month]: Object.freeze(skips) };
  if (skips.length === 0) delete next[month];
  return next;
}

export const sortedMonth = (skips: Skip[]): readonly Skip[] =>
  Object.freeze(skips.sort((a, b) => (comesBefore(a, b) ? -1 : 1)));

export function ledgerOf(skips: Iterable<Skip>): Ledger {
  const months: Record<Month, Skip[]> = {};
  for (const skip of skips) (months[monthOf(skip.occurredAt)] ??= []).push(skip);
  Object.values(months).forEach(sortedMonth);
  return months;
}

export const allSkips = (ledger: Ledger): Skip[] =>
  monthsOldestFirst(ledger).flatMap(([, skips]) => skips);

export const findSkip = (ledger: Ledger, { id, month }: SkipRef): Skip | undefined =>
  Object.hasOwn(ledger, month) ? ledger[month]?.find((skip) => skip.id === id) : undefined;

export function insertSkip(ledger: Ledger, skip: Skip): Ledger {
  const month = monthOf(skip.occurredAt);
  const skips = [...(ledger[month] ?? [])];
  skips.splice(skips.findLastIndex((other) => comesBefore(other, skip)) + 1, 0, skip);
  return withMonth(ledger, month, skips);
}

export const removeSkip = (ledger: Ledger, { id, month }: SkipRef): Ledger =>
  withMonth(
    ledger,
    month,
    (ledger[month] ?? []).filter((skip) => skip.id !== id),
  );

/** Months with nothing to change keep their identity, so they are neither re-summed nor rewritten. */
export function updateSkips(
  ledger: Ledger,
  matches: (skip: Skip) => boolean,
  changes: Partial<Pick<Skip, 'categoryId' | 'goalId'>>,
): Ledger {
  return Object.fromEntries(
    Object.entries(ledger).map(([month, skips]) => [
      month,
      skips.some(matches)
        ? Object.freeze(skips.map((skip) => (matches(skip) ? { ...skip, ...changes } : skip)))
        : skips,
    ]),
  );
}
