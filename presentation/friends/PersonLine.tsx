import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar } from '../components/Avatar';
import { Icon, type Glyph } from '../components/Icon';
import { Bone, Skeleton } from '../components/Skeleton';
import { Column, Row } from '../components/Stacks';
import { Text } from '../components/Text';
import { RADIUS, SPACE } from '../constants/metrics';

interface Props {
  /** Only a friend has more than a username. */
  person: { username: string; displayName?: string; avatarUrl?: string };
  detail?: string;
  /** Follows `detail`. */
  detailIcon?: Glyph;
  avatarSize?: number;
}

const styles = StyleSheet.create({
  line: { flexGrow: 1, flexShrink: 1 },
  detail: { flexShrink: 1 },
  bone: { paddingVertical: SPACE.md },
});

export function PersonLine({ person, detail, detailIcon, avatarSize = 40 }: Props): ReactNode {
  const { username, displayName, avatarUrl } = person;
  return (
    <Row gap="md" style={styles.line}>
      <Avatar name={displayName ?? username} photoUrl={avatarUrl} size={avatarSize} />
      <Column style={styles.line}>
        <Text variant="button" numberOfLines={2}>
          {displayName ?? `@${username}`}
        </Text>
        {detail ? (
          <Row gap="sm">
            <Text variant="caption" tone="muted" style={styles.detail}>
              {detail}
            </Text>
            {detailIcon && <Icon glyph={detailIcon} size={16} tone="faint" />}
          </Row>
        ) : null}
      </Column>
    </Row>
  );
}

export function PeopleSkeleton(): ReactNode {
  return (
    <Skeleton>
      {[0, 1, 2, 3].map((row) => (
        <Row key={row} gap="md" style={styles.bone}>
          <Bone width={44} height={44} radius={RADIUS.pill} />
          <Column fill gap="sm">
            <Bone width="45%" height={14} />
            <Bone width="30%" height={10} />
          </Column>
        </Row>
      ))}
    </Skeleton>
  );
}
