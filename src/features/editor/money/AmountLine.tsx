import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Wrap } from '@/components/Wrap';

import { Figure, type FigureOf } from './Figure';

export function AmountLine({ label, of, grand }: { label: string; of: FigureOf; grand?: boolean }) {
  return (
    <Wrap style={styles.line}>
      <AppText look={grand ? 'title' : 'body'} tone={grand ? 'ink' : 'softInk'}>
        {label}
      </AppText>
      <Figure
        of={of}
        look={grand ? 'display' : 'body'}
        tone={grand ? 'brand' : 'ink'}
        style={styles.amount}
      />
    </Wrap>
  );
}

const styles = StyleSheet.create({ line: { paddingVertical: 4 }, amount: { marginLeft: 'auto' } });
