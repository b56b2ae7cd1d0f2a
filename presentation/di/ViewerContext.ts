import { createContext, use } from 'react';
import type { Viewer } from '@/domain/services/Sessions';

export const ViewerContext = createContext<Viewer | undefined>(undefined);

export function useViewer(): Viewer {
  const viewer = use(ViewerContext);
  if (!viewer) throw new Error('useViewer was called with nobody signed in.');
  return viewer;
}
