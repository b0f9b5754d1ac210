import { useState } from 'react';

import { ListCard } from '@/components/ui/Card';
import { FormPage } from '@/components/ui/FormPage';
import { SwitchItem } from '@/components/ui/ListItem';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TextField } from '@/components/ui/TextField';
import { useAppSelector } from '@/hooks/store';
import { useForm } from '@/hooks/useForm';
import { preselectedGoalId, TARGET_RULE } from '@/lib/domain/goals';
import { groupDigits } from '@/lib/domain/money';
import { parseNumber } from '@/lib/domain/parseNumber';
import { validateName, TEXT_LIMITS } from '@/lib/domain/text';
import { numberErrorText } from '@/lib/i18n/numberErrorText';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { selectGoals } from '@/lib/store/selectors';
import { saveGoal } from '@/lib/store/thunks/goals';

import { DeadlineField } from './DeadlineField';

const SUGGESTED_EMOJI = ['🎯', '✈️', '🏠', '🎁', '💻'];

/** Edits the goal with this id, or adds one. */
export function GoalForm({ id }: { id?: string }) {
  const { t } = useTranslation();
  const goals = useAppSelector(selectGoals);
  const stored = goals.find((goal) => goal.id === id);
  const { draft, change, guard, busy, message, submit } = useForm(() => ({
    name: stored?.name ?? '',
    emoji: stored?.emoji ?? '🎯',
    target: stored ? groupDigits(stored.targetYen) : '',
    deadline: stored?.deadline ?? null,
    isDefault: stored?.isDefault ?? preselectedGoalId(goals) === null,
  }));
  const [checked, setChecked] = useState(false);

  const { target, ...fields } = draft;
  const { value: targetYen, error: targetFault } = parseNumber(target, TARGET_RULE);
  const badName = validateName(draft.name, TEXT_LIMITS.goalName);
  const badEmoji = validateName(draft.emoji, TEXT_LIMITS.emoji) !== null;

  function save() {
    setChecked(true);
    if (targetYen && !badName && !badEmoji)
      void submit(saveGoal({ ...fields, targetYen }, stored?.id));
  }

  return (
    <FormPage
      name="goal"
      title={t(stored ? 'goals.editTitle' : 'goals.addTitle')}
      guard={guard}
      saving={busy}
      error={message}
      onSave={save}
    >
      <ListCard>
        <TextField
          testID="goal-name"
          autoFocus={!stored}
          label={t('goals.name')}
          placeholder={t('goals.nameExample')}
          limit={TEXT_LIMITS.goalName}
          value={draft.name}
          error={checked && badName && t(`error.${badName}`)}
          errorId="goal-error"
          onChangeText={(name) => change({ name })}
        />
        <TextField
          testID="goal-target"
          label={t('goals.target')}
          placeholder={t('goals.targetExample')}
          inputMode="numeric"
          onSubmitEditing={save}
          value={target}
          error={checked && targetFault && numberErrorText(t, targetFault, TARGET_RULE)}
          errorId="goal-error"
          onChangeText={(text) => change({ target: text })}
        />
        <TextField
          testID="goal-emoji"
          selectTextOnFocus
          label={t('goals.emoji')}
          value={draft.emoji}
          error={checked && badEmoji && t('goals.oneEmoji')}
          errorId="goal-error"
          onChangeText={(emoji) => change({ emoji })}
        >
          <SegmentedControl
            name="emoji"
            label={t('goals.emoji')}
            options={SUGGESTED_EMOJI}
            selected={draft.emoji}
            labelOf={String}
            onSelect={(emoji) => change({ emoji })}
          />
        </TextField>
        <DeadlineField deadline={draft.deadline} onChange={(deadline) => change({ deadline })} />
        {stored?.status !== 'archived' && (
          <SwitchItem
            testID="goal-default"
            title={t('goals.default')}
            description={t('goals.defaultHint')}
            value={draft.isDefault}
            onValueChange={(isDefault) => change({ isDefault })}
          />
        )}
      </ListCard>
    </FormPage>
  );
}
