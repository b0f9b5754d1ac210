import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { DeviceState } from '@/lib/domain/model';

import { initialPersistedState } from './storage/storageEngine';

export const deviceSlice = createSlice({
  name: 'device',
  initialState: () => initialPersistedState().device,
  reducers: {
    deviceChanged: (device, { payload }: PayloadAction<Partial<DeviceState>>) => ({
      ...device,
      ...payload,
    }),
  },
});

export const { deviceChanged } = deviceSlice.actions;
