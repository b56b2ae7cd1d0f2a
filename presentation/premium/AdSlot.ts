import type { ComponentType } from 'react';

export type AdPlacement = 'discover' | 'library';

export interface AdSlot {
  /** Fills 320 by 50. The app labels it, and never mounts it for a Premium viewer. */
  Banner: ComponentType<{ placement: AdPlacement }>;
}
