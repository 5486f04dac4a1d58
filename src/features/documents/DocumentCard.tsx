import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { useFittedSize } from '@/components/fitText';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { LineWidthInset } from '@/components/lineWidth';
import { toggleState } from '@/components/toggleState';
import { Touch } from '@/components/Touch';
import { Wrap } from '@/components/Wrap';
import { formatWon } from '@/lib/money/digits';
import { useWorkspace } from '@/shell/workspaceContext';
import { theme } from '@/theme/theme';
import type { DocumentSummary } from '@/types/document';

import { Badge } from './Badge';
import { badgesOf, detailsOf, titleOf } from './describeDocument';
import { standingBadgesOf } from './describeStanding';

type Props = {
  document: DocumentSummary;
  underItsMonth: boolean;
  /** Only in the split view: whether its pages are on show. */
  shown?: boolean;
  /** Only while selecting, when the whole card is a checkbox. */
  ticked?: boolean;
  onPress(document: DocumentSummary): void;
  onMenu(document: DocumentSummary): void;
};

// The list re-renders every cell whenever it scrolls or its data changes.
export const DocumentCard = memo(function DocumentCard({
  document,
  underItsMonth,
  shown,
  ticked,
  onPress,
  onMenu,
}: Props) {
  const { now } = useWorkspace();
  const title = titleOf(document);
  const details = detailsOf(document, now(), underItsMonth);
  const badges = [...badgesOf(document), ...standingBadgesOf(document, now())];
  const fitted = useFittedSize(details.slice(-2), 'detail');
  const total = document.total && formatWon(document.total);
  const spoken = [title, details.join(' '), ...badges.map(({ label }) => label), total].filter(Boolean);
  const selecting = ticked !== undefined;
  const state = selecting
    ? ({ role: 'checkbox', 'aria-checked': ticked } as const)
    : shown !== undefined && toggleState(shown);

  return (
    <Card
      kind="listed"
      role="group"
      aria-label={title}
      style={[styles.card, (ticked ?? shown) && styles.chosen]}
    >
      <Touch aria-label={spoken.join(', ')} {...state} style={styles.body} onPress={() => onPress(document)}>
        <View>
          <LineWidthInset by={theme.size.target}>
            <AppText look="title" style={styles.title}>
              {title}
            </AppText>
          </LineWidthInset>
          <View style={styles.details}>
            {details.map((part) => (
              <AppText key={part} look="detail" tone="softInk" style={fitted}>
                {part}
              </AppText>
            ))}
          </View>
        </View>
        <Wrap>
          {badges.map((badge) => (
            <Badge key={badge.label} {...badge} />
          ))}
          {total && (
            <AppText look="title" tone="brand" style={styles.total}>
              {total}
            </AppText>
          )}
        </Wrap>
        {selecting && (
          <View style={[styles.corner, styles.tick]}>
            <Icon name={ticked ? 'checkbox' : 'square-outline'} tone={ticked ? 'brand' : 'softInk'} />
          </View>
        )}
      </Touch>
      {!selecting && (
        <IconButton
          icon="ellipsis-horizontal"
          tone="softInk"
          label={`${title} 메뉴`}
          style={styles.corner}
          onPress={() => onMenu(document)}
        />
      )}
    </Card>
  );
});

const { gap, size } = theme;

const styles = StyleSheet.create({
  card: {
    marginBottom: gap.tight,
    borderRadius: theme.corner.field,
    borderWidth: 2,
    borderColor: theme.color.card,
  },
  chosen: { borderColor: theme.color.sage },
  body: { gap: 3, paddingHorizontal: 12, paddingVertical: 7 },
  title: { marginRight: size.target - gap.snug },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 4 },
  total: { marginLeft: 'auto' },
  corner: { position: 'absolute', top: -4, right: 0 },
  tick: { width: size.target, height: size.target, alignItems: 'center', justifyContent: 'center' },
});
