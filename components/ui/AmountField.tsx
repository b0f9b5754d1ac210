import type { ComponentProps } from 'react';

import { regroupDigits } from '@/lib/domain/parseNumber';
import { keepCaretAmongDigits } from '@/lib/platform/caret';

import { TextField } from './TextField';

type Props = ComponentProps<typeof TextField> & { onChangeText: (text: string) => void };

/** A field for yen, which gains commas as it is typed. */
export function AmountField({ onChangeText, ...field }: Props) {
  return (
    <TextField
      inputMode="numeric"
      {...field}
      onChange={keepCaretAmongDigits}
      onChangeText={(text) => onChangeText(regroupDigits(field.value, text))}
    />
  );
}
