import { useState } from 'react';

import { AmountField } from '@/components/ui/AmountField';
import { ListCard } from '@/components/ui/Card';
import { FormPage } from '@/components/ui/FormPage';
import { SwitchItem } from '@/components/ui/ListItem';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TextField } from '@/components/ui/TextField';
import { useAppSelector } from '@/hooks/store';
import { useForm } from '@/hooks/useForm';
import { DEFAULT_GOAL_EMOJI, preselectedGoalId, TARGET_RULE } from '@/lib/domain/goals';
import { formatYen, groupDigits } from '@/lib/domain/money';
import { parseNumber } from '@/lib/domain/parseNumber';
import { isEmoji, TEXT_LIMITS, validateName } from '@/lib/domain/text';
import { unassignedTally } from '@/lib/domain/totals';
import { numberErrorText } from '@/lib/i18n/numberErrorText';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { selectGoals, selectLedger } from '@/lib/store/selectors';
import { saveGoal } from '@/lib/store/thunks/goals';

import { DeadlineField } from './DeadlineField';

const SUGGESTED_EMOJI = ['🎯', '✈️', '🏠', '🎁', '💻'];

/** Edits the goal with this id, or adds one. */
export function GoalForm({ id }: { id?: string }) {
  const { t } = useTranslation();
  const goals = useAppSelector(selectGoals);
  const stored = goals.find((goal) => goal.id === id);
  const unassigned = unassignedTally(useAppSelector(selectLedger));
  const { draft, initial, change, guard, busy, message, submit } = useForm(() => ({
    name: stored?.name ?? '',
    emoji: stored?.emoji ?? DEFAULT_GOAL_EMOJI,
    target: stored ? groupDigits(stored.targetYen) : '',
    deadline: stored?.deadline ?? null,
    isDefault: stored?.isDefault ?? preselectedGoalId(goals) === null,
    isDeadlineRefused: false,
    takesUnassigned: false,
  }));
  const [checked, setChecked] = useState(false);

  const { target, isDeadlineRefused, takesUnassigned, ...fields } = draft;
  const { value: targetYen, error: targetError } = parseNumber(target, TARGET_RULE);
  const badName = validateName(draft.name, TEXT_LIMITS.goalName);
  // A stored one that is no emoji may stay, so that the rest can still be edited.
  const badEmoji = draft.emoji !== initial.emoji && !isEmoji(draft.emoji.trim());

  const unassignedText = [
    t('goals.unassigned', { count: unassigned.count, total: formatYen(unassigned.yen) }),
    ...(targetYen && unassigned.yen > targetYen ? [t('goals.overTarget')] : []),
  ].join('\n');

  async function save() {
    setChecked(true);
    if (targetYen && !badName && !badEmoji && !isDeadlineRefused)
      await submit(saveGoal({ ...fields, targetYen }, { id: stored?.id, takesUnassigned }));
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
        <AmountField
          testID="goal-target"
          label={t('goals.target')}
          placeholder={t('goals.targetExample')}
          onSubmitEditing={save}
          value={target}
          error={checked && targetError && numberErrorText(t, targetError, TARGET_RULE)}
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
        <DeadlineField deadline={draft.deadline} isRefused={isDeadlineRefused} onChange={change} />
        {(!stored || stored.status === 'active') && (
          <SwitchItem
            testID="goal-default"
            title={t('goals.default')}
            description={t('goals.defaultHint')}
            value={draft.isDefault}
            onValueChange={(isDefault) => change({ isDefault })}
          />
        )}
        {!stored && unassigned.count > 0 && (
          <SwitchItem
            testID="goal-take-unassigned"
            title={t('goals.takeUnassigned')}
            description={unassignedText}
            value={takesUnassigned}
            onValueChange={(value) => change({ takesUnassigned: value })}
          />
        )}
      </ListCard>
    </FormPage>
  );
}
