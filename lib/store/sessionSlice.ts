import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { ALL_DAYS, type Day, type Period } from '@/lib/domain/days';

import type { StorageErrorReason } from './storage/format';
import { userDataActions } from './userDataSlice';

export type HistoryFilter = { period: Period | null; categoryId: string | null };

export const CALCULATOR_MODES = ['purchase', 'pace', 'target'] as const;
export type CalculatorLink = {
  mode: (typeof CALCULATOR_MODES)[number];
  categoryId?: string;
  goalId?: string;
};

/** State that lasts only as long as the app runs. */
type Session = {
  phase: 'loading' | 'ready' | StorageErrorReason;
  /** Memory holds the user's data, even if storage no longer does. */
  hasLoaded: boolean;
  today: Day;
  /** Each link to a tab raises its `visit`, and the tab starts afresh from what the link gave. */
  history: HistoryFilter & { visit: number };
  calculator: CalculatorLink & { visit: number };
  /** Where each deleted category's records went, for an Undo that comes after. */
  mergedInto: [fromId: string, intoId: string][];
  isPurchasePending: boolean;
};

const initialState: Session = {
  phase: 'loading',
  hasLoaded: false,
  today: ALL_DAYS.from,
  history: { period: null, categoryId: null, visit: 0 },
  calculator: { mode: 'purchase', visit: 0 },
  mergedInto: [],
  isPurchasePending: false,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    phaseChanged(session, { payload }: PayloadAction<Session['phase']>) {
      session.phase = payload;
      session.hasLoaded ||= payload === 'ready';
    },
    todayChanged(session, { payload }: PayloadAction<Day>) {
      session.today = payload;
    },
    historyFiltered(session, { payload }: PayloadAction<Partial<HistoryFilter>>) {
      Object.assign(session.history, payload);
    },
    historyOpened(session, { payload }: PayloadAction<Partial<HistoryFilter>>) {
      session.history = { ...initialState.history, ...payload, visit: session.history.visit + 1 };
    },
    calculatorOpened(session, { payload }: PayloadAction<CalculatorLink>) {
      session.calculator = { ...payload, visit: session.calculator.visit + 1 };
    },
    purchasePendingChanged(session, { payload }: PayloadAction<boolean>) {
      session.isPurchasePending = payload;
    },
    /** All the data is another set now, so nothing that was typed or done before applies to it. */
    dataSwapped(session) {
      session.history = { ...initialState.history, visit: session.history.visit + 1 };
      session.calculator = { ...initialState.calculator, visit: session.calculator.visit + 1 };
      session.mergedInto = [];
    },
  },
  extraReducers: (builder) =>
    builder.addCase(userDataActions.categoryMerged, (session, { payload }) => {
      session.mergedInto.push([payload.fromId, payload.intoId]);
    }),
});

export const {
  phaseChanged,
  todayChanged,
  historyFiltered,
  historyOpened,
  calculatorOpened,
  purchasePendingChanged,
  dataSwapped,
} = sessionSlice.actions;
