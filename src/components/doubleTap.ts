import type { GestureResponderEvent } from 'react-native';
import { create } from 'zustand';

/** A tap this soon after another, and this near it, is the second half of a double tap. */
const DOUBLE_TAP_MS = 350;
export const DOUBLE_TAP_REACH = 24;

type Point = { x: number; y: number };
type Control = { getBoundingClientRect(): Pick<DOMRect, 'left' | 'right' | 'top' | 'bottom'> };

export type Tap = Point & { control: Control };

/** The spot that `TapShield` covers, so that whatever appears or moves there is not tapped by accident. */
export const useShieldedSpot = create<{ spot: Point | null }>(() => ({ spot: null }));

let timer: ReturnType<typeof setTimeout> | undefined;

/** A browser would give the tap to whatever is there when the finger lifts. */
export const holdShield = () => clearTimeout(timer);

export function releaseShield() {
  holdShield();
  timer = setTimeout(() => useShieldedSpot.setState({ spot: null }), DOUBLE_TAP_MS);
}

function raiseShield({ x, y }: Point) {
  useShieldedSpot.setState({ spot: { x, y } });
  releaseShield();
}

function isShielded({ x, y }: Point): boolean {
  const { spot } = useShieldedSpot.getState();
  return spot !== null && Math.max(Math.abs(x - spot.x), Math.abs(y - spot.y)) < DOUBLE_TAP_REACH;
}

/** Null for a keyboard or a screen reader, which give no position or, in a browser, a click count of 0. */
export function tapOf(event?: GestureResponderEvent): Tap | null {
  const touch: { pageX?: number; pageY?: number; detail?: number } = event?.nativeEvent ?? {};
  if (!event || touch.pageX === undefined || touch.pageY === undefined || touch.detail === 0) return null;
  // The type also allows the view tags of React Native's old architecture.
  return { x: touch.pageX, y: touch.pageY, control: event.currentTarget as Control };
}

/** For a control that may be tapped again at once, as long as it stays under the finger. */
export function shieldIfMoved({ x, y, control }: Tap) {
  requestAnimationFrame(() => {
    const { left, right, top, bottom } = control.getBoundingClientRect();
    const beyond = Math.max(left - x, x - right, top - y, y - bottom);
    // A browser rounds a tap's position, and moves a near miss onto the control's edge.
    if (beyond > 1) raiseShield({ x, y });
  });
}

/** Wraps a press handler so that a double tap does one thing. */
export const guardPress =
  (onPress: (event: GestureResponderEvent) => void, repeatable = false) =>
  (event: GestureResponderEvent) => {
    const tap = tapOf(event);
    // A busy phone takes the second tap before it has drawn the shield.
    if (tap && isShielded(tap)) return releaseShield();
    if (tap) (repeatable ? shieldIfMoved : raiseShield)(tap);
    return onPress(event);
  };
