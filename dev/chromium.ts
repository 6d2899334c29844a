import type { LaunchOptions } from '@playwright/test';
import { getChromePath } from 'chrome-launcher';

/** Uses the installed Chromium or Chrome. The CHROME_PATH environment variable overrides it. */
export function getLaunchOptions(): LaunchOptions {
  return { executablePath: getChromePath(), args: ['--disable-quic', '--disable-sync'] };
}
