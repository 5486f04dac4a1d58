import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Wrap } from '@/components/Wrap';
import { keyBlockingTotal } from '@/lib/checks/keyBlockingTotal';
import type { FilledForm } from '@/lib/document/fillForm';
import { formatWon } from '@/lib/money/digits';
import { headlineOf } from '@/lib/pricing/headline';
import { theme } from '@/theme/theme';

import { Figure } from './money/Figure';
import { useEditor, useEditorState } from './state/editorContext';

function totalOf(form: FilledForm): string {
  const { label, won = 0n } = headlineOf(form);
  return `${label} ${formatWon(won)}`;
}

function RunningTotal() {
  const { store } = useEditor();
  const inDoubt = useEditorState(
    ({ form }) => headlineOf(form).won === undefined && form.pricing().state !== 'empty',
  );
  if (!inDoubt) return <Figure of={totalOf} look="heading" tone="brand" />;
  return (
    <Button
      kind="danger"
      icon="alert-circle-outline"
      label="합계 확인 필요"
      onPress={() => store.setState(({ form }) => ({ keyToShow: keyBlockingTotal(form) }))}
    />
  );
}

/** The total so far, and 미리보기. */
export function EditorActions({ onPreview }: { onPreview(): void }) {
  const { hasLineItems } = useEditor().template;
  return (
    <Wrap style={styles.actions}>
      {hasLineItems && <RunningTotal />}
      <Button
        kind="solid"
        label="미리보기"
        style={hasLineItems ? styles.end : styles.alone}
        onPress={onPreview}
      />
    </Wrap>
  );
}

const styles = StyleSheet.create({
  actions: { columnGap: theme.gap.snug },
  end: { marginLeft: 'auto', paddingHorizontal: theme.gap.wide },
  alone: { flexGrow: 1 },
});
