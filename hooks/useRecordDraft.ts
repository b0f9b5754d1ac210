import { useState } from 'react';
import { shallowEqual } from 'react-redux';

import { preselectedCategoryId } from '@/lib/domain/categories';
import { chipKey, type RepeatChip } from '@/lib/domain/chips';
import { dayOf, isDay, type Day } from '@/lib/domain/days';
import { preselectedGoalId, selectableGoals } from '@/lib/domain/goals';
import { AMOUNT_RULE } from '@/lib/domain/growth';
import { findSkip } from '@/lib/domain/ledger';
import {
  applyPadKey,
  padEntry,
  padTotal,
  withOfferedAmount,
  type PadEntry,
  type PadKey,
  type PadRefusal,
} from '@/lib/domain/pad';
import { parseNumber } from '@/lib/domain/parseNumber';
import { noteFrom } from '@/lib/domain/text';
import {
  selectCategory,
  selectHomeChips,
  selectToday,
  selectUserData,
} from '@/lib/store/selectors';
import type { SkipDraft } from '@/lib/store/thunks/skips';
import type { RootState } from '@/lib/store/types';

import { useAppStore } from './store';

export type RecordParams = Partial<
  Record<'id' | 'month' | 'like' | 'chip' | 'amount' | 'category' | 'goal' | 'day', string>
>;

export type RecordDraft = Pick<SkipDraft, 'categoryId' | 'goalId' | 'day' | 'pinned'> & {
  entry: PadEntry;
  note: string;
  /** A date was typed that cannot be used, so there is none to save. */
  isDayRefused: boolean;
  newCategoryName: string;
  hint: PadRefusal | 'tooManyFavorites' | null;
};

/** What the sheet edits, if anything, and where it starts. A parameter that makes no sense is ignored. */
function initialState(
  state: RootState,
  { id = '', month = '', amount = '', day = '', ...params }: RecordParams,
) {
  const { ledger, categories, goals, settings, favorites } = selectUserData(state);
  const findChip = (key?: string) =>
    key
      ? [...favorites, ...selectHomeChips(state).learned].find((chip) => chipKey(chip) === key)
      : undefined;
  const skip = findSkip(ledger, { id, month });
  const chip: RepeatChip | undefined = findChip(params.chip);
  const source = skip ?? chip ?? findChip(params.like);
  const linkedGoal = selectableGoals(goals).find((goal) => goal.id === params.goal);

  const draft: RecordDraft = {
    entry: padEntry(
      source?.amountYen ?? parseNumber(amount, AMOUNT_RULE).value ?? 0,
      !skip && !chip,
    ),
    categoryId:
      source?.categoryId ??
      selectCategory(state, params.category)?.id ??
      preselectedCategoryId(categories, settings.lastCategoryId),
    goalId: skip ? skip.goalId : (linkedGoal?.id ?? preselectedGoalId(goals)),
    note: source?.note ?? '',
    day: !skip && isDay(day) && day < selectToday(state) ? day : null,
    pinned: undefined,
    isDayRefused: false,
    newCategoryName: '',
    hint: null,
  };
  return { skip, chip, draft };
}

/** What a draft amounts to. A new record with only an amount and a category may be dropped. */
function contents(
  { entry, categoryId, note, day, hint: _, ...rest }: RecordDraft,
  isEdit: boolean,
  storedDay?: Day,
) {
  const details = { ...rest, note: noteFrom(note), day: day ?? storedDay };
  return isEdit ? { ...details, amountYen: padTotal(entry), categoryId } : details;
}

export function useRecordDraft(params: RecordParams) {
  const store = useAppStore();
  // Read once: the sheet must not follow the store while it saves or deletes.
  const [{ skip, chip, draft: initial }] = useState(() => initialState(store.getState(), params));
  const [draft, setDraft] = useState(initial);

  const change = (changes: Partial<RecordDraft>) =>
    setDraft((old) => ({ ...old, hint: null, ...changes }));

  const pressKey = (key: PadKey) =>
    setDraft((old) => {
      const entry = applyPadKey(old.entry, key);
      return typeof entry === 'string' ? { ...old, hint: entry } : { ...old, entry, hint: null };
    });

  const offerAmount = (yen: number) =>
    setDraft((old) => ({ ...old, entry: withOfferedAmount(old.entry, yen), hint: null }));

  const compared = (each: RecordDraft) =>
    contents(each, Boolean(skip ?? chip), skip && dayOf(skip.occurredAt));
  const isDirty = !shallowEqual(compared(draft), compared(initial));
  return { skip, chip, initial, draft, isDirty, change, pressKey, offerAmount };
}
