import { FLUE } from '../fixtures/bends';
import { expect, getButton, openResult, test } from '../support/browser';
import { dragFingers } from '../support/touch';

async function getPlateBox(page) {
  return page.getByTestId('zoom-pattern').locator('path').first().boundingBox();
}

test.beforeEach(async ({ page }) => {
  await openResult(page, { ...FLUE, divisions: 96 });
  await page.getByTestId('zoom').click();
  await page.getByTestId('zoom-gestures').waitFor();
});

test('a pinch enlarges the pattern', async ({ page }) => {
  const { width } = await getPlateBox(page);
  await dragFingers(page, { fromX: 160, toX: 40, y: 300 }, { fromX: 200, toX: 320, y: 300 });

  await expect.poll(async () => (await getPlateBox(page)).width).toBeGreaterThan(1.2 * width);
});

test('a drag pans the zoomed pattern', async ({ page }) => {
  await getButton(page, 'Zoom in').click();
  const { x } = await getPlateBox(page);
  await dragFingers(page, { fromX: 250, toX: 120, y: 300 });

  await expect.poll(async () => (await getPlateBox(page)).x).toBeLessThan(x - 20);
});

test('a double tap resets the zoom', async ({ page }) => {
  await getButton(page, 'Zoom in').click();
  await expect(getButton(page, 'Zoom out')).toBeEnabled();
  await page.getByTestId('zoom-gestures').dblclick();

  await expect(getButton(page, 'Zoom out')).toBeDisabled();
});

test('zooming in with the buttons reveals the culled ordinates', async ({ page }) => {
  const lineBesideBack = page.getByTestId('zoom-pattern').getByText('954.3').first();
  await expect(lineBesideBack).toBeHidden();
  await getButton(page, 'Zoom in').click({ clickCount: 3 });

  await expect(lineBesideBack).toBeVisible();
});

test('the SVG stays screen-sized at maximum zoom', async ({ page }) => {
  await getButton(page, 'Zoom in').click({ clickCount: 4 });
  await expect(getButton(page, 'Zoom in')).toBeDisabled();
  const svg = page.getByTestId('zoom-pattern').locator('svg');

  await expect.poll(async () => (await svg.boundingBox()).width).toBeLessThanOrEqual(360);
});
