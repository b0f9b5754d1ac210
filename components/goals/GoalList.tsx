import { useState } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { Invitation } from '@/components/ui/Invitation';
import { Page } from '@/components/ui/Page';
import { openGoalForm } from '@/hooks/navigation';
import { useSelect } from '@/hooks/useStore';
import type { Goal } from '@/lib/domain/model';
import { useWords } from '@/lib/i18n/useWords';
import { selectGoals } from '@/lib/store/selectors';

import { GoalSummary } from './GoalSummary';

export function GoalList() {
  const { t } = useWords();
  const goals = useSelect(selectGoals);
  const [showsArchived, setShowsArchived] = useState(false);
  const withStatus = (status: Goal['status']) => goals.filter((goal) => goal.status === status);
  const listed = [...withStatus('active'), ...withStatus('achieved')];
  const archived = withStatus('archived');
  const add = () => openGoalForm();

  return (
    <Page
      title={t('tabs.goals')}
      floating={
        listed.length > 0 && (
          <FloatingButton testID="goal-add" label={t('goals.addTitle')} onPress={add} />
        )
      }
    >
      {listed.length === 0 && (
        <Invitation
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
        <ActionButton
          testID="goals-archived"
          look="plain"
          icon={showsArchived ? 'chevron-up' : 'chevron-down'}
          label={t('goals.archivedCount', { count: archived.length })}
          aria-expanded={showsArchived}
          onPress={() => setShowsArchived(!showsArchived)}
        />
      )}
      {showsArchived &&
        archived.map((goal) => <GoalSummary key={goal.id} goal={goal} name="archived-goal" />)}
    </Page>
  );
}
