import { AxeBuilder } from '@axe-core/playwright';

import { bend } from '../fixtures/bends';
import { createJobs, JOBS_KEY } from '../fixtures/jobs';
import {
  expect,
  fillForm,
  getButton,
  openForm,
  openJobList,
  openResult,
  seedStorage,
  test,
} from '../support/browser';
import { swipeJobRow } from '../support/touch';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const MIN_TARGET_PX = 44;

async function openPath(page, path) {
  await page.goto(path);
  await page.getByRole('heading').first().waitFor();
}

async function openResultControl(page, testId, input) {
  await openResult(page, input);
  await page.getByTestId(testId).click();
}

const SCREENS = {
  'empty list': (page) => openJobList(page),
  'swiped row': async (page) => {
    await openJobList(page, createJobs('Duct', 'Flue'));
    await swipeJobRow(page);
  },
  'job menu': async (page) => {
    await openJobList(page, createJobs('Duct'));
    await getButton(page, 'Actions for Duct').click();
    await page.getByRole('dialog').waitFor();
  },
  'storage error': async (page) => {
    await seedStorage(page, { [JOBS_KEY]: '{' });
    await openPath(page, '/');
  },
  'form with an error': async (page) => {
    await openForm(page);
    await fillForm(page, bend(200, 50, 4, 90));
    await page.getByText('Radius must be').waitFor();
  },
  'edit form': (page) => openResultControl(page, 'edit'),
  'end piece': (page) => openResultControl(page, 'line-0'),
  'middle piece': (page) => openResultControl(page, 'tab-middle'),
  'single mitre': (page) => openResultControl(page, 'tab-middle', bend(100, 50, 2, 90)),
  'plate size': (page) => openResultControl(page, 'tab-plate'),
  'copy toast': (page) => openResultControl(page, 'copy-table'),
  zoom: (page) => openResultControl(page, 'zoom'),
  settings: (page) => openPath(page, '/settings'),
  help: (page) => openPath(page, '/help'),
  'missing job': (page) => openPath(page, '/job/unknown'),
};

for (const [name, openScreen] of Object.entries(SCREENS)) {
  for (const colorScheme of ['light', 'dark']) {
    test(`${name}: no WCAG A or AA violation in ${colorScheme} mode`, async ({ page }) => {
      await page.emulateMedia({ colorScheme });
      await openScreen(page);
      const { violations } = await new AxeBuilder({ page }).withTags(WCAG_TAGS).analyze();

      expect(violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`)).toEqual([]);
    });
  }

  test(`${name}: every touch target is at least 44 px`, async ({ page }) => {
    await openScreen(page);
    const targets = page
      .locator('button, input:not([role=switch]), [role=radio], [role=tab], [role=link]')
      .filter({ visible: true });
    const sizesPx = await targets.evaluateAll((elements) =>
      elements.map(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight)),
    );

    expect(sizesPx).not.toHaveLength(0);
    expect(Math.min(...sizesPx)).toBeGreaterThanOrEqual(MIN_TARGET_PX);
  });
}
