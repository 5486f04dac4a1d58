import { useRef } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { fittedInto, pathOf, withNewStroke, withPoint } from '@/lib/signature/strokes';
import { styleHints } from '@/platform/styleHints';
import { theme } from '@/theme/theme';
import type { Strokes } from '@/types/signature';

import { AppText } from './AppText';

const THUMBNAIL = { width: 104, height: 48 };

function Ink({ strokes, width }: { strokes: Strokes; width: number }) {
  const pen = { stroke: theme.color.ink, strokeLinecap: 'round', strokeLinejoin: 'round' } as const;
  return (
    <View style={styles.ink}>
      <Svg width="100%" height="100%">
        <Path d={pathOf(strokes)} fill="none" strokeWidth={width} {...pen} />
      </Svg>
    </View>
  );
}

export function SignatureThumbnail({ label, strokes }: { label: string; strokes: Strokes }) {
  const box = { x: 2, y: 2, width: THUMBNAIL.width - 4, height: THUMBNAIL.height - 4 };
  return (
    <View accessible role="img" aria-label={label} style={THUMBNAIL}>
      <Ink strokes={fittedInto(box, strokes)} width={1.5} />
    </View>
  );
}

type Props = {
  strokes: Strokes;
  onDraw(extend: (strokes: Strokes) => Strokes): void;
  /** A finger came down or left. Whatever scrolls around the pad must hold still meanwhile. */
  onHold(held: boolean): void;
};

export function SignaturePad({ strokes, onDraw, onHold }: Props) {
  const corner = useRef({ x: 0, y: 0 });

  function begin({ nativeEvent: { pageX, pageY, locationX, locationY } }: GestureResponderEvent) {
    // On Android a location is relative to whichever view the finger is over, so later points go by the page.
    corner.current = { x: pageX - locationX, y: pageY - locationY };
    onHold(true);
    onDraw((drawn) => withNewStroke(drawn, [locationX, locationY]));
    // Keeps Android's scroll view from taking the touch.
    return true;
  }

  function carryOn({ nativeEvent: { pageX, pageY, touches } }: GestureResponderEvent) {
    // With a palm down too, the line would jump between the two.
    if (touches.length > 1) return;
    const { x, y } = corner.current;
    onDraw((drawn) => withPoint(drawn, [pageX - x, pageY - y]));
  }

  return (
    <View
      accessible
      role="img"
      aria-label="서명하는 칸"
      style={[styles.pad, styleHints.drawingSurface]}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={begin}
      onResponderMove={carryOn}
      onResponderRelease={() => onHold(false)}
      onResponderTerminate={() => onHold(false)}
    >
      {strokes.length === 0 && (
        <View style={styles.invitation}>
          <AppText tone="softInk">여기에 손가락으로 서명하십시오</AppText>
        </View>
      )}
      <Ink strokes={strokes} width={3} />
    </View>
  );
}

const styles = StyleSheet.create({
  pad: {
    height: 190,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: theme.corner.field,
    backgroundColor: theme.color.chip,
  },
  invitation: { alignItems: 'center', padding: theme.gap.card, pointerEvents: 'none' },
  ink: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
