import { randomUUID } from 'node:crypto';

import { allSkips } from '@/lib/domain/ledger';
import { testBilling } from '@/lib/platform/billing/testBilling';
import { localDiagnostics } from '@/lib/platform/diagnostics';
import { withStorageLock } from '@/lib/platform/storageLock';
import { createAppStore } from '@/lib/store/store';
import { recordSkip } from '@/lib/store/thunks/skips';
import { undo } from '@/lib/store/thunks/undo';

import { fakeStorage } from './fakeStorage';
import { momentAt, storedRows, TODAY } from './samples';

/** The real store on local services. `world` is what a test may change from outside. */
export async function launch({
  data,
  platform = 'android',
  storage,
  now = `${TODAY}T12:00:00`,
  migrations,
} = {}) {
  storage ??= fakeStorage(platform, data && (await storedRows(data)));
  const world = { now, online: true, picked: null, shared: [], billing: null };
  const diagnostics = localDiagnostics();
  const { store, opened } = createAppStore(
    {
      storage,
      diagnostics,
      clock: { now: () => momentAt(world.now) },
      newId: randomUUID,
      withStorageLock,
      isOnline: async () => world.online,
      openBilling: (cachedPro) => (world.billing = testBilling(cachedPro)),
      openFiles: () => ({
        pick: async () => world.picked,
        shareJson: async (name, text) => void world.shared.push({ name, text }),
      }),
    },
    migrations,
  );
  await opened;

  const app = {
    world,
    storage,
    diagnostics,
    dispatch: store.dispatch,
    select: (selector) => selector(store.getState()),
    session: () => store.getState().session,
    toasts: () => store.getState().toasts.shown,
    userData: () => store.getState().persisted.userData,
    device: () => store.getState().persisted.device,
    skips: () => allSkips(app.userData().ledger),
    record: (amountYen, fields = {}) =>
      store.dispatch(
        recordSkip({
          amountYen,
          categoryId: 'cafe',
          goalId: null,
          note: null,
          day: null,
          ...fields,
        }),
      ),
    undo: (kind) =>
      store.dispatch(undo(app.toasts().findLast(({ notice }) => notice.kind === kind).id)),
    pick: (content) => {
      const bytes = Uint8Array.from(Buffer.from(content));
      world.picked = { size: bytes.length, read: async () => bytes };
    },
    relaunch: (options = {}) =>
      launch({
        storage: fakeStorage(platform, storage.rows),
        platform,
        now: world.now,
        ...options,
      }),
  };
  return app;
}
