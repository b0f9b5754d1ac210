import { readBackup, type BackupResult } from '@/lib/domain/backup/read';
import { backupText } from '@/lib/domain/backup/write';
import { dayOf, fileStamp, isWallTime, type Moment } from '@/lib/domain/days';
import { LIMITS, type UserData } from '@/lib/domain/model';

import { deviceChanged } from '../deviceSlice';
import type { Notice } from '../notices';
import { selectLedger, selectUserData } from '../selectors';
import { createTimeSlice } from '../timeSlice';
import type { AppThunk } from '../types';

import { commit, type WriteThunk } from './commit';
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
  async (dispatch, getState, { persistence, clock }) => {
    const now = clock.now();
    // Queued, so that the file never holds a change that is then rolled back.
    const read = () => persistence.enqueue(async () => ({ userData: selectUserData(getState()) }));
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

type Watcher = { onProgress?: (fraction: number) => void; signal?: AbortSignal };

/** Null when the user picks nothing, or cancels. Changes no data. */
export const pickBackup =
  ({ onProgress, signal }: Watcher = {}): AppThunk<Promise<BackupResult | null>> =>
  async (dispatch, getState, { openFiles }) => {
    async function pickAndRead(): Promise<BackupResult | null> {
      const file = await openFiles().pick();
      if (!file) return null;
      if (file.size > LIMITS.backupBytes) return { importError: { cause: 'tooLarge' } };

      onProgress?.(0);
      const steps = readBackup(await file.read(), selectLedger(getState()));
      const pause = createTimeSlice();
      while (!signal?.aborted) {
        const step = steps.next();
        if (step.done) return step.value;
        if (await pause()) onProgress?.(step.value);
      }
      return null;
    }

    const result = await pickAndRead().catch((): BackupResult => ({
      importError: { cause: 'unreadable' },
    }));
    if (result?.importError) dispatch(track('backup', { step: 'refused' }));
    return result;
  };
