import {
  ALLOWANCE_NOTE,
  DIAMETER_TYPES,
  MEASURING_NOTES,
  MITRE_DATUM,
  NO_MIDDLE_PIECES,
  TAB_TITLES,
} from '@/constants/wording';

import type { Piece } from './calculate';
import { describeMarking, describePieces } from './describe';
import { formatAngle, formatExact } from './format';
import { tidyName } from './job-name';
import { markingTable } from './marking-table';
import { DATUM_HEADS, datumRows, nestSteps } from './nest-marking';
import { type FigureGroup, plateFigures } from './plate-figures';
import { pieceOn, type Report, tabHeading } from './report';
import { bendWarnings } from './warnings';

type Row = readonly (string | number | undefined)[];
type Section = Row[];

function jobSection({ name, result }: Report): Section {
  const { bend } = result;
  return [
    // The name shares a cell with its label, so a spreadsheet never takes it for a formula or date.
    [`Job: ${tidyName(name)}`],
    [DIAMETER_TYPES[bend.diameterType].label, formatExact(bend.diameterMm), 'mm'],
    ['Bend radius', formatExact(bend.bendRadiusMm), 'mm'],
    ['Total pieces', bend.pieces, describePieces(bend.pieces)],
    ['Angle of turn', `${formatExact(bend.turnAngleDeg)}°`],
    ['Divisions', bend.divisions],
    ['Mitre angle', formatAngle(result.mitreAngleDeg), MITRE_DATUM],
    ['Segment angle', formatAngle(result.segmentAngleDeg)],
    ...bendWarnings(result).map(({ text }) => [text]),
  ];
}

function pieceSection(report: Report, piece: Piece): Section {
  const { columns, rows } = markingTable(report.result, piece, report.decimals);
  return [
    [tabHeading(report)],
    [MEASURING_NOTES[piece]],
    [describeMarking(report.result, report.decimals)],
    ['Line', 'Angle °', 'Along mm', ...columns.map(({ title }) => `${title} mm`)],
    ...rows.map((row) => [row.line, row.angle, row.along, ...row.ordinates, row.name]),
  ];
}

function figureSection({ title, figures }: FigureGroup): Section {
  return [
    [title],
    ...figures.map(({ label, values, unit, note }) => [label, ...values, unit, note]),
  ];
}

function plateSections({ result, decimals }: Report): Section[] {
  const { sizes, nest, checks } = plateFigures(result, decimals);
  return [
    [[TAB_TITLES.plate], ...figureSection(sizes)],
    figureSection(nest),
    [DATUM_HEADS, ...datumRows(result, decimals), ...nestSteps(result).map((step) => [step])],
    figureSection(checks),
  ];
}

function tabSections(report: Report): Section[] {
  if (report.tab === 'plate') return plateSections(report);
  const piece = pieceOn(report.tab, report.result);
  return [piece ? pieceSection(report, piece) : [[NO_MIDDLE_PIECES]]];
}

/** Tab-separated, so that it reads in a message and pastes into a spreadsheet as cells. */
export function textTable(report: Report): string {
  const toLine = (row: Row): string => row.filter((cell) => cell !== undefined).join('\t');
  return [jobSection(report), ...tabSections(report), [[ALLOWANCE_NOTE]]]
    .map((section) => section.map(toLine).join('\n'))
    .join('\n\n');
}
