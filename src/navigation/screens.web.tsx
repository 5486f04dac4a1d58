import { type ComponentType, createContext, useContext } from 'react';

import { ScreenFrame } from '@/components/ScreenFrame';
import { Spinner } from '@/components/Spinner';

type LateScreens = Record<'Documents' | 'Editor' | 'Preview' | 'Sample' | 'Settings', ComponentType>;

/** The screens that load, with the database, just after the catalogue's first paint. */
export const LateScreensContext = createContext<LateScreens | undefined>(undefined);

// React.lazy would hold each screen's first opening back behind a Suspense fallback.
function lateScreen(name: keyof LateScreens) {
  return function LateScreen() {
    const Screen = useContext(LateScreensContext)?.[name];
    if (Screen) return <Screen />;
    return (
      <ScreenFrame>
        <Spinner />
      </ScreenFrame>
    );
  };
}

export { CatalogueScreen } from '@/screens/CatalogueScreen';
export const DocumentsScreen = lateScreen('Documents');
export const EditorScreen = lateScreen('Editor');
export const PreviewScreen = lateScreen('Preview');
export const SampleScreen = lateScreen('Sample');
export const SettingsScreen = lateScreen('Settings');
