import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { DeviceState } from '@/lib/domain/model';
import { initialDeviceState } from '@/lib/domain/userData';

import { userDataActions } from './userDataSlice';

export const deviceSlice = createSlice({
  name: 'device',
  initialState: initialDeviceState,
  reducers: {
    deviceChanged: (device, { payload }: PayloadAction<Partial<DeviceState>>) => ({
      ...device,
      ...payload,
    }),
  },
  extraReducers: (builder) =>
    builder.addCase(
      userDataActions.userDataReplaced,
      (device, { payload }) => void Object.assign(device, payload.device),
    ),
});

export const { deviceChanged } = deviceSlice.actions;
