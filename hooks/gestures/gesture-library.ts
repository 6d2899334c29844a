import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

export const gestureLibrary = { Gesture, GestureDetector, GestureHandlerRootView, Swipeable };

export type GestureLibrary = typeof gestureLibrary;
