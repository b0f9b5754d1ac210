import { format } from 'date-fns/format';
import { ja } from 'date-fns/locale/ja';
import type { TFunction } from 'i18next';

import { firstDayOf, monthOf, noonOf } from '@/lib/domain/days';

import type { Strings } from './strings';

/** Formats a month, a day or the day of a wall time. */
export function formatDate(
  t: TFunction,
  time: string,
  pattern: keyof Strings['datePatterns'],
): string {
  const date = noonOf(time === monthOf(time) ? firstDayOf(time) : time);
  return format(date, t(`datePatterns.${pattern}`), {
    locale: t('common.language') === 'ja' ? ja : undefined,
  });
}
