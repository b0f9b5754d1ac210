import { MAX_AMOUNT } from './money';
import type { NumberRule } from './parseNumber';

export const AMOUNT_RULE: NumberRule = { min: 1, max: MAX_AMOUNT, decimals: 0 };
export const RATE_RULE: NumberRule = { min: 0, max: 15, decimals: 2 };
export const YEARS_RULE: NumberRule = { min: 1, max: 50, decimals: 0 };
export const DEFAULT_YEARS = 10;

export const FREQUENCIES = ['once', 'daily', 'weekly', 'monthly'] as const;
export type Frequency = (typeof FREQUENCIES)[number];

export const TIMES_A_YEAR = { daily: 365, weekly: 52, monthly: 12 } as const;

/** Payments are held per year, where every frequency is a whole number of yen. */
export type Plan = { startYen: number; yearlyYen: number; ratePercent: number };

export const createPlan = (yen: number, frequency: Frequency, ratePercent: number): Plan =>
  frequency === 'once'
    ? { startYen: yen, yearlyYen: 0, ratePercent }
    : { startYen: 0, yearlyYen: yen * TIMES_A_YEAR[frequency], ratePercent };

// The monthly rate is (hundredths of a percent) / this.
const RATE_SCALE = 120_000n;

/**
 * start × (1+i)^m + monthly × ((1+i)^m − 1) / i, as one exact fraction rounded half up.
 * Doubles are a yen out at the largest amounts.
 */
export function futureValue({ startYen, yearlyYen, ratePercent }: Plan, months: number): number {
  const [start, yearly, m] = [BigInt(startYen), BigInt(yearlyYen), BigInt(months)];
  const rate = BigInt(Math.round(ratePercent * 100));
  const scale = RATE_SCALE ** m;
  const grown = (RATE_SCALE + rate) ** m;
  const payments = rate === 0n ? m * scale : ((grown - scale) * RATE_SCALE) / rate;
  const numerator = 12n * start * grown + yearly * payments;
  const denominator = 12n * scale;
  return Number((2n * numerator + denominator) / (2n * denominator));
}

export type YearPoint = { year: number; paidYen: number; totalYen: number };

export const pointAt = (plan: Plan, year: number): YearPoint => ({
  year,
  paidYen: plan.startYen + plan.yearlyYen * year,
  totalYen: futureValue(plan, year * 12),
});

export const growthCurve = (plan: Plan, years: number): YearPoint[] =>
  Array.from({ length: years + 1 }, (_, year) => pointAt(plan, year));

/** The smallest of 1…most that is enough, given that more is never worse. */
function smallest(most: number, isEnough: (value: number) => boolean): number {
  let [low, high] = [1, most];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (isEnough(middle)) high = middle;
    else low = middle + 1;
  }
  return low;
}

export const monthlyToReach = (targetYen: number, ratePercent: number, years: number): number =>
  smallest(
    Math.ceil(targetYen / (years * 12)),
    (yen) => futureValue(createPlan(yen, 'monthly', ratePercent), years * 12) >= targetYen,
  );

/** Null when the target is out of reach within the calculator's longest term. */
export function monthsToReach(targetYen: number, plan: Plan): number | null {
  const reaches = (months: number) => futureValue(plan, months) >= targetYen;
  const longest = YEARS_RULE.max * 12;
  return reaches(longest) ? smallest(longest, reaches) : null;
}
