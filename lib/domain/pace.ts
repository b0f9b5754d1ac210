import { ALL_DAYS, dayOf, daysApart, shiftDay, type Day } from './days';
import { createPlan, DEFAULT_YEARS, futureValue, TIMES_A_YEAR } from './growth';
import { byFrequency } from './habits';
import { latestSkips } from './listing';
import type { Ledger, Skip } from './model';
import { summariseRange, tallyIn } from './totals';

export const PACE_RULES = {
  windowDays: 120,
  longestBreak: 45,
  recordedDays: 3,
  daysSinceFirst: 13,
  oneOffRatio: 10,
} as const;

/** `yen` every `days`, both whole, so that nothing is rounded before the end. */
export type DailyRate = { yen: number; days: number };

export const monthlyRate = (yen: number): DailyRate => ({
  yen: yen * TIMES_A_YEAR.monthly,
  days: TIMES_A_YEAR.daily,
});

export const monthlyYenOf = ({ yen, days }: DailyRate): number =>
  Math.round((yen * TIMES_A_YEAR.daily) / (days * TIMES_A_YEAR.monthly));

export type Pace = {
  /** Null until there is enough to go on. */
  rate: DailyRate | null;
  count: number;
  since: Day | null;
  /** Left out of the rate unless the user counts them. */
  oneOffs: Skip[];
  /** What a rate still needs: more days with a record, and more days since the first. */
  missing: { recordedDays: number; waitingDays: number };
  /** There are earlier records, but a long break has started the count afresh. */
  isAfterBreak: boolean;
};

function median(sorted: ArrayLike<number>): number {
  const middle = (sorted.length - 1) / 2;
  return ((sorted[Math.floor(middle)] ?? 0) + (sorted[Math.ceil(middle)] ?? 0)) / 2;
}

const sortedAmounts = (skips: Skip[]) => new Int32Array(skips.map((skip) => skip.amountYen)).sort();

/** Ten times the median or more, with fewer than three records of at least half the size. */
function findOneOffs(skips: Skip[]): Skip[] {
  const amounts = sortedAmounts(skips);
  const least = PACE_RULES.oneOffRatio * median(amounts);
  const thirdLargest = amounts[amounts.length - 3] ?? 0;
  return skips.filter(({ amountYen }) => amountYen >= least && thirdLargest < amountYen / 2);
}

const recentSkips = (ledger: Ledger, today: Day, categoryId: string | null) =>
  latestSkips(
    ledger,
    { from: shiftDay(today, 1 - PACE_RULES.windowDays), to: today },
    { categoryId },
    Infinity,
  );

export type PaceScope = { categoryId?: string | null; countsOneOffs?: boolean };

export function paceOn(
  ledger: Ledger,
  today: Day,
  { categoryId = null, countsOneOffs = false }: PaceScope = {},
): Pace {
  const skips = recentSkips(ledger, today, categoryId);
  const oneOffs = findOneOffs(skips);

  // Newest first, back to the latest long break.
  let [yen, count, recordedDays, first, last] = [0, 0, 0, today, today];
  let isAfterBreak =
    skips.length === 0 &&
    tallyIn(summariseRange(ledger, { from: ALL_DAYS.from, to: today }), { categoryId }).count > 0;
  for (const skip of skips) {
    if (!countsOneOffs && oneOffs.includes(skip)) continue;
    if (count === 0 || !skip.occurredAt.startsWith(first)) {
      const day = dayOf(skip.occurredAt);
      isAfterBreak = daysApart(day, first) > PACE_RULES.longestBreak;
      if (isAfterBreak) break;
      if (count === 0) last = day;
      first = day;
      recordedDays += 1;
    }
    yen += skip.amountYen;
    count += 1;
  }

  const missing = {
    recordedDays: Math.max(PACE_RULES.recordedDays - recordedDays, 0),
    waitingDays: Math.max(PACE_RULES.daysSinceFirst - daysApart(first, today), 0),
  };
  // The last record of a steady habit stands for a whole gap too. Both sides are scaled by `gaps`.
  const gaps = recordedDays - 1;
  const days = Math.max(
    (daysApart(first, today) + 1) * gaps,
    daysApart(first, last) * recordedDays,
  );

  return {
    rate: missing.recordedDays || missing.waitingDays ? null : { yen: yen * gaps, days },
    count,
    since: count ? first : null,
    oneOffs,
    missing,
    isAfterBreak,
  };
}

export type TypicalSkip = { categoryId: string; yen: number };

/** The median amount of the category skipped most often lately, or ever. */
export function typicalSkip(ledger: Ledger, today: Day): TypicalSkip | undefined {
  const recent = recentSkips(ledger, today, null);
  const skips = recent.length ? recent : latestSkips(ledger, ALL_DAYS, {}, 200);
  const [commonest] = byFrequency(skips, (skip) => skip.categoryId);
  if (!commonest) return undefined;
  // The lower of two middle amounts, so that it is one that was really skipped.
  const yen = sortedAmounts(commonest.skips)[Math.floor((commonest.skips.length - 1) / 2)] ?? 0;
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

/** What a pace grows to over the calculator's usual term. */
export const projectPace = (rate: DailyRate, ratePercent: number): number =>
  futureValue(createPlan(monthlyYenOf(rate), 'monthly', ratePercent), DEFAULT_YEARS * 12);
