import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';

import type { Billing } from '@/lib/platform/billing/billing';
import type { Services } from '@/lib/platform/services';

import type { Persistence } from './persistence';
import type { sessionSlice } from './sessionSlice';
import type { Saved } from './storage/format';
import type { Vault } from './storage/vault';

export type RootState = { saved: Saved; session: ReturnType<typeof sessionSlice.reducer> };

export type Extras = Services & {
  vault: Vault;
  persistence: Persistence;
  billing(): Billing | null;
};

export type Thunk<Result> = ThunkAction<Result, RootState, Extras, UnknownAction>;
export type Dispatch = ThunkDispatch<RootState, Extras, UnknownAction>;
