import {
  dayOf,
  isWithin,
  monthOf,
  monthRange,
  weekRange,
  type Day,
  type DayRange,
  type WeekStart,
} from './days';
import { monthsOldestFirst } from './ledger';
import { memoByIdentity } from './memoByIdentity';
import type { Ledger, Skip } from './model';

export type Tally = { yen: number; count: number };
type Tallies = Map<string, Tally>;
type Summary = Tally & { byCategory: Tallies; byGoal: Tallies; noteUnits: number };

export const NO_TALLY: Tally = { yen: 0, count: 0 };

const blankSummary = (): Summary => ({
  ...NO_TALLY,
  byCategory: new Map(),
  byGoal: new Map(),
  noteUnits: 0,
});

function addTo(tallies: Tallies, key: string, yen: number, count: number) {
  const tally = tallies.get(key);
  if (!tally) tallies.set(key, { yen, count });
  else {
    tally.yen += yen;
    tally.count += count;
  }
}

function combine(parts: Iterable<Summary>): Summary {
  const sum = blankSummary();
  for (const part of parts) {
    sum.yen += part.yen;
    sum.count += part.count;
    sum.noteUnits += part.noteUnits;
    part.byCategory.forEach(({ yen, count }, id) => addTo(sum.byCategory, id, yen, count));
    part.byGoal.forEach(({ yen, count }, id) => addTo(sum.byGoal, id, yen, count));
  }
  return sum;
}

/** The one pass over a month's records. Every figure in the app is built from its result. */
export const summariseMonth = memoByIdentity((skips: readonly Skip[]) => {
  const days = new Map<Day, Summary>();
  let day = '';
  let sum = blankSummary();
  for (const { occurredAt, amountYen, categoryId, goalId, note } of skips) {
    if (!day || !occurredAt.startsWith(day)) {
      day = dayOf(occurredAt);
      sum = blankSummary();
      days.set(day, sum);
    }
    sum.yen += amountYen;
    sum.count += 1;
    if (note) sum.noteUnits += note.length;
    addTo(sum.byCategory, categoryId, amountYen, 1);
    if (goalId) addTo(sum.byGoal, goalId, amountYen, 1);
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

/** Narrows a figure or a list to one category or one goal. */
export type Scope = { categoryId?: string | null; goalId?: string | null };

export function tallyIn(summary: Summary | undefined, { categoryId, goalId }: Scope = {}): Tally {
  if (categoryId) return summary?.byCategory.get(categoryId) ?? NO_TALLY;
  if (goalId) return summary?.byGoal.get(goalId) ?? NO_TALLY;
  return summary ?? NO_TALLY;
}

export const tallyOverall = (ledger: Ledger, scope: Scope): Tally =>
  tallyIn(summariseAll(ledger), scope);

/** The tally of one day (`2027-01-06`) or one month (`2027-01`). */
export function tallyOn(ledger: Ledger, dayOrMonth: string, scope?: Scope): Tally {
  const month = monthOf(dayOrMonth);
  const skips = ledger[month];
  const summary = skips && summariseMonth(skips);
  return tallyIn(dayOrMonth === month ? summary : summary?.days.get(dayOrMonth), scope);
}

export const rangeOf = (dayOrMonth: string): DayRange =>
  dayOrMonth === monthOf(dayOrMonth)
    ? monthRange(dayOrMonth)
    : { from: dayOrMonth, to: dayOrMonth };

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
