import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { layout } from '@/components/ui/layout';
import { ProgressTrack } from '@/components/ui/ProgressTrack';
import { Tap } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import { openGoal } from '@/hooks/navigation';
import { useSelect } from '@/hooks/useStore';
import { goalTitle, progressOf } from '@/lib/domain/goals';
import type { Goal } from '@/lib/domain/model';
import { formatYen } from '@/lib/domain/money';
import { formatDate } from '@/lib/i18n/dates';
import { useWords } from '@/lib/i18n/useWords';
import { selectLedger } from '@/lib/store/selectors';
import { GUTTER } from '@/lib/theme/tokens';

/** Test ids are `<name>-percent` and `<name>-status`. */
export function GoalStanding({ goal, name }: { goal: Goal; name: string }) {
  const { t } = useWords();
  const { savedYen, leftYen, percent } = progressOf(goal, useSelect(selectLedger));
  const facts = [
    goal.deadline && t('goals.due', { day: formatDate(t, goal.deadline, 'dayYear') }),
    goal.isDefault && t('goals.default'),
  ];
  return (
    <View style={layout.stack}>
      <View style={layout.ends}>
        <Txt style={[layout.digits, layout.shrink]}>
          {t('goals.savedOf', { saved: formatYen(savedYen), target: formatYen(goal.targetYen) })}
        </Txt>
        <Txt testID={`${name}-percent`} kind="strong" ink="money">{`${percent}%`}</Txt>
      </View>
      <ProgressTrack percent={percent} />
      <View style={layout.ends}>
        <Txt
          testID={`${name}-status`}
          kind="detail"
          ink={goal.status === 'achieved' ? 'money' : 'muted'}
        >
          {goal.status === 'active'
            ? t('goals.toGo', { amount: formatYen(leftYen) })
            : t(`goals.${goal.status}`)}
        </Txt>
        <Txt kind="detail" ink="muted">
          {facts.filter(Boolean).join(' · ')}
        </Txt>
      </View>
    </View>
  );
}

export function GoalSummary({ goal, name }: { goal: Goal; name: string }) {
  return (
    <Card>
      <Tap testID={name} onPress={() => openGoal(goal.id)} style={styles.card}>
        <Txt kind="heading">{goalTitle(goal)}</Txt>
        <GoalStanding goal={goal} name={name} />
      </Tap>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: GUTTER, gap: 8 } });
