import { type ReactNode, useContext, useRef } from 'react';
import { StyleSheet, View, type ViewInstance } from 'react-native';

import { ScrollToView } from '@/components/Column';

import { useEditorState } from './editorContext';
import { useWhenWanted } from './useWanted';

/** Lets 수정하기 scroll to something that cannot take the keyboard's focus. */
export function Target({ id, half, children }: { id: string; half?: boolean; children: ReactNode }) {
  const view = useRef<ViewInstance>(null);
  const scrollTo = useContext(ScrollToView);
  const wanted = useEditorState((state) => state.wanted === id);
  useWhenWanted(id, wanted, () => view.current && scrollTo(view.current));
  return (
    <View ref={view} collapsable={false} style={half ? styles.half : styles.whole}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ whole: { width: '100%' }, half: { flexBasis: '40%', flexGrow: 1 } });
