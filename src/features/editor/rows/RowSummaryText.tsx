import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { widthOf } from '@/components/fitText';
import { LineWidthInset, useLineWidth } from '@/components/lineWidth';
import { useLargeText } from '@/components/useLayout';
import { useLimitedTextScale } from '@/components/useTypeStyle';
import { theme } from '@/theme/theme';

import type { RowDisplay } from './rowDisplay';

// A figure that needs more of the line than this goes under the words.
const FIGURE_SHARE = 0.5;

/** What a closed row says, to the right of its number. `blank` stands in for a missing title. */
export function RowSummaryText({
  title,
  detail,
  figure,
  flag,
  wrong,
  blank,
}: RowDisplay & { blank: string }) {
  const line = useLineWidth();
  const scale = useLimitedTextScale();
  const largeText = useLargeText();
  const stacked = largeText || widthOf(figure, 'control', scale) > line * FIGURE_SHARE;
  const amount = figure !== '' && (
    <AppText look="control" tone="brand" style={!stacked && styles.figure}>
      {figure}
    </AppText>
  );
  return (
    <LineWidthInset by={theme.size.grip}>
      <View style={styles.words}>
        <AppText tone={title ? 'ink' : 'hint'}>{title || blank}</AppText>
        {detail !== '' && (
          <AppText look="note" tone="softInk">
            {detail}
          </AppText>
        )}
        {stacked && amount}
        {flag !== '' && (
          <AppText look="detail" tone={wrong ? 'error' : 'caution'}>
            {flag}
          </AppText>
        )}
      </View>
      {!stacked && amount}
    </LineWidthInset>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1 },
  figure: { flexShrink: 0, marginLeft: theme.gap.snug },
});
