import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { isExists } from 'date-fns/isExists';
import { lightFormat } from 'date-fns/lightFormat';
import { startOfWeek } from 'date-fns/startOfWeek';

/** `2027-01-06`. Days, months and wall times all sort as plain strings. */
export type Day = string;
/** `2027-01` */
export type Month = string;
/** `2027-01-06T08:30:00`, with no zone, so travel never moves a record to another day. */
export type WallTime = string;
/** `2027-01-05T23:30:00.000Z` */
export type Instant = string;

/** Both ends are included. */
export type DayRange = { from: Day; to: Day };
export type Moment = { instant: Instant; wallTime: WallTime };

export const WEEK_STARTS = ['sunday', 'monday'] as const;
export type WeekStart = (typeof WEEK_STARTS)[number];

export const ALL_DAYS: DayRange = { from: '1970-01-01', to: '2199-12-31' };

export const dayOf = (time: WallTime): Day => time.slice(0, 10);
export const monthOf = (time: Day | WallTime): Month => time.slice(0, 7);
export const yearOf = (time: Day | Month): string => time.slice(0, 4);
export const onDay = (day: Day, time: WallTime): WallTime => day + time.slice(10);

/** Noon is hours away from any daylight-saving jump, so arithmetic cannot slip a day. */
export const noonOf = (day: Day): Date =>
  new Date(Number(yearOf(day)), Number(day.slice(5, 7)) - 1, Number(day.slice(8, 10)), 12);

export const dayOfDate = (date: Date): Day => lightFormat(date, 'yyyy-MM-dd');

export const momentOf = (date: Date): Moment => ({
  instant: date.toISOString(),
  wallTime: lightFormat(date, "yyyy-MM-dd'T'HH:mm:ss"),
});

export const firstDayOf = (month: Month): Day => `${month}-01`;
export const shiftDay = (day: Day, by: number): Day => dayOfDate(addDays(noonOf(day), by));
export const shiftMonth = (month: Month, by: number): Month =>
  monthOf(dayOfDate(addMonths(noonOf(firstDayOf(month)), by)));

export const daysApart = (from: Day, to: Day): number =>
  differenceInCalendarDays(noonOf(to), noonOf(from));

export const monthRange = (month: Month): DayRange => ({
  from: firstDayOf(month),
  to: `${month}-${getDaysInMonth(noonOf(firstDayOf(month)))}`,
});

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
const knownDays = new Set<Day>();

export function isDay(text: string): boolean {
  if (knownDays.has(text)) return true;
  const parts = /^(\d{4})-(\d\d)-(\d\d)$/.exec(text);
  if (!parts || !isWithin(text, ALL_DAYS)) return false;
  if (!isExists(Number(parts[1]), Number(parts[2]) - 1, Number(parts[3]))) return false;
  knownDays.add(text);
  return true;
}

const WALL_TIME = /^.{10}T(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d$/;
const INSTANT = /^.{10}T(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d\d\dZ$/;

export const isWallTime = (text: string): boolean => WALL_TIME.test(text) && isDay(dayOf(text));
export const isInstant = (text: string): boolean => INSTANT.test(text) && isDay(dayOf(text));
