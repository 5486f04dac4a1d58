import { type ReactNode, useEffect, useState } from 'react';

import { Navigation } from '@/navigation/Navigation';
import { LateScreensContext } from '@/navigation/screens.web';
import { addFontIfMissing } from '@/platform/interfaceFont.web';
import { CrashBoundary } from '@/shell/CrashBoundary';
import { EarlyAccessContext } from '@/shell/earlyAccess.web';
import { WorkspaceContext } from '@/shell/workspaceContext';
import { AppFrame, type StartProps } from '@/startUp/AppFrame';
import type { LateParts } from '@/startUp/finishStartUp.web';

const afterFirstPaint = () => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));

async function loadLateParts(showUpgrade: (screen: ReactNode) => void) {
  await afterFirstPaint();
  addFontIfMissing();
  const { finishStartUp } = await import('@/startUp/finishStartUp.web');
  return finishStartUp(showUpgrade);
}

/** After a failure, which takes over the whole screen, the taps that wait for it never go on. */
function promiseWorkspace() {
  let resolve!: (workspace: LateParts['workspace']) => void;
  const promise = new Promise<LateParts['workspace']>((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}

/** A browser has to download the app, so it shows the catalogue before the rest has arrived. */
function Start({ onFailure }: StartProps) {
  const [upgradeScreen, setUpgradeScreen] = useState<ReactNode>();
  const [opening] = useState(promiseWorkspace);
  const [late, setLate] = useState<LateParts>();

  useEffect(() => {
    loadLateParts(setUpgradeScreen).then((parts) => {
      setLate(parts);
      opening.resolve(parts.workspace);
    }, onFailure);
  }, [opening, onFailure]);

  return (
    <WorkspaceContext value={late?.workspace}>
      <EarlyAccessContext value={{ opening: opening.promise, watchQuery: late?.watchQuery }}>
        <LateScreensContext value={late?.screens}>
          <CrashBoundary>
            <Navigation />
            {late && <late.SheetHost />}
          </CrashBoundary>
          {late ? <late.ToastHost /> : upgradeScreen}
        </LateScreensContext>
      </EarlyAccessContext>
    </WorkspaceContext>
  );
}

export function App() {
  return <AppFrame Start={Start} />;
}
