import { StyleSheet, View } from 'react-native';

import { NotFoundScreen } from '@/components/navigation/NotFoundScreen';
import { SkipListPage } from '@/components/skips/SkipListPage';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { EmptyMessage } from '@/components/ui/EmptyMessage';
import { layout } from '@/components/ui/layout';
import { goBack, openGoalForm, openRecord, openShare } from '@/hooks/navigation';
import { useAppSelector, useAppDispatch } from '@/hooks/store';
import { goalTitle } from '@/lib/domain/goals';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { selectGoal } from '@/lib/store/selectors';
import { withErrorToast } from '@/lib/store/thunks/commit';
import { setGoalArchived } from '@/lib/store/thunks/goals';

import { GoalProgressView } from './GoalSummary';

export function GoalDetail({ id }: { id: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const goal = useAppSelector((state) => selectGoal(state, id));
  if (!goal) return <NotFoundScreen />;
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
            <GoalProgressView goal={goal} name="goal" />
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
              onPress={() => dispatch(withErrorToast(setGoalArchived(id, !archived)))}
            />
          </View>
        </View>
      }
      empty={
        !archived && (
          <EmptyMessage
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
