import appConfig from '@/app.json';

import { EXAMPLE } from '../fixtures/bends';
import { createJob, createJobs } from '../fixtures/jobs';
import { expect, getButton, openJobList, test } from '../support/browser';
import { swipeJobRow } from '../support/touch';

const MANY_JOBS = Array.from({ length: 3000 }, (_, index) =>
  createJob(`Job ${index}`, EXAMPLE, index),
);

async function requestDelete(page, name) {
  await getButton(page, `Actions for ${name}`).click();
  await getButton(page, 'Delete').click();
  await page.getByText('Delete this bend?').waitFor();
}

async function deleteJob(page, name) {
  await requestDelete(page, name);
  await getButton(page, 'Delete').click();
}

test('jobs are sorted by updatedAt, newest first', async ({ page }) => {
  await openJobList(page, createJobs('New', 'Old').reverse());
  await expect(page.getByTestId('job-row')).toHaveText([/^New/, /^Old/]);
});

test('a row shows the inputs and the date', async ({ page }) => {
  await openJobList(page, createJobs('Duct'));
  const row = page.getByTestId('job-row');
  await expect(row).toContainText('Ø200 × R300 mm');
  await expect(row).toContainText('90° turn · 4 pieces · 12 divisions');
  await expect(row).toContainText('Jan 2026');
});

test('a swipe offers Duplicate', async ({ page }) => {
  await openJobList(page, createJobs('Duct', 'Flue'));
  await swipeJobRow(page, 1);
  await getButton(page, 'Duplicate').click();
  await expect(page.getByTestId('job-row')).toHaveText([/^Flue copy/, /^Duct/, /^Flue/]);
});

test('swiping a row closes the previously swiped row', async ({ page }) => {
  await openJobList(page, createJobs('Duct', 'Flue'));
  await swipeJobRow(page, 0);
  await swipeJobRow(page, 1);
  await expect(getButton(page, 'Duplicate')).toHaveCount(1);
});

test('a mouse drag reveals the actions without opening the job', async ({ page }) => {
  await openJobList(page, createJobs('Duct'));
  await page.getByTestId('swipeable-row').hover({ position: { x: 280, y: 70 } });
  await page.mouse.down();
  await page.mouse.move(100, 122, { steps: 12 });
  await page.mouse.up();
  await expect(getButton(page, 'Duplicate')).toBeVisible();
});

test('the row menu offers Duplicate', async ({ page }) => {
  await openJobList(page, createJobs('Duct'));
  await getButton(page, 'Actions for Duct').click();
  await getButton(page, 'Duplicate').click();
  await expect(page.getByTestId('job-row')).toHaveText([/^Duct copy/, /^Duct/]);
});

test('cancelling the confirmation keeps the job', async ({ page }) => {
  await openJobList(page, createJobs('Duct'));
  await requestDelete(page, 'Duct');
  await getButton(page, 'Cancel').click();
  await expect(page.getByTestId('job-row')).toHaveCount(1);
});

test('two quick deletes each have their own Undo', async ({ page }) => {
  await openJobList(page, createJobs('Duct', 'Flue'));
  await deleteJob(page, 'Duct');
  await deleteJob(page, 'Flue');
  await getButton(page.getByRole('status').filter({ hasText: 'Duct' }), 'Undo').click();
  await expect(page.getByTestId('job-row')).toHaveText([/^Duct/]);
});

test('a list of 3000 jobs is virtualized', async ({ page }) => {
  await openJobList(page, MANY_JOBS);
  await page.getByText('Job 10', { exact: true }).waitFor();
  expect(await page.getByTestId('job-row').count()).toBeLessThan(50);
});

test('Settings shows the version from the app config', async ({ page }) => {
  await openJobList(page);
  await getButton(page, 'Settings').click();
  await expect(page.getByText(`version ${appConfig.expo.version}`)).toBeVisible();
});

for (const [path, message] of [
  ['/job/unknown', 'Bend not found'],
  ['/job/unknown/edit', 'Bend not found'],
  ['/job/unknown/zoom', 'Bend not found'],
  ['/unknown', 'Nothing here'],
]) {
  test(`${path} shows a message with a link to the list`, async ({ page }) => {
    await page.goto(path);
    await expect(page.getByText(message)).toBeVisible();
    await getButton(page, 'Back to your bends').click();
    await expect(page.getByTestId('new-bend')).toBeVisible();
  });
}
