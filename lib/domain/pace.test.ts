import * as fc from 'fast-check';

import { skipOn } from '@/test/samples';

import { daysApart, shiftDay } from './days';
import { goalOutlook } from './goalOutlook';
import { ledgerOf } from './ledger';
import { asSkips, typicalSkip } from './ownTerms';
import { monthlyRate, monthlyYenOf, paceOn } from './pace';

const TODAY = '2027-01-06';
const ago = (days, yen, fields) => days.map((back) => skipOn(shiftDay(TODAY, -back), yen, fields));
const run = (count, { from = 0, every = 1 } = {}) =>
  Array.from({ length: count }, (_, index) => from + index * every);
const pace = (skips, scope) => paceOn(ledgerOf(skips), TODAY, scope);
const monthly = (...args) => (pace(...args).rate ? monthlyYenOf(pace(...args).rate) : null);

const COFFEES = ago([0, 3, 6, 9, 13], 480);
const HEADPHONES = ago([5], 38_000, { categoryId: 'shopping' });

test.each([
  ['a one-off is not a habit', [...COFFEES, ...HEADPHONES], {}, 4492],
  ['a one-off counts when asked to', [...COFFEES, ...HEADPHONES], { countsOneOffs: true }, 78_771],
  [
    'a new habit is not diluted',
    [...ago(run(30, { every: 3 }), 200, { categoryId: 'snacks' }), ...ago(run(15), 500)],
    { categoryId: 'cafe' },
    15_208,
  ],
  [
    'a stray old record is left behind a break',
    [...ago(run(14), 500), skipOn('2026-10-01', 500)],
    {},
    15_208,
  ],
  [
    'a monthly habit has a pace',
    ['2026-11-05', '2026-12-05', '2027-01-05'].map((day) => skipOn(day, 1490)),
    {},
    1486,
  ],
  ['a lapse lowers it', ago(run(30, { from: 30 }), 500), {}, 7604],
  ['a break of 45 days is not yet long', ago([45, 46, 58], 590), {}, 913],
  ['one of 46 is', ago([46, 47, 59], 590), {}, null],
  ['two days are too few', ago([0, 0, 13], 500), {}, null],
  ['twelve days are too short', ago([0, 6, 12], 500), {}, null],
  ['the window is 120 days', [...ago(run(120), 100), ...ago([120], 900)], {}, 3042],
])('%s', (_, skips, scope, expected) => {
  expect(monthly(skips, scope)).toBe(expected);
});

test('a one-off is ten times the median, with fewer than three of half its size', () => {
  const oneOffs = (...amounts) =>
    pace([...ago(run(20), 100), ...amounts.flatMap((yen) => ago([2], yen))])
      .oneOffs.map(({ amountYen }) => amountYen)
      .sort();
  expect([
    oneOffs(999),
    oneOffs(1000),
    oneOffs(1000, 1000),
    oneOffs(1000, 500, 500),
    oneOffs(1000, 500, 499),
  ]).toEqual([[], [1000], [1000, 1000], [], [1000]]);
});

test('without a pace, it tells what is missing', () => {
  expect(pace(ago([0, 4], 480))).toMatchObject({
    missing: { recordedDays: 1, waitingDays: 9 },
    isAfterBreak: false,
  });
  expect(
    [pace([]), pace(ago([60], 1)), pace(ago([200], 1))].map(({ isAfterBreak }) => isAfterBreak),
  ).toEqual([false, true, true]);
});

test('a steady habit of any period up to a month gives its true monthly sum within 5%', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 31 }),
      fc.nat(),
      fc.integer({ min: 14, max: 60 }),
      fc.integer({ min: 50, max: 9_999_999 }),
      (every, phase, count, yen) => {
        const truth = (yen * 365) / 12 / every;
        expect(
          Math.abs(monthly(ago(run(count, { from: phase % every, every }), yen)) / truth - 1),
        ).toBeLessThan(0.05);
      },
    ),
  );
});

test('the typical skip is not swollen by a one-off', () => {
  expect(typicalSkip(ledgerOf([...COFFEES, ...ago([1], 38_000)]), TODAY)).toEqual({
    categoryId: 'cafe',
    yen: 480,
  });
});

test('a rate is said in skips over a natural period', () => {
  expect([60_000, 6240, 1000, 10].map((yen) => asSkips(monthlyRate(yen), 480))).toEqual([
    { period: 'daily', count: 4 },
    { period: 'weekly', count: 3 },
    { period: 'monthly', count: 2 },
    { period: 'yearly', count: 1 },
  ]);
});

describe('a goal', () => {
  const DAILY_500 = { yen: 500, days: 1 };

  test.each([
    [
      55_960,
      '2027-04-30',
      TODAY,
      null,
      { needed: { yen: 14_931, per: 'monthly' }, arrival: null, daysLate: null },
    ],
    [
      15_000,
      '2027-01-31',
      '2027-01-20',
      DAILY_500,
      { needed: { yen: 1364, per: 'daily' }, arrival: '2027-02-19', daysLate: 19 },
    ],
    [15_000, '2027-02-19', '2027-01-20', DAILY_500, { daysLate: 0 }],
    [15_000, TODAY, TODAY, null, { needed: { yen: 15_000, per: 'daily' }, isOverdue: false }],
    [
      15_000,
      '2027-01-05',
      TODAY,
      DAILY_500,
      { needed: null, isOverdue: true, arrival: '2027-02-05' },
    ],
    [15_001, null, TODAY, DAILY_500, { needed: null, isOverdue: false, arrival: '2027-02-06' }],
    [999_999_999, null, TODAY, DAILY_500, { arrival: null }],
  ])('with ¥%d to go by %s, on %s', (left, deadline, today, rate, expected) => {
    expect(goalOutlook(left, deadline, today, rate)).toMatchObject(expected);
  });

  test('paying the needed amount meets the deadline, and a yen less does not', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 2000, max: 999_999_999 }),
        fc.integer({ min: 1, max: 1500 }),
        (left, days) => {
          const deadline = shiftDay(TODAY, days);
          const { yen, per } = goalOutlook(left, deadline, TODAY, null).needed;
          const paying = (each) =>
            goalOutlook(
              left,
              deadline,
              TODAY,
              per === 'daily' ? { yen: each, days: 1 } : monthlyRate(each),
            );
          expect(daysApart(paying(yen).arrival, deadline)).toBeGreaterThanOrEqual(0);
          expect(paying(yen - 1).daysLate).toBeGreaterThan(0);
        },
      ),
    );
  });
});

test('a one-off from before a long break is not offered, as counting it would change nothing', () => {
  const habit = ago(run(14), 480);
  expect(pace([...habit, ...ago([100], 38_000)]).oneOffs).toEqual([]);
  expect(pace([...habit, ...ago([50], 38_000)]).oneOffs).toHaveLength(1);
});
