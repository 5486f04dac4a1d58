import { type ReactNode, useContext, useRef } from 'react';
import { StyleSheet, View, type ViewInstance } from 'react-native';

import { ScrollToView } from '@/components/Column';
import { useEditorState } from '@/features/editor/state/editorContext';
import { useShowOnRequest } from '@/features/editor/state/useShowOnRequest';

/** Lets 수정하기 scroll to something that cannot take the keyboard's focus. */
export function ScrollTarget({ id, half, children }: { id: string; half?: boolean; children: ReactNode }) {
  const view = useRef<ViewInstance>(null);
  const scrollTo = useContext(ScrollToView);
  const requested = useEditorState((state) => state.keyToShow === id);
  useShowOnRequest(id, requested, () => view.current && scrollTo(view.current));
  return (
    <View ref={view} collapsable={false} style={half ? styles.half : styles.whole}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ whole: { width: '100%' }, half: { flexBasis: '40%', flexGrow: 1 } });
