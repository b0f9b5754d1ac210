import * as fc from 'fast-check';

import { goalOf, history, skipOn, TODAY } from '@/test/samples';

import { periodBars, scaleTop } from './bars';
import { monthAgainstLast, periodRange, rankCategories } from './breakdown';
import { ALL_DAYS, momentOf, monthRange, shiftDay } from './days';
import { progressOf, topGoal } from './goals';
import { usualAmounts } from './habits';
import { ledgerOf } from './ledger';
import { historyStart, listSkips } from './listing';
import { streakOn } from './streak';
import { headlineTotals, summariseRange } from './totals';

const onDays = (...days) => ledgerOf(days.map((day) => skipOn(day)));
const ledgers = fc
  .record({ count: fc.integer({ min: 1, max: 80 }), seed: fc.nat() })
  .map(({ count, seed }) => history(count, { days: 75, seed }));

describe('days', () => {
  test('a late evening belongs to its local day, not to UTC', () => {
    expect(momentOf(new Date('2026-03-01T04:30:00Z'))).toEqual({
      instant: '2026-03-01T04:30:00.000Z',
      wallTime: '2026-02-28T23:30:00',
    });
  });

  test('daylight saving neither drops nor doubles a day', () => {
    const ledger = onDays('2026-03-07', '2026-03-08T02:30:00', '2026-03-09T00:30:00');
    expect(streakOn(ledger, '2026-03-09')).toEqual({ current: 3, best: 3 });
    expect(periodBars(ledger, '2026-03-09', 'week').map(({ key }) => key.slice(8))).toEqual([
      '03',
      '04',
      '05',
      '06',
      '07',
      '08',
      '09',
    ]);
    expect(shiftDay('2026-03-09', -1)).toBe('2026-03-08');
  });

  test('the week starts on the chosen day, across a new year', () => {
    const ledger = onDays('2026-12-27', '2026-12-28', '2027-01-01');
    expect(headlineTotals(ledger, '2027-01-01', 'sunday')).toEqual({
      today: 480,
      week: 1440,
      month: 480,
      all: 1440,
    });
    expect(headlineTotals(ledger, '2027-01-01', 'monday').week).toBe(960);
  });
});

describe('streak', () => {
  const june = (...days) => onDays(...days.map((day) => `2026-06-0${day}`));

  test('lasts through yesterday, then lapses', () => {
    expect(streakOn(june(1, 2, 3, 4, 5), '2026-06-06')).toEqual({ current: 5, best: 5 });
    expect(streakOn(june(1, 2, 3, 4, 5), '2026-06-07')).toEqual({ current: 0, best: 5 });
  });

  test('a record ahead of today joins when its day comes', () => {
    expect(streakOn(june(1, 2, 3), '2026-06-02')).toEqual({ current: 2, best: 2 });
    expect(streakOn(june(1, 2, 3), '2026-06-03')).toEqual({ current: 3, best: 3 });
  });

  test('matches counting back day by day', () => {
    fc.assert(
      fc.property(ledgers, (skips) => {
        const days = new Set(skips.map(({ occurredAt }) => occurredAt.slice(0, 10)));
        const run = (day) => (days.has(day) ? 1 + run(shiftDay(day, -1)) : 0);
        expect(streakOn(ledgerOf(skips), TODAY)).toEqual({
          current: run(TODAY) || run(shiftDay(TODAY, -1)),
          best: Math.max(...[...days].map(run)),
        });
      }),
    );
  });
});

