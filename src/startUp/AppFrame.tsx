import { StatusBar } from 'expo-status-bar';
import { type ComponentType, useState } from 'react';
import { Dimensions } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { TapShield } from '@/components/TapShield';
import { LimitedTextScale } from '@/components/useTypeStyle';
import { StorageError } from '@/lib/errors';
import { KeyboardProvider } from '@/platform/keyboard';
import { useTextScale } from '@/platform/textScale';
import { StartFailureScreen } from '@/screens/StartFailureScreen';

// A browser has none, and the provider would draw a blank page until it had measured.
const initialMetrics = initialWindowMetrics ?? {
  frame: { x: 0, y: 0, ...Dimensions.get('window') },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

export type StartProps = { onFailure(error: Error): void };

/** What stands around every screen. 다시 시도 mounts `Start` afresh. */
export function AppFrame({ Start }: { Start: ComponentType<StartProps> }) {
  const [error, setError] = useState<Error | null>(null);
  const textScale = useTextScale();
  return (
    <SafeAreaProvider initialMetrics={initialMetrics}>
      <LimitedTextScale value={textScale}>
        <KeyboardProvider>
          <StatusBar style="dark" />
          {error === null ? (
            <Start onFailure={setError} />
          ) : (
            <StartFailureScreen
              fault={error instanceof StorageError ? error.fault : 'other'}
              onRetry={() => setError(null)}
            />
          )}
          <TapShield />
        </KeyboardProvider>
      </LimitedTextScale>
    </SafeAreaProvider>
  );
}
