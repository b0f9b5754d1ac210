import type { Moment } from '@/lib/domain/days';
import type { DeviceState, UserData } from '@/lib/domain/model';
import { summariseAll } from '@/lib/domain/totals';
import { initialUserData } from '@/lib/domain/userData';

import type { Notice } from '../notices';
import { selectUserData } from '../selectors';
import { userDataActions } from '../userDataSlice';

import { commit, type WriteThunk } from './commit';
import { overwriteDamaged, UNSEEN_STAND_IN } from './recovery';
import { track } from './track';

type Replace = (
  old: UserData,
  now: Moment,
) => { userData: UserData; device?: Partial<DeviceState> };

/** While the app is open this can be undone. In recovery there is nothing to go back to. */
const replaceData =
  (replace: Replace, notice: Notice): WriteThunk =>
  (dispatch, getState) =>
    dispatch(
      getState().session.phase === 'ready'
        ? commit((state, now) => ({
            event: userDataActions.userDataReplaced({
              ...replace(selectUserData(state), now),
              now,
            }),
            notice,
          }))
        : overwriteDamaged(UNSEEN_STAND_IN, ({ state }, now) => {
            const { userData, device } = replace(state.userData, now);
            return { state: { userData, device: { ...state.device, ...device } }, notice };
          }),
    );

/** Diagnostics stay off if either side has them off. */
export const importBackup =
  (userData: UserData): WriteThunk =>
  async (dispatch) => {
    const replace: Replace = (old, now) => {
      const diagnosticsEnabled =
        userData.settings.diagnosticsEnabled && old.settings.diagnosticsEnabled;
      return {
        userData: { ...userData, settings: { ...userData.settings, diagnosticsEnabled } },
        device: { backedUpAt: now.instant },
      };
    };
    const error = await dispatch(
      replaceData(replace, { kind: 'imported', count: summariseAll(userData.ledger).count }),
    );
    if (!error) dispatch(track('backup', { step: 'imported' }));
    return error;
  };

export const eraseAllData = (): WriteThunk =>
  replaceData(
    ({ settings }) => {
      const initial = initialUserData();
      return {
        userData: {
          ...initial,
          settings: { ...settings, lastCategoryId: initial.settings.lastCategoryId },
        },
      };
    },
    { kind: 'erased' },
  );
