import { daysApart, type Day } from './days';
import type { HeldItem } from './model';

export const WAIT_DAYS = [1, 3, 7, 30] as const;
export type WaitDays = (typeof WAIT_DAYS)[number];
export const DEFAULT_WAIT: WaitDays = 3;

export const soonestFirst = (items: HeldItem[]): HeldItem[] =>
  [...items].sort((a, b) => daysApart(b.dueOn, a.dueOn));

export const isDue = (dueOn: Day, today: Day): boolean => dueOn <= today;

export const dueItems = (items: HeldItem[], today: Day): HeldItem[] =>
  soonestFirst(items).filter(({ dueOn }) => isDue(dueOn, today));
