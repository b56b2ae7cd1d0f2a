import { useQuery } from '@tanstack/react-query';
import { delay } from 'es-toolkit/promise';
import type { ComponentType, ReactNode } from 'react';
import { OfflineNotice } from '../components/Notice';

type LazyComponents = typeof import('./lazyComponents');

let loadedComponents: LazyComponents | undefined;

async function loadComponents(): Promise<LazyComponents> {
  loadedComponents = await import('./lazyComponents');
  return loadedComponents;
}

const componentsQuery = {
  queryKey: ['lazyComponents'],
  queryFn: loadComponents,
  initialData: () => loadedComponents,
  staleTime: Infinity,
  structuralSharing: false,
};

/**
 * Returns a component that loads export `name` of lazyComponents.ts on first render. React.lazy
 * suspends once even when the chunk is loaded, and React then holds the fallback for 300 ms.
 */
export function createLazyComponent<Name extends keyof LazyComponents>(
  name: Name,
): LazyComponents[Name] {
  function LazyComponent(props: object = {}): ReactNode {
    const { data, isError, refetch } = useQuery(componentsQuery);
    const Component = data?.[name] as ComponentType | undefined;
    if (Component) return <Component {...props} />;
    if (!isError) return null;
    return (
      <OfflineNotice
        headline="You’re offline"
        detail="This part of Houselights has not been downloaded yet."
        onRetry={refetch}
      />
    );
  }
  return LazyComponent;
}

/** Downloads the chunk and evaluates its exports, one per task so that input is not blocked. */
export async function preloadLazyComponents(): Promise<void> {
  const components = await loadComponents();
  for (const name of Object.keys(components)) {
    // With inline requires, reading an export evaluates its module.
    Reflect.get(components, name);
    await delay(0);
  }
}
