import { useState } from 'react';

import { progressOf } from '@/lib/domain/goals';
import { monthlyToReach, planFor, type Frequency, type Plan } from '@/lib/domain/growth';
import { paceOn } from '@/lib/domain/pace';
import { tallyOverall } from '@/lib/domain/totals';
import { selectCategory, selectGoals, selectLedger, selectToday } from '@/lib/store/selectors';

import { useCalculatorInputs } from './useCalculatorInputs';
import { useSelect } from './useStore';

export type Projection = ReturnType<typeof useProjection>;

type Choices = { frequency: Frequency; fromSaved: boolean; goalId: string | null };

/** The calculator's three modes, each reduced to one plan. The plan is null while an input is missing or wrong. */
export function useProjection() {
  const inputs = useCalculatorInputs();
  const [choices, setChoices] = useState<Choices>({
    frequency: 'monthly',
    fromSaved: false,
    goalId: null,
  });
  const mode = useSelect((state) => state.session.calculatorView.mode);
  const categoryId = useSelect(
    (state) => selectCategory(state, state.session.calculatorView.categoryId)?.id ?? null,
  );
  const ledger = useSelect(selectLedger);
  const today = useSelect(selectToday);
  const goals = useSelect(selectGoals).filter(({ status }) => status === 'active');

  const rate = inputs.rate.read.value;
  const years = inputs.years.read.value;
  const pace = paceOn(ledger, today, mode === 'pace' ? categoryId : null);
  const savedYen = tallyOverall(ledger, { categoryId }).yen;
  const goal = goals.find(({ id }) => id === choices.goalId);
  const targetYen = goal ? progressOf(goal, ledger).leftYen : inputs.target.read.value;

  function planOfMode(): Plan | null {
    if (rate === undefined || years === undefined) return null;
    const amount = inputs.amount.read.value;
    if (mode === 'purchase') return amount ? planFor(amount, choices.frequency, rate) : null;
    if (mode === 'target')
      return targetYen ? planFor(monthlyToReach(targetYen, rate, years), 'monthly', rate) : null;
    if (pace.monthlyYen === null) return null;
    return {
      ...planFor(pace.monthlyYen, 'monthly', rate),
      startYen: choices.fromSaved ? savedYen : 0,
    };
  }

  const choose = (changes: Partial<Choices>) => setChoices((old) => ({ ...old, ...changes }));

  return {
    mode,
    inputs,
    choices,
    choose,
    rate,
    years,
    plan: planOfMode(),
    categoryId,
    pace,
    savedYen,
    goals,
    goal,
    targetYen,
  };
}
