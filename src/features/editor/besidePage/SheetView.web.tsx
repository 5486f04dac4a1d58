import { loadFrameFonts } from '@/platform/loadFrameFonts';

import type { SheetViewProps } from './SheetView.types';

export function SheetView({ html, width, height, scale, onDrawn }: SheetViewProps) {
  return (
    <iframe
      title="작성 중인 쪽"
      srcDoc={html}
      // No `allow-scripts`. The same origin lets the app wait for the sheet's fonts.
      sandbox="allow-same-origin"
      tabIndex={-1}
      scrolling="no"
      onLoad={({ currentTarget }) => void loadFrameFonts(currentTarget).then(onDrawn)}
      style={{
        position: 'absolute',
        width,
        height,
        border: 0,
        transformOrigin: '0 0',
        transform: `scale(${scale})`,
      }}
    />
  );
}
