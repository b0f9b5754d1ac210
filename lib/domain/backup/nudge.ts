import { daysApart, shiftDay, startOfDay, type Day, type Instant } from '../days';
import { memoByIdentity, memoLast } from '../memo';
import type { DeviceState, Ledger, Skip } from '../model';

const LEAST_RECORDS = 20;
const REST_DAYS = 30;

/** A month's records that were made after the last backup: how many, and when the first was. */
const unsavedIn = memoByIdentity((skips: readonly Skip[]) =>
  memoLast((backedUpAt: Instant) => {
    let [count, oldest] = [0, '9999'];
    for (const { createdAt } of skips) {
      if (createdAt <= backedUpAt) continue;
      count += 1;
      if (createdAt < oldest) oldest = createdAt;
    }
    return { count, oldest };
  }),
);

/** How many records are in no backup, once that is worth saying, and 0 until then. */
export function backupNudgeCount(
  ledger: Ledger,
  { backedUpAt, nudgeDismissedOn }: DeviceState,
  today: Day,
): number {
  if (nudgeDismissedOn && Math.abs(daysApart(nudgeDismissedOn, today)) < REST_DAYS) return 0;
  // A time still to come was read from a wrong clock, and would vouch for every later record.
  const since = backedUpAt && backedUpAt < startOfDay(shiftDay(today, 2)) ? backedUpAt : '';
  const months = Object.values(ledger).map((skips) => unsavedIn(skips)(since));
  const count = months.reduce((sum, month) => sum + month.count, 0);
  const cutoff = startOfDay(shiftDay(today, -REST_DAYS));
  return count >= LEAST_RECORDS && months.some(({ oldest }) => oldest < cutoff) ? count : 0;
}
