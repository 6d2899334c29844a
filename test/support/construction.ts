/**
 * A bend built in space, from vectors, with none of the app's formulas. Each piece's axis is a
 * tangent to the bend's centreline circle, and each joint is the plane that bisects two axes.
 */

export const add = (a, b) => a.map((value, axis) => value + b[axis]);
export const scale = (a, factor) => a.map((value) => value * factor);
export const subtract = (a, b) => add(a, scale(b, -1));
export const dot = (a, b) => a.reduce((sum, value, axis) => sum + value * b[axis], 0);
export const cross = ([ax, ay, az], [bx, by, bz]) => [
  ay * bz - az * by,
  az * bx - ax * bz,
  ax * by - ay * bx,
];
export const length = (a) => Math.hypot(...a);

const BEND_CENTRE = [0, 0, 0];
const SIDEWAYS = [0, 0, 1];

/** How far a ray runs before it meets a plane. */
const reach = (from, direction, planePoint, normal) =>
  dot(subtract(planePoint, from), normal) / dot(direction, normal);

export function construct({ diameterMm, bendRadiusMm, pieces, turnAngleDeg }) {
  const axes = Array.from({ length: pieces }, (_, index) => {
    const round = ((turnAngleDeg * Math.PI) / 180) * (index / (pieces - 1));
    const outward = [Math.cos(round), Math.sin(round), 0];
    return { outward, datum: scale(outward, bendRadiusMm), along: cross(SIDEWAYS, outward) };
  });

  /** Along a piece's wall, from its datum to its joint with a neighbour; negative is backwards. */
  function toJoint(piece, neighbour, fromThroatRad) {
    if (!axes[neighbour]) return 0;
    const { outward, datum, along } = axes[piece];
    const across = add(
      scale(outward, -Math.cos(fromThroatRad)),
      scale(SIDEWAYS, Math.sin(fromThroatRad)),
    );
    const onWall = add(datum, scale(across, diameterMm / 2));
    // Both halves are square to the joint. One vanishes near 180° and the other near 0°.
    const normal = add(
      add(along, axes[neighbour].along),
      scale(subtract(axes[neighbour].outward, outward), neighbour - piece),
    );
    return reach(onWall, along, BEND_CENTRE, normal);
  }

  const [first, last] = [axes[0], axes.at(-1)];
  return {
    /** A piece's length from end to end, counting pieces from 0. */
    wallLength: (piece, fromThroatRad) =>
      toJoint(piece, piece + 1, fromThroatRad) - toJoint(piece, piece - 1, fromThroatRad),
    centreToFace: reach(first.datum, first.along, last.datum, last.outward),
  };
}
