import type { TFunction } from 'i18next';

import { groupDigits } from '@/lib/domain/money';
import type { NumberFault, NumberRule } from '@/lib/domain/typedNumbers';

export const numberMessage = (t: TFunction, fault: NumberFault, { min, max }: NumberRule): string =>
  t(`number.${fault}`, { min: groupDigits(min), max: groupDigits(max) });
