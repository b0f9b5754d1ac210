import type { RepairOptions } from '@/lib/domain/backup/repair';
import type { Skip } from '@/lib/domain/model';
import { initialDeviceState, initialUserData } from '@/lib/domain/userData';
import type { KeyValueStore } from '@/lib/platform/keyValueStore';

import { createQueue } from '../queue';
import { createTimeSlice } from '../timeSlice';

import { decodeRows } from './decode';
import {
  encodeHead,
  HEAD_KEY,
  ownKeys,
  pageKey,
  retiredKey,
  StorageError,
  type PageIndex,
  type PersistedState,
  type StoredPage,
} from './format';
import { MIGRATIONS } from './migrations';
import { encodePage } from './pageCodec';
import { paginate } from './paginate';
import { recover } from './recover';

/** Another tab saved first. Nothing was written. */
export class ConflictError extends Error {}

/** What storage holds. `keys` has every page there, also those that a crash left behind. */
type Disk = {
  persisted: PersistedState;
  index: PageIndex;
  head: string | null;
  keys: readonly string[];
};

const ignore = () => undefined;

export type StorageEngine = ReturnType<typeof createStorageEngine>;

/**
 * Stores state so that a save is all or nothing: changed pages go to new keys, one write of the
 * head commits them, and old pages are removed afterwards.
 */
export function createStorageEngine(
  storage: KeyValueStore,
  newId: () => string,
  migrations = MIGRATIONS,
) {
  const version = migrations.length + 1;
  // Null until a load succeeds, and nothing is saved while it is.
  let disk: Disk | null = null;
  let hasSeenData = false;
  let hasFailedToRead = false;
  const enqueue = createQueue();

  async function readRows() {
    try {
      const keys = await ownKeys(storage);
      // After a failed read iOS hides the key, which must not pass for a fresh install.
      hasSeenData ||= keys.length > 0;
      return new Map(keys.length ? await storage.multiGet(keys) : []);
    } catch (error) {
      hasFailedToRead = true;
      throw new StorageError('unreadable', error);
    }
  }

  function decode(rows: Map<string, string | null>) {
    try {
      return decodeRows(rows, migrations);
    } catch (error) {
      // What looks like damage may be a key that iOS is hiding, which a restart brings back.
      throw hasFailedToRead && error instanceof StorageError && error.reason === 'damaged'
        ? new StorageError('unreadable', error)
        : error;
    }
  }

  async function load(): Promise<PersistedState> {
    disk = null;
    const rows = await readRows();
    const found = hasSeenData
      ? decode(rows)
      : { persisted: { userData: initialUserData(), device: initialDeviceState() }, index: {} };
    disk = { ...found, head: rows.get(HEAD_KEY) ?? null, keys: [...rows.keys()] };
    return disk.persisted;
  }

  /** A write that reports failure may have landed, so the old head is put back and storage is asked. */
  async function swapHead(head: string, oldHead: string | null) {
    try {
      await storage.setItem(HEAD_KEY, head);
    } catch (error) {
      if (oldHead) await storage.setItem(HEAD_KEY, oldHead).catch(ignore);
      const found = await storage.getItem(HEAD_KEY).catch(ignore);
      if (found === oldHead) throw error;
      if (found !== head) throw new StorageError('unconfirmed', error);
    }
    hasSeenData = true;
  }

  async function write(persisted: PersistedState, old: Disk) {
    const written: [key: string, text: string][] = [];
    // Random, so that no failed attempt or second tab can ever have used these keys.
    const batch = newId().replace(/-/g, '').slice(0, 10);
    const newPage = (skips: Skip[]): StoredPage => {
      const id = batch + written.length.toString(36);
      written.push([pageKey(id), encodePage(skips)]);
      return { id, skips };
    };

    const index: PageIndex = {};
    const pause = createTimeSlice();
    for (const [month, skips] of Object.entries(persisted.userData.ledger)) {
      const pages = old.index[month];
      const isUnchanged = pages && skips === old.persisted.userData.ledger[month];
      index[month] = isUnchanged ? pages : paginate(skips, pages ?? [], newPage);
      if (!isUnchanged) await pause();
    }
    const head = encodeHead(version, persisted, index);

    const keys = Object.values(index).flatMap((pages) => pages.map(({ id }) => pageKey(id)));
    const live = new Set([HEAD_KEY, ...keys]);
    const retired = old.keys.filter((key) => !live.has(key));
    const marker = retired.length ? [retiredKey(batch)] : [];

    try {
      if (written.length) await storage.multiSet(written);
      // Only recovery reads this, so a full disk that refuses it must not stop a deletion.
      if (marker[0]) await storage.setItem(marker[0], JSON.stringify(retired)).catch(ignore);
      await swapHead(head, old.head);
    } catch (error) {
      // Frees a full disk. If the head is in doubt, both sets of pages must stay.
      if (!(error instanceof StorageError))
        await remove([...marker, ...written.map(([key]) => key)]);
      throw error;
    }

    disk = { persisted, index, head, keys };
    await remove([...retired, ...marker]);
  }

  // A page that survives this is found by the next launch and removed by its first save.
  async function remove(keys: string[]) {
    if (keys.length) await storage.multiRemove(keys).catch(ignore);
  }

  async function save(persisted: PersistedState) {
    const old = disk;
    if (
      !old ||
      (persisted.userData === old.persisted.userData && persisted.device === old.persisted.device)
    )
      return;
    try {
      if ((await storage.getItem(HEAD_KEY)) !== old.head) throw new ConflictError();
      if (old.head === null) {
        // Pages with no head mean damage, so a head exists before the first page does.
        const head = encodeHead(version, old.persisted, {});
        await swapHead(head, null);
        old.head = head;
      }
      await write(persisted, old);
    } catch (error) {
      if (error instanceof StorageError) disk = null;
      throw error;
    }
  }

  async function overwrite(persisted: PersistedState, index: PageIndex) {
    const keys = await ownKeys(storage);
    const head = await storage.getItem(HEAD_KEY).catch(() => null);
    const nothing = { ...persisted, userData: { ...persisted.userData, ledger: {} } };
    await write(persisted, { persisted: nothing, index, head, keys });
  }

  return {
    load: () => enqueue(load),
    save: (persisted: PersistedState) => enqueue(() => save(persisted)),
    /** Whether another tab has saved since this one last read or wrote. */
    isStale: () =>
      enqueue(async () => disk !== null && (await storage.getItem(HEAD_KEY)) !== disk.head),
    /** Replaces whatever is stored, readable or not. Only for a user who has confirmed it. */
    overwrite: (persisted: PersistedState, intactPages: PageIndex = {}) =>
      enqueue(() => overwrite(persisted, intactPages)),
    recover: (options: RepairOptions) => enqueue(() => recover(storage, migrations, options)),
  };
}
