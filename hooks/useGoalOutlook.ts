import { goalOutlook } from '@/lib/domain/goalOutlook';
import { progressOf } from '@/lib/domain/goals';
import { YEARS_RULE } from '@/lib/domain/growth';
import type { Goal } from '@/lib/domain/model';
import { formatYen } from '@/lib/domain/money';
import { roughSpan } from '@/lib/domain/ownTerms';
import { monthlyYenOf, type DailyRate } from '@/lib/domain/pace';
import { formatDate } from '@/lib/i18n/dates';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { selectLedger, selectToday } from '@/lib/store/selectors';

import { useAppSelector } from './store';

/** A goal's outlook at a rate of saving, with the sentences that say it. */
export function useGoalOutlook(goal: Goal, rate: DailyRate | null) {
  const { t } = useTranslation();
  const { leftYen } = progressOf(goal, useAppSelector(selectLedger));
  const outlook = goalOutlook(leftYen, goal.deadline, useAppSelector(selectToday), rate);
  const { arrival, daysLate } = outlook;
  const monthly = rate && formatYen(monthlyYenOf(rate));

  const arrivalText = !monthly
    ? null
    : arrival
      ? t('goals.arrival', { monthly, day: formatDate(t, arrival, 'dayYearLong') })
      : t('calculator.outOfReach', { monthly, years: YEARS_RULE.max });

  let statusText = null;
  if (daysLate === 0) statusText = t('goals.onTrack');
  else if (daysLate && arrival) {
    const { unit, count } = roughSpan(daysLate);
    statusText = t('goals.behind', { time: t(`common.${unit}`, { count }) });
  }
  return { ...outlook, leftYen, arrivalText, statusText, isOnTrack: daysLate === 0 };
}
