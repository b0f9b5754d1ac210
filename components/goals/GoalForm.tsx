import { useState } from 'react';

import { RowsCard } from '@/components/ui/Card';
import { DiscardQuestion } from '@/components/ui/DiscardQuestion';
import { Field } from '@/components/ui/Field';
import { Footer } from '@/components/ui/Footer';
import { SwitchRow } from '@/components/ui/ListRow';
import { Page } from '@/components/ui/Page';
import { Pills } from '@/components/ui/Pills';
import { Remark } from '@/components/ui/Remark';
import { goBack } from '@/hooks/navigation';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useSelect } from '@/hooks/useStore';
import { useSubmit } from '@/hooks/useSubmit';
import { preselectedGoalId, TARGET_RULE } from '@/lib/domain/goals';
import { groupDigits } from '@/lib/domain/money';
import { nameFault, TEXT_LIMITS } from '@/lib/domain/text';
import { readNumber } from '@/lib/domain/typedNumbers';
import { numberMessage } from '@/lib/i18n/numberMessage';
import { useWords } from '@/lib/i18n/useWords';
import { selectGoals } from '@/lib/store/selectors';
import { saveGoal } from '@/lib/store/thunks/goals';

import { DeadlineField } from './DeadlineField';

const SUGGESTED_EMOJI = ['🎯', '✈️', '🏠', '🎁', '💻'];

/** Edits the goal with this id, or adds one. */
export function GoalForm({ id }: { id?: string }) {
  const { t } = useWords();
  const goals = useSelect(selectGoals);
  const stored = goals.find((goal) => goal.id === id);
  const [opened] = useState(() => ({
    name: stored?.name ?? '',
    emoji: stored?.emoji ?? '🎯',
    target: stored ? groupDigits(stored.targetYen) : '',
    deadline: stored?.deadline ?? null,
    isDefault: stored?.isDefault ?? preselectedGoalId(goals) === null,
  }));
  const [draft, setDraft] = useState(opened);
  const [checked, setChecked] = useState(false);
  const { busy, message, submit } = useSubmit();
  const guard = useDiscardGuard(draft.name !== opened.name || draft.target !== opened.target);
  const change = (changes: Partial<typeof draft>) => setDraft({ ...draft, ...changes });

  const { target, ...fields } = draft;
  const { value: targetYen, fault: targetFault } = readNumber(target, TARGET_RULE);
  const badName = nameFault(draft.name, TEXT_LIMITS.goalName);
  const badEmoji = nameFault(draft.emoji, TEXT_LIMITS.emoji) !== null;

  function save() {
    setChecked(true);
    if (targetYen && !badName && !badEmoji)
      void submit(saveGoal({ ...fields, targetYen }, stored?.id), guard.leave);
  }

  return (
    <Page
      title={t(stored ? 'goals.editTitle' : 'goals.addTitle')}
      onBack={goBack}
      footer={
        <Footer saveId="goal-save" busy={busy} onSave={save} onCancel={goBack}>
          <Remark testID="goal-error">{message}</Remark>
        </Footer>
      }
    >
      <RowsCard>
        <Field
          testID="goal-name"
          autoFocus={!stored}
          label={t('goals.name')}
          placeholder={t('goals.nameExample')}
          limit={TEXT_LIMITS.goalName}
          value={draft.name}
          error={checked && badName && t(`problem.${badName}`)}
          errorId="goal-error"
          onChangeText={(name) => change({ name })}
        />
        <Field
          testID="goal-target"
          label={t('goals.target')}
          placeholder={t('goals.targetExample')}
          inputMode="numeric"
          onSubmitEditing={save}
          value={target}
          error={checked && targetFault && numberMessage(t, targetFault, TARGET_RULE)}
          errorId="goal-error"
          onChangeText={(text) => change({ target: text })}
        />
        <Field
          testID="goal-emoji"
          selectTextOnFocus
          label={t('goals.emoji')}
          value={draft.emoji}
          error={checked && badEmoji && t('goals.oneEmoji')}
          errorId="goal-error"
          onChangeText={(emoji) => change({ emoji })}
        >
          <Pills
            name="emoji"
            label={t('goals.emoji')}
            options={SUGGESTED_EMOJI}
            chosen={draft.emoji}
            labelOf={String}
            onChoose={(emoji) => change({ emoji })}
          />
        </Field>
        <DeadlineField deadline={draft.deadline} onChange={(deadline) => change({ deadline })} />
        {stored?.status !== 'archived' && (
          <SwitchRow
            testID="goal-default"
            title={t('goals.default')}
            detail={t('goals.defaultHint')}
            on={draft.isDefault}
            onChange={(isDefault) => change({ isDefault })}
          />
        )}
      </RowsCard>
      <DiscardQuestion guard={guard} />
    </Page>
  );
}
