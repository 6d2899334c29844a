import { screen, userEvent } from '@testing-library/react-native';

import { JobsScreen } from '@/components/jobs/jobs-screen';

import { pressButton, pressTestId, renderApp } from '../support/render-app';

const RENDER_ERROR = new Error('Render failed');

function ThrowingScreen() {
  throw RENDER_ERROR;
}

/** Replaces the /new route with one that throws, and returns the in-memory list of reports. */
async function renderWithThrowingRoute() {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const reports = [];
  const crashReporter = { report: (error) => reports.push(error) };
  await renderApp({ crashReporter }, { new: ThrowingScreen });
  return reports;
}

test('a render error offers a way back to the jobs list', async () => {
  await renderWithThrowingRoute();
  await pressTestId('new-bend');
  await pressButton('Back to your bends');

  expect(await screen.findByTestId('new-bend')).toBeVisible();
});

test('a render error in the jobs list can be retried', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const renderList = jest.fn(ThrowingScreen);
  await renderApp({}, { index: () => renderList() });
  renderList.mockReturnValue(<JobsScreen />);
  await pressButton('Back to your bends');

  expect(await screen.findByTestId('new-bend')).toBeVisible();
});

test('errors are not reported by default', async () => {
  const reports = await renderWithThrowingRoute();
  await pressTestId('new-bend');
  await screen.findByText('Something went wrong');

  expect(reports).toEqual([]);
});

test('errors are reported once the setting is enabled', async () => {
  const reports = await renderWithThrowingRoute();
  await pressButton('Settings');
  await userEvent.press(screen.getByText('Crash reporting'));
  await pressButton('Back');
  await pressTestId('new-bend');

  expect(reports).toEqual([RENDER_ERROR]);
});

test('a build without a reporter disables the setting', async () => {
  await renderApp();
  await pressButton('Settings');

  expect(screen.getByLabelText('Crash reporting')).toBeDisabled();
  expect(screen.getByText('This build collects no crash reports.')).toBeVisible();
});
