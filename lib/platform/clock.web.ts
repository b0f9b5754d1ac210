import { momentOf } from '@/lib/domain/days';

import type { Clock } from './clock';

/** A browser's dates follow a change of zone by themselves. */
export const deviceClock: Clock = { now: () => momentOf(new Date()) };
