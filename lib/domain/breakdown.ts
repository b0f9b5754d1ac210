import {
  ALL_DAYS,
  firstDayOf,
  monthOf,
  monthRange,
  shiftDay,
  shiftDayByMonths,
  shiftMonth,
  weekRange,
  yearOf,
  yearRange,
  type Day,
  type DayRange,
  type WeekStart,
} from './days';
import type { Ledger } from './model';
import { summariseRange, tallyByCategory, tallyIn, type Tally } from './totals';

export const BREAKDOWN_PERIODS = ['week', 'month', 'year', 'all'] as const;
export type BreakdownPeriod = (typeof BREAKDOWN_PERIODS)[number];

export function periodRange(
  period: BreakdownPeriod,
  stepsBack: number,
  today: Day,
  weekStart: WeekStart,
): DayRange {
  switch (period) {
    case 'week':
      return weekRange(shiftDay(today, -7 * stepsBack), weekStart);
    case 'month':
      return monthRange(shiftMonth(monthOf(today), -stepsBack));
    case 'year':
      return yearRange(yearOf(today) - stepsBack);
    case 'all':
      return ALL_DAYS;
  }
}

export type CategoryShare = Tally & { categoryId: string; percent: number };

export const formatShare = (percent: number) => (percent === 0 ? '<1%' : `${percent}%`);

/** Largest first. Spare points go to the largest remainders, so shares add up to 100. */
export function rankCategories(ledger: Ledger, range: DayRange) {
  const summary = summariseRange(ledger, range);
  const { yen, count } = summary;
  const shares: CategoryShare[] = [...tallyByCategory(summary)]
    .map(([categoryId, tally]) => ({
      categoryId,
      ...tally,
      percent: Math.floor((tally.yen * 100) / yen),
    }))
    .sort((a, b) => b.yen - a.yen);
  const spare = shares.reduce((left, { percent }) => left - percent, 100);
  const remainder = (share: CategoryShare) => (share.yen * 100) % yen;
  for (const share of [...shares].sort((a, b) => remainder(b) - remainder(a)).slice(0, spare)) {
    share.percent += 1;
  }
  return { yen, count, shares };
}

/** The same days of the period before: all of it, or as many as have gone by of this one. */
export function comparisonRange(
  period: Exclude<BreakdownPeriod, 'all'>,
  stepsBack: number,
  today: Day,
  weekStart: WeekStart,
): DayRange {
  const previous = periodRange(period, stepsBack + 1, today, weekStart);
  if (stepsBack > 0) return previous;
  const to =
    period === 'week'
      ? shiftDay(today, -7)
      : shiftDayByMonths(today, period === 'month' ? -1 : -12);
  return { from: previous.from, to };
}

/** This month so far, against the same days of last month. */
export function monthAgainstLast(ledger: Ledger, today: Day, categoryId: string) {
  const yenIn = (range: DayRange) => tallyIn(summariseRange(ledger, range), { categoryId }).yen;
  return {
    thisYen: yenIn({ from: firstDayOf(monthOf(today)), to: today }),
    lastYen: yenIn(comparisonRange('month', 0, today, 'sunday')),
  };
}
