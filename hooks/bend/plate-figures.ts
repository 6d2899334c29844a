import { DIAMETER_TYPES, TAB_TITLES } from '@/constants/wording';

import { areaM2, type BendResult, type Piece, type Plate } from './calculate';
import { bendChecks } from './checks';
import { type Decimals, formatArea, formatCount, formatFixed } from './format';
import { nestBend } from './nesting';

/** A named value, ready to show. */
export interface Figure {
  id: string;
  label: string;
  /** One value, or a width and a height. */
  values: string[];
  unit: 'mm' | 'm²';
  note?: string;
}

export interface FigureGroup {
  title: string;
  figures: Figure[];
}

/** The Plate size tab's figures. The screen, the text and the picture all read them. */
export type PlateFigures = Record<'sizes' | 'nest' | 'checks', FigureGroup>;

type Reading = Pick<Figure, 'values' | 'unit'>;

function lengths(decimals: Decimals, ...lengthsMm: number[]): Reading {
  return { values: lengthsMm.map((lengthMm) => formatFixed(lengthMm, decimals)), unit: 'mm' };
}

function area(squareMetres: number): Reading {
  return { values: [formatArea(squareMetres)], unit: 'm²' };
}

function sizeFigures(result: BendResult, decimals: Decimals): Figure[] {
  const size = (piece: Piece, count: number, plate: Plate): Figure => ({
    id: `${piece}-plate`,
    label: `${TAB_TITLES[piece]} × ${count}`,
    ...lengths(decimals, plate.widthMm, plate.heightMm),
  });
  return [
    size('end', 2, result.endPlate),
    ...(result.middleCount > 0 ? [size('middle', result.middleCount, result.middlePlate)] : []),
    { id: 'total-area', label: 'Total plate area', ...area(result.totalAreaM2) },
  ];
}

function nestFigures(result: BendResult, decimals: Decimals): Figure[] {
  const { plate, saving } = nestBend(result);
  const { stock } = DIAMETER_TYPES[result.bend.diameterType];
  const percent = saving < 0.01 ? 'Under 1' : formatFixed(100 * saving, 0);
  return [
    {
      id: 'nested-width',
      label: stock === 'plate' ? 'Width' : 'Circumference',
      ...lengths(decimals, plate.widthMm),
    },
    { id: 'nested-length', label: 'Length', ...lengths(decimals, plate.heightMm) },
    {
      id: 'nested-area',
      label: 'Area',
      ...area(areaM2(plate)),
      note: `${percent}% less ${stock}, with ${formatCount(result.joints, 'shared cut')}.`,
    },
  ];
}

function checkFigures({ bend }: BendResult, decimals: Decimals): Figure[] {
  const { centreToFaceMm, throatRadiusMm, backRadiusMm } = bendChecks(bend);
  const note = DIAMETER_TYPES[bend.diameterType].radiusNote;
  const radii = [
    { id: 'throat-radius', label: 'Throat radius', ...lengths(decimals, throatRadiusMm), note },
    { id: 'back-radius', label: 'Back radius', ...lengths(decimals, backRadiusMm), note },
  ];
  if (centreToFaceMm === undefined) return radii;

  const centreToFace = {
    id: 'centre-to-face',
    label: 'Centre to face',
    ...lengths(decimals, centreToFaceMm),
    note: 'From where the two end axes cross, to each end face.',
  };
  return [centreToFace, ...radii];
}

export function plateFigures(result: BendResult, decimals: Decimals): PlateFigures {
  const { nestTitle } = DIAMETER_TYPES[result.bend.diameterType];
  return {
    sizes: { title: 'Cut separately, width × height', figures: sizeFigures(result, decimals) },
    nest: { title: nestTitle, figures: nestFigures(result, decimals) },
    checks: { title: 'Check the finished bend', figures: checkFigures(result, decimals) },
  };
}
