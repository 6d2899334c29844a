import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { type Settings, SETTINGS_FORMAT } from './stored-format';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: SETTINGS_FORMAT.initialState,
  reducers: {
    updateSettings(state, { payload }: PayloadAction<Partial<Settings>>) {
      Object.assign(state, payload);
    },
  },
});

export const { updateSettings } = settingsSlice.actions;
