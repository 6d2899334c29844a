import { screen } from '@testing-library/react-native';

import { JOBS_KEY } from '../fixtures/jobs';
import { createFakeStorage } from '../support/fake-storage';
import {
  calculateExample,
  createStorageWithJob,
  pressButton,
  pressTestId,
  renderApp,
} from '../support/render-app';

function renderWithFailing(method) {
  const storage = createStorageWithJob();
  storage[method].mockRejectedValue(new Error('SQLITE_IOERR'));
  return renderApp({ storage });
}

test('a failed read is reported on the jobs list', async () => {
  await renderWithFailing('getItem');
  expect(screen.getByText(/^Could not read your saved jobs/)).toBeVisible();
});

test('corrupt data is reported on the jobs list', async () => {
  await renderApp({ storage: createFakeStorage({ [JOBS_KEY]: '{' }) });
  expect(screen.getByText(/damaged and has been set aside/)).toBeVisible();
});

test.each(['getItem', 'setItem'])('the result is shown as unsaved if %s fails', async (method) => {
  await renderWithFailing(method);
  await calculateExample();

  expect(await screen.findByText('Could not save – result shown unsaved')).toBeVisible();
  expect(screen.getByTestId('mitre-angle')).toHaveTextContent('15.0°');
});

test('a failed write after Duplicate is reported', async () => {
  await renderWithFailing('setItem');
  await pressButton('Actions for Duct');
  await pressButton('Duplicate');

  expect(await screen.findByText('Could not save the latest changes to this list')).toBeVisible();
});

test('a failed write after Delete is reported', async () => {
  await renderWithFailing('setItem');
  await pressButton('Actions for Duct');
  await pressButton('Delete');
  await pressButton('Delete');

  expect(await screen.findByText('Could not save the latest changes to this list')).toBeVisible();
});

test('a failed write after a settings change is reported', async () => {
  await renderWithFailing('setItem');
  await pressButton('Settings');
  await pressTestId('decimals-2');

  expect(await screen.findByText('Could not save your settings')).toBeVisible();
});
