import { act, screen, userEvent } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { router } from 'expo-router';

import { calculateExample, pressTestId, renderApp } from '../support/render-app';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

test('acceptance 2: a 90° four-piece bend has a 15° mitre', async () => {
  await renderApp();
  await calculateExample();

  expect(await screen.findByTestId('mitre-angle')).toHaveTextContent('15.0°');
  expect(screen.getByTestId('segment-angle')).toHaveTextContent('30.0°');
  expect(screen.getByText('2 end pieces, 2 middle pieces')).toBeVisible();
});

test('only the result screen keeps the display awake', async () => {
  await renderApp();
  expect(useKeepAwake).not.toHaveBeenCalled();

  await calculateExample();
  expect(useKeepAwake).toHaveBeenCalled();
});

test('decimal fields use the decimal pad', async () => {
  await renderApp();
  await pressTestId('new-bend');

  for (const testId of ['diameter', 'radius', 'angle']) {
    expect(screen.getByTestId(testId)).toHaveProp('keyboardType', 'decimal-pad');
  }
});

test('a system back action with unsaved changes shows the discard prompt', async () => {
  await renderApp();
  await pressTestId('new-bend');
  await userEvent.type(screen.getByTestId('diameter'), '200');
  await act(async () => router.back());

  expect(screen.getByText('Discard changes?')).toBeVisible();
});
