import type { ReactNode } from 'react';

import { formatCount } from '@/hooks/bend/format';
import { datumRows, nestSteps } from '@/hooks/bend/nest-marking';
import type { Figure } from '@/hooks/bend/plate-figures';
import type { Report } from '@/hooks/bend/report';

import { NumberedList } from '../ui/numbered-list';
import { Text } from '../ui/text';

import { FigureCard } from './figure-card';

export function NestMarkingCard({ report }: { report: Report }): ReactNode {
  const datums = datumRows(report.result, report.decimals).map(
    ([piece, name, cutCount, fromStart]): Figure => ({
      id: `datum-${piece}`,
      label: `Piece ${piece}`,
      values: [fromStart],
      unit: 'mm',
      note: cutCount === 0 ? name : `${name}, after ${formatCount(cutCount, 'cut')}`,
    }),
  );
  return (
    <FigureCard title="Mark the nest from these datums" figures={datums}>
      <Text preset="strong" role="heading">
        Steps
      </Text>
      <NumberedList items={nestSteps(report.result)} />
    </FigureCard>
  );
}
