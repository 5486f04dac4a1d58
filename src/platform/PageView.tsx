import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

import { theme } from '@/theme/theme';

import { pageViewName, type PageViewProps } from './PageView.types';

/** The library opens whatever is outside this list in the system's browser, without asking the handler. */
const everyOrigin = ['*'];

const isTheDocumentItself = ({ url }: { url: string }) => url === 'about:blank';

/** The document's viewport tag fits the sheets to the width, in either orientation. */
export function PageView({ html, landscape }: PageViewProps) {
  // The system may kill the view's process while the app is in the background, which leaves it blank.
  const [restarts, setRestarts] = useState(0);
  const restart = () => setRestarts((count) => count + 1);

  return (
    <WebView
      key={`${landscape}-${restarts}`}
      accessibilityLabel={pageViewName}
      source={{ html }}
      style={styles.pages}
      originWhitelist={everyOrigin}
      onShouldStartLoadWithRequest={isTheDocumentItself}
      javaScriptEnabled={false}
      allowsLinkPreview={false}
      dataDetectorTypes={['none']}
      cacheEnabled={false}
      incognito
      textZoom={100}
      scalesPageToFit
      setBuiltInZoomControls
      setDisplayZoomControls={false}
      // An iPad's desktop mode would ignore the viewport tag.
      contentMode="mobile"
      onContentProcessDidTerminate={restart}
      onRenderProcessGone={restart}
    />
  );
}

const styles = StyleSheet.create({
  pages: { flex: 1, backgroundColor: theme.color.desk },
});
