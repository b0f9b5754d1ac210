import {
  daysIn,
  monthOf,
  monthRange,
  monthsBetween,
  shiftDay,
  shiftMonth,
  type Day,
  type Month,
  type Period,
} from './days';
import { monthsOldestFirst } from './ledger';
import type { Ledger } from './model';
import { summariseRange, tallyOn, type Tally } from './totals';

export const CHART_PERIODS = ['week', 'month', 'all'] as const;
export type ChartPeriod = (typeof CHART_PERIODS)[number];

export type Bar = Tally & { key: Period };

/** Every month from the first record to today, and at least the latest `atLeast`, then any later one that has records. */
function monthsInUse(ledger: Ledger, today: Day, atLeast: number): Month[] {
  const recorded = monthsOldestFirst(ledger).map(([month]) => month);
  const [first = monthOf(today)] = [...recorded, shiftMonth(monthOf(today), 1 - atLeast)].sort();
  return [
    ...monthsBetween(first, monthOf(today)),
    ...recorded.filter((month) => month > monthOf(today)),
  ];
}

export function periodBars(ledger: Ledger, today: Day, period: ChartPeriod): Bar[] {
  const keys: Period[] =
    period === 'all'
      ? monthsInUse(ledger, today, 6)
      : daysIn(
          period === 'week' ? { from: shiftDay(today, -6), to: today } : monthRange(monthOf(today)),
        );
  return keys.map((key) => ({ key, ...tallyOn(ledger, key) }));
}

/** The latest twelve months or, if `including` is older than those, the twelve around it. */
export function twelveMonthBars(
  ledger: Ledger,
  today: Day,
  categoryId: string,
  including = monthOf(today),
): Bar[] {
  const isRecent = including >= shiftMonth(monthOf(today), -11);
  const last = isRecent ? monthOf(today) : shiftMonth(including, 6);
  return monthsBetween(shiftMonth(last, -11), last).map((key) => ({
    key,
    ...tallyOn(ledger, key, { categoryId }),
  }));
}

/** A round top for a value scale, whose half is round too. */
export function scaleTop(largestYen: number): number {
  if (largestYen === 0) return 1000;
  const unit = Number(`1e${Math.max(String(largestYen).length - 2, 0)}`);
  return ([10, 12, 16, 20, 30, 40, 60, 80].find((step) => step * unit >= largestYen) ?? 100) * unit;
}

/** So that Home's chart does not open empty after a lapse. */
export function firstPeriodWithRecords(ledger: Ledger, today: Day): ChartPeriod {
  if (summariseRange(ledger, { from: shiftDay(today, -6), to: today }).count > 0) return 'week';
  return tallyOn(ledger, monthOf(today)).count > 0 ? 'month' : 'all';
}
