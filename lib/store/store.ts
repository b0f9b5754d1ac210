import { configureStore } from '@reduxjs/toolkit';

import type { Billing } from '@/lib/platform/billing/billing';
import type { Services } from '@/lib/platform/services';

import { createPersistence } from './persistence';
import { selectIsPro } from './selectors';
import { sessionSlice } from './sessionSlice';
import type { Migration } from './storage/format';
import { openVault } from './storage/vault';
import { openSaved, readClock } from './thunks/lifecycle';
import type { Extras } from './types';

/** Builds the store and starts loading. `opened` resolves when it is ready or in recovery. */
export function startStore(services: Services, migrations?: Migration[]) {
  const vault = openVault(services.storage, services.newId, migrations);
  const persistence = createPersistence(vault);
  let billing: Billing | null | undefined;

  const extraArgument: Extras = {
    ...services,
    vault,
    persistence,
    billing: (): Billing | null =>
      (billing ??= services.openBilling(selectIsPro(store.getState()))),
  };

  const store = configureStore({
    reducer: { saved: persistence.reducer, session: sessionSlice.reducer },
    // Both checks walk every record on every action, and the browser extension would see them all.
    middleware: (defaults) =>
      defaults({ thunk: { extraArgument }, immutableCheck: false, serializableCheck: false }),
    devTools: false,
  });

  store.dispatch(readClock());
  const opened = store.dispatch(openSaved(() => persistence.rehydrate(store)));
  return { store, opened };
}
