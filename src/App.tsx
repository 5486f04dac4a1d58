import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import type { Progress } from '@/lib/workspace/reindexDocuments';
import { Navigation } from '@/navigation/Navigation';
import { UpgradeScreen } from '@/screens/UpgradeScreen';
import { CrashBoundary } from '@/shell/CrashBoundary';
import { SheetHost } from '@/shell/SheetHost';
import { ToastHost } from '@/shell/ToastHost';
import { WorkspaceContext } from '@/shell/workspaceContext';
import { AppFrame, type StartProps } from '@/startUp/AppFrame';
import { type Started, startWorkspace } from '@/startUp/startWorkspace';

void SplashScreen.preventAutoHideAsync();

/** Opens the database under the splash screen. */
function Start({ onFailure }: StartProps) {
  const [progress, setProgress] = useState<Progress>();
  const [starting] = useState(() => startWorkspace(setProgress));
  const [started, setStarted] = useState<Started>();

  useEffect(() => {
    starting.then(setStarted, (error) => {
      onFailure(error);
      SplashScreen.hide();
    });
  }, [starting, onFailure]);

  const hasScreen = Boolean(started ?? progress);
  useEffect(() => {
    if (hasScreen) SplashScreen.hide();
  }, [hasScreen]);

  if (!started) return progress && <UpgradeScreen {...progress} />;
  return (
    <WorkspaceContext value={started.workspace}>
      <QueryClientProvider client={started.queryClient}>
        <CrashBoundary>
          <Navigation />
          <SheetHost />
        </CrashBoundary>
        <ToastHost />
      </QueryClientProvider>
    </WorkspaceContext>
  );
}

export function App() {
  return <AppFrame Start={Start} />;
}
