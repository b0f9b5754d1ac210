import { Button } from '@/components/ui/Button';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TabPage } from '@/components/ui/TabPage';
import { Text } from '@/components/ui/Text';
import { openRecord } from '@/hooks/navigation';
import { useAppDispatch } from '@/hooks/store';
import { useProjection } from '@/hooks/useProjection';
import { AMOUNT_RULE, growthCurve } from '@/lib/domain/growth';
import { parseNumber } from '@/lib/domain/parseNumber';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { CALCULATOR_MODES, calculatorViewed } from '@/lib/store/sessionSlice';

import { CalculatorResult } from './CalculatorResult';
import { GrowthCard } from './GrowthCard';
import { PaceInputs } from './PaceInputs';
import { PurchaseInputs } from './PurchaseInputs';
import { TargetInputs } from './TargetInputs';
import { TermInputs } from './TermInputs';
import { YearTable } from './YearTable';

const INPUTS_BY_MODE = { purchase: PurchaseInputs, pace: PaceInputs, target: TargetInputs };

export function CalculatorScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const projection = useProjection();
  const { mode, inputs, plan, years } = projection;
  const curve = plan && years ? growthCurve(plan, years) : null;
  const ModeInputs = INPUTS_BY_MODE[mode];
  const typedAmount = parseNumber(inputs.amount.text, AMOUNT_RULE).value;

  return (
    <TabPage
      title={t('tabs.calculator')}
      lead={
        <SegmentedControl
          name="calc-mode"
          label={t('calculator.mode')}
          options={CALCULATOR_MODES}
          selected={mode}
          labelOf={(each) => t(`calculator.${each}`)}
          onSelect={(each) => dispatch(calculatorViewed({ mode: each }))}
        />
      }
      pinned={<CalculatorResult projection={projection} />}
    >
      <ModeInputs projection={projection} />
      <GrowthCard key={mode} curve={curve} />
      <TermInputs rate={inputs.rate} years={inputs.years} />
      {mode === 'purchase' && (
        <Button
          testID="calc-record"
          icon="plus"
          label={t('calculator.record')}
          disabled={!typedAmount}
          onPress={() => openRecord({ amount: typedAmount })}
        />
      )}
      {curve && <YearTable points={curve.slice(1)} />}
      <Text variant="bodySmall" color="muted">
        {t('calculator.assumptions')}
      </Text>
    </TabPage>
  );
}
