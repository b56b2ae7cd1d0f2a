import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { TitleCard } from '@/domain/entities/title';
import { titleLength } from '@/domain/policies/wording';
import { Column } from '../components/Stacks';
import { Text } from '../components/Text';
import { SPACE } from '../constants/metrics';
import { Backdrop } from '../covers/Backdrop';
import { Cover } from '../covers/Cover';
import { useColumn, useLayout } from '../hooks/useLayout';
import { themedStyles } from '../theme/theme';
import { RatingFacts } from '../titles/RatingFacts';

const useStyles = themedStyles((colours) => ({
  identity: { flexDirection: 'row', alignItems: 'flex-start', gap: 13 },
  cover: {
    marginTop: -70,
    marginLeft: -3,
    padding: 3,
    borderRadius: 13,
    backgroundColor: colours.bg,
  },
  words: { paddingTop: SPACE.md },
}));

export function TitleHero({ card }: { card: TitleCard }): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { screenWidth } = useLayout();
  const { margin } = useColumn();
  return (
    <View>
      <View style={{ marginHorizontal: -margin }}>
        <Backdrop title={card} width={screenWidth} height={170 + top} headroom={top} />
      </View>
      <View style={styles.identity}>
        <View style={styles.cover}>
          <Cover title={card} width={104} />
        </View>
        <Column fill gap="xs" style={styles.words}>
          <Text variant={card.name.length > 14 ? 'heading' : 'display'} level={1} numberOfLines={3}>
            {card.name}
          </Text>
          <RatingFacts rating={card.rating} facts={[card.year, titleLength(card)]} />
          <Text variant="caption" tone="muted">
            {card.genres.join(', ')}
          </Text>
        </Column>
      </View>
    </View>
  );
}
