import type { ReactNode } from 'react';
import { Divider } from '../components/Divider';
import { Gutters, ScrollBody } from '../components/Screen';
import { SPACE, WIDTH } from '../constants/metrics';
import { useBottomInset } from '../hooks/useLayout';

export const CONTENT_WIDTH = WIDTH.dialog;

interface Props {
  /** Stays at the bottom while the rest scrolls. */
  footer: ReactNode;
  children: ReactNode;
}

export function StepLayout({ footer, children }: Props): ReactNode {
  const paddingBottom = useBottomInset() + SPACE.lg;
  return (
    <>
      <ScrollBody maxWidth={CONTENT_WIDTH} contentContainerStyle={{ gap: SPACE.xl }}>
        {children}
      </ScrollBody>
      <Divider />
      <Gutters
        maxWidth={CONTENT_WIDTH}
        style={{ gap: SPACE.sm, paddingTop: SPACE.md, paddingBottom }}
      >
        {footer}
      </Gutters>
    </>
  );
}
