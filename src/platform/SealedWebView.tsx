import { useState } from 'react';
import { WebView, type WebViewProps } from 'react-native-webview';

/** The library opens whatever is outside this list in the system's browser, without asking the handler. */
const everyOrigin = ['*'];

const isTheDocumentItself = ({ url }: { url: string }) => url === 'about:blank';

/** Runs no script and follows no link. The document's viewport tag fits it to the width. */
export function SealedWebView({ html, ...props }: WebViewProps & { html: string }) {
  // The system may kill the view's process while the app is in the background, which leaves it blank.
  const [restarts, setRestarts] = useState(0);
  const restart = () => setRestarts((count) => count + 1);

  return (
    <WebView
      key={restarts}
      source={{ html }}
      originWhitelist={everyOrigin}
      onShouldStartLoadWithRequest={isTheDocumentItself}
      javaScriptEnabled={false}
      allowsLinkPreview={false}
      dataDetectorTypes={['none']}
      cacheEnabled={false}
      incognito
      textZoom={100}
      scalesPageToFit
      setDisplayZoomControls={false}
      // An iPad's desktop mode would ignore the viewport tag.
      contentMode="mobile"
      onContentProcessDidTerminate={restart}
      onRenderProcessGone={restart}
      {...props}
    />
  );
}
