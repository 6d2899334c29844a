import type { ReactNode } from 'react';

import { NO_MIDDLE_PIECES } from '@/constants/wording';
import { pieceOn, type Report } from '@/hooks/bend/report';

import { Card } from '../ui/card';

import { ImageSummary } from './image-summary';
import { PieceImage } from './piece-image';
import { PlateImage } from './plate-image';

/** The content of the shared PNG. It includes the table, since some share targets drop the text. */
export function ReportImage({ report }: { report: Report }): ReactNode {
  if (report.tab === 'plate') return <PlateImage report={report} />;

  const piece = pieceOn(report.tab, report.result);
  if (piece) return <PieceImage report={report} piece={piece} />;
  return (
    <>
      <ImageSummary report={report} />
      <Card title={NO_MIDDLE_PIECES} />
    </>
  );
}
