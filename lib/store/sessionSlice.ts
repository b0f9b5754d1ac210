import { createSlice, freeze, type PayloadAction } from '@reduxjs/toolkit';

import { ALL_DAYS, type Day, type Period } from '@/lib/domain/days';

import { isRemoval, type Toast } from './notices';
import type { StorageErrorReason } from './storage/format';

export type HistoryFilter = { period: Period | null; categoryId: string | null };

export const CALCULATOR_MODES = ['purchase', 'pace', 'target'] as const;
type CalculatorView = { mode: (typeof CALCULATOR_MODES)[number]; categoryId: string | null };

/** State that lasts only as long as the app runs. */
type Session = {
  phase: 'loading' | 'ready' | StorageErrorReason;
  today: Day;
  toasts: Toast[];
  toastsShown: number;
  historyFilter: HistoryFilter;
  calculatorView: CalculatorView;
  /** Where each deleted category's records went, for an Undo that comes after. */
  mergedInto: [fromId: string, intoId: string][];
};

const initialState: Session = {
  phase: 'loading',
  today: ALL_DAYS.from,
  toasts: [],
  toastsShown: 0,
  historyFilter: { period: null, categoryId: null },
  calculatorView: { mode: 'purchase', categoryId: null },
  mergedInto: [],
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    phaseChanged(session, { payload }: PayloadAction<Session['phase']>) {
      session.phase = payload;
    },
    todayChanged(session, { payload }: PayloadAction<Day>) {
      session.today = payload;
    },
    toastShown(
      session,
      { payload: { notice, badges = [] } }: PayloadAction<Pick<Toast, 'notice'> & Partial<Toast>>,
    ) {
      if (notice.kind === 'imported' || notice.kind === 'erased') {
        // Nothing from the replaced data may be undone into the new.
        Object.assign(session, {
          toasts: [],
          mergedInto: [],
          historyFilter: initialState.historyFilter,
        });
      }
      if (notice.kind === 'merged')
        session.mergedInto.push([notice.merge.category.id, notice.merge.intoId]);
      // A newer toast never takes away the chance to undo a removal, and neither does a failure.
      const kept = session.toasts.filter(
        (toast) =>
          isRemoval(toast.notice) || (notice.kind === 'error' && toast.notice.kind !== 'error'),
      );
      session.toasts = [
        ...kept,
        freeze({ id: ++session.toastsShown, notice, badges }) as (typeof kept)[number],
      ];
    },
    toastDismissed(session, { payload }: PayloadAction<number>) {
      session.toasts = session.toasts.filter(({ id }) => id !== payload);
    },
    historyFiltered(session, { payload }: PayloadAction<Partial<HistoryFilter>>) {
      Object.assign(session.historyFilter, payload);
    },
    calculatorViewed(session, { payload }: PayloadAction<Partial<CalculatorView>>) {
      Object.assign(session.calculatorView, payload);
    },
  },
});

export const {
  phaseChanged,
  todayChanged,
  toastShown,
  toastDismissed,
  historyFiltered,
  calculatorViewed,
} = sessionSlice.actions;
