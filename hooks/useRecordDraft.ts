import { useState } from 'react';

import { preselectedCategoryId, visibleCategories } from '@/lib/domain/categories';
import { preselectedGoalId } from '@/lib/domain/goals';
import { AMOUNT_RULE } from '@/lib/domain/growth';
import { findSkip } from '@/lib/domain/ledger';
import type { UserData, Skip } from '@/lib/domain/model';
import { applyPadKey, type PadKey } from '@/lib/domain/money';
import { parseNumber } from '@/lib/domain/parseNumber';
import { selectUserData } from '@/lib/store/selectors';
import type { SkipDraft } from '@/lib/store/thunks/skips';

import { useAppDispatch } from './store';

export type RecordParams = Partial<
  Record<'id' | 'like' | 'month' | 'amount' | 'category' | 'goal', string>
>;
export type RecordDraft = Omit<SkipDraft, 'note'> & {
  note: string;
  hint: 'tooManyDigits' | 'futureDay' | null;
};

/** Where the sheet starts. A parameter that makes no sense is ignored. */
function opening(
  { ledger, categories, goals, settings }: UserData,
  params: RecordParams,
): { editing?: Skip; draft: RecordDraft } {
  const { id = '', like = '', month = '', amount = '', category, goal } = params;
  const editing = findSkip(ledger, { id, month });
  const linked = visibleCategories(categories).find((each) => each.id === category);
  const linkedGoal = goals.find((each) => each.id === goal && each.status !== 'archived');
  return {
    editing,
    draft: {
      amountYen: editing?.amountYen ?? parseNumber(amount, AMOUNT_RULE).value ?? 0,
      categoryId:
        editing?.categoryId ??
        preselectedCategoryId(categories, linked?.id ?? settings.lastCategoryId),
      goalId: editing ? editing.goalId : (linkedGoal?.id ?? preselectedGoalId(goals)),
      note: (editing ?? findSkip(ledger, { id: like, month }))?.note ?? '',
      day: null,
      hint: null,
    },
  };
}

export function useRecordDraft(params: RecordParams) {
  const dispatch = useAppDispatch();
  // Read once: the sheet must not follow the store while it saves or deletes.
  const [opened] = useState(() =>
    dispatch((_, getState) => opening(selectUserData(getState()), params)),
  );
  const [draft, setDraft] = useState(opened.draft);

  const change = (changes: Partial<RecordDraft>) =>
    setDraft((old) => ({ ...old, hint: null, ...changes }));

  const pressKey = (key: PadKey) =>
    setDraft((old) => {
      const amountYen = applyPadKey(old.amountYen, key);
      return amountYen === null
        ? { ...old, hint: 'tooManyDigits' }
        : { ...old, amountYen, hint: null };
    });

  return {
    draft,
    editing: opened.editing,
    hasTypedNote: draft.note.trim() !== opened.draft.note,
    change,
    pressKey,
  };
}
