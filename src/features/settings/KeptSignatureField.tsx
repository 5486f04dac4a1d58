import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { FieldFrame } from '@/components/fields/FieldFrame';
import { SignatureThumbnail } from '@/components/SignaturePad';
import { Wrap } from '@/components/Wrap';
import { SignatureForm } from '@/sharedFeatures/signature/SignatureForm';
import { ask } from '@/shell/sheet';
import { theme } from '@/theme/theme';
import type { Strokes } from '@/types/signature';

type Props = { strokes?: Strokes; onChange(strokes: Strokes): void; onClear(): void };

export function KeptSignatureField({ strokes, onChange, onClear }: Props) {
  async function draw() {
    const drawn = await ask<Strokes>('내 서명', (answer) => <SignatureForm onDone={answer} />, {
      twoColumns: true,
    });
    if (drawn) onChange(drawn);
  }

  return (
    <FieldFrame label="내 서명" hint="서류의 서명하기에서 직접 고를 때만 들어갑니다.">
      <Wrap style={styles.line}>
        {strokes && <SignatureThumbnail label="보관한 내 서명" strokes={strokes} />}
        <Button
          icon="pencil-outline"
          label={strokes ? '바꾸기' : '만들기'}
          aria-label={`내 서명 ${strokes ? '바꾸기' : '만들기'}`}
          onPress={draw}
        />
        {strokes && <Button kind="quiet" label="지우기" aria-label="내 서명 지우기" onPress={onClear} />}
      </Wrap>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  line: { flex: 1, gap: theme.gap.snug, paddingTop: theme.gap.tight, paddingBottom: theme.gap.snug },
});
