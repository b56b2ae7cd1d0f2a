import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Divider } from '../../components/Divider';
import { Notice } from '../../components/Notice';
import { RecyclingList } from '../../components/RecyclingList';
import { useScrollPadding } from '../../components/Screen';
import { SectionHeading } from '../../components/SectionHeading';
import { Bone, Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { RADIUS, SPACE } from '../../constants/metrics';
import { EmptySeat } from '../../drawings/EmptySeat';
import { FriendsOffline, OfflineBanner } from '../FriendsOffline';
import { ActivityRow } from './ActivityRow';
import { RecommendationCard } from './RecommendationCard';
import { useInbox, type Inbox, type InboxRow } from './useInbox';

const styles = StyleSheet.create({
  top: { paddingTop: SPACE.md },
  banner: { paddingVertical: SPACE.md },
  heading: { paddingTop: SPACE.md, paddingBottom: SPACE.sm },
  bones: { gap: SPACE.md },
});

interface Props {
  onFindFriends: () => void;
  onMenu: (username: string) => void;
}

function NothingReceived({
  inbox,
  onFindFriends,
}: { inbox: Inbox } & Pick<Props, 'onFindFriends'>): ReactNode {
  if (inbox.offline) return <FriendsOffline onRetry={inbox.retry} />;
  if (!inbox.loaded) {
    return (
      <Skeleton style={styles.bones}>
        <Bone height={182} radius={RADIUS.card} />
        <Bone height={182} radius={RADIUS.card} />
      </Skeleton>
    );
  }
  return (
    <Notice
      drawing={<EmptySeat />}
      headline="No recommendations yet"
      detail="What your friends send you, and what they’re watching, shows up here."
    >
      <Button label="Find friends" onPress={onFindFriends} />
    </Notice>
  );
}

export function InboxTab({ onFindFriends, onMenu }: Props): ReactNode {
  const inbox = useInbox();
  const { rows, cardOf, now } = inbox;
  const showsBanner = inbox.offline && rows.length > 0;

  function renderRow(row: InboxRow): ReactNode {
    switch (row.kind) {
      case 'caughtUp':
        return <Text tone="muted">No new recommendations.</Text>;
      case 'heading':
        return (
          <View style={styles.heading}>
            <SectionHeading title={row.key} />
          </View>
        );
      case 'recommendation':
        return (
          <RecommendationCard
            recommendation={row.recommendation}
            card={cardOf(row.recommendation.imdbId)}
            onMenu={onMenu}
          />
        );
      case 'activity':
        return (
          <>
            {!row.isFirst && <Divider />}
            <ActivityRow activity={row.activity} card={row.card} now={now} />
          </>
        );
    }
  }

  return (
    <RecyclingList
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.kind}
      renderItem={({ item }) => <>{renderRow(item)}</>}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={useScrollPadding()}
      ListHeaderComponent={
        <View style={showsBanner ? styles.banner : styles.top}>
          {showsBanner && <OfflineBanner />}
        </View>
      }
      ListEmptyComponent={<NothingReceived inbox={inbox} onFindFriends={onFindFriends} />}
    />
  );
}
