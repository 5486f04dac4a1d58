import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touch } from '@/components/Touch';
import { Thumbnail } from '@/platform/Thumbnail';
import { theme } from '@/theme/theme';
import type { FormSummary } from '@/types/template';

type Props = { form: FormSummary; captioned: boolean; onPress(): void };

/** The form's paper on its card. It opens the sample at full size. */
export function SampleButton({ form, captioned, onPress }: Props) {
  return (
    <Touch
      aria-label={`예시 보기: ${form.name}`}
      style={captioned ? styles.foot : styles.side}
      onPress={onPress}
    >
      <Thumbnail templateId={form.id} />
      {captioned ? (
        <AppText look="control" tone="brand">
          예시 보기
        </AppText>
      ) : (
        <View style={styles.lens}>
          <Icon name="search" tone="brand" size={12} />
        </View>
      )}
    </Touch>
  );
}

const { card: corner } = theme.corner;

const styles = StyleSheet.create({
  side: { paddingLeft: 4 },
  foot: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: theme.gap.tight,
    paddingHorizontal: theme.gap.tight,
    borderBottomLeftRadius: corner,
    borderBottomRightRadius: corner,
    backgroundColor: theme.color.brandWash,
  },
  lens: {
    position: 'absolute',
    right: 4,
    // At the paper's corner, which is in the middle of a card of any height.
    top: '50%',
    marginTop: 28,
    padding: 4,
    borderRadius: theme.corner.round,
    backgroundColor: theme.color.brandTint,
  },
});
