// Loaded by itself, for its libraries' size. It imports nothing of the editor's but types: Metro would move
// whatever two lazy chunks share into start-up.
import { type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { hapticTick } from '@/platform/haptics';
import { theme } from '@/theme/theme';

import type { HeldRow } from './useRowDrag';

type Props = { pickUp(y: number): HeldRow | undefined; /** The dragged row. */ children: ReactNode };

type Hold = { row: HeldRow; stop(): void };

// Less than a scroll view waits for, so that the drag wins.
const SLOP = 4;
// A frame that was late must not jump the column.
const LONGEST_FRAME_MS = 50;

/** Follows the finger at every frame, since the column scrolls also while it rests. Returns a function that stops it. */
function carry(row: HeldRow, travel: () => number, show: (top: number) => void) {
  let last: { time: number; to: number } | undefined;
  let frame = requestAnimationFrame(function step(time) {
    const { top, to } = row.follow(travel(), Math.min(time - (last?.time ?? time), LONGEST_FRAME_MS));
    show(top);
    if (to !== last?.to) hapticTick();
    last = { time, to };
    frame = requestAnimationFrame(step);
  });
  return () => cancelAnimationFrame(frame);
}

/** One gesture over every row's handle, since a hundred would each have to be set up. */
export function DragHandles({ pickUp, children }: Props) {
  const top = useSharedValue(0);
  const lift = useSharedValue(0);
  const finger = useRef({ y: 0, startedAt: 0, travel: 0 });
  const hold = useRef<Hold>(null);

  useEffect(() => () => hold.current?.stop(), []);

  const pan = usePanGesture({
    testID: 'rowDrag',
    runOnJS: true,
    activeOffsetY: [-SLOP, SLOP],
    activeCursor: 'grabbing',
    onBegin({ y, absoluteY }) {
      finger.current = { y, startedAt: absoluteY, travel: 0 };
    },
    onActivate() {
      const row = pickUp(finger.current.y);
      if (!row) return;
      top.set(row.follow(0, 0).top);
      lift.set(withTiming(1, { duration: 120 }));
      const stop = carry(
        row,
        () => finger.current.travel,
        (y) => top.set(y),
      );
      hold.current = { row, stop };
    },
    onUpdate({ absoluteY }) {
      finger.current.travel = absoluteY - finger.current.startedAt;
    },
    onDeactivate({ canceled }) {
      if (!hold.current) return;
      const { row, stop } = hold.current;
      hold.current = null;
      stop();
      row.follow(finger.current.travel, 0);
      row.release(!canceled);
      lift.set(0);
    },
  });

  const carried = useAnimatedStyle(() => ({
    opacity: lift.get(),
    transform: [{ translateY: top.get() }, { scale: 1 + 0.02 * lift.get() }],
  }));

  return (
    <>
      <View aria-hidden style={styles.strip}>
        <GestureDetector gesture={pan}>
          <View testID="rowHandles" collapsable={false} style={styles.handles} />
        </GestureDetector>
      </View>
      <Animated.View aria-hidden style={[styles.carried, carried]}>
        {children}
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  strip: { position: 'absolute', top: 0, bottom: 0, left: 0, width: theme.size.grip },
  handles: { flex: 1 },
  carried: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 2, pointerEvents: 'none' },
});
