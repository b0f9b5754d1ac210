import { MAX_AMOUNT, MAX_TARGET } from './money';
import type { NumberRule } from './parseNumber';

export const AMOUNT_RULE: NumberRule = { unit: 'yen', min: 1, max: MAX_AMOUNT, decimals: 0 };
export const RATE_RULE: NumberRule = { unit: 'percent', min: 0, max: 15, decimals: 2 };
export const YEARS_RULE: NumberRule = { unit: 'years', min: 1, max: 50, decimals: 0 };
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

const hundredths = (ratePercent: number) => BigInt(Math.round(ratePercent * 100));

/** (1 + i)^months, as `grown` / `scale`. */
type Factor = { grown: bigint; scale: bigint };

const exactFactor = (ratePercent: number, months: number): Factor => ({
  grown: (RATE_SCALE + hundredths(ratePercent)) ** BigInt(months),
  scale: RATE_SCALE ** BigInt(months),
});

/** start × (1+i)^m + monthly × ((1+i)^m − 1) / i, as one fraction rounded half up. */
function valueAt(
  { startYen, yearlyYen, ratePercent }: Plan,
  months: number,
  { grown, scale }: Factor,
): number {
  const [start, yearly, rate] = [BigInt(startYen), BigInt(yearlyYen), hundredths(ratePercent)];
  const [numerator, denominator] =
    rate === 0n
      ? [12n * start + yearly * BigInt(months), 12n]
      : [12n * rate * start * grown + yearly * RATE_SCALE * (grown - scale), 12n * rate * scale];
  return Number((2n * numerator + denominator) / (2n * denominator));
}

/** Exact, since doubles are a yen out at the largest amounts. */
export const futureValue = (plan: Plan, months: number): number =>
  valueAt(plan, months, exactFactor(plan.ratePercent, months));

export type YearPoint = { year: number; paidYen: number; totalYen: number };

// Small enough to be quick on Hermes, and fine enough that the two bounds almost always agree.
const BOUND_SCALE = 1n << 96n;

/**
 * An exact factor has thousands of digits by year 50. So the curve carries a short lower and upper
 * bound from year to year, and works a year out in full only if they round to different yen.
 */
export function growthCurve(plan: Plan, years: number): YearPoint[] {
  const { grown, scale } = exactFactor(plan.ratePercent, 12);
  const yearly = (grown * BOUND_SCALE) / scale;
  let [low, high] = [BOUND_SCALE, BOUND_SCALE];

  return Array.from({ length: years + 1 }, (_, year) => {
    const least = valueAt(plan, year * 12, { grown: low, scale: BOUND_SCALE });
    const most = valueAt(plan, year * 12, { grown: high, scale: BOUND_SCALE });
    low = (low * yearly) >> 96n;
    high = ((high * (yearly + 1n)) >> 96n) + 1n;
    return {
      year,
      paidYen: plan.startYen + plan.yearlyYen * year,
      totalYen: least === most ? least : futureValue(plan, year * 12),
    };
  });
}

/** The smallest whole number that is enough, found from an estimate that is nearly right. */
function smallestNear(estimate: number, isEnough: (value: number) => boolean): number {
  let value = Math.max(Math.ceil(estimate), 1);
  while (!isEnough(value)) value++;
  while (value > 1 && isEnough(value - 1)) value--;
  return value;
}

export function monthlyToReach(targetYen: number, ratePercent: number, years: number): number {
  const months = years * 12;
  const factor = exactFactor(ratePercent, months);
  const total = (yen: number) => valueAt(createPlan(yen, 'monthly', ratePercent), months, factor);
  return smallestNear(
    (targetYen * MAX_TARGET) / total(MAX_TARGET),
    (yen) => total(yen) >= targetYen,
  );
}

/** Null when the target is out of reach within the calculator's longest term. */
export function monthsToReach(
  targetYen: number,
  monthlyYen: number,
  ratePercent: number,
): number | null {
  const [payments, rate] = [targetYen / monthlyYen, ratePercent / 1200];
  const estimate = rate === 0 ? payments : Math.log1p(payments * rate) / Math.log1p(rate);
  const longest = YEARS_RULE.max * 12;
  if (estimate > longest + 1) return null;

  const plan = createPlan(monthlyYen, 'monthly', ratePercent);
  const months = smallestNear(estimate, (each) => futureValue(plan, each) >= targetYen);
  return months <= longest ? months : null;
}
