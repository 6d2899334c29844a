import { bend, EXAMPLE, FLUE } from '../fixtures/bends';
import {
  expect,
  fillForm,
  getButton,
  openForm,
  openResult,
  submitForm,
  test,
} from '../support/browser';

test.describe('a new bend', () => {
  test.beforeEach(({ page }) => openForm(page));

  test('opens without errors', async ({ page }) => {
    await expect(page.getByText('To the centreline of the pipe.')).toBeVisible();
    await expect(page.getByText(/^Type /)).toHaveCount(0);
  });

  test('shows an error for a field that is left blank', async ({ page }) => {
    await page.getByTestId('diameter').click();
    await page.getByTestId('radius').click();
    await expect(page.getByText(/^Type the diameter in mm/)).toBeVisible();
  });

  test('keeps rejected text in the field', async ({ page }) => {
    await page.getByTestId('diameter').fill('1,200');
    await expect(page.getByText('read as 1.2 mm, so type 1200')).toBeVisible();
    await expect(page.getByTestId('diameter')).toHaveValue('1,200');
  });

  test('revalidates the radius when the diameter changes', async ({ page }) => {
    await fillForm(page, EXAMPLE);
    await page.getByTestId('diameter').fill('800');
    await expect(page.getByText('Radius must be at least half the diameter')).toBeVisible();
  });

  test('revalidates the piece count when the angle changes', async ({ page }) => {
    await fillForm(page, bend(200, 300, 2, 90));
    await page.getByTestId('angle').fill('180');
    await expect(page.getByText('A 180° turn needs at least 3 pieces')).toBeVisible();
  });

  test('rejects a name over 60 characters', async ({ page }) => {
    await fillForm(page, EXAMPLE);
    await page.getByTestId('name').fill('x'.repeat(61));
    await expect(page.getByText('Shorten the name to 60 characters')).toBeVisible();
    await expect(page.getByTestId('calculate')).toBeDisabled();
  });

  test('moves through the four numbers with the Next key', async ({ page }) => {
    await page.getByTestId('diameter').click();
    for (const testId of ['radius', 'pieces', 'angle']) {
      await page.keyboard.press('Enter');
      await expect(page.getByTestId(testId)).toBeFocused();
    }
  });

  test('previews the mitre angle once the numbers are valid', async ({ page }) => {
    await fillForm(page, FLUE);
    await expect(page.getByTestId('live-mitre-angle')).toHaveText('11.25°');
  });

  test('describes the piece count as it is typed', async ({ page }) => {
    await page.getByTestId('pieces').fill('7');
    await expect(page.getByText('7 pieces = 2 ends + 5 middles, 6 cuts')).toBeVisible();
  });

  test('shows no example piece count beside an invalid one', async ({ page }) => {
    await fillForm(page, bend(200, 300, 2, 180));
    await expect(page.getByText('Count both ends and all the middles.')).toBeVisible();
  });

  test('recommends a division count when the marking error exceeds 1 mm', async ({ page }) => {
    await fillForm(page, FLUE);
    await expect(page.getByText(/within 7.9 mm .* Use 36 divisions/)).toBeVisible();
  });

  test('keeps the focused field and Calculate visible in a keyboard-sized viewport', async ({
    page,
  }) => {
    await page.getByTestId('angle').click();
    await page.setViewportSize({ width: 360, height: 320 });
    await expect(page.getByTestId('angle')).toBeInViewport({ ratio: 1 });
    await expect(page.getByTestId('calculate')).toBeInViewport({ ratio: 1 });
  });

  test('goes back without a prompt if nothing was typed', async ({ page }) => {
    await getButton(page, 'Back').click();
    await expect(page.getByTestId('new-bend')).toBeVisible();
  });

  test('keeps the input when the discard prompt is cancelled', async ({ page }) => {
    await page.getByTestId('diameter').fill('200');
    await getButton(page, 'Back').click();
    await expect(page.getByText('Discard changes?')).toBeVisible();
    await getButton(page, 'Keep editing').click();
    await expect(page.getByTestId('diameter')).toHaveValue('200');
  });

  test('saves nothing when the discard prompt is confirmed', async ({ page }) => {
    await fillForm(page, EXAMPLE);
    await getButton(page, 'Back').click();
    await getButton(page, 'Discard').click();
    await expect(page.getByText('No bends yet')).toBeVisible();
  });

  test('is named after the date and time by default', async ({ page }) => {
    await submitForm(page, EXAMPLE);
    await expect(page.getByRole('heading')).toHaveText(/^Bend \d+ \w{3} \d{4} \d\d:\d\d$/);
  });

  test('goes back from its result to the list', async ({ page }) => {
    await submitForm(page, EXAMPLE);
    await getButton(page, 'Back').click();
    await expect(page.getByTestId('job-row')).toBeVisible();
  });

  test('is saved once when Calculate is double-tapped', async ({ page }) => {
    await fillForm(page, EXAMPLE);
    await page.getByTestId('calculate').dblclick();
    await page.getByTestId('mitre-angle').waitFor();
    await page.goto('/');
    await expect(page.getByTestId('job-row')).toHaveCount(1);
  });

  test('defaults to the division count last used', async ({ page }) => {
    await submitForm(page, { ...EXAMPLE, divisions: 48 });
    await openForm(page);
    await expect(page.getByTestId('divisions-48')).toBeChecked();
  });
});

test.describe('an edited bend', () => {
  test.beforeEach(async ({ page }) => {
    await openResult(page, bend(114.3, 152.4, 5, 22.5));
    await page.getByTestId('edit').click();
  });

  test('is prefilled', async ({ page }) => {
    await expect(page.getByTestId('diameter')).toHaveValue('114.3');
    await expect(page.getByTestId('radius')).toHaveValue('152.4');
    await expect(page.getByTestId('pieces')).toHaveValue('5');
    await expect(page.getByTestId('angle')).toHaveValue('22.5');
    await expect(page.getByTestId('name')).toHaveValue('Duct');
  });

  test('replaces the original job', async ({ page }) => {
    await submitForm(page, EXAMPLE);
    await getButton(page, 'Back').click();
    await expect(page.getByTestId('job-row')).toHaveText([/Duct.*Ø200 × R300/]);
  });
});
