import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { layout } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { openGoal } from '@/hooks/navigation';
import { useAppSelector } from '@/hooks/store';
import { hasPassed } from '@/lib/domain/goalOutlook';
import { goalTitle, progressOf, takesNewRecords } from '@/lib/domain/goals';
import type { Goal } from '@/lib/domain/model';
import { formatYen } from '@/lib/domain/money';
import { formatDate } from '@/lib/i18n/dates';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { selectLedger, selectToday } from '@/lib/store/selectors';
import { GUTTER } from '@/lib/theme/tokens';

/** Test ids are `<name>-percent` and `<name>-status`. */
export function GoalProgressView({ goal, name }: { goal: Goal; name: string }) {
  const { t } = useTranslation();
  const { savedYen, leftYen, percent } = progressOf(goal, useAppSelector(selectLedger));
  const today = useAppSelector(selectToday);
  const isOverdue = goal.status === 'active' && hasPassed(goal.deadline, today);
  const facts = [
    goal.deadline &&
      t(isOverdue ? 'goals.overdue' : 'goals.due', {
        day: formatDate(t, goal.deadline, 'dayYear'),
      }),
    takesNewRecords(goal) && t('goals.default'),
  ];
  return (
    <View style={layout.stack}>
      <View style={layout.ends}>
        <Text style={[layout.digits, layout.shrink]}>
          {t('goals.savedOf', { saved: formatYen(savedYen), target: formatYen(goal.targetYen) })}
        </Text>
        <Text testID={`${name}-percent`} variant="titleSmall" color="money">{`${percent}%`}</Text>
      </View>
      <ProgressBar percent={percent} />
      <View style={layout.ends}>
        <Text
          testID={`${name}-status`}
          variant="bodySmall"
          color={goal.status === 'achieved' ? 'money' : 'muted'}
        >
          {goal.status === 'active'
            ? t('goals.toGo', { amount: formatYen(leftYen) })
            : t(`goals.${goal.status}`)}
        </Text>
        <Text variant="bodySmall" color="muted">
          {facts.filter(Boolean).join(' · ')}
        </Text>
      </View>
    </View>
  );
}

export function GoalSummary({ goal, name }: { goal: Goal; name: string }) {
  return (
    <Card>
      <Touchable testID={name} onPress={() => openGoal(goal.id)} style={styles.card}>
        <Text variant="titleMedium">{goalTitle(goal)}</Text>
        <GoalProgressView goal={goal} name={name} />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: GUTTER, gap: 8 } });
