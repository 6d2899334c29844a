import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SPACE } from '@/constants/theme';
import type { Piece } from '@/hooks/bend/calculate';
import { type MarkingRow, markingTable } from '@/hooks/bend/marking-table';
import type { Report } from '@/hooks/bend/report';
import type { Divisions } from '@/hooks/bend/schema';
import { getGridLayout } from '@/hooks/result/table-layout';
import { createThemedStyles, TextScaleContext } from '@/hooks/theme/use-theme';

import { PatternCard } from '../result/pattern-card';
import { ColumnTitles } from '../table/column-titles';
import { GridCells } from '../table/grid-cells';
import { MarkingNotes } from '../table/marking-notes';
import { CARD_PADDING_PX, getCardContentWidthPx } from '../ui/card';

import { IMAGE_COLUMN_PX, ImageColumn, ImageRow } from './image-columns';
import { ImageSummary } from './image-summary';

const PATTERN_HEIGHT = { minPx: 130, maxPx: 160 };
const TABLE_WIDTH_PX = IMAGE_COLUMN_PX - 2 * SPACE.md;
/** These two values keep every table within the maximum capture height. */
const COLUMN_COUNTS: Record<Divisions, number> = { 12: 1, 24: 2, 36: 2, 48: 2, 96: 3 };
const TABLE_TEXT_SCALE = 0.8;

function splitIntoColumns(rows: MarkingRow[], columnCount: number): MarkingRow[][] {
  const rowCount = Math.ceil(rows.length / columnCount);
  return Array.from({ length: columnCount }, (_, index) =>
    rows.slice(index * rowCount, (index + 1) * rowCount),
  );
}

export function PieceImage({ report, piece }: { report: Report; piece: Piece }): ReactNode {
  const styles = useStyles();
  const { result, decimals } = report;
  const pattern = { result, piece, decimals };
  const table = markingTable(result, piece, decimals);
  const layout = getGridLayout(table, getCardContentWidthPx(TABLE_WIDTH_PX), TABLE_TEXT_SCALE);
  const rowGroups = splitIntoColumns(table.rows, COLUMN_COUNTS[result.bend.divisions]);
  const patternSpan = Math.max(1, rowGroups.length - 1);

  return (
    <ImageColumn span={rowGroups.length}>
      <ImageRow>
        <ImageSummary report={report} />
        <ImageColumn span={patternSpan}>
          <PatternCard
            pattern={pattern}
            widthPx={patternSpan * IMAGE_COLUMN_PX}
            heightRange={PATTERN_HEIGHT}
          />
          <MarkingNotes {...pattern} />
        </ImageColumn>
      </ImageRow>
      <TextScaleContext value={layout.textScale}>
        <ImageRow>
          {rowGroups.map((rows, index) => (
            <View key={index} style={styles.table}>
              <ColumnTitles columns={table.columns} layout={layout} />
              {rows.map((row) => (
                <View key={row.line} style={[styles.row, row.line % 2 === 1 && styles.oddRow]}>
                  <GridCells row={row} columns={table.columns} layout={layout} />
                </View>
              ))}
            </View>
          ))}
        </ImageRow>
      </TextScaleContext>
    </ImageColumn>
  );
}

const useStyles = createThemedStyles((colors) => ({
  table: { width: TABLE_WIDTH_PX, marginHorizontal: SPACE.md, marginBottom: SPACE.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: CARD_PADDING_PX,
    paddingVertical: 1,
  },
  oddRow: { backgroundColor: colors.background },
}));
