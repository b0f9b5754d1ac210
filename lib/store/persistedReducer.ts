import { combineReducers, createAction, type Reducer } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { homeChips } from '@/lib/domain/chips';
import { dayOf, type Day, type Moment } from '@/lib/domain/days';
import { habitKey } from '@/lib/domain/habits';

import { deviceSlice } from './deviceSlice';
import type { PersistedState } from './storage/format';
import { userDataSlice } from './userDataSlice';

/** Memory is set to what storage holds. */
export const persistedStateRestored = createAction<PersistedState>('persisted/restored');

const slices = combineReducers({ userData: userDataSlice.reducer, device: deviceSlice.reducer });

/** Notes where the learned chips stand, in the same write as the change that may move them. */
function withChipOrder(before: PersistedState, after: PersistedState, today: Day): PersistedState {
  const orderIn = ({ userData }: PersistedState, order: string[]) =>
    homeChips(userData, today, order).learned.map(habitKey);
  // An Undo brings its own order. Any other change starts from what was on screen.
  const isGiven = after.device.chipOrder !== before.device.chipOrder;
  const chipOrder = orderIn(
    after,
    isGiven ? after.device.chipOrder : orderIn(before, before.device.chipOrder),
  );
  return shallowEqual(chipOrder, after.device.chipOrder)
    ? after
    : { ...after, device: { ...after.device, chipOrder } };
}

export const persistedReducer: Reducer<PersistedState> = (before, action) => {
  if (persistedStateRestored.match(action))
    return { userData: action.payload.userData, device: action.payload.device };

  const after = slices(before, action);
  const now: Moment | undefined = Object(action.payload).now;
  return before && now ? withChipOrder(before, after, dayOf(now.wallTime)) : after;
};
