// Everything but the catalogue, as one lazy chunk: Metro would move what several shared into start-up.
import { QueryClientProvider, QueryObserver } from '@tanstack/react-query';
import type { ComponentType, ReactNode } from 'react';
import { Modal } from 'react-native';

import { commonFontFiles } from '@/lib/page/fonts/faces';
import { loadFonts } from '@/platform/loadFonts';
import { DocumentsScreen } from '@/screens/DocumentsScreen';
import { EditorScreen } from '@/screens/EditorScreen';
import { PreviewScreen } from '@/screens/PreviewScreen';
import { SampleScreen } from '@/screens/SampleScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';
import { UpgradeScreen } from '@/screens/UpgradeScreen';
import type { WatchQuery } from '@/shell/earlyAccess.types';
import { SheetHost } from '@/shell/SheetHost';
import { ToastHost } from '@/shell/ToastHost';

import { startWorkspace } from './startWorkspace';

export type LateParts = Awaited<ReturnType<typeof finishStartUp>>;

export async function finishStartUp(showUpgrade: (screen: ReactNode) => void) {
  const { workspace, queryClient } = await startWorkspace((progress) =>
    showUpgrade(
      <Modal aria-label="서류 정리">
        <UpgradeScreen {...progress} />
      </Modal>,
    ),
  );
  // The first preview then waits for no download.
  void loadFonts(commonFontFiles());

  /** One provider around the app would put the library in the first bundle. */
  function withQueries(Part: ComponentType) {
    return function WithQueries() {
      return (
        <QueryClientProvider client={queryClient}>
          <Part />
        </QueryClientProvider>
      );
    };
  }

  const watchQuery: WatchQuery = (query, onData) =>
    new QueryObserver(queryClient, query(workspace)).subscribe(({ data, isFetching }) => {
      if (data !== undefined && !isFetching) onData(data);
    });

  return {
    workspace,
    watchQuery,
    screens: {
      Documents: withQueries(DocumentsScreen),
      Editor: withQueries(EditorScreen),
      Preview: withQueries(PreviewScreen),
      Sample: withQueries(SampleScreen),
      Settings: withQueries(SettingsScreen),
    },
    SheetHost: withQueries(SheetHost),
    ToastHost,
  };
}
