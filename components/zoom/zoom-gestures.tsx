import { type Dispatch, memo, type ReactNode, type SetStateAction } from 'react';
import { StyleSheet, View } from 'react-native';

import type { BoxPx } from '@/hooks/drawing/projection';
import { applyPan, applyScale, INITIAL_ZOOM, type Zoom } from '@/hooks/drawing/zoom';
import type { GestureLibrary } from '@/hooks/gestures/gesture-library';

/** Without a limit, two quick pans are recognized as a double tap. */
const MAX_TAP_DISTANCE_PX = 24;

interface ZoomGesturesProps {
  library: GestureLibrary;
  viewport: BoxPx;
  setZoom: Dispatch<SetStateAction<Zoom>>;
}

/** A transparent overlay that handles pinch, pan and double tap. */
export const ZoomGestures = memo(function ZoomGestures({
  library,
  viewport,
  setZoom,
}: ZoomGesturesProps): ReactNode {
  const { Gesture, GestureDetector, GestureHandlerRootView } = library;
  const { leftPx, widthPx } = viewport;

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange, focalX }) => {
      setZoom((zoom) => applyScale(zoom, scaleChange, (focalX - leftPx) / widthPx));
    });
  const pan = Gesture.Pan()
    .runOnJS(true)
    .averageTouches(true)
    .onChange(({ changeX }) => setZoom((zoom) => applyPan(zoom, changeX / widthPx)));
  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE_PX)
    .onStart(() => setZoom(INITIAL_ZOOM));

  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
        <View testID="zoom-gestures" collapsable={false} style={StyleSheet.absoluteFill} />
      </GestureDetector>
    </GestureHandlerRootView>
  );
});
