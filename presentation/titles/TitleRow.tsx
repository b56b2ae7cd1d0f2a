import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TitleCard } from '@/domain/entities/title';
import { titleSummary } from '@/domain/policies/wording';
import { Bone, Skeleton } from '../components/Skeleton';
import { Column } from '../components/Stacks';
import { Tappable } from '../components/Tappable';
import { Text } from '../components/Text';
import { SPACE } from '../constants/metrics';
import { Cover } from '../covers/Cover';
import { AvailabilityLine, useAvailability } from '../watch/AvailabilityLine';
import { useOpenTitle } from './useOpenTitle';

interface Props {
  card: TitleCard;
  /** In place of the plain name, such as one with a match marked. */
  name?: ReactNode;
  /** In place of year, type and length. */
  facts?: string;
  /** In place of opening Title Detail. */
  onPress?: () => void;
  /** Controls on the right, outside the row's own target. */
  children?: ReactNode;
}

const THUMBNAIL = 44;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  body: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingVertical: 10 },
  fill: { flex: 1 },
});

export function TitleRow({
  card,
  name = card.name,
  facts = titleSummary(card),
  onPress,
  children,
}: Props): ReactNode {
  const openTitle = useOpenTitle();
  const { spoken } = useAvailability(card);
  return (
    <View testID="title-row" style={styles.row}>
      <Tappable
        role="link"
        aria-label={`${card.name}, ${facts}, ${spoken}`}
        onPress={onPress ?? (() => openTitle(card))}
        style={[styles.body, styles.fill]}
      >
        <Cover title={card} width={THUMBNAIL} />
        <View style={styles.fill}>
          <Text variant="button" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="caption" tone="muted">
            {facts}
          </Text>
          <AvailabilityLine card={card} />
        </View>
      </Tappable>
      {children}
    </View>
  );
}

export function TitleRowsSkeleton({ rows = 6 }: { rows?: number }): ReactNode {
  return (
    <Skeleton>
      {Array.from({ length: rows }, (_, index) => (
        <View key={index} style={styles.body}>
          <Bone width={THUMBNAIL} height={THUMBNAIL * 1.5} />
          <Column fill gap="sm">
            <Bone width="55%" height={14} />
            <Bone width="40%" height={10} />
            <Bone width="25%" height={10} />
          </Column>
        </View>
      ))}
    </Skeleton>
  );
}
