import { fireEventAsync, renderAsync, screen, userEvent } from '@testing-library/react-native';
import { getMockContext } from 'expo-router/testing-library';

import { AppRoot } from '@/components/shell/app-root';
import { deviceServices } from '@/hooks/services/device';

import { createJobs, JOBS_KEY, serializeJobs } from '../fixtures/jobs';

import { createFakeStorage } from './fake-storage';

const PRESS_EVENT = { nativeEvent: {} };

export function createStorageWithJob() {
  return createFakeStorage({ [JOBS_KEY]: serializeJobs(createJobs('Duct')) });
}

/** Mounts the whole app at the jobs list. `services` and `routeOverrides` replace the real ones. */
export async function renderApp(services = {}, routeOverrides = {}) {
  await renderAsync(
    <AppRoot
      routes={getMockContext({ appDir: 'app', overrides: routeOverrides })}
      services={{ ...deviceServices, storage: createFakeStorage(), ...services }}
    />,
  );
  await screen.findByText('Mitreline');
}

export async function pressTestId(testId) {
  await fireEventAsync.press(await screen.findByTestId(testId), PRESS_EVENT);
}

export async function pressButton(name) {
  await fireEventAsync.press(await screen.findByRole('button', { name }), PRESS_EVENT);
}

export async function calculateExample() {
  await pressTestId('new-bend');
  await userEvent.type(screen.getByTestId('diameter'), '200');
  await userEvent.type(screen.getByTestId('radius'), '300');
  await userEvent.type(screen.getByTestId('pieces'), '4');
  await userEvent.type(screen.getByTestId('angle'), '90');
  await pressTestId('calculate');
}
