import { readBackup, type BackupResult } from '@/lib/domain/backup/read';
import { LIMITS, type Ledger } from '@/lib/domain/model';

import { selectLedger } from '../selectors';
import { createTimeSlice } from '../timeSlice';
import type { AppThunk } from '../types';

import { readRecovery, UNSEEN_STAND_IN } from './recovery';
import { track } from './track';

/** The records that an import would replace. In recovery, those that can still be read. */
const ledgerAtStake: AppThunk<Promise<Ledger>> = async (dispatch, getState) =>
  getState().session.phase === 'ready'
    ? selectLedger(getState())
    : dispatch(readRecovery(UNSEEN_STAND_IN)).then(
        ({ state }) => state.userData.ledger,
        () => ({}),
      );

type Watcher = { onProgress?: (fraction: number) => void; signal?: AbortSignal };

/** Null when the user picks nothing, or cancels. Changes no data. */
export const pickBackup =
  ({ onProgress, signal }: Watcher = {}): AppThunk<Promise<BackupResult | null>> =>
  async (dispatch, _, { openFiles }) => {
    async function pickAndRead(): Promise<BackupResult | null> {
      const file = await openFiles().pick();
      if (!file) return null;
      if (file.size > LIMITS.backupBytes) return { importError: { cause: 'tooLarge' } };

      onProgress?.(0);
      const steps = readBackup(await file.read(), await dispatch(ledgerAtStake));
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
