import { StyleSheet } from 'react-native';

import { SealedWebView } from '@/platform/SealedWebView';
import { theme } from '@/theme/theme';

import { pageViewName, type PageViewProps } from './PageView.types';

export function PageView({ html, landscape }: PageViewProps) {
  return (
    <SealedWebView
      key={String(landscape)}
      accessibilityLabel={pageViewName}
      html={html}
      style={styles.pages}
      setBuiltInZoomControls
    />
  );
}

const styles = StyleSheet.create({
  pages: { flex: 1, backgroundColor: theme.color.desk },
});
