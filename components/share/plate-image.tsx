import type { ReactNode } from 'react';

import { plateFigures } from '@/hooks/bend/plate-figures';
import type { Report } from '@/hooks/bend/report';

import { FigureCard } from '../plate/figure-card';
import { NestCard } from '../plate/nest-card';
import { NestMarkingCard } from '../plate/nest-marking-card';

import { IMAGE_COLUMN_PX, ImageColumn, ImageRow } from './image-columns';
import { ImageSummary } from './image-summary';

export function PlateImage({ report }: { report: Report }): ReactNode {
  const { sizes, nest, checks } = plateFigures(report.result, report.decimals);
  return (
    <ImageRow>
      <ImageColumn>
        <ImageSummary report={report} />
        <FigureCard {...sizes} />
      </ImageColumn>
      <ImageColumn>
        <NestCard {...nest} report={report} widthPx={IMAGE_COLUMN_PX} />
        <FigureCard {...checks} />
      </ImageColumn>
      <ImageColumn>
        <NestMarkingCard report={report} />
      </ImageColumn>
    </ImageRow>
  );
}
