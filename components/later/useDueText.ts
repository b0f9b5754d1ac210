import { useAppSelector } from '@/hooks/store';
import { useDateText } from '@/hooks/useDateText';
import type { Day } from '@/lib/domain/days';
import { isDue } from '@/lib/domain/heldItems';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { selectToday } from '@/lib/store/selectors';

export function useDueText(): (dueOn: Day) => string {
  const { t } = useTranslation();
  const dates = useDateText();
  const today = useAppSelector(selectToday);
  return (dueOn) =>
    isDue(dueOn, today) ? t('later.due') : t('later.askOn', { day: dates.short(dueOn) });
}
