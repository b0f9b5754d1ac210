import {
  ALL_DAYS,
  dayOf,
  daysApart,
  isWithin,
  monthOf,
  shiftDay,
  type Day,
  type DayRange,
} from './days';
import { createPlan, DEFAULT_YEARS, futureValue, TIMES_A_YEAR } from './growth';
import { monthsOldestFirst } from './ledger';
import { memoByIdentity, memoLast } from './memo';
import type { Ledger, Skip } from './model';
import { matchesFilter, summariseMonth, summariseRange, tallyIn } from './totals';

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

const amountsOf = (skips: readonly Skip[]) => new Int32Array(skips.map((skip) => skip.amountYen));

// Cached by month, so that a save goes through its own month's records and no others.
const amountsIn = memoByIdentity((skips: readonly Skip[]) =>
  memoLast((query: string) => {
    const { range, categoryId } = JSON.parse(query);
    return amountsOf(
      skips.filter(
        (skip) => matchesFilter(skip, { categoryId }) && isWithin(dayOf(skip.occurredAt), range),
      ),
    );
  }),
);

const monthsIn = (ledger: Ledger, { from, to }: DayRange) =>
  monthsOldestFirst(ledger).flatMap(([month, skips]) =>
    month >= monthOf(from) && month <= monthOf(to) ? [skips] : [],
  );

/** Ten times the median or more, with fewer than three records of at least half the size. */
function findOneOffs(ledger: Ledger, range: DayRange, categoryId: string | null): Skip[] {
  const query = JSON.stringify({ range, categoryId });
  const parts = monthsIn(ledger, range).map((skips) => amountsIn(skips)(query));
  const amounts = new Int32Array(parts.reduce((length, part) => length + part.length, 0));
  let at = 0;
  for (const part of parts) {
    amounts.set(part, at);
    at += part.length;
  }
  amounts.sort();

  const thirdLargest = amounts[amounts.length - 3] ?? 0;
  const isOneOff = (yen: number) =>
    yen >= PACE_RULES.oneOffRatio * median(amounts) && thirdLargest < yen / 2;
  const sizes = amounts.subarray(-2).filter(isOneOff);
  if (sizes.length === 0) return [];
  return monthsIn(ledger, range)
    .filter((_, index) => sizes.some((yen) => parts[index]?.includes(yen)))
    .flatMap((skips) => skips.filter((skip) => sizes.includes(skip.amountYen)))
    .filter(
      (skip) => matchesFilter(skip, { categoryId }) && isWithin(dayOf(skip.occurredAt), range),
    );
}

const windowUpTo = (today: Day): DayRange => ({
  from: shiftDay(today, 1 - PACE_RULES.windowDays),
  to: today,
});

/** Each day that has records besides those left out, newest first. */
function recordedDaysOf(
  ledger: Ledger,
  range: DayRange,
  categoryId: string | null,
  leftOut: Skip[],
) {
  return monthsIn(ledger, range)
    .flatMap((skips) => [...summariseMonth(skips).days])
    .flatMap(([day, summary]) => {
      const tally = leftOut
        .filter((skip) => dayOf(skip.occurredAt) === day)
        .reduce(
          ({ yen, count }, skip) => ({ yen: yen - skip.amountYen, count: count - 1 }),
          tallyIn(summary, { categoryId }),
        );
      return isWithin(day, range) && tally.count > 0 ? [{ day, ...tally }] : [];
    })
    .reverse();
}

/** The days, newest first, as far back as the latest long break. */
function sinceLastBreak<Item extends { day: Day }>(days: Item[], today: Day): Item[] {
  const breakAt = days.findIndex(
    ({ day }, index) => daysApart(day, days[index - 1]?.day ?? today) > PACE_RULES.longestBreak,
  );
  return breakAt < 0 ? days : days.slice(0, breakAt);
}

export type PaceScope = { categoryId?: string | null; countsOneOffs?: boolean };

export function paceOn(
  ledger: Ledger,
  today: Day,
  { categoryId = null, countsOneOffs = false }: PaceScope = {},
): Pace {
  const range = windowUpTo(today);
  const oneOffs = findOneOffs(ledger, range, categoryId);
  const withOneOffs = recordedDaysOf(ledger, range, categoryId, []);
  const all =
    countsOneOffs || oneOffs.length === 0
      ? withOneOffs
      : recordedDaysOf(ledger, range, categoryId, oneOffs);
  const counted = sinceLastBreak(all, today);
  const countable = sinceLastBreak(withOneOffs, today);
  const yen = counted.reduce((sum, each) => sum + each.yen, 0);
  const count = counted.reduce((sum, each) => sum + each.count, 0);
  const [first, last, recordedDays] = [
    counted.at(-1)?.day ?? today,
    counted[0]?.day ?? today,
    counted.length,
  ];
  const hasOlder = () =>
    tallyIn(summariseRange(ledger, { from: ALL_DAYS.from, to: today }), { categoryId }).count > 0;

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
    oneOffs: oneOffs.filter((skip) => countable.some(({ day }) => day === dayOf(skip.occurredAt))),
    missing,
    isAfterBreak: counted.length < all.length || (all.length === 0 && hasOlder()),
  };
}

/** What a pace grows to over the calculator's usual term. */
export const projectPace = (rate: DailyRate, ratePercent: number): number =>
  futureValue(createPlan(monthlyYenOf(rate), 'monthly', ratePercent), DEFAULT_YEARS * 12);
