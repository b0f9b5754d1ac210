import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Install } from '@/lib/domain/model';

import { freshSaved } from './storage/vault';

export const installSlice = createSlice({
  name: 'install',
  initialState: () => freshSaved().install,
  reducers: {
    installChanged: (install, { payload }: PayloadAction<Partial<Install>>) => ({
      ...install,
      ...payload,
    }),
  },
});

export const { installChanged } = installSlice.actions;
