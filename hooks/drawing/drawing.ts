/** A drawing is plain data in mm with the y axis pointing up, independent of any renderer. */

export type PointMm = readonly [xMm: number, yMm: number];

/** An SVG move, line or cubic Bézier command. */
export interface PathSegment {
  command: 'M' | 'L' | 'C';
  points: PointMm[];
}

export type PathRole =
  'plate' | 'selectedPlate' | 'mark' | 'centreline' | 'edge' | 'joint' | 'cut' | 'highlight';

export interface Path {
  role: PathRole;
  segments: PathSegment[];
}

export type LabelRole = 'note' | 'name' | 'figure' | 'highlight';
export type Side = 'above' | 'below' | 'left' | 'right' | 'center';

export interface Label {
  role: LabelRole;
  text: string;
  anchor: PointMm;
  side: Side;
  /** Among overlapping labels, only the one with the highest priority is rendered. */
  priority: number;
  /** Extra distance from `anchor`, in label rows. */
  rowOffset?: number;
  /** Rotated 90° counterclockwise. */
  isRotated?: boolean;
  /** Endpoints of a dimension line drawn through the label. */
  dimension?: readonly [PointMm, PointMm];
}

export interface BoundsMm {
  leftMm: number;
  bottomMm: number;
  widthMm: number;
  heightMm: number;
}

export interface Drawing {
  bounds: BoundsMm;
  paths: Path[];
  labels: Label[];
}

/** All exceed 96, the maximum priority of a line number. */
export const PRIORITY = { name: 100, dimension: 200, highlight: 300 } as const;

export function createPolyline(...points: PointMm[]): PathSegment[] {
  return points.map((point, index) => ({ command: index === 0 ? 'M' : 'L', points: [point] }));
}

/** Concatenates subpaths into one fillable contour by replacing interior moves with lines. */
export function joinSubpaths(...subpaths: PathSegment[][]): PathSegment[] {
  return subpaths.flat().map((segment, index) => {
    const isInteriorMove = index > 0 && segment.command === 'M';
    return isInteriorMove ? { ...segment, command: 'L' } : segment;
  });
}

export function getSegments({ paths }: Drawing, role: PathRole): PathSegment[] {
  return paths.flatMap((path) => (path.role === role ? path.segments : []));
}

/** The point at `radiusMm` from `center`, with `angleRad` clockwise from the negative x axis. */
export function getPolarPoint(center: PointMm, radiusMm: number, angleRad: number): PointMm {
  const [xMm, yMm] = center;
  return [xMm - radiusMm * Math.cos(angleRad), yMm + radiusMm * Math.sin(angleRad)];
}

export function getBounds(points: PointMm[]): BoundsMm {
  const xValues = points.map(([xMm]) => xMm);
  const yValues = points.map(([, yMm]) => yMm);
  const leftMm = Math.min(...xValues);
  const bottomMm = Math.min(...yValues);
  return {
    leftMm,
    bottomMm,
    widthMm: Math.max(...xValues) - leftMm,
    heightMm: Math.max(...yValues) - bottomMm,
  };
}
