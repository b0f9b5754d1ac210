import {
  ALL_DAYS,
  dayOf,
  firstDayOf,
  isWithin,
  monthOf,
  shiftDay,
  shiftMonth,
  type Day,
  type DayRange,
  type Month,
} from './days';
import { monthsOldestFirst } from './ledger';
import type { Ledger, Skip } from './model';
import {
  matchesFilter,
  summariseMonth,
  summariseRange,
  tallyIn,
  tallyOn,
  type SkipFilter,
} from './totals';

/** The first day whose records are listed: without Pro, the first of the previous month. */
export const historyStart = (today: Day, isPro: boolean): Day =>
  isPro ? ALL_DAYS.from : firstDayOf(shiftMonth(monthOf(today), -1));

/** Lazy, and skips months with no match, so the cost follows what is taken. */
function* newestFirst(ledger: Ledger, range: DayRange, filter: SkipFilter): Generator<Skip> {
  for (const [month, skips] of [...monthsOldestFirst(ledger)].reverse()) {
    if (month < monthOf(range.from)) return;
    if (month > monthOf(range.to) || !tallyIn(summariseMonth(skips), filter).count) continue;
    for (let index = skips.length - 1; index >= 0; index--) {
      const skip = skips[index];
      if (skip && matchesFilter(skip, filter) && isWithin(dayOf(skip.occurredAt), range))
        yield skip;
    }
  }
}

export function latestSkips(
  ledger: Ledger,
  range: DayRange,
  filter: SkipFilter,
  limit: number,
): Skip[] {
  const skips: Skip[] = [];
  for (const skip of newestFirst(ledger, range, filter)) {
    if (skips.push(skip) >= limit) break;
  }
  return skips;
}

export type ListedSkip = {
  skip: Skip;
  /** The whole day's subtotal, on the day's first row only. */
  dayYen: number | null;
  endsDay: boolean;
};

type ListQuery = SkipFilter & { range: DayRange; from: Day; limit: number };

/** The rows of a list of records, and the count that the free window holds back from it. */
export function listSkips(ledger: Ledger, { range, from, limit, ...filter }: ListQuery) {
  const open = { from: range.from > from ? range.from : from, to: range.to };
  const eve = shiftDay(from, -1);
  const locked = { from: range.from, to: range.to < eve ? range.to : eve };
  const skips = latestSkips(ledger, open, filter, limit);
  const rows = skips.map((skip, index): ListedSkip => {
    const day = dayOf(skip.occurredAt);
    const sameDay = (offset: number) => skips[index + offset]?.occurredAt.startsWith(day);
    return {
      skip,
      dayYen: sameDay(-1) ? null : tallyOn(ledger, day, filter).yen,
      endsDay: !sameDay(1),
    };
  });
  return { rows, lockedCount: tallyIn(summariseRange(ledger, locked), filter).count };
}

/** This month and last, and every other that has records, newest first. */
export function monthsToOffer(ledger: Ledger, today: Day): Month[] {
  const recorded = monthsOldestFirst(ledger).map(([month]) => month);
  return [...new Set([...recorded, monthOf(today), shiftMonth(monthOf(today), -1)])]
    .sort()
    .reverse();
}
