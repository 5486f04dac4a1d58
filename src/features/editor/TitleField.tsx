import { Platform, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Input } from '@/components/Input';
import { useLimitedTextScale } from '@/components/useTypeStyle';
import { capEdit } from '@/lib/fields/characters';
import { TEXT_LIMIT } from '@/lib/fields/fieldTypes';
import { TITLE_FIELD } from '@/lib/fields/plainField';
import { cleanLine } from '@/lib/fields/readText';
import { styleHints } from '@/platform/styleHints';
import { showToast } from '@/shell/toast';
import { theme } from '@/theme/theme';

import { useEditor, useEditorState } from './state/editorContext';

// A longer title scrolls, or it would leave the form no room.
const MOST_LINES = 3;

export function TitleField() {
  const { store, setTitle, edit, focusOrder } = useEditor();
  const title = useEditorState(({ form }) => form.draft.title);
  const typed = useEditorState(({ form }) => form.draft.titleTyped);
  const maxHeight = MOST_LINES * theme.type.title.lineHeight * useLimitedTextScale() + 2 * theme.gap.snug;

  function change(text: string) {
    const capped = capEdit(title, text, TEXT_LIMIT);
    if (capped.leftOut > 0) showToast(`제목은 ${TEXT_LIMIT}자까지 입력할 수 있습니다.`);
    setTitle(capped.text);
  }

  return (
    <View style={styles.line}>
      <Input
        aria-label={TITLE_FIELD.label}
        placeholder={TITLE_FIELD.label}
        look="title"
        value={title}
        multiline
        scrollEnabled
        numberOfLines={Platform.OS === 'web' ? 1 : undefined}
        style={[styles.input, { maxHeight }]}
        enterKeyHint="next"
        submitBehavior="submit"
        blurOnSubmit
        selectTextOnFocus={!typed}
        onChangeText={change}
        onFocus={() => store.setState({ active: null })}
        onBlur={() => (title === '' || cleanLine(title) !== title) && edit({ title: cleanLine(title) })}
        onSubmitEditing={() => focusOrder.focusAfter()}
      />
      <View style={styles.pencil}>
        <Icon name="create-outline" tone="softInk" size={18} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  input: { paddingRight: theme.gap.wide + theme.gap.tight, ...styleHints.prose },
  pencil: { position: 'absolute', right: 0, pointerEvents: 'none' },
});
