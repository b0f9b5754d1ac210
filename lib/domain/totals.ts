import {
  dayOf,
  isMonth,
  isWithin,
  monthOf,
  weekRange,
  type Day,
  type DayRange,
  type Month,
  type Period,
  type WeekStart,
} from './days';
import { monthsOldestFirst } from './ledger';
import { memoByIdentity } from './memo';
import type { Ledger, Skip } from './model';

export type Tally = { yen: number; count: number };
type SkipKind = Pick<Skip, 'categoryId' | 'goalId'>;
/** `groups` has one tally for each pairing of a category and a goal. */
type Summary = Tally & { groups: Map<string, SkipKind & Tally>; noteUnits: number };

export const NO_TALLY: Tally = { yen: 0, count: 0 };

const blankSummary = (): Summary => ({
  ...NO_TALLY,
  groups: new Map(),
  noteUnits: 0,
});

function addTo(sum: Summary, { categoryId, goalId }: SkipKind, yen: number, count: number) {
  const key = goalId === null ? categoryId : `${categoryId}\n${goalId}`;
  const group = sum.groups.get(key);
  if (!group) sum.groups.set(key, { categoryId, goalId, yen, count });
  else {
    group.yen += yen;
    group.count += count;
  }
  sum.yen += yen;
  sum.count += count;
}

function combine(parts: Iterable<Summary>): Summary {
  const sum = blankSummary();
  for (const part of parts) {
    sum.noteUnits += part.noteUnits;
    part.groups.forEach((group) => addTo(sum, group, group.yen, group.count));
  }
  return sum;
}

/** The one pass over a month's records. Every figure in the app is built from its result. */
export const summariseMonth = memoByIdentity((skips: readonly Skip[]) => {
  const days = new Map<Day, Summary>();
  let day: Day | undefined;
  let sum = blankSummary();
  for (const skip of skips) {
    if (!day || !skip.occurredAt.startsWith(day)) {
      day = dayOf(skip.occurredAt);
      sum = blankSummary();
      days.set(day, sum);
    }
    if (skip.note) sum.noteUnits += skip.note.length;
    addTo(sum, skip, skip.amountYen, 1);
  }
  return { ...combine(days.values()), days };
});

export const summariseAll = memoByIdentity((ledger: Ledger) =>
  combine(Object.values(ledger).map(summariseMonth)),
);

export function summariseRange(ledger: Ledger, range: DayRange): Summary {
  const [first, last] = [monthOf(range.from), monthOf(range.to)];
  const parts: Summary[] = [];
  for (const [month, skips] of monthsOldestFirst(ledger)) {
    if (month < first || month > last) continue;
    const whole = summariseMonth(skips);
    if (month !== first && month !== last) parts.push(whole);
    else whole.days.forEach((sum, day) => isWithin(day, range) && parts.push(sum));
  }
  return combine(parts);
}

/** Narrows a figure or a list. A category and a goal together mean records that have both. */
export type SkipFilter = { categoryId?: string | null; goalId?: string | null };

export const matchesFilter = (skip: SkipKind, { categoryId, goalId }: SkipFilter): boolean =>
  (!categoryId || skip.categoryId === categoryId) && (!goalId || skip.goalId === goalId);

function sumGroups(summary: Summary | undefined, matches: (kind: SkipKind) => boolean): Tally {
  const tally = { ...NO_TALLY };
  summary?.groups.forEach((group) => {
    if (!matches(group)) return;
    tally.yen += group.yen;
    tally.count += group.count;
  });
  return tally;
}

export const tallyIn = (summary: Summary | undefined, filter: SkipFilter = {}): Tally =>
  sumGroups(summary, (kind) => matchesFilter(kind, filter));

export function tallyByCategory(summary: Summary): Map<string, Tally> {
  const ids = new Set([...summary.groups.values()].map(({ categoryId }) => categoryId));
  return new Map([...ids].map((categoryId) => [categoryId, tallyIn(summary, { categoryId })]));
}

export const tallyOverall = (ledger: Ledger, filter: SkipFilter): Tally =>
  tallyIn(summariseAll(ledger), filter);

export function tallyOn(ledger: Ledger, period: Period, filter?: SkipFilter): Tally {
  const skips = ledger[monthOf(period)];
  const summary = skips && summariseMonth(skips);
  return tallyIn(isMonth(period) ? summary : summary?.days.get(period), filter);
}

export function firstRecordDay(ledger: Ledger): Day | undefined {
  const first = monthsOldestFirst(ledger)[0]?.[1][0];
  return first && dayOf(first.occurredAt);
}

export const headlineTotals = (ledger: Ledger, today: Day, weekStart: WeekStart) => ({
  today: tallyOn(ledger, today).yen,
  week: summariseRange(ledger, weekRange(today, weekStart)).yen,
  month: tallyOn(ledger, monthOf(today)).yen,
  all: summariseAll(ledger).yen,
});

/** The records that count toward no goal. */
export function unassignedTally(ledger: Ledger): Tally {
  return sumGroups(summariseAll(ledger), ({ goalId }) => goalId === null);
}

export const recordedDaysIn = (ledger: Ledger, month: Month): number =>
  ledger[month] ? summariseMonth(ledger[month]).days.size : 0;
