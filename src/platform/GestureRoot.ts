// Above any scroll view, or Android would let the scrolling take a drag away.
export { GestureHandlerRootView as GestureRoot } from 'react-native-gesture-handler';
