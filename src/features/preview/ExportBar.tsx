import { type ReactNode, useRef } from 'react';
import { StyleSheet, type ViewInstance } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AnnouncedText } from '@/components/AnnouncedText';
import { AppText } from '@/components/AppText';
import { Bar } from '@/components/Bar';
import { Button } from '@/components/Button';
import { Wrap } from '@/components/Wrap';
import type { FilledForm } from '@/lib/document/fillForm';
import type { Pages } from '@/lib/workspace/loadPages';
import { theme } from '@/theme/theme';
import type { ExportAction } from '@/types/document';
import type { ExportJob } from '@/types/ports';

import { EXPORT_WORDS, useExport } from './useExport';

const ICONS = { file: 'download-outline', share: 'share-outline', print: 'print-outline' } as const;

type ButtonProps = {
  action: ExportAction;
  main: boolean;
  busy: boolean;
  onRun(action: ExportAction, anchor?: ExportJob['anchor']): void;
};

function ExportButton({ action, main, busy, onRun }: ButtonProps) {
  const button = useRef<ViewInstance>(null);
  const anchor = useRef<ExportJob['anchor']>(undefined);
  return (
    <Button
      ref={button}
      kind={main ? 'solid' : 'soft'}
      icon={ICONS[action]}
      label={EXPORT_WORDS[action].button}
      disabled={busy}
      style={styles.action}
      onPressIn={() =>
        button.current?.measureInWindow((x, y, width, height) => (anchor.current = { x, y, width, height }))
      }
      onPress={() => onRun(action, anchor.current)}
    />
  );
}

/** The children sit beside the page count. */
export function ExportBar({
  form,
  pages,
  children,
}: {
  form: FilledForm;
  pages: Pages;
  children?: ReactNode;
}) {
  const { actions, hint, busy, run, unconfirmed, confirm } = useExport(form, pages);
  const { bottom } = useSafeAreaInsets();
  const main = actions.includes('share') ? 'share' : 'file';

  return (
    <Bar style={[styles.bar, { paddingBottom: bottom + theme.gap.snug }]}>
      {unconfirmed ? (
        <Wrap style={styles.line}>
          <AnnouncedText text={EXPORT_WORDS[unconfirmed].question} look="control" tone="ink" />
          <Wrap>
            <Button kind="quiet" label="아니요" onPress={() => confirm(false)} />
            <Button label="완료" onPress={() => confirm(true)} />
          </Wrap>
        </Wrap>
      ) : (
        <Wrap style={styles.line}>
          <AppText look="detail" tone="softInk">
            {busy ? 'PDF를 만들고 있습니다…' : `A4 ${pages.pageCount}쪽`}
          </AppText>
          {children}
        </Wrap>
      )}
      <Wrap style={styles.width}>
        {actions.map((action) => (
          <ExportButton key={action} action={action} main={action === main} busy={busy} onRun={run} />
        ))}
      </Wrap>
      {hint && (
        <AppText look="caption" tone="softInk" style={styles.width}>
          {hint}
        </AppText>
      )}
    </Bar>
  );
}

const width = { width: '100%', maxWidth: theme.size.column } as const;

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    gap: theme.gap.tight,
    paddingHorizontal: theme.gap.side,
    paddingTop: theme.gap.tight,
    borderTopWidth: 1,
    borderColor: theme.color.hairline,
    backgroundColor: theme.color.card,
  },
  width,
  line: { ...width, minHeight: theme.size.target, alignContent: 'center', justifyContent: 'space-between' },
  action: { flexGrow: 1 },
});
