// Sums and rates put in the user's own terms: their typical skip, their pace and their goal.
import { ALL_DAYS, type Day } from './days';
import { TIMES_A_YEAR } from './growth';
import { byFrequency } from './habits';
import { latestSkips } from './listing';
import type { Ledger } from './model';
import type { DailyRate } from './pace';

const TYPICAL_SAMPLE = 200;

export type TypicalSkip = { categoryId: string; yen: number };

/** The median amount of the category skipped most often lately. */
export function typicalSkip(ledger: Ledger, today: Day): TypicalSkip | undefined {
  const skips = latestSkips(ledger, { from: ALL_DAYS.from, to: today }, {}, TYPICAL_SAMPLE);
  const [commonest] = byFrequency(skips, (skip) => skip.categoryId);
  if (!commonest) return undefined;
  // The lower of two middle amounts, so that it is one that was really skipped.
  const yen =
    commonest.skips.map(({ amountYen }) => amountYen).sort((a, b) => a - b)[
      Math.floor((commonest.skips.length - 1) / 2)
    ] ?? 0;
  return { categoryId: commonest.latest.categoryId, yen };
}

/** A rate as a number of skips, in the period that gives a natural figure. */
export function asSkips({ yen, days }: DailyRate, skipYen: number) {
  const yearly = (yen * TIMES_A_YEAR.daily) / days / skipYen;
  const period = (['daily', 'weekly', 'monthly'] as const).find(
    (each) => yearly / TIMES_A_YEAR[each] >= 2,
  );
  if (period) return { period, count: Math.round(yearly / TIMES_A_YEAR[period]) };
  return { period: 'yearly' as const, count: Math.max(Math.round(yearly), 1) };
}

/** A number of days in the unit that gives a natural figure. */
export function roughSpan(total: number) {
  if (total < 60) return { unit: 'days' as const, count: Math.max(Math.round(total), 1) };
  const years = total / TIMES_A_YEAR.daily;
  return years < 2
    ? { unit: 'months' as const, count: Math.round(years * TIMES_A_YEAR.monthly) }
    : { unit: 'years' as const, count: Math.round(years) };
}

/** The fewest skips that make up a sum. */
export const skipsToCover = (yen: number, skipYen: number): number => Math.ceil(yen / skipYen);

// Rounded, but never up to the whole.
const shareOf = (yen: number, targetYen: number) =>
  Math.min(Math.round((yen * 100) / targetYen), yen < targetYen ? 99 : Infinity);

type Yardsticks = { skipYen?: number; rate: DailyRate | null; targetYen?: number };

/** A price as skips, as time at the pace and as a share of a goal. Each is null where it is unknown, or under one. */
export function priceInOwnTerms(yen: number, { skipYen, rate, targetYen }: Yardsticks) {
  const days = rate ? (yen * rate.days) / rate.yen : 0;
  return {
    skipCount: (skipYen && Math.round(yen / skipYen)) || null,
    span: days >= 1 ? roughSpan(days) : null,
    percent: (targetYen && shareOf(yen, targetYen)) || null,
  };
}
