import { execSync } from 'node:child_process';

import { expect, test } from '@playwright/test';

/** The Android manifest and Info.plist that `expo prebuild` would generate. */
function introspectNativeConfig() {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const json = execSync('npx expo config --type introspect --json', { env, encoding: 'utf8' });
  const { android, ios } = JSON.parse(json)._internal.modResults;
  return { manifest: android.manifest.manifest, infoPlist: ios.infoPlist };
}

// One worker runs this file, so `beforeAll` starts the Expo CLI only once.
test.describe.configure({ mode: 'default' });

let nativeConfig;
test.beforeAll(() => {
  nativeConfig = introspectNativeConfig();
});

test('the Android manifest requests no permission', () => {
  const permissions = nativeConfig.manifest['uses-permission'];
  expect(permissions.filter(({ $ }) => $['tools:node'] !== 'remove')).toEqual([]);
});

test('Android backups include the saved jobs', () => {
  const [application] = nativeConfig.manifest.application;
  expect(application.$['android:allowBackup']).toBe('true');
});

test('iOS backups include the saved jobs', () => {
  expect(nativeConfig.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
});
