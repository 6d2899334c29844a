import type { BendResult, Plate } from './calculate';

/** Where an odd piece's ordinates are measured from. The even pieces are what is left between. */
export interface NestDatum {
  piece: number;
  kind: 'start' | 'centreline' | 'far';
  fromStartMm: number;
  cutsBefore: number;
}

interface Nest {
  /** Its height is the nested length, L. */
  plate: Plate;
  /** The share of the separate rectangles' area that nesting saves. */
  saving: number;
  datums: NestDatum[];
}

function datumKind(piece: number, pieces: number): NestDatum['kind'] {
  if (piece === 1) return 'start';
  return piece === pieces ? 'far' : 'centreline';
}

/** With every second piece turned half a turn, neighbours share a cut and nothing is wasted. */
export function nestBend({ bend, joints, circumferenceMm, cut }: BendResult): Nest {
  const pitchMm = 2 * cut.meanMm;
  const pipeRadiusMm = bend.diameterMm / 2;
  const datums = Array.from({ length: Math.ceil(bend.pieces / 2) }, (_, index) => {
    const cutsBefore = 2 * index;
    const piece = cutsBefore + 1;
    const kind = datumKind(piece, bend.pieces);
    return { piece, kind, fromStartMm: cutsBefore * pitchMm, cutsBefore };
  });

  return {
    plate: { widthMm: circumferenceMm, heightMm: joints * pitchMm },
    saving: pipeRadiusMm / (bend.bendRadiusMm + pipeRadiusMm),
    datums,
  };
}
