import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AnswerRow } from '@/components/AnswerRow';
import { AppText } from '@/components/AppText';
import { SignaturePad } from '@/components/SignaturePad';
import { useShortScreen } from '@/components/useLayout';
import { isSignature } from '@/lib/signature/strokes';
import { lockSheetScroll } from '@/shell/sheet';
import { theme } from '@/theme/theme';
import type { Strokes } from '@/types/signature';

const WHAT_IT_IS = '손으로 쓴 서명을 그림으로 넣습니다. 인증서로 본인을 확인하는 전자서명이 아닙니다.';

type Props = { choices?: ReactNode; note?: string; onDone(strokes: Strokes): void };

/** The pad and its buttons, for a sheet with `twoColumns`. */
export function SignatureForm({ choices, note, onDone }: Props) {
  const [strokes, setStrokes] = useState<Strokes>([]);
  const short = useShortScreen();

  const pad = <SignaturePad strokes={strokes} onDraw={setStrokes} onHold={lockSheetScroll} />;
  const notes = (
    <AppText look="note" tone="softInk">
      {note ? `${WHAT_IT_IS} ${note}` : WHAT_IT_IS}
    </AppText>
  );
  const answers = (
    <AnswerRow
      no={{ label: '다시 쓰기', onPress: () => setStrokes([]) }}
      yes={{ label: '이대로 쓰기', disabled: !isSignature(strokes), onPress: () => onDone(strokes) }}
    />
  );

  // Under the pad the buttons would be out of sight, and a finger that tried to scroll to them would draw.
  return short ? (
    <>
      <View style={styles.columns}>
        <View style={styles.pad}>{pad}</View>
        <View style={styles.controls}>
          {choices}
          {answers}
        </View>
      </View>
      {notes}
    </>
  ) : (
    <>
      {choices}
      {pad}
      {notes}
      {answers}
    </>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: theme.gap.card },
  pad: { flex: 4 },
  controls: { flex: 3, justifyContent: 'flex-end', gap: theme.gap.tight },
});
