import type { ReactNode } from 'react';
import type { Recommendation } from '@/domain/entities/recommendation';
import { formatAge } from '@/domain/policies/friends/activity';
import { Avatar } from '../components/Avatar';
import { Row } from '../components/Stacks';
import { Text } from '../components/Text';
import { useNow } from './useNow';

const SHRINKS = { flexShrink: 1 };

/** "Maya · 2h ago" */
export function SenderLine({
  recommendation: { from, createdAt },
  words,
}: {
  recommendation: Recommendation;
  words: string;
}): ReactNode {
  const now = useNow();
  return (
    <Row gap="sm" style={SHRINKS}>
      <Avatar name={from.displayName} photoUrl={from.avatarUrl} size={24} />
      <Text variant="caption" tone="muted" numberOfLines={2} style={SHRINKS}>
        <Text variant="captionBold">{words}</Text> · {formatAge(createdAt, now)}
      </Text>
    </Row>
  );
}
