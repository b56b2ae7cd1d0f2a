import type { ReactNode } from 'react';
import { Column, Row } from '../../components/Stacks';
import { Text } from '../../components/Text';

interface Props {
  title: string;
  /** How the section works, on the right. */
  hint?: string;
  /** What is chosen, which takes the hint's place. */
  chosen?: string;
  children: ReactNode;
}

export function FilterSection({ title, hint, chosen, children }: Props): ReactNode {
  return (
    <Column role="group" aria-label={title} gap="xs">
      <Row spread wrap>
        <Text variant="bodyBold" level={3}>
          {title}
        </Text>
        <Text variant={chosen ? 'captionBold' : 'caption'} tone={chosen ? 'accentText' : 'faint'}>
          {chosen ?? hint}
        </Text>
      </Row>
      {children}
    </Column>
  );
}