describe('totals and breakdown', () => {
  test('any range sums to its records, and shares add up to 100', () => {
    fc.assert(
      fc.property(ledgers, fc.nat(75), fc.nat(75), (skips, back, length) => {
        const range = { from: shiftDay(TODAY, -back - length), to: shiftDay(TODAY, -back) };
        const inside = skips.filter(
          ({ occurredAt }) => occurredAt >= range.from && occurredAt < `${range.to}U`,
        );
        expect(summariseRange(ledgerOf(skips), range).yen).toBe(
          inside.reduce((sum, skip) => sum + skip.amountYen, 0),
        );
        const { yen, shares } = rankCategories(ledgerOf(skips), range);
        expect(shares.reduce((sum, { percent }) => sum + percent, 0)).toBe(inside.length ? 100 : 0);
        for (const share of shares)
          expect(Math.abs(share.percent - (share.yen * 100) / yen)).toBeLessThan(1);
      }),
    );
  });

  test('periods step back by their own length', () => {
    expect(periodRange('week', 1, TODAY, 'monday')).toEqual({
      from: '2027-01-11',
      to: '2027-01-17',
    });
    expect(periodRange('month', 1, '2028-03-31', 'sunday')).toEqual({
      from: '2028-02-01',
      to: '2028-02-29',
    });
    expect(periodRange('year', 2, TODAY, 'sunday')).toEqual({
      from: '2025-01-01',
      to: '2025-12-31',
    });
  });

  test('a month is compared with the same days of the last, also a shorter one', () => {
    const ledger = onDays('2027-02-10', '2027-02-28', '2027-03-01');
    expect(monthAgainstLast(ledger, '2027-03-10', 'cafe')).toEqual({ thisYen: 480, lastYen: 480 });
    expect(monthAgainstLast(ledger, '2027-03-31', 'cafe')).toEqual({ thisYen: 480, lastYen: 960 });
  });

  test('the all-time chart includes empty months', () => {
    const bars = periodBars(onDays('2017-02-01', TODAY), TODAY, 'all');
    expect(bars.map(({ yen }) => yen)).toEqual([480, ...Array(118).fill(0), 480]);
  });

  test('a record far ahead adds one bar', () => {
    expect(
      periodBars(onDays(TODAY, '2199-06-01'), TODAY, 'all')
        .map(({ key }) => key)
        .slice(4),
    ).toEqual(['2026-12', '2027-01', '2199-06']);
  });

  test('a scale ends on a round value', () => {
    expect([0, 1, 480, 1000, 1001, 69_871, 99_999].map(scaleTop)).toEqual([
      1000, 10, 600, 1000, 1200, 80_000, 100_000,
    ]);
  });
});

describe('the free window', () => {
  const ledger = onDays('2026-11-30T23:59:59', '2026-12-01T00:00:00', TODAY, TODAY);
  const list = (range, isPro, limit = 10) =>
    listSkips(ledger, { range, from: historyStart(TODAY, isPro), limit });

  test('opens on the first of last month and counts what it holds back', () => {
    expect(list(ALL_DAYS, false).rows.map(({ dayYen }) => dayYen)).toEqual([960, null, 480]);
    expect(list(ALL_DAYS, false).lockedCount).toBe(1);
    expect(list(monthRange('2026-11'), false)).toEqual({ rows: [], lockedCount: 1 });
    expect(list(monthRange('2026-12'), false).lockedCount).toBe(0);
    expect(list(ALL_DAYS, true).rows).toHaveLength(4);
  });

  test('a category and a goal together narrow the rows and their subtotal alike', () => {
    const mixed = ledgerOf([
      skipOn(TODAY, 100, { goalId: 'trip' }),
      skipOn(TODAY, 900),
      skipOn(TODAY, 5, { categoryId: 'other', goalId: 'trip' }),
    ]);
    const { rows } = listSkips(mixed, {
      range: ALL_DAYS,
      from: TODAY,
      limit: 9,
      categoryId: 'cafe',
      goalId: 'trip',
    });
    expect(rows).toMatchObject([{ skip: { amountYen: 100 }, dayYen: 100 }]);
  });

  test('a subtotal covers the whole day even when the list stops partway', () => {
    expect(list(ALL_DAYS, true, 1).rows[0].dayYen).toBe(960);
  });
});

describe('habits', () => {
  const times = (count, ...skip) => Array.from({ length: count }, () => skipOn(...skip));
  const ledger = ledgerOf([
    ...times(2, '2027-01-10', 480),
    ...times(3, '2027-01-09', 620, { note: 'Latte' }),
    ...times(1, '2027-01-19', 620),
    ...times(5, '2027-01-08', 200, { categoryId: 'snacks' }),
    ...times(9, '2026-06-01', 999),
  ]);

  test('usual amounts are the most frequent in the category', () => {
    expect(usualAmounts(ledger, TODAY, 'cafe')).toEqual([620, 480]);
  });
});

describe('goals', () => {
  test('the percentage is floored and capped', () => {
    const percent = (yen) =>
      progressOf(goalOf(), ledgerOf([skipOn(TODAY, yen, { goalId: 'trip' })])).percent;
    expect([9999, 10_000, 25_000].map(percent)).toEqual([99, 100, 100]);
  });

  test('the top goal is the default, else the nearest deadline, else the oldest', () => {
    const goals = [
      goalOf({ id: 'default', isDefault: true }),
      goalOf({ id: 'soon', deadline: '2027-02-01' }),
      goalOf({ id: 'later', deadline: '2027-03-01' }),
      goalOf({ id: 'old', createdAt: '2025-01-01T00:00:00.000Z' }),
      goalOf({ id: 'new' }),
      goalOf({ id: 'done', status: 'achieved', deadline: '2027-01-01' }),
    ];
    expect(goals.map((_, from) => topGoal(goals.slice(from).reverse())?.id)).toEqual([
      'default',
      'soon',
      'later',
      'old',
      'new',
      undefined,
    ]);
  });
});
