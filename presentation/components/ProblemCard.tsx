import type { ReactNode } from 'react';
import { Card } from './Card';
import { Text } from './Text';

/** Why the last action failed, beside the button that tries it again. */
export function ProblemCard({ message }: { message: string | undefined }): ReactNode {
  if (!message) return null;
  return (
    <Card role="alert" look="danger">
      <Text tone="danger" centred>
        {message}
      </Text>
    </Card>
  );
}
