import { Card } from '@/components/ui/Card';
import { IconAvatar } from '@/components/ui/Icon';
import { ListItem } from '@/components/ui/ListItem';
import { openGoalForm } from '@/hooks/navigation';
import { useAppSelector } from '@/hooks/store';
import { topGoal } from '@/lib/domain/goals';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { selectGoals } from '@/lib/store/selectors';

import { GoalSummary } from './GoalSummary';

/** Home's goal or, with none active, an invitation to the next. */
export function TopGoal({ invites }: { invites: boolean }) {
  const { t } = useTranslation();
  const goal = useAppSelector((state) => topGoal(selectGoals(state)));
  const hasHadGoal = useAppSelector((state) => selectGoals(state).length > 0);
  if (goal) return <GoalSummary goal={goal} name="top-goal" />;
  if (!invites && !hasHadGoal) return null;

  return (
    <Card>
      <ListItem
        testID="home-goal-add"
        left={<IconAvatar name="flag-variant-outline" />}
        title={t(hasHadGoal ? 'goals.next' : 'goals.emptyAction')}
        onPress={() => openGoalForm()}
      />
    </Card>
  );
}
