import type { ReactNode } from 'react';

import { NOT_TO_SCALE } from '@/constants/wording';
import type { FigureGroup } from '@/hooks/bend/plate-figures';
import type { Report } from '@/hooks/bend/report';
import { fitToWidth } from '@/hooks/drawing/fit';
import { drawNest } from '@/hooks/drawing/nest';
import { getFontStyle } from '@/hooks/drawing/text-metrics';
import { useTextScale } from '@/hooks/theme/use-theme';

import { DrawingView } from '../drawing/drawing-view';
import { getCardContentWidthPx } from '../ui/card';
import { Text } from '../ui/text';

import { FigureCard } from './figure-card';

const MIN_HEIGHT_PX = 120;
const MAX_TRUE_SCALE_HEIGHT_PX = 360;
/** Minimum height per piece, in label line heights, so no piece number or datum is culled. */
const LINES_PER_PIECE = 1.5;

interface NestCardProps extends FigureGroup {
  report: Report;
  widthPx: number;
}

export function NestCard({ title, figures, report, widthPx }: NestCardProps): ReactNode {
  const textScale = useTextScale();
  const { result, decimals } = report;
  const { pieces } = result.bend;
  const { lineHeight } = getFontStyle('drawing', textScale);
  const minPx = Math.max(MIN_HEIGHT_PX, pieces * LINES_PER_PIECE * lineHeight);
  const maxPx = Math.max(MAX_TRUE_SCALE_HEIGHT_PX, minPx);
  const drawing = drawNest(result, decimals);
  const layout = fitToWidth(drawing, getCardContentWidthPx(widthPx), { minPx, maxPx }, textScale);

  return (
    <FigureCard title={title} figures={figures}>
      <DrawingView
        drawing={drawing}
        layout={layout}
        accessibilityLabel={`All ${pieces} pieces nested, with shared cuts`}
      />
      <Text preset="caption" color="secondaryText">
        Datums are in mm from the starting edge.{!layout.isToScale && ` ${NOT_TO_SCALE}.`}
      </Text>
    </FigureCard>
  );
}
