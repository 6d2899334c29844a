import { selectListedJobs } from '@/hooks/store/jobs';
import { openStore } from '@/hooks/store/store';

import { createFakeStorage } from './fake-storage';

/** redux-persist schedules writes with a timer. These helpers require Jest's fake timers. */
function flushWrites() {
  return jest.advanceTimersByTimeAsync(20);
}

export async function launchStore(storage) {
  const store = await openStore(storage);
  await flushWrites();
  return store;
}

/** Simulates killing the app and starting it again with the same stored data. */
export function relaunchStore(storage) {
  // Reinstalling the fake clock cancels the previous store's timers.
  jest.useFakeTimers({ now: Date.now() });
  return launchStore(createFakeStorage(storage.entries));
}

export async function dispatchAndFlush(store, action) {
  store.dispatch(action);
  await flushWrites();
}

export function getListedNames(store) {
  return selectListedJobs(store.getState()).map(({ name }) => name);
}
