import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACE, TOUCH_TARGET_PX } from '@/constants/theme';
import { NOT_TO_SCALE, TAB_TITLES } from '@/constants/wording';
import { formatMm } from '@/hooks/bend/format';
import { fitToWidth, type HeightRange } from '@/hooks/drawing/fit';
import { drawPattern, highlightLine, type Pattern } from '@/hooks/drawing/pattern';
import { useOnscreenTestId } from '@/hooks/share/offscreen-context';
import { createThemedStyles, useTextScale } from '@/hooks/theme/use-theme';

import { DrawingView } from '../drawing/drawing-view';
import { CARD_PADDING_PX, getCardContentWidthPx } from '../ui/card';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

interface PatternCardProps {
  pattern: Pattern;
  widthPx: number;
  heightRange: HeightRange;
  selectedLine?: number;
  onZoom?: () => void;
}

export function PatternCard({
  pattern,
  widthPx,
  heightRange,
  selectedLine,
  onZoom,
}: PatternCardProps): ReactNode {
  const styles = useStyles();
  const textScale = useTextScale();
  const testID = useOnscreenTestId('pattern');
  const { result, piece, decimals } = pattern;
  const drawing = useMemo(() => drawPattern(pattern), [pattern]);
  // Fitted without the highlight, so selecting a line never moves the drawing.
  const layout = useMemo(
    () => fitToWidth(drawing, getCardContentWidthPx(widthPx), heightRange, textScale),
    [drawing, widthPx, heightRange, textScale],
  );
  const { widthMm, heightMm } = drawing.bounds;

  return (
    <View style={styles.card}>
      <DrawingView
        testID={testID}
        drawing={
          selectedLine === undefined ? drawing : highlightLine(drawing, pattern, selectedLine)
        }
        layout={layout}
        accessibilityLabel={`${TAB_TITLES[piece]} pattern, ${formatMm(widthMm, decimals)} wide and ${formatMm(heightMm, decimals)} high`}
      />
      <View style={styles.footer}>
        <View style={styles.caption}>
          <Text preset="detail">
            Line spacing{' '}
            <Text preset="strongDetail" testID="line-spacing">
              {formatMm(result.lineSpacingMm, decimals)}
            </Text>
          </Text>
          <Text preset="caption" color="secondaryText">
            {layout.isToScale ? 'Drawn in proportion' : NOT_TO_SCALE}
          </Text>
        </View>
        {onZoom && (
          <Touchable testID="zoom" isInStickyHeader onPress={onZoom} style={styles.zoomButton}>
            <Icon name="expand" color="accent" />
            <Text preset="control" color="accent">
              Zoom
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    paddingTop: SPACE.sm,
    paddingHorizontal: CARD_PADDING_PX,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.surface,
  },
  footer: { flexDirection: 'row', alignItems: 'center', minHeight: TOUCH_TARGET_PX },
  caption: { flex: 1, paddingVertical: SPACE.xs },
  zoomButton: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, paddingLeft: SPACE.sm },
}));
