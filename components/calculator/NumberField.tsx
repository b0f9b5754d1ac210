import type { ComponentProps } from 'react';

import { AmountField } from '@/components/ui/AmountField';
import { TextField } from '@/components/ui/TextField';
import { INPUT_RULES, type CalculatorInput } from '@/hooks/useCalculatorInputs';
import { numberErrorText } from '@/lib/i18n/numberErrorText';
import { useTranslation } from '@/lib/i18n/useTranslation';

type Props = Pick<
  ComponentProps<typeof TextField>,
  'right' | 'children' | 'placeholder' | 'onFocus' | 'testID'
> & {
  input: CalculatorInput;
  optional?: boolean;
};

export function NumberField({
  input: { name, text, parsed, onChangeText },
  optional,
  ...rest
}: Props) {
  const { t } = useTranslation();
  const rule = INPUT_RULES[name];
  const error = optional && parsed.error === 'empty' ? undefined : parsed.error;
  const Field = rule.unit === 'yen' ? AmountField : TextField;

  return (
    <Field
      testID={`calc-${name}`}
      {...rest}
      selectTextOnFocus
      label={t(`calculator.fields.${name}`)}
      inputMode={rule.decimals ? 'decimal' : 'numeric'}
      value={text}
      onChangeText={onChangeText}
      error={error && numberErrorText(t, error, rule)}
      errorId="calc-error"
    />
  );
}
