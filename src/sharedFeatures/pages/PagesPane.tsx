import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { Spinner } from '@/components/Spinner';
import type { FilledForm } from '@/lib/document/fillForm';
import { loadPages, type Pages } from '@/lib/workspace/loadPages';
import { loadFonts } from '@/platform/loadFonts';
import { keyOf } from '@/shell/queryClient';
import { useWorkspace } from '@/shell/workspaceContext';
import { theme } from '@/theme/theme';
import type { ImageStore } from '@/types/ports';

import { PageView } from './PageView';

export const PDF_FAILED = 'PDF 생성에 실패했습니다';

type Props = {
  form: FilledForm;
  /** Where its pictures are, if they are not the user's. */
  images?: Pick<ImageStore, 'read'>;
  /** What goes under the pages once they are there. */ children?(pages: Pages): ReactNode;
};

/** A document's A4 sheets, as they will print. */
export function PagesPane({ form, images, children }: Props) {
  const workspace = useWorkspace();
  const {
    data: pages,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['pages', keyOf(form)],
    queryFn: () => loadPages(form, images ?? workspace.images, loadFonts),
  });
  if (isError) {
    const action = { label: '다시 시도', onPress: () => void refetch() };
    return (
      <EmptyState
        icon="alert-circle-outline"
        title={PDF_FAILED}
        text="작성한 내용은 그대로 있습니다."
        action={action}
      />
    );
  }
  if (!pages) return <Spinner />;
  return (
    <>
      <View style={styles.desk}>
        <PageView html={pages.html} landscape={pages.landscape} />
      </View>
      {children?.(pages)}
    </>
  );
}

const styles = StyleSheet.create({ desk: { flex: 1, backgroundColor: theme.color.desk } });
