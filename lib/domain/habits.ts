import { shiftDay, type Day } from './days';
import { latestSkips } from './listing';
import { memoByIdentity, memoLast } from './memo';
import type { Habit, Ledger, Repeat, Skip } from './model';

const RECENT_DAYS = 90;
// Bounds the work, and lets a new habit overtake an old one.
const HABIT_SAMPLE = 200;
const USUAL_SAMPLE = 60;

const lately = (today: Day) => ({ from: shiftDay(today, 1 - RECENT_DAYS), to: today });

export const habitKey = ({ amountYen, categoryId }: Habit): string => `${amountYen} ${categoryId}`;

export const repeatKey = ({ amountYen, categoryId, note }: Repeat): string =>
  JSON.stringify([amountYen, categoryId, note]);

type Group = { latest: Skip; skips: Skip[]; rank: number };

/** Most frequent first. Skips come newest first, so a tie goes to the more recent. */
export function byFrequency(skips: Skip[], keyOf: (skip: Skip) => string | number | null): Group[] {
  const groups = new Map<string | number | null, Group>();
  for (const skip of skips) {
    const key = keyOf(skip);
    const group = groups.get(key);
    if (group) group.skips.push(skip);
    else groups.set(key, { latest: skip, skips: [skip], rank: groups.size });
  }
  return [...groups.values()].sort((a, b) => b.skips.length - a.skips.length || a.rank - b.rank);
}

export type LearnedHabit = Repeat & { times: number };

/** Each amount and category that keeps coming back, with its note if most of its skips share one. */
export const learnHabits = memoByIdentity((ledger: Ledger) =>
  memoLast((today: Day): LearnedHabit[] =>
    byFrequency(latestSkips(ledger, lately(today), {}, HABIT_SAMPLE), habitKey)
      .filter(({ skips }) => skips.length >= 2)
      .map(({ latest: { amountYen, categoryId }, skips }) => {
        const [commonest] = byFrequency(skips, (skip) => skip.note);
        const note =
          commonest && commonest.skips.length > skips.length / 2 ? commonest.latest.note : null;
        return { amountYen, categoryId, note, times: skips.length };
      }),
  ),
);

export function usualAmounts(ledger: Ledger, today: Day, categoryId: string): number[] {
  const skips = latestSkips(ledger, lately(today), { categoryId }, USUAL_SAMPLE);
  return byFrequency(skips, (skip) => skip.amountYen)
    .slice(0, 3)
    .map(({ latest }) => latest.amountYen);
}
