import { readdirSync, readFileSync } from 'node:fs';

import { expect, test } from '@playwright/test';

function listBundledSources(platform) {
  const directory = `dist/_expo/static/js/${platform}`;
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(readFileSync(`${directory}/${fileName}`, 'utf8')).sources);
}

for (const [platform, expectedShareSheet] of [
  ['android', 'share-sheet.ts'],
  ['ios', 'share-sheet.ios.ts'],
  ['web', 'share-sheet.web.ts'],
]) {
  test(`the ${platform} bundle contains nothing from dev/ or test/`, () => {
    const sources = listBundledSources(platform);
    expect(sources).toContain('/hooks/bend/calculate.ts');
    expect(sources.filter((path) => /^\/(dev|test)\//.test(path))).toEqual([]);
  });

  test(`the ${platform} bundle contains its own share sheet`, () => {
    const shareSheets = listBundledSources(platform).filter((path) =>
      path.includes('/share-sheet.'),
    );
    expect(shareSheets).toEqual([`/hooks/services/${expectedShareSheet}`]);
  });
}
