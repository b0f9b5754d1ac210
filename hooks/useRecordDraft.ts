import { useState } from 'react';

import { preselectedCategoryId, visibleCategories } from '@/lib/domain/categories';
import { preselectedGoalId } from '@/lib/domain/goals';
import { AMOUNT_RULE } from '@/lib/domain/growth';
import { findSkip } from '@/lib/domain/ledger';
import type { Book, Skip } from '@/lib/domain/model';
import { afterPadKey, type PadKey } from '@/lib/domain/money';
import { readNumber } from '@/lib/domain/typedNumbers';
import { selectBook } from '@/lib/store/selectors';
import type { SkipDraft } from '@/lib/store/thunks/skips';

import { useSend } from './useStore';

export type RecordParams = Partial<
  Record<'id' | 'like' | 'month' | 'amount' | 'category' | 'goal', string>
>;
export type RecordDraft = Omit<SkipDraft, 'note'> & {
  note: string;
  hint: 'tooManyDigits' | 'futureDay' | null;
};

/** Where the sheet starts. A parameter that makes no sense is ignored. */
function opening(
  { ledger, categories, goals, settings }: Book,
  params: RecordParams,
): { editing?: Skip; draft: RecordDraft } {
  const { id = '', like = '', month = '', amount = '', category, goal } = params;
  const editing = findSkip(ledger, { id, month });
  const linked = visibleCategories(categories).find((each) => each.id === category);
  const linkedGoal = goals.find((each) => each.id === goal && each.status !== 'archived');
  return {
    editing,
    draft: {
      amountYen: editing?.amountYen ?? readNumber(amount, AMOUNT_RULE).value ?? 0,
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
  const send = useSend();
  // Read once: the sheet must not follow the store while it saves or deletes.
  const [opened] = useState(() => send((_, getState) => opening(selectBook(getState()), params)));
  const [draft, setDraft] = useState(opened.draft);

  const change = (changes: Partial<RecordDraft>) =>
    setDraft((old) => ({ ...old, hint: null, ...changes }));

  const pressKey = (key: PadKey) =>
    setDraft((old) => {
      const amountYen = afterPadKey(old.amountYen, key);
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
