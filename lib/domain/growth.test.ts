import * as fc from 'fast-check';

import cases from '@/test/cases/growth.json';

import {
  FREQUENCIES,
  futureValue,
  growthCurve,
  monthlyToReach,
  monthsToReach,
  createPlan,
} from './growth';

const yen = fc.integer({ min: 1, max: 9_999_999 });
const hundredths = fc.integer({ min: 0, max: 1500 });
const years = fc.integer({ min: 1, max: 50 });
const frequency = fc.constantFrom(...FREQUENCIES);
const total = (amount, often, rate, term) =>
  futureValue(createPlan(amount, often, rate / 100), term * 12);

test.each(cases)('¥$amountYen $frequency at $ratePercent% for $years years', (row) => {
  expect(
    growthCurve(createPlan(row.amountYen, row.frequency, row.ratePercent), row.years).at(-1),
  ).toEqual({
    year: row.years,
    paidYen: row.withoutGrowth,
    totalYen: row.withGrowth,
  });
});

// Scaled by 1,000 to compare the published decimals.
test.each([
  ['formula.js', 0, 1000, 12, 12, 12_682_503],
  ['numpy-financial', 100, 100, 5, 120, 15_692_929],
  ['numpy-financial', 100, 100, 6, 120, 16_569_874],
  ['numpy-financial', 100, 100, 7, 120, 17_509_447],
])(
  'agrees with %s for %d now and %d a month at %d%%',
  (_, start, monthly, ratePercent, months, published) => {
    expect(
      futureValue({ startYen: start * 1000, yearlyYen: monthly * 12_000, ratePercent }, months),
    ).toBe(published);
  },
);

test('an exact half rounds up', () => {
  expect(futureValue({ startYen: 50, yearlyYen: 0, ratePercent: 12 }, 1)).toBe(51);
});

test('never falls as amount, rate or years rise', () => {
  fc.assert(
    fc.property(yen, frequency, hundredths, years, (amount, often, rate, term) => {
      const base = total(amount, often, rate, term);
      expect(total(amount + 1, often, rate, term)).toBeGreaterThanOrEqual(base);
      expect(total(amount, often, rate + 1, term)).toBeGreaterThanOrEqual(base);
      expect(total(amount, often, rate, term + 1)).toBeGreaterThanOrEqual(base);
    }),
  );
});

test('equals a month-by-month simulation, and the curve ends on it', () => {
  fc.assert(
    fc.property(yen, frequency, hundredths, years, (amount, often, rate, term) => {
      const timesAYear = { once: 0n, daily: 365n, weekly: 52n, monthly: 12n }[often];
      let unit = 12n;
      let balance = often === 'once' ? BigInt(amount) * unit : 0n;
      for (let month = 0; month < term * 12; month++) {
        unit *= 120_000n;
        balance = balance * BigInt(120_000 + rate) + (BigInt(amount) * timesAYear * unit) / 12n;
      }
      const simulated = Number((balance + unit / 2n) / unit);
      expect(total(amount, often, rate, term)).toBe(simulated);
      expect(growthCurve(createPlan(amount, often, rate / 100), term).at(-1)).toMatchObject({
        year: term,
        totalYen: simulated,
      });
    }),
  );
});

test('a solved monthly amount reaches the target, and one yen less does not', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 999_999_999 }),
      hundredths,
      years,
      (target, rate, term) => {
        const monthly = monthlyToReach(target, rate / 100, term);
        expect(total(monthly, 'monthly', rate, term)).toBeGreaterThanOrEqual(target);
        expect(total(monthly - 1, 'monthly', rate, term)).toBeLessThan(target);
      },
    ),
  );
});

test('finds the first month that reaches a target, up to 50 years', () => {
  expect(monthsToReach(69_871, 500, 3)).toBe(120);
  expect(monthsToReach(69_872, 500, 3)).toBe(121);
  expect(monthsToReach(600, 1, 0)).toBe(600);
  expect(monthsToReach(601, 1, 0)).toBeNull();
});

test('every point of a curve is the exact result, an exact half included', () => {
  const expectExact = (plan, term) =>
    expect(growthCurve(plan, term).map(({ totalYen }) => totalYen)).toEqual(
      Array.from({ length: term + 1 }, (_, year) => futureValue(plan, year * 12)),
    );
  fc.assert(
    fc.property(yen, frequency, hundredths, years, (amount, often, rate, term) =>
      expectExact(createPlan(amount, often, rate / 100), term),
    ),
  );
  // At a sixth a month this comes to 7^12 / 2, which the curve's two bounds round differently.
  expectExact({ startYen: 6 ** 12 / 2, yearlyYen: 0, ratePercent: 200 }, 1);
});
