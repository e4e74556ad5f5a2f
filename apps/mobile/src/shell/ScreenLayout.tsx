import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { ScreenFocusContext } from '../context/useRiderQuery';
import { FailureView } from './FailureView';

/** A rendering error stays inside its screen; the rest of the app and the recorder carry on. */
function ScreenLayout({ children }: { readonly children: ReactNode }): ReactNode {
  const navigation = useNavigation();
  return (
    <ScreenFocusContext value={useIsFocused()}>
      <ErrorBoundary
        fallbackRender={({ error, resetErrorBoundary }) => (
          <FailureView
            error={error}
            onRetry={resetErrorBoundary}
            onBack={navigation.canGoBack() ? navigation.goBack : undefined}
          />
        )}
      >
        {children}
      </ErrorBoundary>
    </ScreenFocusContext>
  );
}

export function renderScreenLayout({ children }: { readonly children: ReactNode }): ReactElement {
  return <ScreenLayout>{children}</ScreenLayout>;
}
