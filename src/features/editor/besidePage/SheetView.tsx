import { useEffect, useEffectEvent, useState } from 'react';

import { SealedWebView } from '@/platform/SealedWebView';

import type { SheetViewProps } from './SheetView.types';

// The end of loading comes before the first paint, and with script off nothing tells of that.
const PAINT_MS = 120;

export function SheetView({ html, scale, onDrawn }: SheetViewProps) {
  const [loaded, setLoaded] = useState(false);
  const tellDrawn = useEffectEvent(onDrawn);
  useEffect(() => {
    if (!loaded) return;
    const timer = setTimeout(tellDrawn, PAINT_MS);
    return () => clearTimeout(timer);
  }, [loaded]);

  return (
    <SealedWebView
      // A page is fitted to the width when it loads.
      key={scale}
      testID="sheet-view"
      html={html}
      scrollEnabled={false}
      showsVerticalScrollIndicator={false}
      setBuiltInZoomControls={false}
      onLoadEnd={() => setLoaded(true)}
    />
  );
}
