import { type ComponentType, createElement, lazy, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { ErrorBanner } from './Banner';

/** Like `lazy`, but a failed load stays inside the component and can be retried. */
export function createLazyComponent<Props extends object>(
  loadModule: () => Promise<{ default: ComponentType<Props> }>,
  ErrorView: ComponentType<{ error: unknown; onRetry: () => void }> = ErrorBanner,
): ComponentType<Props> {
  let component = lazy(loadModule);
  const Content = (props: Props): ReactNode => createElement<Props>(component, props);
  // `lazy` caches a rejection for good.
  const resetComponent = (): void => void (component = lazy(loadModule));

  return function LazyComponent(props: Props): ReactNode {
    return (
      <ErrorBoundary
        onError={resetComponent}
        fallbackRender={({ error, resetErrorBoundary }) => (
          <ErrorView error={error} onRetry={resetErrorBoundary} />
        )}
      >
        <Content {...props} />
      </ErrorBoundary>
    );
  };
}
