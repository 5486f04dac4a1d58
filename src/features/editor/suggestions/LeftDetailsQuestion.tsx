import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useEditor, useEditorState } from '@/features/editor/state/editorContext';
import { locate } from '@/lib/document/places';
import { typedAt } from '@/lib/document/values';
import { showToast } from '@/shell/toast';
import { theme } from '@/theme/theme';

/** Under a name that was typed over. It may be someone new or a mended spelling, which only the user knows. */
export function LeftDetailsQuestion({ nameKey }: { nameKey: string }) {
  const { template, store, setValues, detailLog } = useEditor();
  const owner = useEditorState(({ form }) => detailLog.leftBehind(form, nameKey).owner);
  const keys = useEditorState(useShallow(({ form }) => detailLog.leftBehind(form, nameKey).keys));
  const [keptFrom, setKeptFrom] = useState('');
  if (keys.length === 0 || keptFrom === owner) return null;
  const places = keys.flatMap((key) => locate(template, key) ?? []);

  function clear() {
    const { values } = store.getState().form.draft;
    const undo = () => setValues(Object.fromEntries(keys.map((key) => [key, typedAt(values, key)])));
    setValues(Object.fromEntries(places.map(({ key, field }) => [key, field.initial ?? null])));
    showToast('남은 정보를 지웠습니다.', { label: '되돌리기', onPress: undo });
  }

  return (
    <View style={styles.question}>
      <Notice
        text={`‘${owner}’의 정보가 남아 있습니다: ${places.map(({ field }) => field.label).join(', ')}`}
      >
        <Button kind="solid" label="남은 정보 지우기" onPress={clear} />
        <Button kind="plain" label="그대로 쓰기" onPress={() => setKeptFrom(owner)} />
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create({ question: { width: '100%', marginTop: theme.gap.tight } });
