import { isMonth, shiftDay, yearOf, type Day, type Period } from '@/lib/domain/days';
import { formatDate } from '@/lib/i18n/dates';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { selectToday } from '@/lib/store/selectors';

import { useAppSelector } from './store';

export function useDateText() {
  const { t } = useTranslation();
  const today = useAppSelector(selectToday);
  const yesterday = shiftDay(today, -1);

  /** A day or a month, with its year only when that is not this year. */
  function short(period: Period): string {
    const isThisYear = yearOf(period) === yearOf(today);
    if (isMonth(period)) return formatDate(t, period, isThisYear ? 'month' : 'monthYear');
    return formatDate(t, period, isThisYear ? 'day' : 'dayYear');
  }

  function heading(day: Day): string {
    if (day === today) return t('common.today');
    if (day === yesterday) return t('common.yesterday');
    return formatDate(t, day, yearOf(day) === yearOf(today) ? 'weekdayDay' : 'dayYear');
  }

  return { short, heading };
}
