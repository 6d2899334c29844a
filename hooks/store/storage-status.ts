import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ReadError, WriteError } from './guarded-storage';

export type PersistedSlice = 'jobs' | 'settings';

interface StorageStatus {
  readError?: ReadError;
  writeError?: WriteError;
  /** Ids of the jobs whose latest version exists only in memory. */
  unsavedIds?: string[];
}

export type StorageStatusState = Record<PersistedSlice, StorageStatus>;

const initialState: StorageStatusState = { jobs: {}, settings: {} };

/** Storage errors since launch, for the screens to display. Not persisted. */
export const storageStatusSlice = createSlice({
  name: 'storageStatus',
  initialState,
  reducers: {
    updateStorageStatus(state, action: PayloadAction<StorageStatus & { slice: PersistedSlice }>) {
      const { slice, ...status } = action.payload;
      Object.assign(state[slice], status);
    },
  },
});

export const { updateStorageStatus } = storageStatusSlice.actions;
