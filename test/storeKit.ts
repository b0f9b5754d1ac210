import { randomUUID } from 'node:crypto';

import { allSkips } from '@/lib/domain/ledger';
import { getI18n } from '@/lib/i18n/i18n';
import { importErrorText } from '@/lib/i18n/importErrorText';
import { testBilling } from '@/lib/platform/billing/testBilling';
import { localDiagnostics } from '@/lib/platform/diagnostics';
import { withStorageLock } from '@/lib/platform/storageLock';
import { createAppStore } from '@/lib/store/store';
import { saveGoal } from '@/lib/store/thunks/goals';
import { pickBackup } from '@/lib/store/thunks/pickBackup';
import { importBackup } from '@/lib/store/thunks/replaceData';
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
      const bytes = new Uint8Array(Buffer.from(content));
      world.picked = { size: bytes.length, read: async () => bytes };
    },
    saveGoal: (fields, id) => store.dispatch(saveGoal(fields, { id })),
    /** Resolves to the refusal in English, or to null if the file was imported. */
    async importFile(content) {
      app.pick(content);
      const { backup, importError } = await store.dispatch(pickBackup());
      return importError
        ? importErrorText(getI18n('en').t, importError)
        : store.dispatch(importBackup(backup.userData));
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
