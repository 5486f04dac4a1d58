import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { Copy } from '@/components/Copy';
import { IconButton } from '@/components/IconButton';
import { toggleState } from '@/components/toggleState';
import { Touch } from '@/components/Touch';
import { Wrap } from '@/components/Wrap';
import { categoryNameOf } from '@/templates/catalogue';
import { theme } from '@/theme/theme';
import type { FormSummary } from '@/types/template';

type Props = {
  form: FormSummary;
  starred: boolean;
  half: boolean;
  onStart(id: string): void;
  onStar(id: string, on: boolean): void;
};

// The list re-renders every cell whenever it scrolls or its data changes.
export const FormCard = memo(function FormCard({ form, starred, half, onStart, onStar }: Props) {
  const category = categoryNameOf(form);
  return (
    <Card kind="listed" style={half && styles.half}>
      <Touch
        aria-label={`${form.name}, ${category}, ${form.description}`}
        style={styles.body}
        onPress={() => onStart(form.id)}
      >
        <Wrap style={styles.heading}>
          <Copy look="heading">{form.name}</Copy>
          <Copy look="detail" tone="softInk">
            {category}
          </Copy>
        </Wrap>
        <Copy tone="softInk">{form.description}</Copy>
      </Touch>
      <IconButton
        icon={starred ? 'star' : 'star-outline'}
        tone={starred ? 'brand' : 'softInk'}
        label={`${form.name} 즐겨찾기`}
        {...toggleState(starred)}
        style={styles.star}
        onPress={() => onStar(form.id, !starred)}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  half: { flex: 0.5 },
  body: { flexGrow: 1, gap: theme.gap.tight, padding: 18, justifyContent: 'flex-start' },
  heading: { columnGap: theme.gap.snug, rowGap: 0, marginRight: theme.size.target - theme.gap.tight },
  star: { position: 'absolute', top: 8, right: 8 },
});
