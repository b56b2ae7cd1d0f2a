import type { ReactNode } from 'react';
import { Card } from '../components/Card';
import { Column } from '../components/Stacks';
import { Text } from '../components/Text';
import { SPACE } from '../constants/metrics';
import { useWatchable } from '../hooks/useWatchable';
import { useCircle } from './FriendsProvider';
import { SenderLine } from './SenderLine';

/** Who recommended a title, and what they said, until the viewer dismisses it. */
export function RecommendedBy({ imdbId }: { imdbId: string }): ReactNode {
  const { items = [] } = useWatchable(useCircle().inbox);
  const received = items.filter((recommendation) => recommendation.imdbId === imdbId);
  if (received.length === 0) return null;
  return (
    <Card style={{ gap: SPACE.lg }}>
      {received.map((recommendation) => (
        <Column key={recommendation.id} gap="sm">
          <SenderLine
            recommendation={recommendation}
            words={`Recommended by ${recommendation.from.displayName}`}
          />
          {recommendation.note ? <Text variant="voice">“{recommendation.note}”</Text> : null}
        </Column>
      ))}
    </Card>
  );
}
