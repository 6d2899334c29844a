import type { BendResult, Piece } from './calculate';
import { type Decimals, formatExact, formatFixed } from './format';

export interface MarkingRow {
  line: number;
  name?: 'throat' | 'back';
  angle: string;
  /** From line 0, because stepping off a rounded spacing drifts. */
  along: string;
  /** One figure for each of the table's ordinate columns. */
  ordinates: string[];
}

export interface OrdinateColumn {
  id: 'each-side' | 'ordinate';
  title: string;
}

/** A piece's figures, ready to show, in mm. The screen, the text and the picture all read it. */
export interface MarkingTable {
  columns: OrdinateColumn[];
  rows: MarkingRow[];
}

const COLUMNS: Record<Piece, OrdinateColumn[]> = {
  end: [{ id: 'ordinate', title: 'Ordinate' }],
  // Both are shown and named: the full length marked each side of the centreline scraps the plate.
  middle: [
    { id: 'each-side', title: 'Each side' },
    { id: 'ordinate', title: 'Full length' },
  ],
};

function lineName(line: number, divisions: number): MarkingRow['name'] {
  if (line % divisions === 0) return 'throat';
  return line === divisions / 2 ? 'back' : undefined;
}

export function markingTable(result: BendResult, piece: Piece, decimals: Decimals): MarkingTable {
  const { bend, lineSpacingMm, endOrdinates, middleOrdinates } = result;
  const columnsMm = piece === 'end' ? [endOrdinates] : [endOrdinates, middleOrdinates];
  const rows = endOrdinates.map((_, line) => ({
    line,
    name: lineName(line, bend.divisions),
    angle: formatExact((360 * line) / bend.divisions),
    along: formatFixed(line * lineSpacingMm, decimals),
    ordinates: columnsMm.map((ordinatesMm) => formatFixed(ordinatesMm[line]!, decimals)),
  }));
  return { columns: COLUMNS[piece], rows };
}

export function formatLineLabel({ line, name }: MarkingRow): string {
  return name ? `Line ${line}, ${name}` : `Line ${line}`;
}

/** A row as a screen reader says it. */
export function rowSentence(row: MarkingRow, columns: OrdinateColumn[]): string {
  const ordinates = columns.map(
    ({ title }, index) => `${title.toLowerCase()} ${row.ordinates[index]} millimetres`,
  );
  return `${formatLineLabel(row)}, at ${row.angle} degrees and ${row.along} millimetres along: ${ordinates.join(', ')}.`;
}
