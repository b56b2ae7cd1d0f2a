import type { ReactNode } from 'react';

/** What a bottom sheet and a dialog both lay out: `children` scroll between the other two. */
export interface FrameProps {
  header: ReactNode;
  footer: ReactNode;
  children: ReactNode;
  onClose: () => void;
  tall?: boolean;
}
