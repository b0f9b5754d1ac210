import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { NotFoundScreen } from '@/components/navigation/NotFoundScreen';
import { SkipListPage } from '@/components/skips/SkipListPage';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { goBack, openGoalForm, openRecord, openShare } from '@/hooks/navigation';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { useSubmit } from '@/hooks/useSubmit';
import { goalTitle } from '@/lib/domain/goals';
import type { Goal } from '@/lib/domain/model';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { selectGoal } from '@/lib/store/selectors';
import { withErrorToast } from '@/lib/store/thunks/commit';
import { removeGoal, setGoalArchived } from '@/lib/store/thunks/goals';

import { GoalOutlookLink } from './GoalOutlookLink';
import { GoalProgressView } from './GoalSummary';

export function GoalDetail({ id }: { id: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { submit } = useSubmit();
  const stored = useAppSelector((state) => selectGoal(state, id));
  // Once deleted here, it stays drawn for as long as the page takes to leave.
  const [deleted, setDeleted] = useState<Goal>();
  const goal = stored ?? deleted;
  if (!goal) return <NotFoundScreen />;
  const isArchived = goal.status === 'archived';

  function remove() {
    setDeleted(stored);
    void submit(withErrorToast(removeGoal(id)), goBack);
  }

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
          {goal.status === 'active' && <GoalOutlookLink goal={goal} />}
          {!isArchived && (
            <Button
              testID="goal-record"
              icon="plus"
              label={t('record.title')}
              onPress={() => openRecord({ goal: id })}
            />
          )}
          <View style={layout.wrap}>
            <Chip
              testID="goal-edit"
              snug
              style={styles.action}
              label={t('common.edit')}
              onPress={() => openGoalForm(id)}
            />
            <Chip
              testID="goal-share"
              snug
              style={styles.action}
              label={t('common.share')}
              onPress={() => openShare({ goal: id })}
            />
            <Chip
              testID="goal-archive"
              snug
              style={styles.action}
              label={t(isArchived ? 'goals.restore' : 'goals.archive')}
              onPress={() => dispatch(withErrorToast(setGoalArchived(id, !isArchived)))}
            />
            <Chip
              testID="goal-delete"
              snug
              style={styles.action}
              label={t('common.delete')}
              onPress={remove}
            />
          </View>
        </View>
      }
      empty={
        <Text color="muted" centered>
          {t('goals.noRecords')}
        </Text>
      }
    />
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
