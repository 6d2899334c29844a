import { bend, EXAMPLE, FLUE, WORKED_JOBS } from '../fixtures/bends';
import { serializeSettings, SETTINGS_KEY } from '../fixtures/jobs';
import {
  expect,
  getCell,
  openForm,
  openResult,
  seedStorage,
  submitForm,
  test,
} from '../support/browser';

const FLUE_96 = { ...FLUE, divisions: 96 };

for (const { name, input, ...expected } of WORKED_JOBS) {
  test(`the worked job "${name}" is displayed correctly`, async ({ page }) => {
    await seedStorage(page, { [SETTINGS_KEY]: serializeSettings({ decimals: 2 }) });
    await openForm(page);
    await submitForm(page, input);

    await expect(page.getByTestId('mitre-angle')).toHaveText(`${expected.mitre}°`);
    await expect(getCell(page, 0)).toHaveText(expected.throat);
    await expect(getCell(page, input.divisions / 2)).toHaveText(expected.back);
    await expect(page.getByTestId('marking-error')).toHaveText(`${expected.error} mm`);
    await page.getByTestId('tab-plate').click();
    await expect(page.getByTestId('total-area')).toHaveText(`${expected.area} m²`);
    await expect(page.getByTestId('nested-length')).toHaveText(`${expected.length} mm`);
    await expect(page.getByTestId('centre-to-face')).toHaveText(`${expected.centreToFace} mm`);
  });
}

test('the last line is at the full circumference, with no accumulated rounding', async ({
  page,
}) => {
  await openResult(page, { ...EXAMPLE, divisions: 96 });
  await expect(getCell(page, 96, 'along')).toHaveText('628.3');
});

test('selecting a row shows its value in the drawing', async ({ page }) => {
  await openResult(page);
  await page.getByTestId('line-8').click();

  await expect(page.getByTestId('line-8')).toBeChecked();
  await expect(page.getByTestId('pattern').getByText('93.8')).toBeVisible();
});

test('the selected row stays in view when the phone is rotated', async ({ page }) => {
  await openResult(page, FLUE_96);
  await page.getByTestId('line-40').click();
  await page.setViewportSize({ width: 740, height: 360 });

  await expect(page.getByTestId('mitre-angle')).toBeInViewport();
  await expect(page.getByTestId('line-40')).toBeInViewport();
});

test('each piece tab returns to its own selected row', async ({ page }) => {
  await openResult(page, FLUE_96);
  await page.getByTestId('line-40').click();
  await page.getByTestId('tab-middle').click();
  await page.getByTestId('line-2').click();
  await page.getByTestId('tab-end').click();

  await expect(page.getByTestId('line-40')).toBeChecked();
  await expect(page.getByTestId('line-40')).toBeInViewport();
});

test('a row has a sentence as its accessible name', async ({ page }) => {
  await openResult(page);
  await page.getByTestId('tab-middle').click();

  await expect(page.getByTestId('line-6')).toHaveAccessibleName(
    'Line 6, back, at 180 degrees and 314.2 millimetres along: each side 107.2 millimetres, full length 214.4 millimetres.',
  );
});

test('the tabs, drawing and column headers stay visible while rows scroll', async ({ page }) => {
  await openResult(page, FLUE_96);
  await page.getByTestId('line-90').scrollIntoViewIfNeeded();

  await expect(page.getByTestId('tab-end')).toBeInViewport({ ratio: 1 });
  await expect(page.getByTestId('pattern')).toBeInViewport({ ratio: 1 });
  await expect(page.getByText('Ordinate mm')).toBeInViewport({ ratio: 1 });
});

test('on a short screen only the tabs and column headers stay visible', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openResult(page, FLUE_96);
  await page.getByTestId('line-90').scrollIntoViewIfNeeded();

  await expect(page.getByTestId('tab-end')).toBeInViewport();
  await expect(page.getByText('Ordinate mm')).toBeInViewport();
  await expect(page.getByTestId('pattern')).not.toBeInViewport();
});

test('switching tabs scrolls to the start of the new tab', async ({ page }) => {
  await openResult(page, FLUE_96);
  await page.getByTestId('line-90').scrollIntoViewIfNeeded();
  await page.getByTestId('tab-plate').click();

  await expect(page.getByTestId('end-plate')).toBeInViewport();
});

test('in landscape the drawing is beside the table', async ({ page }) => {
  await page.setViewportSize({ width: 740, height: 360 });
  await openResult(page);
  const patternBox = await page.getByTestId('pattern').boundingBox();
  const rowBox = await page.getByTestId('line-0').boundingBox();

  expect(patternBox.x + patternBox.width).toBeLessThan(rowBox.x);
});

test('a two-piece bend has no middle plate', async ({ page }) => {
  await openResult(page, bend(100, 150, 2, 90));
  await page.getByTestId('tab-plate').click();

  await expect(page.getByTestId('end-plate')).toBeVisible();
  await expect(page.getByTestId('middle-plate')).toHaveCount(0);
});

test('a 180° bend has no centre-to-face figure', async ({ page }) => {
  await openResult(page, bend(100, 150, 5, 180));
  await page.getByTestId('tab-plate').click();

  await expect(page.getByTestId('throat-radius')).toHaveText('100.0 mm');
  await expect(page.getByTestId('centre-to-face')).toHaveCount(0);
});

test('an outer diameter is nested on a length of pipe', async ({ page }) => {
  await openResult(page, { ...EXAMPLE, diameterType: 'outer' });
  await page.getByTestId('tab-plate').click();

  await expect(page.getByText('From one length of pipe')).toBeVisible();
});
