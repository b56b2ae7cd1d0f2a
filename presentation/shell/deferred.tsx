import { useQuery } from '@tanstack/react-query';
import type { ComponentType, ReactNode } from 'react';
import { OfflineNotice } from '../components/Notice';

const loaders: (() => Promise<unknown>)[] = [];

/**
 * A component whose code stays out of the web's first download. React.lazy would suspend once
 * even when the code had arrived, and React holds a fallback on screen for 300 ms.
 */
export function deferred<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
): ComponentType<Props> {
  const queryKey = ['code', loaders.length];
  let loaded: { Component: ComponentType<Props> } | undefined;
  const queryFn = async (): Promise<{ Component: ComponentType<Props> }> =>
    (loaded ??= { Component: await load() });
  const initialData = (): typeof loaded => loaded;
  loaders.push(queryFn);

  return function Deferred(props: Props): ReactNode {
    const { data, isError, refetch } = useQuery({
      queryKey,
      queryFn,
      initialData,
      staleTime: Infinity,
    });
    if (data) return <data.Component {...props} />;
    return (
      isError && (
        <OfflineNotice
          headline="You’re offline"
          detail="This part of Houselights has not been downloaded yet."
          onRetry={refetch}
        />
      )
    );
  };
}

/** Fetches all deferred code, so that it is there when it is wanted and when the connection is not. */
export async function loadDeferred(): Promise<void> {
  for (const load of loaders) await load().catch(() => undefined);
}
