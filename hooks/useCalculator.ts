import { useState } from 'react';

import { planFor, type CalculatorQuestion } from '@/lib/domain/calculatorPlan';
import { growthCurve, type Frequency } from '@/lib/domain/growth';
import { paceOn } from '@/lib/domain/pace';
import { tallyOverall } from '@/lib/domain/totals';
import { selectCategory, selectGoals, selectLedger, selectToday } from '@/lib/store/selectors';
import type { CalculatorLink } from '@/lib/store/sessionSlice';

import { useAppSelector } from './store';
import { useCalculatorInputs } from './useCalculatorInputs';

export type Calculator = ReturnType<typeof useCalculator>;

type Choices = CalculatorLink & {
  frequency: Frequency;
  countsOneOffs: boolean;
  fromSaved: boolean;
};

/** The calculator's inputs and choices, starting from a link, and the curve that they give. */
export function useCalculator(link: CalculatorLink) {
  const inputs = useCalculatorInputs();
  const [choices, setChoices] = useState<Choices>({
    frequency: 'once',
    countsOneOffs: false,
    fromSaved: false,
    ...link,
  });
  const { mode, frequency, countsOneOffs } = choices;
  const ledger = useAppSelector(selectLedger);
  const today = useAppSelector(selectToday);
  const categoryId = useAppSelector(
    (state) => selectCategory(state, choices.categoryId)?.id ?? null,
  );
  const goals = useAppSelector(selectGoals).filter(({ status }) => status === 'active');
  const goal = mode === 'target' ? goals.find(({ id }) => id === choices.goalId) : undefined;

  const pace = mode === 'pace' ? paceOn(ledger, today, { categoryId, countsOneOffs }) : null;
  const savedYen = tallyOverall(ledger, { categoryId }).yen;
  const questions: Record<CalculatorLink['mode'], CalculatorQuestion> = {
    purchase: { mode: 'purchase', amountYen: inputs.amount.parsed.value, frequency },
    pace: { mode: 'pace', rate: pace?.rate ?? null, startYen: choices.fromSaved ? savedYen : 0 },
    target: { mode: 'target', targetYen: goal ? undefined : inputs.target.parsed.value },
  };
  const years = inputs.years.parsed.value;
  const plan = planFor(questions[mode], inputs.rate.parsed.value, years);

  return {
    inputs,
    choices: { ...choices, categoryId },
    choose: (changes: Partial<Choices>) => setChoices((old) => ({ ...old, ...changes })),
    goals,
    goal,
    pace,
    savedYen,
    plan,
    curve: plan && years ? growthCurve(plan, years) : null,
  };
}
