import { dayOf } from '@/lib/domain/days';

import { dayRead, phaseChanged } from '../sessionSlice';
import { StorageFault } from '../storage/format';
import type { Thunk } from '../types';

const SECONDS_IN_A_DAY = 86_400;

/** Re-reads today, and returns the milliseconds left in it by the wall clock. */
export const readClock =
  (): Thunk<number> =>
  (dispatch, _, { clock }) => {
    const { wallTime } = clock.now();
    dispatch(dayRead(dayOf(wallTime)));
    const elapsed = wallTime
      .slice(11)
      .split(':')
      .reduce((seconds, part) => seconds * 60 + Number(part), 0);
    return (SECONDS_IN_A_DAY - elapsed) * 1000;
  };

/** Runs a load, and moves on to the app or to recovery. */
export const openSaved =
  (load: () => Promise<void>): Thunk<Promise<void>> =>
  async (dispatch) => {
    try {
      await load();
      dispatch(phaseChanged('ready'));
    } catch (error) {
      dispatch(phaseChanged(error instanceof StorageFault ? error.reason : 'unreadable'));
    }
  };

export const reloadSaved =
  (): Thunk<Promise<void>> =>
  (dispatch, _, { vault, persistence }) =>
    dispatch(openSaved(async () => persistence.restore(await vault.load())));
