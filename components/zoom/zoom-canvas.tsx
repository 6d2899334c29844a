import { type Dispatch, type ReactNode, type SetStateAction, useMemo } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useDebounce } from 'use-debounce';

import type { Drawing } from '@/hooks/drawing/drawing';
import type { BoxPx, SizePx } from '@/hooks/drawing/projection';
import { getViewport, getZoomedFrame, type Zoom } from '@/hooks/drawing/zoom';
import { useGestureLibrary } from '@/hooks/gestures/use-gesture-library';
import { useTextScale } from '@/hooks/theme/use-theme';

import { DrawingView } from '../drawing/drawing-view';

import { ZoomGestures } from './zoom-gestures';

const REDRAW_DELAY_MS = 50;
const REDRAW_OPTIONS = { leading: true, maxWait: 150 };

interface ZoomCanvasProps {
  drawing: Drawing;
  canvas: SizePx;
  zoom: Zoom;
  setZoom: Dispatch<SetStateAction<Zoom>>;
}

/** The transform, about the top-left corner, that maps `from` onto `to`. */
function getTransform(from: BoxPx, to: BoxPx): ViewStyle['transform'] {
  const scaleX = to.widthPx / from.widthPx;
  const scaleY = to.heightPx / from.heightPx;
  return [
    { translateX: to.leftPx - from.leftPx * scaleX },
    { translateY: to.topPx - from.topPx * scaleY },
    { scaleX },
    { scaleY },
  ];
}

/**
 * Android rasterizes an `Svg` at its view size, so this one stays canvas-sized and is redrawn at a
 * throttled rate. Between redraws, a transform tracks the gesture.
 */
export function ZoomCanvas({ drawing, canvas, zoom, setZoom }: ZoomCanvasProps): ReactNode {
  const textScale = useTextScale();
  const gestureLibrary = useGestureLibrary();
  const [drawnZoom] = useDebounce(zoom, REDRAW_DELAY_MS, REDRAW_OPTIONS);
  const viewport = useMemo(
    () => getViewport(drawing, canvas, textScale),
    [drawing, canvas, textScale],
  );
  const layout = useMemo(
    () => ({ canvas, frame: getZoomedFrame(viewport, drawnZoom) }),
    [canvas, viewport, drawnZoom],
  );
  const transform = getTransform(layout.frame, getZoomedFrame(viewport, zoom));

  return (
    <>
      <View style={[styles.drawing, { transform }]}>
        <DrawingView
          testID="zoom-pattern"
          drawing={drawing}
          layout={layout}
          accessibilityLabel="Pattern with the ordinate of each line"
        />
      </View>
      {gestureLibrary && (
        <ZoomGestures library={gestureLibrary} viewport={viewport} setZoom={setZoom} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  drawing: { position: 'absolute', transformOrigin: 'top left' },
});
