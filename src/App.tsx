import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useState } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { TapShield } from '@/components/TapShield';
import { ResumeButtonContext } from '@/features/catalogue/resumeButtonContext';
import { StorageError, type StorageFault } from '@/lib/errors';
import { LateScreensContext } from '@/navigation/lateScreens';
import { Navigation } from '@/navigation/Navigation';
import { KeyboardProvider } from '@/platform/keyboard';
import { StartFailureScreen } from '@/screens/StartFailureScreen';
import { CrashBoundary } from '@/shell/CrashBoundary';
import { WorkspaceContext } from '@/shell/workspaceContext';

import type { finishStartUp } from './finishStartUp';

type Started = Awaited<ReturnType<typeof finishStartUp>>;

const afterFirstPaint = () => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));

function beginStartUp(showMeanwhile: (screen: ReactNode) => void) {
  const started = afterFirstPaint()
    .then(() => import('./finishStartUp'))
    .then((late) => late.finishStartUp((progress) => showMeanwhile(<late.UpgradeScreen {...progress} />)));
  // A failure takes over the whole screen, so taps that wait for the workspace just never go on.
  const ready = new Promise<Started['workspace']>((resolve) =>
    started.then(
      ({ workspace }) => resolve(workspace),
      () => undefined,
    ),
  );
  return { started, ready };
}

function Run({ onFailure }: { onFailure(fault: StorageFault): void }) {
  const [meanwhile, setMeanwhile] = useState<ReactNode>();
  const [{ started, ready }] = useState(() => beginStartUp(setMeanwhile));
  const [late, setLate] = useState<Started>();

  useEffect(() => {
    started.then(setLate, (error) => onFailure(error instanceof StorageError ? error.fault : 'other'));
  }, [started, onFailure]);

  return (
    <WorkspaceContext value={{ ready, workspace: late?.workspace }}>
      <LateScreensContext value={late?.screens}>
        <CrashBoundary>
          <ResumeButtonContext value={late?.ResumeButton}>
            <Navigation />
          </ResumeButtonContext>
          {late && <late.SheetHost />}
        </CrashBoundary>
        {late && <late.ToastHost />}
      </LateScreensContext>
      {!late && meanwhile}
    </WorkspaceContext>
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
