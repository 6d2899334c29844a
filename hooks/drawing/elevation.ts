import { type BendResult, type Piece, toRadians } from '../bend/calculate';

import {
  createPolyline,
  type Drawing,
  getBounds,
  getPolarPoint,
  type Path,
  type PointMm,
} from './drawing';

export const BEND_CENTER: PointMm = [0, 0];

/** An end face or a joint, in side view. */
export type Section = Record<'throat' | 'axis' | 'back', PointMm>;

/** Ordered from the first end face to the last, clockwise about `BEND_CENTER`. */
export function getSections({ bend, joints, mitreAngleDeg }: BendResult): Section[] {
  const mitreRad = toRadians(mitreAngleDeg);
  const pipeRadiusMm = bend.diameterMm / 2;

  function createSection(angleRad: number, radialScale: number): Section {
    const getPoint = (offsetMm: number): PointMm => {
      const radiusMm = (bend.bendRadiusMm + offsetMm) * radialScale;
      return getPolarPoint(BEND_CENTER, radiusMm, angleRad);
    };
    return { throat: getPoint(-pipeRadiusMm), axis: getPoint(0), back: getPoint(pipeRadiusMm) };
  }

  // A joint is oblique to the pipe axis, so its radii are those of an end face divided by cos α.
  const jointSections = Array.from({ length: joints }, (_, index) =>
    createSection((2 * index + 1) * mitreRad, 1 / Math.cos(mitreRad)),
  );
  return [createSection(0, 1), ...jointSections, createSection(toRadians(bend.turnAngleDeg), 1)];
}

/** Side view of the assembled bend, with every piece of type `selectedPiece` highlighted. */
export function drawElevation(result: BendResult, selectedPiece?: Piece): Drawing {
  const sections = getSections(result);
  const throats = sections.map(({ throat }) => throat);
  const backs = sections.map(({ back }) => back).reverse();

  const pieces = sections.slice(1).map((to, index): Path => {
    const from = sections[index]!;
    const piece = index === 0 || index === result.joints ? 'end' : 'middle';
    return {
      role: piece === selectedPiece ? 'selectedPlate' : 'plate',
      segments: createPolyline(from.throat, to.throat, to.back, from.back),
    };
  });
  const joints = sections.slice(1, -1).flatMap(({ throat, back }) => createPolyline(throat, back));

  return {
    bounds: getBounds([...throats, ...backs]),
    paths: [
      ...pieces,
      { role: 'centreline', segments: createPolyline(...sections.map(({ axis }) => axis)) },
      { role: 'edge', segments: createPolyline(...throats, ...backs, throats[0]!) },
      { role: 'joint', segments: joints },
    ],
    labels: [],
  };
}
