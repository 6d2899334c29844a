import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_TIMEOUT_MS = 300;
const DOUBLE_TAP_RADIUS_PX = 24;

let lastButtonPress: { timeStamp: number; pageX: number; pageY: number } | undefined;

/** A button may close its dialog or screen, which exposes another control at the same position. */
export function recordButtonPress({ timeStamp, nativeEvent }: GestureResponderEvent): void {
  lastButtonPress = { timeStamp, pageX: nativeEvent.pageX, pageY: nativeEvent.pageY };
}

export function clearButtonPress(): void {
  lastButtonPress = undefined;
}

/** True if `event` is the second tap of a double tap that started on a button. */
export function isTapThrough(event: GestureResponderEvent): boolean {
  if (!lastButtonPress) return false;
  const { timeStamp, pageX, pageY } = lastButtonPress;
  const distancePx = Math.hypot(event.nativeEvent.pageX - pageX, event.nativeEvent.pageY - pageY);
  return event.timeStamp - timeStamp < DOUBLE_TAP_TIMEOUT_MS && distancePx < DOUBLE_TAP_RADIUS_PX;
}
