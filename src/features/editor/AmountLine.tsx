import { StyleSheet } from 'react-native';

import { Copy } from '@/components/Copy';
import { Wrap } from '@/components/Wrap';

export function AmountLine({ label, amount, grand }: { label: string; amount: string; grand?: boolean }) {
  return (
    <Wrap style={styles.line}>
      <Copy look={grand ? 'title' : 'body'} tone={grand ? 'ink' : 'softInk'}>
        {label}
      </Copy>
      <Copy look={grand ? 'display' : 'body'} tone={grand ? 'brand' : 'ink'} style={styles.amount}>
        {amount}
      </Copy>
    </Wrap>
  );
}

const styles = StyleSheet.create({ line: { paddingVertical: 4 }, amount: { marginLeft: 'auto' } });
