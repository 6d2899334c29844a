import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { fitToWidth } from '@/hooks/drawing/fit';
import { drawTerms } from '@/hooks/drawing/terms';
import { TextScaleContext } from '@/hooks/theme/use-theme';

import { DrawingView } from '../drawing/drawing-view';

/** The content width of a card on a 320 px screen. */
const WIDTH_PX = 280;
/** Fixed, because larger labels would overlap and be culled. The text below repeats each term. */
const TEXT_SCALE = 1;

export function TermsDiagram(): ReactNode {
  const drawing = drawTerms();
  return (
    <TextScaleContext value={TEXT_SCALE}>
      <View style={styles.diagram}>
        <DrawingView
          drawing={drawing}
          layout={fitToWidth(
            drawing,
            WIDTH_PX,
            { minPx: WIDTH_PX / 2, maxPx: WIDTH_PX },
            TEXT_SCALE,
          )}
          accessibilityLabel="A three-piece bend, labelled with the terms explained below"
        />
      </View>
    </TextScaleContext>
  );
}

const styles = StyleSheet.create({ diagram: { alignItems: 'center' } });
