import { test as baseTest, expect } from '@playwright/test';

import { serveDirectory } from '@/dev/static-server';

import { EXAMPLE } from '../fixtures/bends';
import {
  createJob,
  JOBS_KEY,
  serializeJobs,
  serializeSettings,
  SETTINGS_KEY,
} from '../fixtures/jobs';

export { expect };

/** Runs against the release web export. Any uncaught error or cross-origin request fails the test. */
export const test = baseTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured first argument.
  origin: [async ({}, provide) => provide(await serveDirectory('dist')), { scope: 'worker' }],
  baseURL: ({ origin }, provide) => provide(origin),
  page: async ({ page, origin }, provide) => {
    const uncaughtErrors = [];
    const crossOriginUrls = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error.message));
    page.on('request', (request) => {
      if (new URL(request.url()).origin !== origin) crossOriginUrls.push(request.url());
    });
    await provide(page);
    expect({ uncaughtErrors, crossOriginUrls }).toEqual({
      uncaughtErrors: [],
      crossOriginUrls: [],
    });
  },
});

/** Sets each key before the first page load only, so a reload keeps what the app has written. */
export async function seedStorage(page, entries) {
  await page.addInitScript((initialEntries) => {
    for (const [key, value] of Object.entries(initialEntries)) localStorage[key] ??= value;
  }, entries);
}

export async function openJobList(page, jobs = []) {
  await seedStorage(page, { [JOBS_KEY]: serializeJobs(jobs) });
  await page.goto('/');
  // Rows remount when the gesture library has loaded.
  await page
    .getByTestId(jobs.length > 0 ? 'swipeable-row' : 'new-bend')
    .first()
    .waitFor();
}

export async function openForm(page) {
  await page.goto('/');
  await page.getByTestId('new-bend').click();
}

export async function openResult(page, input = EXAMPLE, { name = 'Duct', decimals = 1 } = {}) {
  const job = createJob(name, input);
  await seedStorage(page, {
    [JOBS_KEY]: serializeJobs([job]),
    [SETTINGS_KEY]: serializeSettings({ decimals }),
  });
  await page.goto(`/job/${job.id}`);
  await page.getByTestId(`line-${input.divisions}`).waitFor();
}

export async function fillForm(page, input) {
  await page.getByTestId('diameter').fill(String(input.diameterMm));
  await page.getByTestId('radius').fill(String(input.bendRadiusMm));
  await page.getByTestId('pieces').fill(String(input.pieces));
  await page.getByTestId('angle').fill(String(input.turnAngleDeg));
  await page.getByTestId(`divisions-${input.divisions}`).click();
}

export async function submitForm(page, input) {
  await fillForm(page, input);
  await page.getByTestId('calculate').click();
  await page.getByTestId('mitre-angle').waitFor();
}

export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export function getTableRows(page) {
  return page.getByTestId(/^line-\d+$/);
}

export function getCell(page, line, column = 'ordinate') {
  return page.getByTestId(`line-${line}`).getByTestId(column);
}

export function readClipboard(page) {
  return page.evaluate(() => navigator.clipboard.readText());
}

/** Must be called before navigation. */
export async function setTextScale(page, textScale) {
  const session = await page.context().newCDPSession(page);
  await session.send('Page.setFontSizes', { fontSizes: { standard: 16 * textScale } });
}
