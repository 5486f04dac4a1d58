import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { styleHints } from '@/platform/styleHints';

type Props = { children: ReactNode };

function Coverable({ children }: Props) {
  return <View style={[styles.screen, !useIsFocused() && styles.covered]}>{children}</View>;
}

/** A screen under another is not drawn, and the keyboard's Tab cannot reach it. */
export const screenLayout = ({ children }: Props) => <Coverable>{children}</Coverable>;

const styles = StyleSheet.create({ screen: { flex: 1, ...styleHints.screen }, covered: styleHints.covered });
