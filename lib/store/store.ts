import { configureStore } from '@reduxjs/toolkit';

import type { Billing } from '@/lib/platform/billing/billing';
import type { Services } from '@/lib/platform/services';

import { createPersistence } from './persistence';
import { selectIsPro } from './selectors';
import { sessionSlice } from './sessionSlice';
import type { Migration } from './storage/migrations';
import { createStorageEngine } from './storage/storageEngine';
import { loadPersistedState, refreshToday } from './thunks/lifecycle';
import { toastsSlice } from './toastsSlice';
import type { ThunkExtra } from './types';

/** Builds the store and starts loading. `opened` resolves when it is ready or in recovery. */
export function createAppStore(services: Services, migrations?: Migration[]) {
  const storageEngine = createStorageEngine(services.storage, services.newId, migrations);
  const persistence = createPersistence(storageEngine, services.withStorageLock);
  let billing: Billing | null | undefined;

  const extraArgument: ThunkExtra = {
    ...services,
    storageEngine,
    persistence,
    billing: (): Billing | null =>
      (billing ??= services.openBilling(selectIsPro(store.getState()))),
  };

  const store = configureStore({
    reducer: {
      persisted: persistence.reducer,
      session: sessionSlice.reducer,
      toasts: toastsSlice.reducer,
    },
    // Both checks walk every record on every action, and the browser extension would see them all.
    middleware: (defaults) =>
      defaults({ thunk: { extraArgument }, immutableCheck: false, serializableCheck: false }),
    devTools: false,
  });

  store.dispatch(refreshToday());
  const opened = store.dispatch(loadPersistedState(() => persistence.rehydrate(store)));
  return { store, opened };
}
