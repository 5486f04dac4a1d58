import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { TapShield } from '@/components/TapShield';
import type { Progress } from '@/lib/workspace/reindexDocuments';
import { LateScreensContext } from '@/navigation/lateScreens';
import { Navigation } from '@/navigation/Navigation';
import { KeyboardProvider } from '@/platform/keyboard';
import { StartFailureScreen } from '@/screens/StartFailureScreen';
import { UpgradeScreen } from '@/screens/UpgradeScreen';
import { CrashBoundary } from '@/shell/CrashBoundary';
import { createQueryClient } from '@/shell/queryClient';
import { WorkspaceContext } from '@/shell/workspaceContext';
import { StorageError, type StorageFault } from '@/types/errors';

import type { finishStartUp } from './finishStartUp';

type Started = Awaited<ReturnType<typeof finishStartUp>>;

const afterFirstPaint = () => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));

function beginStartUp(onProgress: (progress: Progress) => void) {
  const queryClient = createQueryClient();
  const started = afterFirstPaint()
    .then(() => import('./finishStartUp'))
    .then((late) => late.finishStartUp(queryClient, onProgress));
  // A failure takes over the whole screen, so taps that wait for the workspace just never go on.
  const ready = new Promise<Started['workspace']>((resolve) =>
    started.then(
      ({ workspace }) => resolve(workspace),
      () => undefined,
    ),
  );
  return { queryClient, started, ready };
}

function Run({ onFailure }: { onFailure(fault: StorageFault): void }) {
  const [progress, setProgress] = useState<Progress>();
  const [{ queryClient, started, ready }] = useState(() => beginStartUp(setProgress));
  const [late, setLate] = useState<Started>();

  useEffect(() => {
    started.then(setLate, (error) => onFailure(error instanceof StorageError ? error.fault : 'other'));
  }, [started, onFailure]);

  return (
    <QueryClientProvider client={queryClient}>
      <WorkspaceContext value={{ ready, workspace: late?.workspace }}>
        <LateScreensContext value={late?.screens}>
          <CrashBoundary>
            <Navigation />
            {late && <late.SheetHost />}
          </CrashBoundary>
          {late && <late.ToastHost />}
        </LateScreensContext>
        {progress && !late && <UpgradeScreen {...progress} />}
      </WorkspaceContext>
    </QueryClientProvider>
  );
}

export function App() {
  const [fault, setFault] = useState<StorageFault | null>(null);
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <KeyboardProvider>
        <StatusBar style="dark" />
        {fault ? (
          <StartFailureScreen fault={fault} onRetry={() => setFault(null)} />
        ) : (
          <Run onFailure={setFault} />
        )}
        <TapShield />
      </KeyboardProvider>
    </SafeAreaProvider>
  );
}
