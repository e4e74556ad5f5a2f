import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { RuntimeContext, useRuntime } from '../context/runtimeContext';
import { useObservable } from '../context/useObservable';
import { HealthRationaleSheet } from '../features/recovery/health/HealthRationaleSheet';
import { SignInScreen } from '../screens/account/SignInScreen';
import { createLazyComponent } from '../ui/createLazyComponent';
import { useColors } from '../ui/theme';
import { useAppFonts } from '../ui/useAppFonts';
import type { Runtime } from '../use-cases/runtime';
import { FailureView } from './FailureView';
import { LaunchView } from './LaunchView';

const RiderApp = createLazyComponent(() => import('./RiderApp'), FailureView);

function AppContent(): ReactNode {
  const runtime = useRuntime();
  const state = useObservable(runtime.state);
  if (!useAppFonts()) return <LaunchView />;
  switch (state.status) {
    case 'starting':
      return <LaunchView />;
    case 'failed':
      return <FailureView error={state.error} onRetry={runtime.retryStart} />;
    case 'signedOut':
      return <SignInScreen />;
    case 'signedIn':
      return (
        <RiderApp
          key={state.sessionNumber}
          fallback={<LaunchView />}
          session={state.session}
          sessionNumber={state.sessionNumber}
        />
      );
  }
}

export function App({ runtime }: { readonly runtime: Runtime }): ReactNode {
  return (
    <RuntimeContext value={runtime}>
      <SafeAreaProvider style={{ backgroundColor: useColors().background }}>
        <StatusBar style="auto" />
        <ErrorBoundary
          fallbackRender={({ error, resetErrorBoundary }) => (
            <FailureView error={error} onRetry={resetErrorBoundary} />
          )}
        >
          <AppContent />
          <HealthRationaleSheet />
        </ErrorBoundary>
      </SafeAreaProvider>
    </RuntimeContext>
  );
}
