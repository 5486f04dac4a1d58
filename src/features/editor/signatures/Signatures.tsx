import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FieldFrame } from '@/components/fields/FieldFrame';
import { SignatureThumbnail } from '@/components/SignaturePad';
import { Wrap } from '@/components/Wrap';
import { useEditor, useEditorState } from '@/features/editor/state/editorContext';
import { type SigningLine, signingLinesOf } from '@/lib/page/signingLines';
import { signaturesWhere } from '@/lib/signature/signedPaper';
import { confirmLoss } from '@/shell/confirm';
import { useWorkspace } from '@/shell/workspaceContext';
import { theme } from '@/theme/theme';
import type { Signature } from '@/types/signature';

import { askForSignature } from './askForSignature';

function SignedLine({ line, signature }: { line: SigningLine; signature: Signature }) {
  const { store, edit } = useEditor();
  const title = `${line.role} 서명`;

  async function remove() {
    const question = {
      title: `${title}을 지우시겠습니까?`,
      text: '지운 서명은 되살릴 수 없습니다.',
      yes: '지우기',
    };
    if (!(await confirmLoss(question))) return;
    edit({ signatures: signaturesWhere(store.getState().form.draft, (_, key) => key !== line.key) });
  }

  return (
    <FieldFrame
      label={line.name ? `${title} · ${line.name}` : title}
      hint={signature.own ? undefined : '서류를 고치면 이 서명은 지워집니다.'}
    >
      <Wrap style={styles.line}>
        <SignatureThumbnail label={title} strokes={signature.strokes} />
        <Button kind="quiet" label="지우기" aria-label={`${title} 지우기`} onPress={remove} />
      </Wrap>
    </FieldFrame>
  );
}

/** The paper's signatures, and 서명하기 while a line is left. */
export function Signatures() {
  const workspace = useWorkspace();
  const { store, edit, flush, rows } = useEditor();
  // Typing redraws this only on a signed paper.
  const signedForm = useEditorState(({ form }) => (form.draft.signatures ? form : undefined));
  const signatures = signedForm?.draft.signatures ?? {};
  const lines = signingLinesOf(signedForm ?? store.getState().form);

  async function sign() {
    // Dropped later, such a row would be a change to the signed paper.
    rows.dropAbandoned();
    const open = signingLinesOf(store.getState().form).filter(({ key }) => !signatures[key]);
    const added = await askForSignature(open, workspace.profile());
    if (!added) return;
    edit({ signatures: { ...store.getState().form.draft.signatures, ...added } });
    flush();
  }

  const signedLines = lines.flatMap((line) => {
    const signature = signatures[line.key];
    return signature ? <SignedLine key={line.key} line={line} signature={signature} /> : [];
  });
  return (
    <>
      {signedLines.length > 0 && (
        <Card>
          <View style={styles.lines}>{signedLines}</View>
        </Card>
      )}
      {signedLines.length < lines.length && <Button icon="pencil-outline" label="서명하기" onPress={sign} />}
    </>
  );
}

const styles = StyleSheet.create({
  lines: { paddingBottom: theme.gap.tight },
  line: { flex: 1, justifyContent: 'space-between', paddingVertical: theme.gap.tight },
});
