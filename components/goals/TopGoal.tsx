import { useAppSelector } from '@/hooks/store';
import { topGoal } from '@/lib/domain/goals';
import { selectGoals } from '@/lib/store/selectors';

import { GoalSummary } from './GoalSummary';

export function TopGoal() {
  const goal = useAppSelector((state) => topGoal(selectGoals(state)));
  return goal ? <GoalSummary goal={goal} name="top-goal" /> : null;
}
