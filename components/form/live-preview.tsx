import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE, TEXT_PRESETS, TOUCH_TARGET_PX } from '@/constants/theme';
import type { BendResult } from '@/hooks/bend/calculate';
import { formatAngle } from '@/hooks/bend/format';
import { TextScaleContext, useTextScale } from '@/hooks/theme/use-theme';

import { ElevationView } from '../drawing/elevation-view';
import { Text } from '../ui/text';

/** Fits the longest angle, so the adjacent button does not resize during typing. */
const MIN_WIDTH_PX = 140;

export function LivePreview({ result }: { result: BendResult }): ReactNode {
  // Capped like the adjacent button, so both fit on one row.
  const textScale = Math.min(useTextScale(), TEXT_PRESETS.control.maxScale);
  return (
    <TextScaleContext value={textScale}>
      <View style={styles.preview}>
        <ElevationView result={result} sizePx={TOUCH_TARGET_PX} />
        <View accessible aria-live="polite">
          <Text preset="caption" color="secondaryText">
            Mitre angle
          </Text>
          <Text preset="title" testID="live-mitre-angle">
            {formatAngle(result.mitreAngleDeg)}
          </Text>
        </View>
      </View>
    </TextScaleContext>
  );
}

const styles = StyleSheet.create({
  preview: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minWidth: MIN_WIDTH_PX,
    paddingLeft: SPACE.xs,
  },
});
