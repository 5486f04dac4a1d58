import { StyleSheet, View } from 'react-native';

import { DOUBLE_TAP_REACH, holdShield, releaseShield, useShieldedSpot } from './doubleTap';

// A browser takes the focus from a text box at a click on anything else.
const keepingFocus = { onMouseDown: (event: { preventDefault(): void }) => event.preventDefault() };

/** An unseen patch that takes the second half of a double tap. It comes last in the app and in each modal. */
export function TapShield() {
  const { spot } = useShieldedSpot();
  if (!spot) return null;
  return (
    <View
      aria-hidden
      collapsable={false}
      style={[styles.shield, { left: spot.x - DOUBLE_TAP_REACH, top: spot.y - DOUBLE_TAP_REACH }]}
      onStartShouldSetResponder={() => true}
      onResponderGrant={holdShield}
      onResponderRelease={releaseShield}
      onResponderTerminate={releaseShield}
      {...keepingFocus}
    />
  );
}

const styles = StyleSheet.create({
  shield: { position: 'absolute', width: 2 * DOUBLE_TAP_REACH, height: 2 * DOUBLE_TAP_REACH },
});
