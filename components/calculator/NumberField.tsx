import type { ComponentProps } from 'react';

import { Field } from '@/components/ui/Field';
import { INPUT_RULES, type CalculatorInput } from '@/hooks/useCalculatorInputs';
import { numberMessage } from '@/lib/i18n/numberMessage';
import { useWords } from '@/lib/i18n/useWords';

type Props = Pick<ComponentProps<typeof Field>, 'trailing' | 'children' | 'placeholder'> & {
  input: CalculatorInput;
  optional?: boolean;
};

export function NumberField({ input: { name, text, read, type }, optional, ...rest }: Props) {
  const { t } = useWords();
  const rule = INPUT_RULES[name];
  const fault = optional && read.fault === 'empty' ? undefined : read.fault;
  return (
    <Field
      {...rest}
      selectTextOnFocus
      testID={`calc-${name}`}
      label={t(`calculator.fields.${name}`)}
      inputMode={rule.decimals ? 'decimal' : 'numeric'}
      value={text}
      onChangeText={type}
      error={fault && numberMessage(t, fault, rule)}
      errorId="calc-error"
    />
  );
}
