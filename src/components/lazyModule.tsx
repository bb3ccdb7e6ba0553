import { useEffect, type ComponentType, type FunctionComponent, type ReactNode } from 'react';
import { createStore, useStore } from 'zustand';

import { useOffline } from '@/stores/connection';

import { NotLoaded, Skeleton } from './Loaded';

type PropsOf<Component> = Component extends ComponentType<infer Props> ? Props : never;

interface ImportState<Module> {
  data: Module | undefined;
  failed: boolean;
}

/** Renders in place of a component while its module is loading, or after the import failed. */
export type RenderFallback = (resource: ImportState<unknown> & { retry(): void }) => ReactNode;

const renderDefaultFallback: RenderFallback = (resource) =>
  resource.failed ? <NotLoaded resource={resource} /> : <Skeleton />;

/**
 * Defers a module until it is preloaded or rendered. Unlike `React.lazy`, a failed fetch does not
 * reach the error boundary: the fallback stays, and the import is retried on reconnection.
 */
export function createLazyModule<Module>(importModule: () => Promise<Module>) {
  const store = createStore<ImportState<Module>>(() => ({ data: undefined, failed: false }));

  function loadModule(): void {
    if (store.getState().data) return;
    importModule().then(
      (data) => store.setState({ data, failed: false }),
      (error: Error) => {
        store.setState({ failed: true });
        // Any error other than a failed fetch is a bug, and has to reach the crash reporter.
        if (error.name !== 'AsyncRequireError') throw error;
      },
    );
  }

  function createComponent<Name extends keyof Module>(
    exportName: Name,
    renderFallback = renderDefaultFallback,
  ): FunctionComponent<PropsOf<Module[Name]>> {
    return function LazyComponent(props) {
      const state = useStore(store);
      const isOffline = useOffline();
      useEffect(() => {
        // The first import also runs offline, since a phone has every module in its bundle.
        if (!isOffline || !store.getState().failed) loadModule();
      }, [isOffline]);
      if (!state.data) return renderFallback({ ...state, retry: loadModule });

      const Component = state.data[exportName] as ComponentType<object>;
      return <Component {...(props as object)} />;
    };
  }

  return { loadModule, createComponent };
}
