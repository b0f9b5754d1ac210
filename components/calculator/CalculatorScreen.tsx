import { useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { HeldItemList } from '@/components/later/HeldItemList';
import { layout } from '@/components/ui/layout';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TabPage } from '@/components/ui/TabPage';
import { Text } from '@/components/ui/Text';
import { useAppSelector } from '@/hooks/store';
import { useCalculator } from '@/hooks/useCalculator';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { CALCULATOR_MODES, type CalculatorLink } from '@/lib/store/sessionSlice';
import { GUTTER } from '@/lib/theme/tokens';

import { GoalResult } from './GoalResult';
import { GrowthChart } from './GrowthChart';
import { GrowthResult } from './GrowthResult';
import { PaceInputs } from './PaceInputs';
import { PurchaseDecision } from './PurchaseDecision';
import { PurchaseInputs } from './PurchaseInputs';
import { TargetArrival } from './TargetArrival';
import { TargetInputs } from './TargetInputs';
import { TermInputs } from './TermInputs';
import { YearTable } from './YearTable';

// On a screen this short, the keyboard would cover an answer that stands under the title and modes.
const SHORT_SCREEN = 700;
const ABOVE_FORM = 100;

export function CalculatorScreen() {
  const link = useAppSelector((state) => state.session.calculator);
  return <CalculatorPage key={link.visit} link={link} />;
}

function CalculatorPage({ link }: { link: CalculatorLink }) {
  const { t } = useTranslation();
  const calculator = useCalculator(link);
  const { inputs, choices, choose, goal, pace, curve } = calculator;
  const { mode } = choices;
  const scroller = useRef<ScrollView>(null);
  const isShort = useWindowDimensions().height < SHORT_SCREEN;
  const makeRoom = () => isShort && scroller.current?.scrollTo({ y: ABOVE_FORM, animated: false });
  const hasGrowth = !goal && (!pace || pace.rate !== null);

  return (
    <TabPage
      title={t('calculator.title')}
      scrollRef={scroller}
      lead={
        <View style={layout.stack}>
          <SegmentedControl
            name="calc-mode"
            label={t('calculator.mode')}
            options={CALCULATOR_MODES}
            selected={mode}
            labelOf={(each) => t(`calculator.${each}`)}
            onSelect={(each) => choose({ mode: each })}
          />
          {mode === 'purchase' && <PurchaseInputs calculator={calculator} onFocus={makeRoom} />}
          {pace && <PaceInputs calculator={calculator} pace={pace} />}
          {mode === 'target' && <TargetInputs calculator={calculator} onFocus={makeRoom} />}
        </View>
      }
      pinned={
        goal ? (
          <GoalResult goal={goal} monthly={inputs.monthly} />
        ) : hasGrowth ? (
          <GrowthResult calculator={calculator} />
        ) : (
          <View style={styles.gap} />
        )
      }
    >
      {mode === 'purchase' && (
        <PurchaseDecision amount={inputs.amount} frequency={choices.frequency} />
      )}
      {mode === 'target' && <TargetArrival calculator={calculator} />}
      {hasGrowth && <TermInputs rate={inputs.rate} years={inputs.years} />}
      {curve && (
        <>
          <GrowthChart key={mode} curve={curve} />
          <YearTable points={curve.slice(1)} />
        </>
      )}
      <Text variant="bodySmall" color="muted">
        {t(goal ? 'calculator.goalAssumptions' : 'calculator.assumptions')}
      </Text>
      <HeldItemList />
    </TabPage>
  );
}

const styles = StyleSheet.create({ gap: { height: GUTTER } });
