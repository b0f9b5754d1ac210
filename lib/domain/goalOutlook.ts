import { daysApart, shiftDay, type Day } from './days';
import { TIMES_A_YEAR, YEARS_RULE } from './growth';
import type { DailyRate } from './pace';

const SHORTEST_MONTHLY_DAYS = 30;
const LONGEST_DAYS = YEARS_RULE.max * TIMES_A_YEAR.daily;

export type GoalOutlook = {
  /** What meets the deadline. Null when there is none, or it has passed. */
  needed: { yen: number; per: 'daily' | 'monthly' } | null;
  isOverdue: boolean;
  /** The first day on which the rate covers what is left. Null with no rate, or past 50 years. */
  arrival: Day | null;
  /** How long after the deadline that is: 0 when on track, and null when either is unknown. */
  daysLate: number | null;
};

export const hasPassed = (deadline: Day | null, today: Day): boolean =>
  deadline !== null && deadline < today;

/** A goal earns no growth, as on the Goals tab. */
export function goalOutlook(
  leftYen: number,
  deadline: Day | null,
  today: Day,
  rate: DailyRate | null,
): GoalOutlook {
  const daysToArrive = rate && Math.ceil((leftYen * rate.days) / rate.yen);
  const arrival =
    daysToArrive !== null && daysToArrive <= LONGEST_DAYS ? shiftDay(today, daysToArrive) : null;
  const isOverdue = hasPassed(deadline, today);
  if (!deadline || isOverdue) return { needed: null, isOverdue, arrival, daysLate: null };

  const daysToGo = daysApart(today, deadline);
  const needed: GoalOutlook['needed'] =
    daysToGo < SHORTEST_MONTHLY_DAYS
      ? { yen: Math.ceil(leftYen / Math.max(daysToGo, 1)), per: 'daily' }
      : {
          yen: Math.ceil((leftYen * TIMES_A_YEAR.daily) / (TIMES_A_YEAR.monthly * daysToGo)),
          per: 'monthly',
        };
  return {
    needed,
    isOverdue,
    arrival,
    daysLate: daysToArrive === null ? null : Math.max(daysToArrive - daysToGo, 0),
  };
}
