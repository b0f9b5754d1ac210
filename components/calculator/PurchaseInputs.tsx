import { Card } from '@/components/ui/Card';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { Calculator } from '@/hooks/useCalculator';
import { FREQUENCIES } from '@/lib/domain/growth';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { NumberField } from './NumberField';

type Props = { calculator: Calculator; onFocus: () => void };

export function PurchaseInputs({ calculator: { inputs, choices, choose }, onFocus }: Props) {
  const { t } = useTranslation();
  return (
    <Card>
      <NumberField input={inputs.amount} onFocus={onFocus}>
        <SegmentedControl
          name="calc"
          label={t('calculator.howOften')}
          options={FREQUENCIES}
          selected={choices.frequency}
          labelOf={(each) => t(`calculator.${each}`)}
          onSelect={(frequency) => choose({ frequency })}
        />
      </NumberField>
    </Card>
  );
}
