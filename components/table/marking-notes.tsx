import { memo, type ReactNode } from 'react';

import { MEASURING_NOTES } from '@/constants/wording';
import { formatBoundMm } from '@/hooks/bend/format';
import { divisionsAdvice, markingErrorMm } from '@/hooks/bend/marking-error';
import type { Pattern } from '@/hooks/drawing/pattern';

import { Card } from '../ui/card';
import { Text } from '../ui/text';

export const MarkingNotes = memo(function MarkingNotes({
  result,
  piece,
  decimals,
}: Pattern): ReactNode {
  return (
    <Card>
      <Text preset="detail">{MEASURING_NOTES[piece]}</Text>
      <Text preset="detail" color="secondaryText">
        Straight lines between the marks stay within{' '}
        <Text preset="strongDetail" testID="marking-error">
          {formatBoundMm(markingErrorMm(result), decimals)}
        </Text>{' '}
        of the true cut. {divisionsAdvice(result, decimals)}
      </Text>
    </Card>
  );
});
