import type { ReactNode } from 'react';
import { Column, Row } from '../components/Stacks';
import { Text } from '../components/Text';
import { SPACE } from '../constants/metrics';

interface Props {
  label: string;
  detail?: string;
  leading?: ReactNode;
}

/** The counterpart of MenuRow that cannot be pressed. */
export function DetailRow({ label, detail, leading }: Props): ReactNode {
  return (
    <Row accessible gap="md" style={{ paddingVertical: SPACE.md }}>
      {leading}
      <Column fill>
        <Text variant="bodyBold" numberOfLines={3}>
          {label}
        </Text>
        {detail ? (
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        ) : null}
      </Column>
    </Row>
  );
}
