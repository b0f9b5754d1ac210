import type { Store, UnknownAction } from '@reduxjs/toolkit';
import { persistReducer, persistStore, type PersistConfig, type Persistor } from 'redux-persist';

import type { Services } from '@/lib/platform/services';

import { persistedReducer, persistedStateRestored } from './persistedReducer';
import { createQueue } from './queue';
import type { PersistedState } from './storage/format';
import type { StorageEngine } from './storage/storageEngine';

export type Persistence = ReturnType<typeof createPersistence>;

/** Joins redux-persist to the storage engine, and brings back the errors that redux-persist swallows. */
export function createPersistence(
  storageEngine: StorageEngine,
  withLock: Services['withStorageLock'],
) {
  const queue = createQueue();
  let store: Store;
  let persistor: Persistor;
  let failure: { error: unknown } | null = null;

  function noteFailure(error: unknown) {
    failure = { error };
  }

  function throwFailure() {
    const noted = failure;
    failure = null;
    if (noted) throw noted.error;
  }

  // `deserialize` is missing from the library's types.
  const config: PersistConfig<PersistedState> & { deserialize: false } = {
    key: 'persisted',
    // With a timeout, a slow read would be taken for an empty one.
    timeout: 0,
    serialize: false,
    deserialize: false,

    storage: {
      getItem: () => storageEngine.load().catch(noteFailure),
      setItem: (_, { userData, device }: PersistedState) =>
        storageEngine.save({ userData, device }).catch(noteFailure),
      removeItem: () => Promise.reject(new Error('Stored data is replaced, never purged')),
    },
  };

  /** Resolves once the action's result is durable, and rejects if it is not. */
  async function write(action: UnknownAction) {
    store.dispatch(action);
    await persistor.flush();
    throwFailure();
  }

  return {
    reducer: persistReducer(config, persistedReducer),
    write,
    restore: (persisted: PersistedState) => write(persistedStateRestored(persisted)),

    async rehydrate(into: Store) {
      store = into;
      await new Promise<void>((resolve) => (persistor = persistStore(store, null, resolve)));
      await persistor.flush();
      throwFailure();
    },

    /** Changes run one at a time, across tabs too, so a failed one is rolled back without touching another. */
    enqueue: <Result>(job: () => Promise<Result>) => queue(() => withLock(job)),
  };
}
