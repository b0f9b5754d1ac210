import { ActionButton } from '@/components/ui/ActionButton';
import { Page } from '@/components/ui/Page';
import { Pills } from '@/components/ui/Pills';
import { Txt } from '@/components/ui/Txt';
import { openRecord } from '@/hooks/navigation';
import { useProjection } from '@/hooks/useProjection';
import { useSend } from '@/hooks/useStore';
import { AMOUNT_RULE, growthCurve } from '@/lib/domain/growth';
import { readNumber } from '@/lib/domain/typedNumbers';
import { useWords } from '@/lib/i18n/useWords';
import { CALCULATOR_MODES, calculatorViewed } from '@/lib/store/sessionSlice';

import { Answer } from './Answer';
import { GrowthCard } from './GrowthCard';
import { PaceInputs } from './PaceInputs';
import { PurchaseInputs } from './PurchaseInputs';
import { TargetInputs } from './TargetInputs';
import { TermInputs } from './TermInputs';
import { YearTable } from './YearTable';

const INPUTS_BY_MODE = { purchase: PurchaseInputs, pace: PaceInputs, target: TargetInputs };

export function CalculatorScreen() {
  const { t } = useWords();
  const send = useSend();
  const projection = useProjection();
  const { mode, inputs, plan, years } = projection;
  const curve = plan && years ? growthCurve(plan, years) : null;
  const ModeInputs = INPUTS_BY_MODE[mode];
  const typedAmount = readNumber(inputs.amount.text, AMOUNT_RULE).value;

  return (
    <Page
      title={t('tabs.calculator')}
      lead={
        <Pills
          name="calc-mode"
          label={t('calculator.mode')}
          options={CALCULATOR_MODES}
          chosen={mode}
          labelOf={(each) => t(`calculator.${each}`)}
          onChoose={(each) => send(calculatorViewed({ mode: each }))}
        />
      }
      pinned={<Answer projection={projection} />}
    >
      <ModeInputs projection={projection} />
      <GrowthCard key={mode} curve={curve} />
      <TermInputs rate={inputs.rate} years={inputs.years} />
      {mode === 'purchase' && (
        <ActionButton
          testID="calc-record"
          icon="plus"
          label={t('calculator.record')}
          disabled={!typedAmount}
          onPress={() => openRecord({ amount: typedAmount })}
        />
      )}
      {curve && <YearTable points={curve.slice(1)} />}
      <Txt kind="detail" ink="muted">
        {t('calculator.assumptions')}
      </Txt>
    </Page>
  );
}
