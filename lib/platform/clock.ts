import { getCalendars } from 'expo-localization';

import { momentOf, type Moment, type WallTime } from '@/lib/domain/days';
import { memoLast } from '@/lib/domain/memo';

export type Clock = { now(): Moment };

const zoneNow = () => getCalendars()[0]?.timeZone ?? undefined;

/** The zone that `Date` works in. Hermes keeps the one it started with until the app is killed. */
export const launchZone = zoneNow();

const formatterFor = memoLast(
  (timeZone: string | undefined) =>
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      second: '2-digit',
    }),
);

function now(): Moment {
  const date = new Date();
  const zone = zoneNow();
  if (zone === launchZone) return momentOf(date);

  const [month, day, year, ...clock] = formatterFor(zone).format(date).match(/\d+/g) ?? [];
  return {
    instant: date.toISOString(),
    wallTime: `${year}-${month}-${day}T${clock.join(':')}` as WallTime,
  };
}

export const deviceClock: Clock = { now };
