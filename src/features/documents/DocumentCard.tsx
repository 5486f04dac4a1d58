import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Copy } from '@/components/Copy';
import { toggleState } from '@/components/toggleState';
import { Touch } from '@/components/Touch';
import { Wrap } from '@/components/Wrap';
import { formatWon } from '@/lib/money/digits';
import { CARRY_OVER } from '@/shell/useCarryOver';
import { useWorkspace } from '@/shell/workspaceContext';
import { findSummary } from '@/templates/catalogue';
import { theme } from '@/theme/theme';
import type { DocumentSummary } from '@/types/document';

import { Badge, BADGES } from './Badge';
import { editedSinceExport, formNameOf, titleOf, updatedText } from './describeDocument';
import type { DocumentActions } from './useDocumentActions';

type Props = {
  document: DocumentSummary;
  /** Only in the split view. */
  selected?: boolean;
  actions: DocumentActions;
  onPress(id: string): void;
};

// The list re-renders every cell whenever it scrolls or its data changes.
export const DocumentCard = memo(function DocumentCard({ document, selected, actions, onPress }: Props) {
  const { now } = useWorkspace();
  const title = titleOf(document);
  const details = `${formNameOf(document)} · ${updatedText(document, now())}`;
  const total = document.total && formatWon(document.total);
  const badges = editedSinceExport(document) ? ([document.status, 'edited'] as const) : [document.status];
  const spoken = [title, details, ...badges.map((kind) => BADGES[kind].label), total]
    .filter(Boolean)
    .join(', ');
  const action = { kind: 'quiet', accessibilityHint: title } as const;

  return (
    <Card kind="listed" role="group" aria-label={title} style={[styles.card, selected && styles.selected]}>
      <Touch
        aria-label={spoken}
        {...(selected !== undefined && toggleState(selected))}
        style={styles.body}
        onPress={() => onPress(document.id)}
      >
        <Copy look="heading">{title}</Copy>
        <Copy look="detail" tone="softInk">
          {details}
        </Copy>
        <Wrap>
          {badges.map((kind) => (
            <Badge key={kind} kind={kind} />
          ))}
          {total && (
            <Copy look="title" tone="brand" style={styles.total}>
              {total}
            </Copy>
          )}
        </Wrap>
      </Touch>
      <Wrap style={styles.actions}>
        {findSummary(document.templateId)?.hasLineItems && (
          <Button
            {...action}
            kind="plain"
            label="다른 서식으로"
            aria-label={CARRY_OVER}
            style={styles.first}
            onPress={() => actions.carryOver(document)}
          />
        )}
        <Button {...action} label="복제" onPress={() => actions.duplicate(document)} />
        <Button {...action} label="이름 바꾸기" onPress={() => actions.rename(document)} />
        <Button {...action} label="삭제" onPress={() => actions.remove(document)} />
      </Wrap>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { borderWidth: 2, borderColor: theme.color.card },
  selected: { borderColor: theme.color.sage },
  body: { gap: theme.gap.tight, padding: theme.gap.side, paddingBottom: theme.gap.snug },
  total: { marginLeft: 'auto' },
  actions: {
    gap: 0,
    justifyContent: 'flex-end',
    paddingHorizontal: theme.gap.tight,
    borderTopWidth: 1,
    borderColor: theme.color.hairline,
  },
  first: { marginRight: 'auto' },
});
