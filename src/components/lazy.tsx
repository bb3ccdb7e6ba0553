import { createElement, use, type ComponentType, type FunctionComponent } from 'react';

type PropsOf<Component> = Component extends ComponentType<infer Props> ? Props : never;

const failedLoads = new Set<() => void>();

/** Lets the modules that could not be fetched be asked for again. */
export function forgetFailedLoads(): void {
  for (const forget of failedLoads) forget();
  failedLoads.clear();
}

/**
 * A module that stays out of the first bundle. Unlike with `React.lazy`, its components do not
 * suspend once it has been preloaded.
 */
export function lazyModule<Module>(load: () => Promise<Module>) {
  let loaded: Module | undefined;
  let loading: Promise<Module> | undefined;
  const start = () =>
    (loading ??= load().then(
      (module) => (loaded = module),
      (error: unknown) => {
        failedLoads.add(() => (loading = undefined));
        throw error;
      },
    ));

  return {
    preload: () => void start().catch(forgetFailedLoads),

    component<Name extends keyof Module>(name: Name): FunctionComponent<PropsOf<Module[Name]>> {
      return function Lazy(props) {
        const module = loaded ?? use(start());
        return createElement(module[name] as ComponentType<object>, props as object);
      };
    },
  };
}
