import { partition } from 'es-toolkit/array';
import { router } from 'expo-router';
import sparkles from 'ionicons/dist/svg/sparkles.svg';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Friend } from '@/domain/entities/friendship';
import { filterToParams } from '@/domain/policies/filterParams';
import { Avatar } from '../../components/Avatar';
import { BackHeader } from '../../components/BackHeader';
import { Button } from '../../components/Button';
import { Gutters, Screen } from '../../components/Screen';
import { Column, Row } from '../../components/Stacks';
import { Text } from '../../components/Text';
import { RADIUS, SPACE } from '../../constants/metrics';
import { useViewer } from '../../di/ViewerContext';
import { useCardMatcher } from '../../filters/useCardMatcher';
import { useBottomInset } from '../../hooks/useLayout';
import { useWatchable } from '../../hooks/useWatchable';
import { themedStyles } from '../../theme/theme';
import { firstName } from '../firstName';
import { FriendGate, type FriendProps } from '../profile/FriendGate';
import { useComparison } from '../profile/useFriendLibrary';
import { COMPARE_WIDTH, CompareTable } from './CompareTable';

const useStyles = themedStyles((colours) => ({
  pair: { paddingTop: SPACE.xs, paddingBottom: SPACE.lg },
  overlapping: {
    marginLeft: -SPACE.xl,
    borderRadius: RADIUS.pill,
    borderWidth: 3,
    borderColor: colours.bg,
  },
  floating: { position: 'absolute', alignSelf: 'center', boxShadow: `0 4px 20px ${colours.scrim}` },
}));

function Pair({ friend, summary }: { friend: Friend; summary: string }): ReactNode {
  const styles = useStyles();
  const me = useWatchable(useViewer().account);
  return (
    <Gutters maxWidth={COMPARE_WIDTH} style={styles.pair}>
      <Row gap="md">
        <Avatar name={me.displayName} photoUrl={me.avatarUrl} size={44} />
        <View style={styles.overlapping}>
          <Avatar name={friend.displayName} photoUrl={friend.avatarUrl} size={44} />
        </View>
        <Column fill>
          <Text variant="title" level={2} numberOfLines={1}>
            You and {firstName(friend)}
          </Text>
          <Text variant="caption" tone="muted">
            {summary}
          </Text>
        </Column>
      </Row>
    </Gutters>
  );
}

function Compare({ friend, shelf }: FriendProps): ReactNode {
  const styles = useStyles();
  const bottom = useBottomInset() + SPACE.lg;
  const comparison = useComparison(shelf);
  const cards = useWatchable(useViewer().catalogue.cards);
  const isOnMyServices = useCardMatcher({ myServices: true });
  const [included, elsewhere] = partition(comparison.both, (imdbId) => {
    const card = cards.get(imdbId);
    return card !== undefined && isOnMyServices(card);
  });

  function pickTogether(): void {
    router.push({
      pathname: '/friends/[uid]/together',
      params: { uid: friend.uid, ...filterToParams({ myServices: true, hideWatched: true }) },
    });
  }

  return (
    <Screen title="Compare watchlists">
      <BackHeader
        title="Compare watchlists"
        fallback={`/friends/${friend.uid}`}
        maxWidth={COMPARE_WIDTH}
      />
      <Pair
        friend={friend}
        summary={`${comparison.both.length} in common, ${included.length} on your services`}
      />
      <CompareTable comparison={{ ...comparison, both: [...included, ...elsewhere] }} />
      <Button
        label="Pick together"
        icon={sparkles}
        onPress={pickTogether}
        style={[styles.floating, { bottom }]}
      />
    </Screen>
  );
}

export function CompareScreen(): ReactNode {
  return <FriendGate title="Compare watchlists" screen={Compare} />;
}
