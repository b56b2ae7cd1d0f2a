import type { ReactNode } from 'react';
import { Text } from '../components/Text';
import { SPACE } from '../constants/metrics';

/** Small print under a group of rows, aligned with the group's heading. */
export function Footnote({ children }: { children: ReactNode }): ReactNode {
  return (
    <Text variant="caption" tone="muted" style={{ paddingHorizontal: SPACE.lg }}>
      {children}
    </Text>
  );
}
