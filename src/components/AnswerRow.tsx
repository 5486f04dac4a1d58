import { StyleSheet } from 'react-native';

import { theme } from '@/theme/theme';

import { Button, type ButtonKind } from './Button';
import { Wrap } from './Wrap';

type Answer = { label: string; kind?: ButtonKind; disabled?: boolean; onPress(): void };

/** The two buttons under a question. */
export function AnswerRow({ no, yes }: { no: Answer; yes: Answer }) {
  return (
    <Wrap style={styles.row}>
      <Button style={styles.answer} {...no} />
      <Button style={styles.answer} kind="solid" {...yes} />
    </Wrap>
  );
}

const styles = StyleSheet.create({
  row: { gap: theme.gap.snug, marginTop: theme.gap.snug },
  answer: { flexGrow: 1, minWidth: '40%' },
});
