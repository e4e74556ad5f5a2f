import { createObservable } from '@cycling/core/observable';
import {
  type ComponentType,
  createElement,
  type ReactNode,
  useEffect,
  useSyncExternalStore,
} from 'react';
import { ErrorBoundary, useErrorBoundary } from 'react-error-boundary';
import { ErrorBanner } from './Banner';

/** `fallback` is rendered until the module has loaded. */
type LazyProps<Props> = Props & { readonly fallback?: ReactNode };

/**
 * Unlike React's `lazy`, a failed load stays inside the component and can be retried, and the fallback
 * is not kept on screen for a minimum of 300 ms.
 */
export function createLazyComponent<Props extends object>(
  loadModule: () => Promise<{ default: ComponentType<Props> }>,
  ErrorView: ComponentType<{ error: unknown; onRetry: () => void }> = ErrorBanner,
): ComponentType<LazyProps<Props>> {
  const { subscribe, getSnapshot, setValue } = createObservable<ComponentType<Props> | null>(null);

  function Content({ fallback, ...props }: LazyProps<Props>): ReactNode {
    const component = useSyncExternalStore(subscribe, getSnapshot);
    const { showBoundary } = useErrorBoundary();
    useEffect(() => {
      if (!component) loadModule().then((module) => setValue(module.default), showBoundary);
    }, [component, showBoundary]);
    return component ? createElement(component, props as Props) : fallback;
  }

  return function LazyComponent(props: LazyProps<Props>): ReactNode {
    return (
      <ErrorBoundary
        fallbackRender={({ error, resetErrorBoundary }) => (
          <ErrorView error={error} onRetry={resetErrorBoundary} />
        )}
      >
        <Content {...props} />
      </ErrorBoundary>
    );
  };
}
