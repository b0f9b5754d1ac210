import type { TFunction } from 'i18next';

import { groupDigits } from '@/lib/domain/money';
import type { NumberError, NumberRule } from '@/lib/domain/parseNumber';

export const numberErrorText = (
  t: TFunction,
  error: NumberError,
  { min, max }: NumberRule,
): string => t(`number.${error}`, { min: groupDigits(min), max: groupDigits(max) });
