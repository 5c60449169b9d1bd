import { type ComponentType, lazy, type ReactNode, Suspense, useState } from 'react';

/**
 * Like `React.lazy` inside a `Suspense`, except that a failed load is not cached: the next mount
 * loads again, so an error boundary's retry works. `Fallback` is shown during the load.
 */
export function lazyComponent<Props extends object>(
  loadComponent: () => Promise<ComponentType<Props>>,
  Fallback?: ComponentType<Props>,
): ComponentType<Props> {
  let loadedComponent: ComponentType<Props> | undefined;

  async function loadModule(): Promise<{ default: ComponentType<Props> }> {
    loadedComponent = await loadComponent();
    return { default: loadedComponent };
  }

  return function LazyComponent(props: Props): ReactNode {
    const [Component] = useState<ComponentType<Props>>(() => loadedComponent ?? lazy(loadModule));
    return (
      <Suspense fallback={Fallback && <Fallback {...props} />}>
        <Component {...props} />
      </Suspense>
    );
  };
}
