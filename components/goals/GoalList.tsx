import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyMessage } from '@/components/ui/EmptyMessage';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { TabPage } from '@/components/ui/TabPage';
import { openGoalForm } from '@/hooks/navigation';
import { useAppSelector } from '@/hooks/store';
import type { Goal } from '@/lib/domain/model';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { selectGoals } from '@/lib/store/selectors';

import { GoalSummary } from './GoalSummary';

export function GoalList() {
  const { t } = useTranslation();
  const goals = useAppSelector(selectGoals);
  const [showsArchived, setShowsArchived] = useState(false);
  const withStatus = (status: Goal['status']) => goals.filter((goal) => goal.status === status);
  const listed = [...withStatus('active'), ...withStatus('achieved')];
  const archived = withStatus('archived');
  const add = () => openGoalForm();

  return (
    <TabPage
      title={t('tabs.goals')}
      floating={
        listed.length > 0 && (
          <FloatingButton testID="goal-add" label={t('goals.addTitle')} onPress={add} />
        )
      }
    >
      {listed.length === 0 && (
        <EmptyMessage
          icon="flag-variant-outline"
          body={t('goals.emptyBody')}
          action={t('goals.emptyAction')}
          testID="goal-add"
          onPress={add}
        />
      )}
      {listed.map((goal) => (
        <GoalSummary key={goal.id} goal={goal} name="goal-card" />
      ))}
      {archived.length > 0 && (
        <Button
          testID="goals-archived"
          mode="text"
          icon={showsArchived ? 'chevron-up' : 'chevron-down'}
          label={t('goals.archivedCount', { count: archived.length })}

          onPress={() => setShowsArchived(!showsArchived)}
        />
      )}
      {showsArchived &&
        archived.map((goal) => <GoalSummary key={goal.id} goal={goal} name="archived-goal" />)}
    </TabPage>
  );
}
