import { dayOf, secondsLeftInDay } from '@/lib/domain/days';

import { dataSwapped, phaseChanged, todayChanged } from '../sessionSlice';
import { StorageError } from '../storage/format';
import type { AppThunk } from '../types';

/** Re-reads today, and returns the milliseconds left in it by the wall clock. */
export const refreshToday =
  (): AppThunk<number> =>
  (dispatch, _, { clock }) => {
    const { wallTime } = clock.now();
    dispatch(todayChanged(dayOf(wallTime)));
    return secondsLeftInDay(wallTime) * 1000;
  };

/** Runs a load, and moves on to the app or to recovery. */
export const loadPersistedState =
  (load: () => Promise<void>): AppThunk<Promise<void>> =>
  async (dispatch) => {
    try {
      await load();
      dispatch(dataSwapped());
      dispatch(phaseChanged('ready'));
    } catch (error) {
      dispatch(phaseChanged(error instanceof StorageError ? error.reason : 'unreadable'));
    }
  };

export const reloadPersistedState =
  (): AppThunk<Promise<void>> =>
  (dispatch, _, { storageEngine, persistence }) =>
    dispatch(loadPersistedState(async () => persistence.restore(await storageEngine.load())));
