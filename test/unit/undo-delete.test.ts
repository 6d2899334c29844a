import { deleteJob, selectDeletedJobs, undoDelete } from '@/hooks/store/jobs';

import { createJobs, JOBS_KEY, serializeJobs } from '../fixtures/jobs';
import { createFakeStorage } from '../support/fake-storage';
import { getListedNames, launchStore, relaunchStore } from '../support/store';

const [DUCT, FLUE] = createJobs('Duct', 'Flue');
const HOUR_MS = 3_600_000;

const getUndoableJobs = (store) => selectDeletedJobs(store.getState());

/** Deletes DUCT and advances the clock by `elapsedMs`. */
async function deleteDuct(elapsedMs) {
  const storage = createFakeStorage({ [JOBS_KEY]: serializeJobs([DUCT, FLUE]) });
  const store = await launchStore(storage);
  store.dispatch(deleteJob(DUCT.id));
  await jest.advanceTimersByTimeAsync(elapsedMs);
  return { store, storage };
}

beforeEach(() => jest.useFakeTimers());

test('an undo within 5 s restores the job unchanged', async () => {
  const { store, storage } = await deleteDuct(4900);
  store.dispatch(undoDelete(DUCT.id));
  await jest.advanceTimersByTimeAsync(10_000);

  expect((await relaunchStore(storage)).getState().jobs.jobs).toEqual([DUCT, FLUE]);
});

test('after 5 s the job is removed from storage', async () => {
  const { storage } = await deleteDuct(5100);

  expect(JSON.parse(storage.entries[JOBS_KEY]).jobs).toEqual([FLUE]);
});

test('a second delete does not shorten the first undo window', async () => {
  const { store } = await deleteDuct(1000);
  store.dispatch(deleteJob(FLUE.id));
  await jest.advanceTimersByTimeAsync(3900);

  expect(getUndoableJobs(store)).toEqual([DUCT, FLUE]);
});

test('two deletes expire independently', async () => {
  const { store } = await deleteDuct(1000);
  store.dispatch(deleteJob(FLUE.id));
  await jest.advanceTimersByTimeAsync(4900);

  expect(getUndoableJobs(store)).toEqual([FLUE]);
});

test('a relaunch within the undo window keeps the job off the list', async () => {
  const { storage } = await deleteDuct(2000);

  expect(getListedNames(await relaunchStore(storage))).toEqual(['Flue']);
});

test('a relaunch within the undo window offers undo for the remaining time', async () => {
  const { storage } = await deleteDuct(2000);
  const store = await relaunchStore(storage);

  await jest.advanceTimersByTimeAsync(2900);
  expect(getUndoableJobs(store)).toEqual([DUCT]);
  await jest.advanceTimersByTimeAsync(200);
  expect(getUndoableJobs(store)).toEqual([]);
});

test('a delete that expired while the app was closed is committed at launch', async () => {
  const { storage } = await deleteDuct(1000);
  jest.setSystemTime(Date.now() + HOUR_MS);

  expect((await relaunchStore(storage)).getState().jobs.jobs).toEqual([FLUE]);
});

test('setting the clock back does not extend the undo window beyond 5 s', async () => {
  const { storage } = await deleteDuct(1000);
  jest.setSystemTime(Date.now() - HOUR_MS);
  const store = await relaunchStore(storage);
  await jest.advanceTimersByTimeAsync(5000);

  expect(getUndoableJobs(store)).toEqual([]);
});
