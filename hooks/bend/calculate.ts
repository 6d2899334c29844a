import type { Bend } from './schema';

export type Piece = 'end' | 'middle';

export interface Plate {
  widthMm: number;
  heightMm: number;
}

/** Everything is at full precision. The formulas are derived in docs/geometry.md. */
export interface BendResult {
  bend: Bend;
  mitreAngleDeg: number;
  segmentAngleDeg: number;
  joints: number;
  middleCount: number;
  circumferenceMm: number;
  lineSpacingMm: number;
  cut: Cut;
  /** From the square edge to the cut, for lines 0 (the throat) to N. */
  endOrdinates: number[];
  /** From cut to cut: half lies each side of the centreline. */
  middleOrdinates: number[];
  endPlate: Plate;
  middlePlate: Plate;
  totalAreaM2: number;
}

/** A mitre cut, unrolled: at φ round from the throat it is `meanMm − swingMm·cos φ` from its datum. */
export interface Cut {
  meanMm: number;
  swingMm: number;
}

export function toRadians(angleDeg: number): number {
  return (angleDeg * Math.PI) / 180;
}

export function ordinateAt(cut: Cut, fromThroatRad: number): number {
  return cut.meanMm - cut.swingMm * Math.cos(fromThroatRad);
}

export function areaM2({ widthMm, heightMm }: Plate): number {
  return (widthMm * heightMm) / 1e6;
}

export function calculateBend(bend: Bend): BendResult {
  const { diameterMm, bendRadiusMm, pieces, turnAngleDeg, divisions } = bend;
  const joints = pieces - 1;
  const middleCount = pieces - 2;
  const segmentAngleDeg = turnAngleDeg / joints;
  const mitreAngleDeg = segmentAngleDeg / 2;
  const circumferenceMm = Math.PI * diameterMm;

  const slope = Math.tan(toRadians(mitreAngleDeg));
  const cut = { meanMm: bendRadiusMm * slope, swingMm: (diameterMm / 2) * slope };
  const endOrdinates = Array.from({ length: divisions + 1 }, (_, line) => {
    // Counting from the nearer throat makes mirror lines equal to the last bit.
    const linesFromThroat = Math.min(line, divisions - line);
    return ordinateAt(cut, (2 * Math.PI * linesFromThroat) / divisions);
  });

  const endPlate = { widthMm: circumferenceMm, heightMm: ordinateAt(cut, Math.PI) };
  const middlePlate = { widthMm: circumferenceMm, heightMm: 2 * endPlate.heightMm };

  return {
    bend,
    mitreAngleDeg,
    segmentAngleDeg,
    joints,
    middleCount,
    circumferenceMm,
    lineSpacingMm: circumferenceMm / divisions,
    cut,
    endOrdinates,
    middleOrdinates: endOrdinates.map((ordinateMm) => 2 * ordinateMm),
    endPlate,
    middlePlate,
    totalAreaM2: 2 * areaM2(endPlate) + middleCount * areaM2(middlePlate),
  };
}
