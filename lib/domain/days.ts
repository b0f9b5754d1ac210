import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { isExists } from 'date-fns/isExists';
import { lightFormat } from 'date-fns/lightFormat';
import { startOfWeek } from 'date-fns/startOfWeek';

type Branded<Name> = string & { readonly kind: Name };

/** `2027-01-06`. Days, months and wall times all sort as plain strings. */
export type Day = Branded<'day'>;
/** `2027-01` */
export type Month = Branded<'month'>;
export type Period = Day | Month;
/** `2027-01-06T08:30:00`, with no zone, so travel never moves a record to another day. */
export type WallTime = Branded<'wallTime'>;
/** `2027-01-05T23:30:00.000Z` */
export type Instant = string;

/** Both ends are included. */
export type DayRange = { from: Day; to: Day };
export type Moment = { instant: Instant; wallTime: WallTime };

export const WEEK_STARTS = ['sunday', 'monday'] as const;
export type WeekStart = (typeof WEEK_STARTS)[number];

export const ALL_DAYS = { from: '1970-01-01', to: '2199-12-31' } as DayRange;

export const isMonth = (period: Period): period is Month => period.length === 7;
export const dayOf = (time: WallTime) => time.slice(0, 10) as Day;
export const monthOf = (time: Period | WallTime) => time.slice(0, 7) as Month;
export const yearOf = (period: Period): number => Number(period.slice(0, 4));
export const monthOfYear = (period: Period): number => Number(period.slice(5, 7));
export const dayOfMonth = (day: Day): number => Number(day.slice(8));
/** `08:30` */
export const clockOf = (time: WallTime): string => time.slice(11, 16);
export const onDay = (day: Day, time: WallTime) => (day + time.slice(10)) as WallTime;

export const secondsLeftInDay = (time: WallTime): number =>
  86_400 -
  time
    .slice(11)
    .split(':')
    .reduce((seconds, part) => seconds * 60 + Number(part), 0);

/** Noon is hours away from any daylight-saving jump, so arithmetic cannot slip a day. */
export const noonOf = (day: Day): Date =>
  new Date(yearOf(day), monthOfYear(day) - 1, dayOfMonth(day), 12);

export const dayOfDate = (date: Date) => lightFormat(date, 'yyyy-MM-dd') as Day;

export const momentOf = (date: Date): Moment => ({
  instant: date.toISOString(),
  wallTime: lightFormat(date, "yyyy-MM-dd'T'HH:mm:ss") as WallTime,
});

export const firstDayOf = (period: Period) => (isMonth(period) ? `${period}-01` : period) as Day;
export const shiftDay = (day: Day, by: number): Day => dayOfDate(addDays(noonOf(day), by));
export const shiftMonth = (month: Month, by: number): Month =>
  monthOf(shiftDayByMonths(firstDayOf(month), by));

// A day is parsed as midnight UTC, where every day has 24 hours.
export const daysApart = (from: Day, to: Day): number =>
  (Date.parse(to) - Date.parse(from)) / 86_400_000;

export const monthRange = (month: Month): DayRange => ({
  from: firstDayOf(month),
  to: `${month}-${getDaysInMonth(noonOf(firstDayOf(month)))}` as Day,
});

export const yearRange = (year: number) =>
  ({ from: `${year}-01-01`, to: `${year}-12-31` }) as DayRange;

export const rangeOf = (period: Period): DayRange =>
  isMonth(period) ? monthRange(period) : { from: period, to: period };

/** The same day of an earlier or later month, or that month's last. */
export const shiftDayByMonths = (day: Day, by: number): Day =>
  dayOfDate(addMonths(noonOf(day), by));

export function weekRange(day: Day, weekStart: WeekStart): DayRange {
  const weekStartsOn = weekStart === 'monday' ? 1 : 0;
  const from = dayOfDate(startOfWeek(noonOf(day), { weekStartsOn }));
  return { from, to: shiftDay(from, 6) };
}

export const daysIn = ({ from, to }: DayRange): Day[] =>
  Array.from({ length: daysApart(from, to) + 1 }, (_, index) => shiftDay(from, index));

export function monthsBetween(first: Month, last: Month): Month[] {
  const months: Month[] = [];
  for (let month = first; month <= last; month = shiftMonth(month, 1)) months.push(month);
  return months;
}

export const isWithin = (day: Day, { from, to }: DayRange): boolean => day >= from && day <= to;

// Loading checks every record, and a long history repeats the same few thousand days.
const knownDays = new Set<string>();

export function isDay(text: string): text is Day {
  if (knownDays.has(text)) return true;
  const parts = /^(\d{4})-(\d\d)-(\d\d)$/.exec(text);
  if (!parts || !isWithin(text as Day, ALL_DAYS)) return false;
  if (!isExists(Number(parts[1]), Number(parts[2]) - 1, Number(parts[3]))) return false;
  knownDays.add(text);
  return true;
}

const WALL_TIME = /^.{10}T(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d$/;
// Any year: a clock that is far out must not make what it stamped unreadable.
const INSTANT =
  /^\d{4}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])T(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d\d\dZ$/;

export const isWallTime = (text: string): text is WallTime =>
  WALL_TIME.test(text) && isDay(text.slice(0, 10));
export const isInstant = (text: string): boolean => INSTANT.test(text);

export const isSameUtcDay = (a: Instant, b: Instant): boolean => a.slice(0, 10) === b.slice(0, 10);

export const isRecordMonth = (text: string): text is Month => isDay(`${text}-01`);

/** Read in the device's zone. */
export const instantOf = (time: WallTime): Instant => new Date(time).toISOString();
export const startOfDay = (day: Day): Instant => instantOf(`${day}T00:00:00` as WallTime);
export const localDayOf = (instant: Instant): Day => dayOfDate(new Date(instant));

/** `2027-01-06-083000` */
export const fileStamp = (time: WallTime): string => time.replace('T', '-').replace(/:/g, '');

const QUARTER_HOUR = 900;

/**
 * Whether a wall time is what a clock somewhere showed at that instant. A record put on another day
 * keeps the clock reading it was made with, which is then a whole day away from any zone's.
 */
export function isSameMoment(time: WallTime, instant: Instant): boolean {
  const offset = Date.parse(`${time}Z`) / 1000 - Math.floor(Date.parse(instant) / 1000);
  return offset % QUARTER_HOUR === 0 && offset >= -10 * 3600 && offset < 14 * 3600;
}
