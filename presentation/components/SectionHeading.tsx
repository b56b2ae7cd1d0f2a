import type { ReactNode } from 'react';
import { SPACE } from '../constants/metrics';
import { Row } from './Stacks';
import { Text } from './Text';

interface Props {
  title: string;
  /** A few quiet words on the right. */
  aside?: string;
  /** A control on the right. */
  children?: ReactNode;
}

export function SectionHeading({ title, aside, children }: Props): ReactNode {
  return (
    <Row spread wrap style={{ columnGap: SPACE.sm }}>
      <Text variant="heading" level={2}>
        {title}
      </Text>
      {aside ? (
        <Text variant="caption" tone="muted">
          {aside}
        </Text>
      ) : null}
      {children}
    </Row>
  );
}
