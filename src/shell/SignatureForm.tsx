import { useState } from 'react';

import { AnswerRow } from '@/components/AnswerRow';
import { Copy } from '@/components/Copy';
import { SignaturePad } from '@/components/SignaturePad';
import { isSignature } from '@/lib/signature/strokes';
import type { Strokes } from '@/types/signature';

import { holdSheetStill } from './sheet';

const WHAT_IT_IS = '손으로 쓴 서명을 그림으로 넣습니다. 인증서로 본인을 확인하는 전자서명이 아닙니다.';

type Props = { note?: string; onDone(strokes: Strokes): void };

/** The pad and its buttons, for a sheet. */
export function SignatureForm({ note, onDone }: Props) {
  const [strokes, setStrokes] = useState<Strokes>([]);

  return (
    <>
      <SignaturePad strokes={strokes} onDraw={setStrokes} onHold={holdSheetStill} />
      <Copy look="note" tone="softInk">
        {note ? `${WHAT_IT_IS} ${note}` : WHAT_IT_IS}
      </Copy>
      <AnswerRow
        no={{ label: '다시 쓰기', onPress: () => setStrokes([]) }}
        yes={{ label: '이대로 쓰기', disabled: !isSignature(strokes), onPress: () => onDone(strokes) }}
      />
    </>
  );
}
