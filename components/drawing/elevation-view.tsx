import { memo, type ReactNode } from 'react';

import type { BendResult, Piece } from '@/hooks/bend/calculate';
import { drawElevation } from '@/hooks/drawing/elevation';
import { fitToCanvas } from '@/hooks/drawing/fit';

import { DrawingView } from './drawing-view';

interface ElevationViewProps {
  result: BendResult;
  sizePx: number;
  selectedPiece?: Piece;
}

export const ElevationView = memo(function ElevationView({
  result,
  sizePx,
  selectedPiece,
}: ElevationViewProps): ReactNode {
  const drawing = drawElevation(result, selectedPiece);
  return (
    <DrawingView
      drawing={drawing}
      layout={fitToCanvas(drawing, { widthPx: sizePx, heightPx: sizePx })}
      accessibilityLabel={`Side view of a bend in ${result.bend.pieces} pieces, to scale`}
    />
  );
});
