/** Renders the PNG files in assets/ from the geometry of `LOGO_BEND`. */
import { chromium } from '@playwright/test';

import { COLORS } from '@/constants/theme';
import { calculateBend } from '@/hooks/bend/calculate';
import { getSegments, type PathRole } from '@/hooks/drawing/drawing';
import { drawElevation } from '@/hooks/drawing/elevation';
import { LOGO_BEND } from '@/hooks/drawing/logo';
import { createProjection, formatSvgPath } from '@/hooks/drawing/projection';

import { getLaunchOptions } from './chromium';

interface IconSpec {
  fileName: string;
  sizePx: number;
  logoPercent: number;
  background: string;
}

const ICONS: IconSpec[] = [
  { fileName: 'icon.png', sizePx: 1024, logoPercent: 62, background: COLORS.light.accent },
  // Android may mask everything outside a circle of 61% of the width.
  { fileName: 'adaptive-icon.png', sizePx: 1024, logoPercent: 42, background: 'none' },
  { fileName: 'favicon.png', sizePx: 48, logoPercent: 76, background: COLORS.light.accent },
];

function createSvg({ logoPercent, background }: IconSpec): string {
  const drawing = drawElevation(calculateBend(LOGO_BEND), 'end');
  const margin = (100 - logoPercent) / 2;
  const frame = { leftPx: margin, topPx: margin, widthPx: logoPercent, heightPx: logoPercent };

  function formatLayer(role: PathRole): string {
    return formatSvgPath(getSegments(drawing, role), createProjection(drawing.bounds, frame));
  }

  // The joints are transparent gaps, so they are also visible in Android's monochrome icon.
  return `<svg viewBox="0 0 100 100" style="position: fixed; inset: 0">
    <rect width="100" height="100" fill="${background}" />
    <mask id="joints">
      <rect width="100" height="100" fill="white" />
      <path d="${formatLayer('joint')}" stroke="black" stroke-width="${logoPercent / 24}" stroke-linecap="square" />
    </mask>
    <g mask="url(#joints)">
      <path d="${formatLayer('plate')}" fill="${COLORS.light.surface}" />
      <path d="${formatLayer('selectedPlate')}" fill="${COLORS.dark.cut}" />
    </g>
  </svg>`;
}

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch(getLaunchOptions());
  for (const icon of ICONS) {
    const page = await browser.newPage({ viewport: { width: icon.sizePx, height: icon.sizePx } });
    await page.setContent(createSvg(icon));
    await page.screenshot({ path: `assets/${icon.fileName}`, omitBackground: true });
  }
  await browser.close();
}

generateIcons();
