import tick from 'ionicons/dist/svg/checkmark-circle.svg';
import type { ReactNode } from 'react';
import { Icon } from '../components/Icon';
import { Column, Row } from '../components/Stacks';
import { Text } from '../components/Text';
import type { ListContents } from './useListContents';

export function ListFacts({ contents }: { contents: ListContents }): ReactNode {
  const { items, facts, included } = contents;
  return (
    <Column>
      <Text variant="caption" tone="muted">
        {facts}
      </Text>
      {included > 0 && (
        <Row gap="xs">
          <Icon glyph={tick} size={15} tone="owned" />
          <Text variant="captionBold" tone="owned" style={{ flexShrink: 1 }}>
            {`${included.toLocaleString('en')} on your services`}
          </Text>
        </Row>
      )}
      {included === 0 && items.length > 0 && (
        <Text variant="caption" tone="faint">
          None on your services
        </Text>
      )}
    </Column>
  );
}
