import { bend, EXAMPLE } from '../fixtures/bends';
import { createJobs } from '../fixtures/jobs';
import {
  expect,
  fillForm,
  getButton,
  getCell,
  getTableRows,
  openForm,
  openJobList,
  openResult,
  submitForm,
  test,
} from '../support/browser';
import { swipeJobRow } from '../support/touch';
import { captureShare } from '../support/web-share';

const EMPTY_MESSAGE = 'No bends yet – tap New bend';

async function deleteBySwipe(page) {
  await swipeJobRow(page);
  await getButton(page, 'Delete').click();
  await getButton(page.getByRole('dialog'), 'Delete').click();
  await expect(page.getByTestId('job-row')).toHaveCount(0);
}

test('acceptance 1: a fresh install shows the empty state', async ({ page }) => {
  await page.goto('/');

  await expect(page.getByText(EMPTY_MESSAGE)).toBeVisible();
  await expect(page.getByTestId('new-bend')).toHaveText('New bend');
});

test('acceptance 2: a 90° four-piece bend has a 15° mitre', async ({ page }) => {
  await openForm(page);
  await submitForm(page, EXAMPLE);

  await expect(page.getByTestId('mitre-angle')).toHaveText('15.0°');
  await expect(page.getByTestId('segment-angle')).toHaveText('30.0°');
  await expect(page.getByText('2 end pieces, 2 middle pieces')).toBeVisible();
});

test('acceptance 3: the end piece table lists its ordinates', async ({ page }) => {
  await openResult(page);

  await expect(getCell(page, 0)).toHaveText('53.6');
  await expect(getCell(page, 6)).toHaveText('107.2');
  await expect(getTableRows(page)).toHaveCount(13);
  await expect(page.getByTestId('line-spacing')).toHaveText('52.4 mm');
});

test('acceptance 4: middle ordinates are twice the end ordinates', async ({ page }) => {
  await openResult(page);
  const endOrdinates = await page.getByTestId('ordinate').allTextContents();
  await page.getByTestId('tab-middle').click();

  const expected = '107.2 114.4 134.0 160.8 187.6 207.2 214.4 207.2 187.6 160.8 134.0 114.4 107.2';
  await expect(page.getByTestId('ordinate')).toHaveText(expected.split(' '));
  await expect(page.getByTestId('each-side')).toHaveText(endOrdinates);
});

test('acceptance 5: the plate tab gives sizes and area beside the allowance banner', async ({
  page,
}) => {
  await openResult(page);
  await page.getByTestId('tab-plate').click();

  await expect(page.getByTestId('end-plate')).toHaveText('628.3 × 107.2 mm');
  await expect(page.getByTestId('middle-plate')).toHaveText('628.3 × 214.4 mm');
  await expect(page.getByTestId('total-area')).toHaveText('0.404 m²');
  await expect(page.getByText('No cutting allowance included').last()).toBeInViewport();
});

test('acceptance 6: editing to 96 divisions gives 97 rows and 97 drawn lines', async ({ page }) => {
  await openResult(page);
  await page.getByTestId('edit').click();
  await page.getByTestId('divisions-96').click();
  await page.getByTestId('calculate').click();

  await expect(getTableRows(page)).toHaveCount(97);
  const markingLines = page.getByTestId('pattern').locator('path').nth(1);
  await expect(markingLines).toHaveAttribute('d', /^(M[^ML]+L[^ML]+){97}$/);
});

test('acceptance 7: a radius below half the diameter is rejected', async ({ page }) => {
  await openForm(page);
  await fillForm(page, bend(200, 50, 4, 90));

  await expect(page.getByText('Radius must be at least half the diameter')).toBeVisible();
  await expect(page.getByTestId('calculate')).toBeDisabled();
});

test('acceptance 8: a single mitre has no middle piece', async ({ page }) => {
  await openForm(page);
  await submitForm(page, bend(100, 50, 2, 90));
  await page.getByTestId('tab-middle').click();

  await expect(page.getByTestId('mitre-angle')).toHaveText('45.0°');
  await expect(page.getByText('No middle pieces')).toBeVisible();
  await expect(page.getByTestId('throat-warning')).toBeVisible();
});

test('acceptance 9: a job is calculated and saved offline', async ({ page, context }) => {
  await openJobList(page);
  await context.setOffline(true);
  await page.getByTestId('new-bend').click();
  await submitForm(page, EXAMPLE);
  await expect(getCell(page, 6)).toHaveText('107.2');

  await context.setOffline(false);
  await page.goto('/');
  await expect(page.getByTestId('job-row')).toHaveCount(1);
});

test('acceptance 10: Undo restores a deleted job', async ({ page }) => {
  await openJobList(page, createJobs('Duct'));
  await deleteBySwipe(page);
  await getButton(page, 'Undo').click();

  await expect(page.getByTestId('job-row')).toContainText('Duct');
});

test('acceptance 10: without Undo, a deleted job is gone after a relaunch', async ({ page }) => {
  await openJobList(page, createJobs('Duct'));
  await deleteBySwipe(page);
  await expect(getButton(page, 'Undo')).toBeHidden();
  await page.reload();

  await expect(page.getByText(EMPTY_MESSAGE)).toBeVisible();
});

test('acceptance 11: the share sheet receives the text table and a PNG', async ({ page }) => {
  await openResult(page);
  const shared = await captureShare(page);

  expect(shared.text).toContain('6\t180\t314.2\t107.2\tback');
  expect(shared.mimeType).toBe('image/png');
});

test('acceptance 12: a saved job has identical results after a relaunch', async ({ page }) => {
  await openForm(page);
  await submitForm(page, bend(219.1, 305, 5, 67.5));
  const expectedRows = await getTableRows(page).allTextContents();
  expect(expectedRows).toHaveLength(13);

  await page.goto('/');
  await page.getByTestId('swipeable-row').getByTestId('job-row').click();
  await expect(getTableRows(page)).toHaveText(expectedRows);
});
