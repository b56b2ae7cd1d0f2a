import { Children, type ReactNode } from 'react';
import { Card } from './Card';
import { Divider } from './Divider';
import { Column } from './Stacks';
import { Text } from './Text';
import { SPACE } from '../constants/metrics';

export function MenuGroup({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Column gap="sm">
      <Text variant="overline" tone="faint" level={2} style={{ paddingLeft: SPACE.lg }}>
        {title}
      </Text>
      <Card style={{ paddingVertical: 0 }}>
        {Children.map(children, (row, index) => (
          <>
            {index > 0 && <Divider />}
            {row}
          </>
        ))}
      </Card>
    </Column>
  );
}
