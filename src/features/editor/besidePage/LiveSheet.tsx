import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { theme } from '@/theme/theme';

import { SheetView } from './SheetView';
import type { SheetViewProps } from './SheetView.types';

/** A view is blank while it loads, so a changed sheet is drawn behind the old one, which then goes. */
export function LiveSheet({ html, ...size }: Omit<SheetViewProps, 'onDrawn'>) {
  const [latest, setLatest] = useState({ id: 0, html });
  const [drawn, setDrawn] = useState(latest);
  if (latest.html !== html) setLatest({ id: latest.id + 1, html });

  return (
    <View style={[styles.sheet, { width: size.width * size.scale, height: size.height * size.scale }]}>
      {/* In the order of their making, since a browser reloads a frame that is moved. */}
      {[...new Set([drawn, latest])].map((version) => (
        <View key={version.id} style={[styles.layer, version === drawn && styles.front]}>
          <SheetView
            {...size}
            html={version.html}
            onDrawn={() => setDrawn((shown) => (version.id > shown.id ? version : shown))}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Drags must reach the list, which does all of the scrolling.
  sheet: { overflow: 'hidden', pointerEvents: 'none', backgroundColor: theme.color.card },
  layer: { position: 'absolute', inset: 0, zIndex: 0 },
  front: { zIndex: 1 },
});
