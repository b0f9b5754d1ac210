import { Card } from '@/components/ui/Card';
import { IconAvatar } from '@/components/ui/Icon';
import { ListItem } from '@/components/ui/ListItem';
import { useAppSelector } from '@/hooks/store';
import { useGoalOutlook } from '@/hooks/useGoalOutlook';
import { useTabLinks } from '@/hooks/useTabLinks';
import { preselectedGoalId } from '@/lib/domain/goals';
import type { Goal } from '@/lib/domain/model';
import { formatYen } from '@/lib/domain/money';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { selectGoals, selectPace } from '@/lib/store/selectors';

/** The calculator's answer for a goal, in a line that leads there. */
export function GoalOutlookLink({ goal }: { goal: Goal }) {
  const { t } = useTranslation();
  const { openCalculator } = useTabLinks();
  const { needed, arrivalText, statusText } = useGoalOutlook(goal, useAppSelector(selectPace).rate);
  const takesNewSkips = useAppSelector(
    (state) => preselectedGoalId(selectGoals(state)) === goal.id,
  );
  const [title = t('goals.whenThere'), ...rest] = [
    needed && t(`goals.needs.${needed.per}`, { amount: formatYen(needed.yen) }),
    arrivalText,
    statusText,
    arrivalText && !takesNewSkips ? t('goals.ifAllGoHere') : null,
  ].filter((line) => line !== null);

  return (
    <Card>
      <ListItem
        testID="goal-outlook"
        left={<IconAvatar name="trending-up" />}
        title={title}
        description={rest.join('\n')}
        onPress={() => openCalculator({ mode: 'target', goalId: goal.id })}
      />
    </Card>
  );
}
