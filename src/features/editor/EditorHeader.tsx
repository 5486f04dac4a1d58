import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Bar } from '@/components/Bar';
import { IconButton } from '@/components/IconButton';
import { timeOfDay } from '@/lib/fields/dateText';
import { categoryNameOf } from '@/templates/catalogue';
import { theme } from '@/theme/theme';

import { useEditor, useEditorState } from './state/editorContext';
import { TitleField } from './TitleField';

const UNSAVED = { pending: '저장 중…', failed: '저장 안 됨' } as const;

function SavedMark() {
  const saved = useEditorState((state) => state.saved);
  return (
    <AppText look="caption" tone={saved === 'failed' ? 'error' : 'softInk'}>
      {typeof saved === 'string' ? UNSAVED[saved] : `저장됨 ${timeOfDay(saved)}`}
    </AppText>
  );
}

/** The form's name over the document's title, which is typed in here so that it takes none of the form's room. */
export function EditorHeader({ onBack, children }: { onBack(): void; children?: ReactNode }) {
  const { template } = useEditor();
  // Until the title differs, the pair reads as the form's card did, and not as one word twice.
  const untitled = useEditorState(({ form }) => form.draft.title === template.name);
  return (
    <Bar style={styles.header}>
      <IconButton icon="chevron-back" label="뒤로" onPress={onBack} />
      <View style={styles.names}>
        <View style={styles.captions}>
          <AppText role="heading" aria-label={template.name} look="caption" tone="brand">
            {untitled ? categoryNameOf(template) : template.name}
          </AppText>
          <SavedMark />
        </View>
        <TitleField />
      </View>
      {children}
    </Bar>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: theme.gap.snug,
    paddingLeft: theme.gap.tight,
    paddingRight: theme.gap.side,
    borderBottomWidth: 1,
    borderColor: theme.color.hairline,
  },
  names: { flex: 1 },
  captions: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: theme.gap.snug,
    marginTop: 4,
    // The title's own padding reaches under this line.
    marginBottom: -theme.gap.snug,
  },
});
