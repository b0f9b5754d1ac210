import { daysApart, shiftDay, type Day } from './days';
import { TIMES_A_YEAR } from './growth';
import type { Ledger } from './model';
import { firstRecordDay, summariseAll, summariseRange, tallyByCategory, tallyIn } from './totals';

const PACE_DAYS = 90;
export const PACE_NEEDS = { days: 14, records: 5 } as const;

/** `monthlyYen` is null until there is enough to go on. */
type Pace = { monthlyYen: number | null; count: number; days: number };

/** Days run from the first record in any category: a day without this category still counts. */
export function paceOn(ledger: Ledger, today: Day, categoryId: string | null = null): Pace {
  const first = firstRecordDay(ledger);
  const days = first && first <= today ? Math.min(daysApart(first, today) + 1, PACE_DAYS) : 0;
  const range = { from: shiftDay(today, 1 - days), to: today };
  const { yen, count } = tallyIn(summariseRange(ledger, range), { categoryId });
  const enough = days >= PACE_NEEDS.days && count >= PACE_NEEDS.records;
  const monthlyYen = Math.round((yen * TIMES_A_YEAR.daily) / (days * TIMES_A_YEAR.monthly));
  return { monthlyYen: enough ? monthlyYen : null, count, days };
}

/** The category skipped most often, with its average amount. */
export function typicalSkip(ledger: Ledger): { categoryId: string; yen: number } | undefined {
  const [top] = [...tallyByCategory(summariseAll(ledger))].sort(
    ([, a], [, b]) => b.count - a.count,
  );
  return top && { categoryId: top[0], yen: Math.round(top[1].yen / top[1].count) };
}

/** A monthly amount as a number of skips, in the period that gives a natural figure. */
export function asSkips(monthlyYen: number, skipYen: number) {
  const yearly = (monthlyYen * TIMES_A_YEAR.monthly) / skipYen;
  const period = (['daily', 'weekly', 'monthly'] as const).find(
    (each) => yearly / TIMES_A_YEAR[each] >= 2,
  );
  if (period) return { period, count: Math.round(yearly / TIMES_A_YEAR[period]) };
  return { period: 'yearly' as const, count: Math.max(Math.round(yearly), 1) };
}
