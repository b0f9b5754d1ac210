import {
  ALL_DAYS,
  firstDayOf,
  monthOf,
  monthRange,
  shiftDay,
  shiftMonth,
  weekRange,
  yearOf,
  type Day,
  type DayRange,
  type WeekStart,
} from './days';
import type { Ledger } from './model';
import { summariseRange, tallyIn, type Tally } from './totals';

export const INSIGHT_PERIODS = ['week', 'month', 'year', 'all'] as const;
export type InsightPeriod = (typeof INSIGHT_PERIODS)[number];

export function periodRange(
  period: InsightPeriod,
  stepsBack: number,
  today: Day,
  weekStart: WeekStart,
): DayRange {
  switch (period) {
    case 'week':
      return weekRange(shiftDay(today, -7 * stepsBack), weekStart);
    case 'month':
      return monthRange(shiftMonth(monthOf(today), -stepsBack));
    case 'year': {
      const year = Number(yearOf(today)) - stepsBack;
      return { from: `${year}-01-01`, to: `${year}-12-31` };
    }
    case 'all':
      return ALL_DAYS;
  }
}

export type CategoryShare = Tally & { categoryId: string; percent: number };

/** Largest first. Spare points go to the largest remainders, so shares add up to 100. */
export function rankCategories(ledger: Ledger, range: DayRange) {
  const { yen, count, byCategory } = summariseRange(ledger, range);
  const shares: CategoryShare[] = [...byCategory]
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

/** This month so far, against the same days of last month. */
export function monthAgainstLast(ledger: Ledger, today: Day, categoryId: string) {
  const upToThisDay = (month: string) => {
    const range = { from: firstDayOf(month), to: month + today.slice(7) };
    return tallyIn(summariseRange(ledger, range), { categoryId }).yen;
  };
  return {
    thisYen: upToThisDay(monthOf(today)),
    lastYen: upToThisDay(shiftMonth(monthOf(today), -1)),
  };
}
