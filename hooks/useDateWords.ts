import { monthOf, shiftDay, yearOf, type Day } from '@/lib/domain/days';
import { formatDate } from '@/lib/i18n/dates';
import { useWords } from '@/lib/i18n/useWords';
import { selectToday } from '@/lib/store/selectors';

import { useSelect } from './useStore';

export function useDateWords() {
  const { t } = useWords();
  const today = useSelect(selectToday);
  const yesterday = shiftDay(today, -1);

  /** A day or a month, with its year only when that is not this year. */
  function short(dayOrMonth: string): string {
    const isThisYear = yearOf(dayOrMonth) === yearOf(today);
    if (dayOrMonth === monthOf(dayOrMonth))
      return formatDate(t, dayOrMonth, isThisYear ? 'month' : 'monthYear');
    return formatDate(t, dayOrMonth, isThisYear ? 'day' : 'dayYear');
  }

  function heading(day: Day): string {
    if (day === today) return t('common.today');
    if (day === yesterday) return t('common.yesterday');
    return formatDate(t, day, yearOf(day) === yearOf(today) ? 'weekdayDay' : 'dayYear');
  }

  return { short, heading };
}
