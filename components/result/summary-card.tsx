import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/theme';
import { MITRE_DATUM } from '@/constants/wording';
import { describeMarking, describeSize, describeTurn } from '@/hooks/bend/describe';
import { formatAngle, formatCount } from '@/hooks/bend/format';
import { divisionsAdvice } from '@/hooks/bend/marking-error';
import { pieceOn, type Report } from '@/hooks/bend/report';
import { bendWarnings } from '@/hooks/bend/warnings';
import { measureTextWidthPx } from '@/hooks/drawing/text-metrics';
import { useTextScale } from '@/hooks/theme/use-theme';

import { ElevationView } from '../drawing/elevation-view';
import { Banner } from '../ui/banner';
import { Card, getCardContentWidthPx } from '../ui/card';
import { InlineList } from '../ui/inline-list';
import { Text } from '../ui/text';

import { AllowanceBanner } from './allowance-banner';

const ELEVATION_WIDTH_FRACTION = 0.35;
const MAX_ELEVATION_SIZE_PX = 116;

interface SummaryCardProps {
  report: Report;
  widthPx: number;
}

export const SummaryCard = memo(function SummaryCard({
  report,
  widthPx,
}: SummaryCardProps): ReactNode {
  const { result, tab, decimals } = report;
  const textScale = useTextScale();
  const mitreAngle = formatAngle(result.mitreAngleDeg);
  // The elevation wraps onto its own row if it would leave less than this for the text.
  const minTextWidthPx = Math.max(
    measureTextWidthPx(mitreAngle, 'display', textScale),
    measureTextWidthPx(MITRE_DATUM, 'detail', textScale),
  );
  const elevationSizePx = Math.min(
    ELEVATION_WIDTH_FRACTION * getCardContentWidthPx(widthPx),
    MAX_ELEVATION_SIZE_PX,
  );

  return (
    <Card>
      <View>
        <View style={styles.row}>
          <View style={[styles.angles, { flexBasis: minTextWidthPx }]}>
            <View accessible>
              <Text preset="strongDetail" color="secondaryText">
                Mitre angle
              </Text>
              <Text preset="display" testID="mitre-angle">
                {mitreAngle}
              </Text>
              <Text preset="detail" color="secondaryText">
                {MITRE_DATUM}
              </Text>
            </View>
            <Text>
              Segment angle{' '}
              <Text preset="strong" testID="segment-angle">
                {formatAngle(result.segmentAngleDeg)}
              </Text>
            </Text>
          </View>
          <ElevationView
            result={result}
            sizePx={elevationSizePx}
            selectedPiece={pieceOn(tab, result)}
          />
        </View>
        <Text>2 end pieces, {formatCount(result.middleCount, 'middle piece')}</Text>
        <InlineList items={describeSize(result.bend)} />
        <InlineList items={describeTurn(result.bend)} />
      </View>
      {bendWarnings(result).map(({ kind, text }) => (
        <Banner key={kind} testID={`${kind}-warning`} message={text} />
      ))}
      {divisionsAdvice(result, decimals) && <Banner message={describeMarking(result, decimals)} />}
      <AllowanceBanner />
    </Card>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.xs },
  angles: { flexGrow: 1, flexShrink: 1 },
});
