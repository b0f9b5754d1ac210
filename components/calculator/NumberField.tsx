import type { ComponentProps } from 'react';

import { TextField } from '@/components/ui/TextField';
import { INPUT_RULES, type CalculatorInput } from '@/hooks/useCalculatorInputs';
import { numberErrorText } from '@/lib/i18n/numberErrorText';
import { useTranslation } from '@/lib/i18n/useTranslation';

type Props = Pick<ComponentProps<typeof TextField>, 'right' | 'children' | 'placeholder'> & {
  input: CalculatorInput;
  optional?: boolean;
};

export function NumberField({ input: { name, text, read, type }, optional, ...rest }: Props) {
  const { t } = useTranslation();
  const rule = INPUT_RULES[name];
  const error = optional && read.error === 'empty' ? undefined : read.error;
  return (
    <TextField
      {...rest}
      selectTextOnFocus
      testID={`calc-${name}`}
      label={t(`calculator.fields.${name}`)}
      inputMode={rule.decimals ? 'decimal' : 'numeric'}
      value={text}
      onChangeText={type}
      error={error && numberErrorText(t, error, rule)}
      errorId="calc-error"
    />
  );
}
