import { StyleSheet, View } from 'react-native';

import { MissingScreen } from '@/components/shell/MissingScreen';
import { SkipListPage } from '@/components/skips/SkipListPage';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Invitation } from '@/components/ui/Invitation';
import { layout } from '@/components/ui/layout';
import { goBack, openGoalForm, openRecord, openShare } from '@/hooks/navigation';
import { useSelect, useSend } from '@/hooks/useStore';
import { goalTitle } from '@/lib/domain/goals';
import { useWords } from '@/lib/i18n/useWords';
import { selectGoal } from '@/lib/store/selectors';
import { orToast } from '@/lib/store/thunks/commit';
import { setGoalArchived } from '@/lib/store/thunks/goals';

import { GoalStanding } from './GoalSummary';

export function GoalDetail({ id }: { id: string }) {
  const { t } = useWords();
  const send = useSend();
  const goal = useSelect((state) => selectGoal(state, id));
  if (!goal) return <MissingScreen />;
  const archived = goal.status === 'archived';

  return (
    <SkipListPage
      title={goalTitle(goal)}
      list="goal"
      goalId={id}
      onBack={goBack}
      header={
        <View style={layout.stack}>
          <Card padded>
            <GoalStanding goal={goal} name="goal" />
          </Card>
          <View style={layout.wrap}>
            <Chip
              testID="goal-edit"
              style={styles.action}
              label={t('common.edit')}
              onPress={() => openGoalForm(id)}
            />
            <Chip
              testID="goal-share"
              style={styles.action}
              label={t('common.share')}
              onPress={() => openShare({ goal: id })}
            />
            <Chip
              testID="goal-archive"
              style={styles.action}
              label={t(archived ? 'goals.restore' : 'goals.archive')}
              onPress={() => send(orToast(setGoalArchived(id, !archived)))}
            />
          </View>
        </View>
      }
      empty={
        !archived && (
          <Invitation
            icon="sprout-outline"
            body={t('goals.noRecords')}
            action={t('record.title')}
            testID="goal-record"
            onPress={() => openRecord({ goal: id })}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
