import { readBackup, type BackupResult } from '@/lib/domain/backup/read';
import { backupText } from '@/lib/domain/backup/write';
import { dayOf } from '@/lib/domain/days';
import { LIMITS, type UserData } from '@/lib/domain/model';
import { summariseAll } from '@/lib/domain/totals';
import { initialUserData, updateGoalsAndBadges } from '@/lib/domain/userData';

import { deviceChanged } from '../deviceSlice';
import type { Notice } from '../notices';
import { selectUserData } from '../selectors';
import { toastShown } from '../sessionSlice';
import { salvage } from '../storage/salvage';
import type { AppThunk } from '../types';
import { userDataActions } from '../userDataSlice';

import { commit, type WriteThunk } from './commit';
import { loadPersistedState } from './lifecycle';
import { track } from './track';

const shareBackupFile =
  (label: string, read: () => Promise<{ userData: UserData; extras?: object }>): WriteThunk =>
  async (_, __, { clock, openFiles }) => {
    try {
      const { userData, extras } = await read();
      const { instant, wallTime } = clock.now();
      await openFiles().shareJson(
        `savings-${label}-${dayOf(wallTime)}.json`,
        backupText(userData, instant, extras),
      );
      return null;
    } catch {
      return 'shareFailed';
    }
  };

export const exportBackup =
  (): WriteThunk =>
  async (dispatch, getState, { persistence }) => {
    // In turn, so that the file never holds a change that is then taken back.
    const read = () => persistence.enqueue(async () => ({ userData: selectUserData(getState()) }));
    const error = await dispatch(shareBackupFile('backup', read));
    if (error) return error;
    dispatch(track('backup', { step: 'exported' }));
    // The file is out, so failing to note the time is no failure of the export.
    await dispatch(commit((_, now) => ({ event: deviceChanged({ lastExportAt: now.wallTime }) })));
    return null;
  };

/** What a rescue file would hold, so that a partial one is never taken for the whole. */
export const surveyRescue =
  (): AppThunk<Promise<{ count: number; isWhole: boolean }>> =>
  (_, __, { storage }) =>
    salvage(storage).then(
      ({ userData, isWhole }) => ({ count: summariseAll(userData.ledger).count, isWhole }),
      () => ({ count: 0, isWhole: false }),
    );

export const exportRescue =
  (): WriteThunk =>
  (dispatch, _, { storage }) =>
    dispatch(
      shareBackupFile('rescue', async () => {
        const { userData, raw } = await salvage(storage);
        return { userData, extras: { raw } };
      }),
    );

/** Null when the user picks nothing. Changes no data. */
export const pickBackup =
  (): AppThunk<Promise<BackupResult | null>> =>
  async (dispatch, _, { openFiles }) => {
    let reading: BackupResult;
    try {
      const file = await openFiles().pick();
      if (!file) return null;
      reading =
        file.size > LIMITS.backupBytes
          ? { importError: { cause: 'tooLarge' } }
          : readBackup(await file.read());
    } catch {
      reading = { importError: { cause: 'unreadable' } };
    }
    if (reading.importError) dispatch(track('backup', { step: 'refused' }));
    return reading;
  };

/** Diagnostics stay off if either side has them off. */
const keepOptOut = (next: UserData, old: UserData): UserData => ({
  ...next,
  settings: {
    ...next.settings,
    diagnosticsEnabled: next.settings.diagnosticsEnabled && old.settings.diagnosticsEnabled,
  },
});

const overwriteDamaged =
  (next: UserData, notice: Notice): WriteThunk =>
  (dispatch, _, { storage, storageEngine, persistence, clock }) =>
    persistence.enqueue(async () => {
      try {
        const old = await salvage(storage);
        const persisted = {
          userData: updateGoalsAndBadges(keepOptOut(next, old.userData), clock.now()),
          device: old.device,
        };
        await storageEngine.overwrite(persisted);
        await dispatch(loadPersistedState(() => persistence.restore(persisted)));
      } catch {
        return 'writeFailed';
      }
      dispatch(toastShown({ notice }));
      return null;
    });

const replaceUserData =
  (next: UserData, notice: Notice): WriteThunk =>
  (dispatch, getState) =>
    dispatch(
      getState().session.phase === 'ready'
        ? commit((state, now) => ({
            event: userDataActions.userDataReplaced({
              userData: keepOptOut(next, selectUserData(state)),
              now,
            }),
            notice,
          }))
        : overwriteDamaged(next, notice),
    );

export const importBackup =
  (userData: UserData): WriteThunk =>
  async (dispatch) => {
    const error = await dispatch(
      replaceUserData(userData, { kind: 'imported', count: summariseAll(userData.ledger).count }),
    );
    if (!error) dispatch(track('backup', { step: 'imported' }));
    return error;
  };

export const eraseAllData = (): WriteThunk =>
  replaceUserData(initialUserData(), { kind: 'erased' });
