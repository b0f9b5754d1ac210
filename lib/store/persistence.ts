import {
  combineReducers,
  createAction,
  type Reducer,
  type Store,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { persistReducer, persistStore, type PersistConfig, type Persistor } from 'redux-persist';

import { bookSlice } from './bookSlice';
import { installSlice } from './installSlice';
import { oneAtATime } from './oneAtATime';
import type { Saved } from './storage/format';
import type { Vault } from './storage/vault';

/** Memory is set to what storage holds. */
const savedRestored = createAction<Saved>('saved/restored');

const slices = combineReducers({ book: bookSlice.reducer, install: installSlice.reducer });

const savedReducer: Reducer<Saved> = (saved, action) =>
  savedRestored.match(action)
    ? { book: action.payload.book, install: action.payload.install }
    : slices(saved, action);

export type Persistence = ReturnType<typeof createPersistence>;

/** Joins redux-persist to the vault, and brings back the errors that redux-persist swallows. */
export function createPersistence(vault: Vault) {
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
  const config: PersistConfig<Saved> & { deserialize: false } = {
    key: 'saved',
    // With a timeout, a slow read would be taken for an empty one.
    timeout: 0,
    serialize: false,
    deserialize: false,

    storage: {
      getItem: () => vault.load().catch(noteFailure),
      setItem: (_, { book, install }: Saved) => vault.save({ book, install }).catch(noteFailure),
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
    reducer: persistReducer(config, savedReducer),
    write,
    restore: (saved: Saved) => write(savedRestored(saved)),

    async rehydrate(into: Store) {
      store = into;
      await new Promise<void>((resolve) => (persistor = persistStore(store, null, resolve)));
      await persistor.flush();
      throwFailure();
    },

    /** Changes run one at a time, so a failed one can be taken back without touching another. */
    inTurn: oneAtATime(),
  };
}
