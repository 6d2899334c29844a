import { deleteJob, saveJob } from '@/hooks/store/jobs';
import { updateSettings } from '@/hooks/store/settings';
import { openStore } from '@/hooks/store/store';

import { EXAMPLE } from '../fixtures/bends';
import { createJob, createJobs, JOBS_KEY, serializeJobs, SETTINGS_KEY } from '../fixtures/jobs';
import storedV1 from '../fixtures/stored-v1.json';
import { createFakeStorage } from '../support/fake-storage';
import { dispatchAndFlush, getListedNames, launchStore, relaunchStore } from '../support/store';

const [DUCT, FLUE] = createJobs('Duct {"6"}', 'Flue');
const STORED_JSON = serializeJobs([DUCT, FLUE]);

const createStorage = (json = STORED_JSON) => createFakeStorage({ [JOBS_KEY]: json });
const getJobsStatus = (store) => store.getState().storageStatus.jobs;
const saveNewJob = (store) => dispatchAndFlush(store, saveJob(EXAMPLE, 'New'));

function getBackups(storage) {
  const backupKeys = Object.keys(storage.entries).filter((key) => key.includes(':corrupt:'));
  return backupKeys.map((key) => storage.entries[key]);
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-07T14:02:36Z') }));

test('format version 1 loads completely', async () => {
  const entries = Object.entries(storedV1).map(([key, value]) => [key, JSON.stringify(value)]);
  const store = await launchStore(createFakeStorage(Object.fromEntries(entries)));

  expect({ version: 1, ...store.getState().jobs }).toMatchObject(storedV1[JOBS_KEY]);
  expect({ version: 1, ...store.getState().settings }).toMatchObject(storedV1[SETTINGS_KEY]);
});

test('launching writes nothing', async () => {
  const storage = createStorage();
  await launchStore(storage);

  expect(storage.setItem).not.toHaveBeenCalled();
});

test('a read that takes 6 s loses no job', async () => {
  const storage = createStorage();
  storage.getItem.mockImplementationOnce(
    () => new Promise((resolve) => setTimeout(resolve, 6000, STORED_JSON)),
  );
  const storePromise = openStore(storage);
  await jest.advanceTimersByTimeAsync(6000);
  await saveNewJob(await storePromise);

  expect(getListedNames(await relaunchStore(storage))).toEqual(['New', DUCT.name, FLUE.name]);
});

test('after a failed read, saving does not overwrite the stored jobs', async () => {
  const storage = createStorage();
  storage.getItem.mockRejectedValue(new Error('SQLITE_IOERR'));
  const store = await launchStore(storage);
  await saveNewJob(store);

  expect(getJobsStatus(store)).toMatchObject({ readError: 'readFailed', writeError: 'readOnly' });
  expect(getListedNames(await relaunchStore(storage))).toEqual([DUCT.name, FLUE.name]);
});

test('data from a newer format version is not overwritten', async () => {
  const json = JSON.stringify({ version: 2, projects: [] });
  const storage = createStorage(json);
  await saveNewJob(await launchStore(storage));

  expect(storage.entries).toEqual({ [JOBS_KEY]: json });
});

describe.each([
  ['truncated JSON', STORED_JSON.slice(0, -60), [DUCT.name]],
  ['an invalid job', serializeJobs([{ ...DUCT, pieces: 1 }, FLUE]), [FLUE.name]],
  ['a missing quote', STORED_JSON.replace('"mean"', '"mean'), [FLUE.name]],
  ['a null job', serializeJobs([null, FLUE]), [FLUE.name]],
  ['no version', JSON.stringify([DUCT, FLUE]), [DUCT.name, FLUE.name]],
  ['an empty string', '', []],
])('corrupt data: %s', (_, json, expectedNames) => {
  test('is backed up unchanged', async () => {
    const storage = createStorage(json);
    await launchStore(storage);

    expect(getBackups(storage)).toEqual([json]);
  });

  test('keeps its valid jobs when a new job is saved', async () => {
    const storage = createStorage(json);
    await saveNewJob(await launchStore(storage));

    expect(getListedNames(await relaunchStore(storage))).toEqual(['New', ...expectedNames]);
  });
});

test('corrupt data is reported on one launch only', async () => {
  const storage = createStorage('{');

  expect(getJobsStatus(await launchStore(storage)).readError).toBe('corrupt');
  expect(getJobsStatus(await relaunchStore(storage)).readError).toBeUndefined();
});

test('corrupt data is not overwritten if its backup fails', async () => {
  const storage = createStorage('{');
  storage.setItem.mockRejectedValueOnce(new Error('ENOSPC'));
  await saveNewJob(await launchStore(storage));

  expect(storage.entries).toEqual({ [JOBS_KEY]: '{' });
});

test('corrupt settings do not affect the jobs', async () => {
  const storage = createFakeStorage({ [JOBS_KEY]: STORED_JSON, [SETTINGS_KEY]: '{' });
  await launchStore(storage);

  expect(getListedNames(await relaunchStore(storage))).toEqual([DUCT.name, FLUE.name]);
});

test('a failed write leaves the earlier jobs stored', async () => {
  const storage = createStorage();
  const store = await launchStore(storage);
  storage.setItem.mockRejectedValue(new Error('ENOSPC'));
  await saveNewJob(store);

  expect(getJobsStatus(store).writeError).toBe('writeFailed');
  expect(getListedNames(await relaunchStore(storage))).toEqual([DUCT.name, FLUE.name]);
});

test('a job from a failed write is stored by the next successful one', async () => {
  const storage = createFakeStorage();
  const store = await launchStore(storage);
  storage.setItem.mockRejectedValueOnce(new Error('ENOSPC'));
  await dispatchAndFlush(store, saveJob(EXAMPLE, 'First'));
  await dispatchAndFlush(store, saveJob(EXAMPLE, 'Second'));

  expect(getListedNames(await relaunchStore(storage))).toEqual(['Second', 'First']);
});

test('settings persist across a relaunch', async () => {
  const storage = createFakeStorage();
  await dispatchAndFlush(await launchStore(storage), updateSettings({ decimals: 2 }));

  expect((await relaunchStore(storage)).getState().settings.decimals).toBe(2);
});

describe('at the 1 MB limit', () => {
  // Three bytes per character, so a limit that counted characters would not be reached.
  const name = '管'.repeat(60);
  const jobBytes = Buffer.byteLength(JSON.stringify(createJob(name))) + 1;
  const jobCount = Math.floor((1_000_000 - serializeJobs([]).length) / jobBytes);
  const jobs = Array.from({ length: jobCount }, (_, index) => createJob(name, EXAMPLE, index));

  test('another job is rejected and the earlier jobs stay stored', async () => {
    const storage = createStorage(serializeJobs(jobs));
    const store = await launchStore(storage);
    await dispatchAndFlush(store, saveJob(EXAMPLE, name));

    expect(getJobsStatus(store).writeError).toBe('tooLarge');
    expect(getListedNames(await relaunchStore(storage))).toHaveLength(jobCount);
  });

  test('one missing quote loses only the job that contains it', async () => {
    const storage = createStorage(serializeJobs(jobs).replace('"mean"', '"mean'));
    await launchStore(storage);

    expect(getListedNames(await relaunchStore(storage))).toHaveLength(jobCount - 1);
  });

  test('deleting a job frees space for the rejected one', async () => {
    const store = await launchStore(createStorage(serializeJobs(jobs)));
    await dispatchAndFlush(store, saveJob(EXAMPLE, name));
    store.dispatch(deleteJob(jobs[0].id));
    await jest.advanceTimersByTimeAsync(5100);

    expect(getJobsStatus(store).writeError).toBeUndefined();
  });
});
