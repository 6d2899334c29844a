import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { createStorageWithJob, pressTestId, renderApp } from '../support/render-app';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const PNG_BASE64 = 'iVBORw0KGgo=';
const EXPECTED_TEXT = expect.stringContaining('6\t180\t314.2\t107.2\tback');
const EXPECTED_URI = expect.stringMatching(/^file:.*cache\/Duct-end\.png$/);

const shareSheetMock = Platform.OS === 'ios' ? jest.spyOn(Share, 'share') : shareAsync;

async function pressShare() {
  await pressTestId('share');
  // Jest has no layout engine, so the off-screen view's layout event is fired explicitly.
  fireEvent(screen.getByText('End piece × 2', { includeHiddenElements: true }), 'layout');
  await waitFor(() => expect(screen.getByTestId('share')).toBeEnabled());
}

beforeEach(async () => {
  captureRef.mockResolvedValue(PNG_BASE64);
  setStringAsync.mockResolvedValue(true);
  shareSheetMock.mockResolvedValue({ action: 'sharedAction' });
  await renderApp({ storage: createStorageWithJob() });
  await pressTestId('job-row');
});

if (Platform.OS === 'ios') {
  test('the text and the PNG are passed to one share sheet', async () => {
    await pressShare();
    expect(Share.share).toHaveBeenCalledWith(
      { message: EXPECTED_TEXT, url: EXPECTED_URI },
      { subject: 'Duct' },
    );
  });

  test('cancelling does not trigger the clipboard fallback', async () => {
    Share.share.mockResolvedValue({ action: 'dismissedAction' });
    await pressShare();
    expect(setStringAsync).not.toHaveBeenCalled();
  });
} else {
  test('the PNG is passed to expo-sharing', async () => {
    await pressShare();
    expect(shareAsync).toHaveBeenCalledWith(EXPECTED_URI, {
      mimeType: 'image/png',
      dialogTitle: 'Duct',
    });
  });

  test('the text is copied, with a message', async () => {
    await pressShare();
    expect(setStringAsync).toHaveBeenCalledWith(EXPECTED_TEXT);
    expect(screen.getByText('Sharing the picture – table copied, ready to paste')).toBeVisible();
  });
}

test('the captured PNG is written to the file as binary', async () => {
  const writeSpy = jest.spyOn(File.prototype, 'write');
  await pressShare();
  expect(writeSpy).toHaveBeenCalledWith(PNG_BASE64, { encoding: 'base64' });
});

test('Share works again if the previous sheet never settles', async () => {
  shareSheetMock.mockReturnValue(new Promise(() => {}));
  await pressShare();
  await pressShare();
  expect(shareSheetMock).toHaveBeenCalledTimes(2);
});

test.each([
  ['share sheet', shareSheetMock],
  ['capture', captureRef],
])('the table is copied if the %s fails', async (_, failingMock) => {
  failingMock.mockRejectedValue(new Error('E_UNAVAILABLE'));
  await pressShare();
  expect(await screen.findByText('Sharing not available – table copied')).toBeVisible();
  expect(setStringAsync).toHaveBeenCalledWith(EXPECTED_TEXT);
});

test('a clipboard failure is reported', async () => {
  setStringAsync.mockRejectedValue(new Error('E_UNAVAILABLE'));
  await pressTestId('copy-table');
  expect(await screen.findByText('Could not copy the table. Try again.')).toBeVisible();
});
