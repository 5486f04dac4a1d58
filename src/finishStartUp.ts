// Everything but the catalogue, as one lazy chunk: Metro would move what several shared into start-up.
import { Platform } from 'react-native';

import { ResumeButton } from '@/features/catalogue/ResumeButton';
import { watchFavourites } from '@/features/catalogue/watchFavourites';
import { commonFontFiles } from '@/lib/page/fonts/faces';
import { createWorkspace } from '@/lib/workspace/createWorkspace';
import type { Progress } from '@/lib/workspace/reindexDocuments';
import type { LateScreens } from '@/navigation/lateScreens';
import { installation } from '@/platform/installation';
import { loadFonts } from '@/platform/loadFonts';
import { ports } from '@/platform/ports';
import { DocumentsScreen } from '@/screens/DocumentsScreen';
import { EditorScreen } from '@/screens/EditorScreen';
import { PreviewScreen } from '@/screens/PreviewScreen';
import { SampleScreen } from '@/screens/SampleScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';
import { createQueryClient } from '@/shell/queryClient';
import { SheetHost } from '@/shell/SheetHost';
import { ToastHost } from '@/shell/ToastHost';
import { withQueries } from '@/shell/withQueries';

export { UpgradeScreen } from '@/screens/UpgradeScreen';

export async function finishStartUp(onProgress: (progress: Progress) => void) {
  // Also after a failure, which a newer version may mend.
  const workspace = await createWorkspace(ports, onProgress).finally(() => void installation.secure());
  // No dialog of the last run can still be reading a file. What cannot be cleared now is at the next start.
  void Promise.allSettled([workspace.exporter.sweep(), workspace.removeUnusedImages()]);
  // The first preview then waits for no download. A phone has the fonts in its bundle.
  if (Platform.OS === 'web') void loadFonts(commonFontFiles());

  const client = createQueryClient(workspace);
  watchFavourites(client, workspace);
  const screens: LateScreens = {
    Documents: withQueries(client, DocumentsScreen),
    Editor: withQueries(client, EditorScreen),
    Preview: withQueries(client, PreviewScreen),
    Sample: withQueries(client, SampleScreen),
    Settings: withQueries(client, SettingsScreen),
  };
  return {
    workspace,
    screens,
    ResumeButton: withQueries(client, ResumeButton),
    SheetHost: withQueries(client, SheetHost),
    ToastHost,
  };
}
