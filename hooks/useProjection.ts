import { useState } from 'react';

import { progressOf } from '@/lib/domain/goals';
import { monthlyToReach, createPlan, type Frequency, type Plan } from '@/lib/domain/growth';
import { paceOn } from '@/lib/domain/pace';
import { tallyOverall } from '@/lib/domain/totals';
import { selectCategory, selectGoals, selectLedger, selectToday } from '@/lib/store/selectors';

import { useAppSelector } from './store';
import { useCalculatorInputs } from './useCalculatorInputs';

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
  const mode = useAppSelector((state) => state.session.calculatorView.mode);
  const categoryId = useAppSelector(
    (state) => selectCategory(state, state.session.calculatorView.categoryId)?.id ?? null,
  );
  const ledger = useAppSelector(selectLedger);
  const today = useAppSelector(selectToday);
  const goals = useAppSelector(selectGoals).filter(({ status }) => status === 'active');

  const rate = inputs.rate.read.value;
  const years = inputs.years.read.value;
  const pace = paceOn(ledger, today, mode === 'pace' ? categoryId : null);
  const savedYen = tallyOverall(ledger, { categoryId }).yen;
  const goal = goals.find(({ id }) => id === choices.goalId);
  const targetYen = goal ? progressOf(goal, ledger).leftYen : inputs.target.read.value;

  function planOfMode(): Plan | null {
    if (rate === undefined || years === undefined) return null;
    const amount = inputs.amount.read.value;
    if (mode === 'purchase') return amount ? createPlan(amount, choices.frequency, rate) : null;
    if (mode === 'target')
      return targetYen ? createPlan(monthlyToReach(targetYen, rate, years), 'monthly', rate) : null;
    if (pace.monthlyYen === null) return null;
    return {
      ...createPlan(pace.monthlyYen, 'monthly', rate),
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
