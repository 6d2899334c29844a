import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, RADIUS } from '@/constants/theme';
import type { Label, LabelRole } from '@/hooks/drawing/drawing';
import { LABEL_TEXT } from '@/hooks/drawing/labels';
import type { BoxPx } from '@/hooks/drawing/projection';
import { useColors } from '@/hooks/theme/use-theme';

import { Text } from '../ui/text';

/** The opaque background masks any line that passes behind the text. */
const LABEL_COLORS: Record<LabelRole, { foreground: ColorName; background?: ColorName }> = {
  note: { foreground: 'secondaryText', background: 'surface' },
  name: { foreground: 'text', background: 'plate' },
  figure: { foreground: 'text' },
  highlight: { foreground: 'onAccent', background: 'accent' },
};

export function DrawingLabel({ label, box }: { label: Label; box: BoxPx }): ReactNode {
  const colors = useColors();
  const { foreground, background } = LABEL_COLORS[label.role];
  // `box` is the rotated bounding box, and a transform rotates about the view's centre.
  const [width, height] = label.isRotated
    ? [box.heightPx, box.widthPx]
    : [box.widthPx, box.heightPx];
  const left = box.leftPx + (box.widthPx - width) / 2;
  const top = box.topPx + (box.heightPx - height) / 2;

  return (
    <Text
      preset={LABEL_TEXT[label.role].preset}
      color={foreground}
      style={[
        styles.label,
        label.isRotated && styles.rotated,
        { left, top, width, backgroundColor: background && colors[background] },
      ]}
    >
      {label.text}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute', textAlign: 'center', borderRadius: RADIUS.sm / 2 },
  rotated: { transform: [{ rotate: '-90deg' }] },
});
