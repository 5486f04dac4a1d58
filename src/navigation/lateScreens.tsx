import { type ComponentType, createContext, useContext } from 'react';

import { ScreenFrame } from '@/components/ScreenFrame';
import { Waiting } from '@/components/Waiting';

export type LateScreens = Record<'Documents' | 'Editor' | 'Preview' | 'Sample' | 'Settings', ComponentType>;

/** The screens that load, with the database, just after the catalogue's first paint. */
export const LateScreensContext = createContext<LateScreens | undefined>(undefined);

// React.lazy would hold each screen's first opening back behind a Suspense fallback.
export function lateScreen(name: keyof LateScreens) {
  return function LateScreen() {
    const Screen = useContext(LateScreensContext)?.[name];
    if (Screen) return <Screen />;
    return (
      <ScreenFrame>
        <Waiting />
      </ScreenFrame>
    );
  };
}
