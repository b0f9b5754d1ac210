import { format } from 'date-fns/format';
import { ja } from 'date-fns/locale/ja';
import type { TFunction } from 'i18next';

import { firstDayOf, noonOf, type Period } from '@/lib/domain/days';

import type { Strings } from './strings';

export function formatDate(
  t: TFunction,
  period: Period,
  pattern: keyof Strings['datePatterns'],
): string {
  const date = noonOf(firstDayOf(period));
  return format(date, t(`datePatterns.${pattern}`), {
    locale: t('common.language') === 'ja' ? ja : undefined,
  });
}
