import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { toggleState } from '@/components/toggleState';
import { Touch } from '@/components/Touch';
import { categoryNameOf } from '@/templates/catalogue';
import { theme } from '@/theme/theme';
import type { FormSummary } from '@/types/template';

import { SampleButton } from './SampleButton';

export type FormActions = {
  onStart(id: string): void;
  onSample(id: string): void;
  onStar(id: string, on: boolean): void;
};

type Props = FormActions & {
  form: FormSummary;
  starred: boolean;
  /** The paper goes under the words, which then have the card's whole width. */
  stacked: boolean;
  half: boolean;
};

// The list re-renders every cell whenever its forms or a star change.
export const FormCard = memo(function FormCard(props: Props) {
  const { form, starred, stacked, half, onStart, onSample, onStar } = props;
  const category = categoryNameOf(form);
  return (
    <Card kind="listed" style={[!stacked && styles.paperAtLeft, half && styles.half]}>
      <View style={!stacked && styles.beside}>
        <Touch
          aria-label={`${form.name}, ${category}, ${form.description}`}
          style={[styles.body, !stacked && styles.afterPaper]}
          onPress={() => onStart(form.id)}
        >
          <AppText look="caption" tone="brand" style={[styles.besideStar, stacked && styles.starLine]}>
            {category}
          </AppText>
          <AppText look="heading" style={!stacked && styles.besideStar}>
            {form.name}
          </AppText>
          <AppText look="note" tone="softInk">
            {form.description}
          </AppText>
        </Touch>
        <IconButton
          icon={starred ? 'star' : 'star-outline'}
          tone={starred ? 'brand' : 'softInk'}
          label={`${form.name} 즐겨찾기`}
          {...toggleState(starred)}
          style={styles.star}
          onPress={() => onStar(form.id, !starred)}
        />
      </View>
      <SampleButton form={form} captioned={stacked} onPress={() => onSample(form.id)} />
    </Card>
  );
});

const styles = StyleSheet.create({
  half: { flex: 0.5 },
  // Reversed, so that a screen reader meets the form before its sample.
  paperAtLeft: { flexDirection: 'row-reverse' },
  beside: { flex: 1 },
  body: { flexGrow: 1, gap: 2, padding: theme.gap.card },
  afterPaper: { paddingLeft: theme.gap.tight, paddingVertical: theme.gap.snug },
  besideStar: { marginRight: theme.size.target - theme.gap.snug },
  // The name then starts below the star.
  starLine: { minHeight: theme.size.target - theme.gap.card },
  star: { position: 'absolute', top: 4, right: 4 },
});
