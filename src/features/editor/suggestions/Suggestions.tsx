import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';

import { MenuRow } from '@/components/MenuRow';
import { useEditor, useEditorState } from '@/features/editor/state/editorContext';
import type { Place } from '@/lib/document/places';
import { formsToSuggestFrom } from '@/lib/people/personFields';
import { isBuying } from '@/lib/reuse/carryOver';
import { valuesFromSuggestion } from '@/lib/suggestions/suggestions';
import { useWorkspace } from '@/shell/workspaceContext';
import { theme } from '@/theme/theme';
import type { Suggestion } from '@/types/document';

import { describeSuggestion } from './describeSuggestion';

const SHOWN = 3;

type Props = { place: Place; kind: Suggestion['kind']; text: string };

/** Customers, people or items from the user's other documents. They stay until another field is entered. */
export function Suggestions({ place, kind, text }: Props) {
  const { listSuggestions } = useWorkspace();
  const { template, store, pick, focusOrder, detailLog } = useEditor();
  const documentId = useEditorState(({ form }) => form.draft.id);
  const vatMode = useEditorState(({ form }) => form.draft.vatMode);
  const buying = useEditorState(({ form }) => isBuying(form));
  const templateIds = formsToSuggestFrom(template);
  const query = { kind, text, exceptDocumentId: documentId, limit: SHOWN, templateIds, buying };
  // Without suggestions the field works as ever, so a failure is not worth a toast at every key.
  const { data: found = [] } = useQuery({
    queryKey: ['suggestions', query],
    queryFn: () => listSuggestions(query),
    placeholderData: keepPreviousData,
    meta: { failure: '전에 쓴 이름을 불러오지 못했습니다.' },
  });

  function accept(suggestion: Suggestion) {
    // Leaving the field first ends a syllable in the making, which would otherwise be typed again.
    if (kind === 'item') focusOrder.focusAfter(place.key);
    else focusOrder.leave(place.key);
    const { form } = store.getState();
    pick(
      place,
      valuesFromSuggestion(form, place, suggestion, (key) => detailLog.originOf(form, key, suggestion)),
    );
    store.setState(({ active }) => ({ active: active === place.key ? null : active }));
  }

  if (found.length === 0) return null;
  return (
    <View role="group" aria-label="전에 쓴 내용" style={styles.list}>
      {found.map((suggestion) => {
        const detail = describeSuggestion(suggestion, vatMode);
        return (
          <MenuRow
            key={JSON.stringify(suggestion)}
            icon="add-circle-outline"
            label={suggestion.name}
            detail={detail}
            onPress={() => accept(suggestion)}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {
    width: '100%',
    marginTop: theme.gap.tight,
    paddingHorizontal: 12,
    borderRadius: theme.corner.notice,
    backgroundColor: theme.color.brandWash,
  },
});
