import { backupText } from '@/lib/domain/backup/write';
import { dayOf, fileStamp, isWallTime, type Moment } from '@/lib/domain/days';
import type { UserData } from '@/lib/domain/model';

import { deviceChanged } from '../deviceSlice';
import type { Notice } from '../notices';
import { selectUserData } from '../selectors';

import { commit, type WriteThunk } from './commit';
import { reloadPersistedState } from './lifecycle';
import { track } from './track';

type FileContents = { userData: UserData; extras?: object };

/** The name carries the time, so that one file never replaces another. */
export const shareBackupFile =
  (label: string, now: Moment, read: () => Promise<FileContents>): WriteThunk =>
  async (_, __, { openFiles }) => {
    try {
      const { userData, extras } = await read();
      await openFiles().shareJson(
        `savings-${label}-${fileStamp(now.wallTime)}.json`,
        backupText(userData, now.instant, extras),
      );
      return null;
    } catch {
      return 'shareFailed';
    }
  };

export const exportBackup =
  (notice?: Notice): WriteThunk =>
  async (dispatch, getState, { persistence, storageEngine, clock }) => {
    const now = clock.now();
    // Queued, so that the file never holds a change that is then rolled back.
    const read = () =>
      persistence.enqueue(async () => {
        // Storage that cannot be read is the best reason to export what is in memory.
        if (await storageEngine.isStale().catch(() => false))
          await dispatch(reloadPersistedState());
        return { userData: selectUserData(getState()) };
      });
    const error = await dispatch(shareBackupFile('backup', now, read));
    if (error) return error;

    dispatch(track('backup', { step: 'exported' }));
    // The file is out, so failing to note the time is no failure of the export.
    const lastExportAt = isWallTime(now.wallTime) ? now.wallTime : null;
    await dispatch(
      commit(() => ({ event: deviceChanged({ lastExportAt, backedUpAt: now.instant }), notice })),
    );
    return null;
  };

export const dismissBackupNudge = (): WriteThunk =>
  commit((_, now) => ({ event: deviceChanged({ nudgeDismissedOn: dayOf(now.wallTime) }) }));
