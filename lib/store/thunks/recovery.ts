import type { Moment } from '@/lib/domain/days';
import { summariseAll } from '@/lib/domain/totals';
import { updateGoalsAndBadges } from '@/lib/domain/userData';

import type { Notice } from '../notices';
import type { PersistedState } from '../storage/format';
import type { Recovery } from '../storage/recover';
import { toastShown } from '../toastsSlice';
import type { AppThunk } from '../types';

import { shareBackupFile } from './backup';
import type { WriteThunk } from './commit';
import { loadPersistedState } from './lifecycle';

/** The name to pass where what is recovered is only counted, or only its settings are kept. */
export const UNSEEN_STAND_IN = '?';

export const recordCountOf = ({ userData }: PersistedState) => summariseAll(userData.ledger).count;

/** All that is left: what storage holds or, if it failed under the open app, what memory does. */
export const readRecovery =
  (standInName: string): AppThunk<Promise<Recovery>> =>
  async (_, getState, { storageEngine, clock, newId }) => {
    const found = await storageEngine.recover({ now: clock.now().instant, newId, standInName });
    const { persisted, session } = getState();
    if (!session.hasLoaded || recordCountOf(persisted) < recordCountOf(found.state)) return found;
    return {
      state: { userData: persisted.userData, device: persisted.device },
      intactPages: {},
      missing: [],
      isHeadDamaged: false,
      isIndexDamaged: false,
      raw: found.raw,
    };
  };

export const exportRescue =
  (standInName: string): WriteThunk =>
  (dispatch, _, { clock }) =>
    dispatch(
      shareBackupFile('rescue', clock.now(), async () => {
        const { state, raw } = await dispatch(readRecovery(standInName));
        return { userData: state.userData, extras: { raw } };
      }),
    );

type Rebuild = (recovery: Recovery, now: Moment) => { state: PersistedState; notice: Notice };

/** The one write that does not go through `commit`, which refuses while storage is in doubt. */
export const overwriteDamaged =
  (standInName: string, rebuild: Rebuild): WriteThunk =>
  (dispatch, _, { storageEngine, persistence, clock }) =>
    persistence.enqueue(async () => {
      try {
        const recovery = await dispatch(readRecovery(standInName));
        const { state, notice } = rebuild(recovery, clock.now());
        const persisted = { ...state, userData: updateGoalsAndBadges(state.userData, clock.now()) };
        await storageEngine.overwrite(persisted, recovery.intactPages);
        await dispatch(loadPersistedState(() => persistence.restore(persisted)));
        dispatch(toastShown({ notice }));
        return null;
      } catch {
        return 'writeFailed';
      }
    });

/** Storage is read again, and a read that fails this time must not cost records that the user was promised. */
export const repairData = (standInName: string, promisedCount: number): WriteThunk =>
  overwriteDamaged(standInName, ({ state }) => {
    const count = recordCountOf(state);
    if (count < promisedCount) throw new Error('Fewer records could be read');
    return { state, notice: { kind: 'repaired', count } };
  });
