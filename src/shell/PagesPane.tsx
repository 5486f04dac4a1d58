import { type ReactNode, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { Waiting } from '@/components/Waiting';
import type { FilledForm } from '@/lib/document/fillForm';
import { loadPages, type Pages } from '@/lib/workspace/loadPages';
import { loadFonts } from '@/platform/loadFonts';
import { PageView } from '@/platform/PageView';
import { theme } from '@/theme/theme';

import { useLoaded } from './useLoaded';
import { useWorkspace } from './workspaceContext';

export const PDF_FAILED = 'PDF 생성에 실패했습니다';

type Props = {
  form: FilledForm;
  /** What goes under the pages once they are there. */ children?(pages: Pages): ReactNode;
};

function Attempt({ form, children, onRetry }: Props & { onRetry(): void }) {
  const { images } = useWorkspace();
  const { value: pages, failed } = useLoaded(
    useCallback(() => loadPages(form, images, loadFonts), [form, images]),
  );
  if (failed) {
    const action = { label: '다시 시도', onPress: onRetry };
    return (
      <EmptyState
        icon="alert-circle-outline"
        title={PDF_FAILED}
        text="작성한 내용은 그대로 있습니다."
        action={action}
      />
    );
  }
  if (!pages) return <Waiting />;
  return (
    <>
      <View style={styles.desk}>
        <PageView html={pages.html} landscape={pages.landscape} />
      </View>
      {children?.(pages)}
    </>
  );
}

/** A document's A4 sheets, as they will print. */
export function PagesPane(props: Props) {
  const [attempt, setAttempt] = useState(0);
  return <Attempt key={attempt} {...props} onRetry={() => setAttempt(attempt + 1)} />;
}

const styles = StyleSheet.create({ desk: { flex: 1, backgroundColor: theme.color.desk } });
