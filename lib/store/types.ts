import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';

import type { Billing } from '@/lib/platform/billing/billing';
import type { Services } from '@/lib/platform/services';

import type { Persistence } from './persistence';
import type { sessionSlice } from './sessionSlice';
import type { PersistedState } from './storage/format';
import type { StorageEngine } from './storage/storageEngine';
import { toastsSlice } from './toastsSlice';

export type RootState = {
  persisted: PersistedState;
  session: ReturnType<typeof sessionSlice.reducer>;
  toasts: ReturnType<typeof toastsSlice.reducer>;
};

export type ThunkExtra = Services & {
  storageEngine: StorageEngine;
  persistence: Persistence;
  billing(): Billing | null;
};

export type AppThunk<Result> = ThunkAction<Result, RootState, ThunkExtra, UnknownAction>;
export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;
