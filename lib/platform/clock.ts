import { momentOf, type Moment } from '@/lib/domain/days';

export type Clock = { now(): Moment };

export const deviceClock: Clock = { now: () => momentOf(new Date()) };
