import { useState } from 'react';

import { Button } from '@/components/Button';
import { ChoiceField } from '@/components/fields/ChoiceField';
import { MenuRow } from '@/components/MenuRow';
import { isLikelyOwn, type SigningLine } from '@/lib/page/signingLines';
import { SignatureForm } from '@/sharedFeatures/signature/SignatureForm';
import { ask } from '@/shell/sheet';
import type { IssuerProfile } from '@/types/document';
import type { Signature } from '@/types/signature';

const OWN = '내 서명';
const OTHERS = '다른 사람의 서명';
const OTHERS_NOTE = '이 서류에만 남고, 서류를 고치면 지워집니다.';

type Props = { line: SigningLine; profile: IssuerProfile; onDone(signature: Signature): void };

function SignLine({ line, profile, onDone }: Props) {
  const kept = profile.signature;
  const [own, setOwn] = useState(isLikelyOwn(line, profile));
  const choices = (
    <>
      <ChoiceField
        label="서명하는 사람"
        options={[OWN, OTHERS]}
        value={own ? OWN : OTHERS}
        onChoose={(whose) => setOwn(whose === OWN)}
      />
      {own && kept && (
        <Button
          icon="pencil-outline"
          label="보관한 내 서명 넣기"
          onPress={() => onDone({ strokes: kept, own })}
        />
      )}
    </>
  );
  return (
    <SignatureForm
      choices={choices}
      note={own ? undefined : OTHERS_NOTE}
      onDone={(strokes) => onDone({ strokes, own })}
    />
  );
}

const chooseLine = (lines: SigningLine[]) =>
  ask<SigningLine>('서명할 곳', (answer) =>
    lines.map((line) => (
      <MenuRow key={line.key} label={line.role} detail={line.name} onPress={() => answer(line)} />
    )),
  );

/** Asks which line, unless there is only one, and then for its signature. Undefined when dismissed. */
export async function askForSignature(lines: SigningLine[], profile: IssuerProfile) {
  const line = lines.length === 1 ? lines[0] : await chooseLine(lines);
  if (!line) return undefined;
  const signature = await ask<Signature>(
    `${line.role} 서명`,
    (answer) => <SignLine line={line} profile={profile} onDone={answer} />,
    { twoColumns: true },
  );
  return signature && { [line.key]: signature };
}
