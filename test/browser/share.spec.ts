import { bend, EXAMPLE } from '../fixtures/bends';
import { createJobs } from '../fixtures/jobs';
import {
  expect,
  getButton,
  openJobList,
  openResult,
  readClipboard,
  test,
} from '../support/browser';
import { captureShare } from '../support/web-share';

/** 4096 physical pixels, the iOS capture limit, at 3× density. */
const MAX_IMAGE_SIZE_PX = 1365;

test('Copy table copies the open tab', async ({ page }) => {
  await openResult(page);
  await page.getByTestId('tab-middle').click();
  await page.getByTestId('copy-table').click();

  await expect(page.getByText('Table copied')).toBeVisible();
  expect(await readClipboard(page)).toContain('6\t180\t314.2\t107.2\t214.4\tback');
});

test('the decimals setting applies to the copied table', async ({ page }) => {
  await openJobList(page, createJobs('Duct'));
  await getButton(page, 'Settings').click();
  await page.getByTestId('decimals-2').click();
  await getButton(page, 'Back').click();
  await page.getByTestId('job-row').click();
  await page.getByTestId('copy-table').click();

  await expect.poll(() => readClipboard(page)).toContain('6\t180\t314.16\t107.18\tback');
});

test('the table is copied if sharing is unavailable', async ({ page }) => {
  await openResult(page);
  await page.evaluate(() => {
    navigator.share = undefined;
  });
  await page.getByTestId('share').click();

  await expect(page.getByText('Sharing not available – table copied')).toBeVisible();
  expect(await readClipboard(page)).toContain('Mitre angle\t15.0°');
});

test('cancelling the share sheet shows no message', async ({ page }) => {
  await openResult(page);
  await page.evaluate(() => {
    navigator.share = async () => {
      setTimeout(() => (window.isShareSettled = true), 300);
      throw new DOMException('Share canceled', 'AbortError');
    };
  });
  await page.getByTestId('share').click();
  await page.waitForFunction(() => window.isShareSettled);

  expect(await page.getByRole('status').count()).toBe(0);
});

test('the PNG is dark on white in dark mode', async ({ page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await openResult(page);
  const { cornerPixel, darkPixelRatio } = await captureShare(page);

  expect(cornerPixel).toEqual([255, 255, 255, 255]);
  expect(darkPixelRatio).toBeGreaterThan(0.01);
  expect(darkPixelRatio).toBeLessThan(0.1);
});

test('a job name cannot put a path in the file name', async ({ page }) => {
  await openResult(page, EXAMPLE, { name: '../a/b' });
  expect((await captureShare(page)).fileName).toBe('a-b-end.png');
});

for (const [tab, input] of [
  ['end', bend(10000, 5000, 2, 120, 12)],
  ['end', bend(10000, 5000, 2, 120, 48)],
  ['end', bend(10000, 5000, 2, 120, 96)],
  ['plate', bend(10000, 5000, 30, 179, 12)],
]) {
  test(`the tallest "${tab}" PNG at ${input.divisions} divisions is within the iOS limit`, async ({
    page,
  }) => {
    await openResult(page, input, { name: 'W'.repeat(60), decimals: 2 });
    await page.getByTestId(`tab-${tab}`).click();
    const { width, height } = await captureShare(page);

    expect(Math.max(width, height)).toBeLessThanOrEqual(MAX_IMAGE_SIZE_PX);
  });
}
