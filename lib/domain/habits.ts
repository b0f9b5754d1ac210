import { shiftDay, type Day } from './days';
import { latestSkips } from './listing';
import type { Ledger, Skip } from './model';

export type Repeat = Pick<Skip, 'amountYen' | 'categoryId' | 'note'>;

const RECENT_DAYS = 90;
// Bounds the work, and lets a new habit overtake an old one.
const REPEAT_SAMPLE = 200;
const USUAL_SAMPLE = 60;

const lately = (today: Day) => ({ from: shiftDay(today, 1 - RECENT_DAYS), to: today });

export const repeatKey = ({ amountYen, categoryId, note }: Repeat): string =>
  JSON.stringify([amountYen, categoryId, note]);

/** Most frequent first. Skips come newest first, so a tie goes to the more recent. */
function byFrequency(skips: Skip[], keyOf: (skip: Skip) => string | number) {
  const groups = new Map<string | number, { skip: Skip; times: number; rank: number }>();
  for (const skip of skips) {
    const key = keyOf(skip);
    const group = groups.get(key) ?? { skip, times: 0, rank: groups.size };
    group.times += 1;
    groups.set(key, group);
  }
  return [...groups.values()].sort((a, b) => b.times - a.times || a.rank - b.rank);
}

/** The latest example of each skip that keeps coming back, in the categories on offer. */
export function learnRepeats(ledger: Ledger, today: Day, offered: ReadonlySet<string>): Skip[] {
  return byFrequency(latestSkips(ledger, lately(today), {}, REPEAT_SAMPLE), repeatKey)
    .filter(({ skip, times }) => times >= 2 && offered.has(skip.categoryId))
    .slice(0, 4)
    .map(({ skip }) => skip);
}

export function usualAmounts(ledger: Ledger, today: Day, categoryId: string): number[] {
  const skips = latestSkips(ledger, lately(today), { categoryId }, USUAL_SAMPLE);
  return byFrequency(skips, (skip) => skip.amountYen)
    .slice(0, 3)
    .map(({ skip }) => skip.amountYen);
}
