import { useMemo } from 'react';

import { type MarkingTable, markingTable } from '../bend/marking-table';
import { pieceOn, type Report } from '../bend/report';
import type { Pattern } from '../drawing/pattern';
import { useTextScale } from '../theme/use-theme';

import { getTableLayout, type TableLayout } from './table-layout';

export interface PieceView {
  pattern: Pattern;
  table: MarkingTable;
  tableLayout: TableLayout;
}

/** Memoized data for a piece tab. Undefined if the tab has no piece to display. */
export function usePieceView(
  { result, tab, decimals }: Report,
  tableWidthPx: number,
): PieceView | undefined {
  const textScale = useTextScale();
  return useMemo(() => {
    const piece = pieceOn(tab, result);
    if (!piece) return undefined;
    const table = markingTable(result, piece, decimals);
    return {
      pattern: { result, piece, decimals },
      table,
      tableLayout: getTableLayout(table, tableWidthPx, textScale),
    };
  }, [result, tab, decimals, tableWidthPx, textScale]);
}
