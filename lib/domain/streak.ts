import { ALL_DAYS, dayOfMonth, daysApart, firstDayOf, monthOf, type Day } from './days';
import { monthsOldestFirst } from './ledger';
import { memoByIdentity } from './memo';
import type { Ledger, Skip } from './model';
import { summariseMonth } from './totals';

const dayNumber = (day: Day) => daysApart(ALL_DAYS.from, day);

const recordedDayNumbers = memoByIdentity((skips: readonly Skip[]) => {
  const days = [...summariseMonth(skips).days.keys()];
  const eve = dayNumber(firstDayOf(monthOf(days[0] ?? ALL_DAYS.from))) - 1;
  return days.map((day) => eve + dayOfMonth(day));
});

/** Rebuilt from the records each time. A record ahead of today joins when its day comes. */
export function streakOn(ledger: Ledger, today: Day): { current: number; best: number } {
  const todayNumber = dayNumber(today);
  let [run, best, last] = [0, 0, -Infinity];
  for (const [, skips] of monthsOldestFirst(ledger)) {
    for (const day of recordedDayNumbers(skips)) {
      if (day > todayNumber) break;
      run = day === last + 1 ? run + 1 : 1;
      if (run > best) best = run;
      last = day;
    }
  }
  return { current: last >= todayNumber - 1 ? run : 0, best };
}
