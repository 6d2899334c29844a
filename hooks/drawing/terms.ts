import { calculateBend, toRadians } from '../bend/calculate';
import type { Bend } from '../bend/schema';

import {
  createPolyline,
  type Drawing,
  getPolarPoint,
  type Label,
  type Path,
  type PointMm,
  PRIORITY,
  type Side,
} from './drawing';
import { BEND_CENTER, drawElevation, getSections, type Section } from './elevation';

const ARC_SEGMENT_COUNT = 12;

const ILLUSTRATED_BEND: Bend = {
  diameterMm: 200,
  diameterType: 'mean',
  bendRadiusMm: 330,
  pieces: 3,
  turnAngleDeg: 90,
  divisions: 12,
};

function getMidpoint([fromX, fromY]: PointMm, [toX, toY]: PointMm): PointMm {
  return [(fromX + toX) / 2, (fromY + toY) / 2];
}

/** An arc that marks an angle at `vertex`, clockwise from the negative x axis. */
function createAngleArc(vertex: PointMm, radiusMm: number, angleDeg: number): Path {
  const points = Array.from({ length: ARC_SEGMENT_COUNT + 1 }, (_, index): PointMm => {
    const angleRad = toRadians((angleDeg * index) / ARC_SEGMENT_COUNT);
    return getPolarPoint(vertex, radiusMm, angleRad);
  });
  return { role: 'highlight', segments: createPolyline(...points) };
}

function createLabel(text: string, anchor: PointMm, side: Side = 'center'): Label {
  return { role: side === 'center' ? 'name' : 'note', text, anchor, side, priority: PRIORITY.name };
}

/** A three-piece bend labelled with the terms that the app uses, for the help page. */
export function drawTerms(): Drawing {
  const result = calculateBend(ILLUSTRATED_BEND);
  const { bounds, paths } = drawElevation(result, 'end');
  const sections = getSections(result) as [Section, Section, Section, Section];
  const [startFace, firstJoint, secondJoint, endFace] = sections;
  const squareCutEnd: PointMm = [firstJoint.back[0], firstJoint.throat[1]];

  return {
    bounds,
    paths: [
      ...paths,
      { role: 'mark', segments: createPolyline(startFace.throat, BEND_CENTER, endFace.throat) },
      { role: 'mark', segments: createPolyline(firstJoint.throat, squareCutEnd) },
      createAngleArc(firstJoint.throat, 130, result.mitreAngleDeg),
      createAngleArc(BEND_CENTER, 100, ILLUSTRATED_BEND.turnAngleDeg),
    ],
    labels: [
      createLabel('End piece', getMidpoint(startFace.throat, squareCutEnd)),
      createLabel('α', [firstJoint.throat[0] - 160, firstJoint.throat[1] + 30]),
      createLabel('Middle piece', getMidpoint(firstJoint.axis, secondJoint.axis)),
      createLabel('End piece', getMidpoint(secondJoint.axis, endFace.axis)),
      createLabel('Throat', getMidpoint(firstJoint.throat, secondJoint.throat)),
      createLabel('Back', getMidpoint(firstJoint.back, secondJoint.back)),
      createLabel('θ', [-95, 95]),
      {
        ...createLabel('Diameter D', startFace.axis, 'below'),
        dimension: [startFace.back, startFace.throat],
      },
      {
        ...createLabel('Bend radius R', getMidpoint(startFace.axis, BEND_CENTER), 'below'),
        rowOffset: 1,
        dimension: [startFace.axis, BEND_CENTER],
      },
    ],
  };
}
