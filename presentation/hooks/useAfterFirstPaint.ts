import { useDeferredValue } from 'react';

/** False in a component's first render, so that what lies below the fold does not hold up the rest. */
export function useAfterFirstPaint(): boolean {
  return useDeferredValue(true, false);
}
