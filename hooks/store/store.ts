import { combineReducers, configureStore, type Reducer, type Store } from '@reduxjs/toolkit';
import { persistReducer, persistStore, type Storage } from 'redux-persist';

import type { KeyValueStorage } from '../services/services';

import { createDeleteExpiryMiddleware } from './delete-expiry';
import { createGuardedStorage } from './guarded-storage';
import { jobsSlice } from './jobs';
import { settingsSlice } from './settings';
import {
  type PersistedSlice,
  storageStatusSlice,
  type StorageStatusState,
  updateStorageStatus,
} from './storage-status';
import {
  type BendJob,
  JOBS_FORMAT,
  type JobsState,
  type Settings,
  SETTINGS_FORMAT,
} from './stored-format';

export interface RootState {
  jobs: JobsState;
  settings: Settings;
  storageStatus: StorageStatusState;
}

export type AppStore = Store<RootState>;

function persistSlice<State>(
  slice: { name: PersistedSlice; reducer: Reducer<State> },
  storage: Storage,
): Reducer<State> {
  const config = {
    keyPrefix: 'mitreline:',
    key: slice.name,
    storage,
    // With the default 5000 ms timeout, a slow read is abandoned and the stored value overwritten.
    timeout: 0,
    // The guarded storage serializes the state itself, to validate it and count its bytes.
    serialize: false,
    deserialize: false,
  };
  return persistReducer(config, slice.reducer) as Reducer<State>;
}

function findUnsavedIds(jobs: BendJob[], persistedJobs: BendJob[]): string[] {
  const persisted = new Set(persistedJobs);
  return jobs.filter((job) => !persisted.has(job)).map(({ id }) => id);
}

/** Resolves after rehydration. Read errors are recorded in `storageStatus`, not thrown. */
export function openStore(storage: KeyValueStorage): Promise<AppStore> {
  const jobsStorage = createGuardedStorage(storage, JOBS_FORMAT, {
    onReadError(readError) {
      store.dispatch(updateStorageStatus({ slice: 'jobs', readError }));
    },
    onWriteSettled(persisted, writeError) {
      const unsavedIds = writeError && findUnsavedIds(store.getState().jobs.jobs, persisted.jobs);
      store.dispatch(updateStorageStatus({ slice: 'jobs', writeError, unsavedIds }));
    },
  });
  const settingsStorage = createGuardedStorage(storage, SETTINGS_FORMAT, {
    onReadError(readError) {
      store.dispatch(updateStorageStatus({ slice: 'settings', readError }));
    },
    onWriteSettled(_, writeError) {
      store.dispatch(updateStorageStatus({ slice: 'settings', writeError }));
    },
  });

  const reducer = combineReducers({
    jobs: persistSlice<JobsState>(jobsSlice, jobsStorage),
    settings: persistSlice<Settings>(settingsSlice, settingsStorage),
    storageStatus: storageStatusSlice.reducer,
  });
  const store: AppStore = configureStore({
    reducer,
    // redux-persist's actions contain functions, which `serializableCheck` reports as errors.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ serializableCheck: false }).prepend(createDeleteExpiryMiddleware()),
  });
  return new Promise((resolve) => persistStore(store, null, () => resolve(store)));
}
