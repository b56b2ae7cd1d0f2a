import { router } from 'expo-router';
import more from 'ionicons/dist/svg/ellipsis-horizontal.svg';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { WatchStatus } from '@/domain/entities/libraryEntry';
import type { Recommendation } from '@/domain/entities/recommendation';
import type { TitleCard } from '@/domain/entities/title';
import { titleLength } from '@/domain/policies/wording';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Stacks';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { SPACE } from '../../constants/metrics';
import { useLayout } from '../../hooks/useLayout';
import { STATUS_LOOKS } from '../../library/statusLooks';
import { useEntry } from '../../library/useEntryActions';
import { useOpenTitle } from '../../titles/useOpenTitle';
import { AvailabilityLine } from '../../watch/AvailabilityLine';
import { AwaitedCover } from '../AwaitedCover';
import { firstName } from '../firstName';
import { SenderLine } from '../SenderLine';
import type { AwaitedCard } from '../useCardLookup';
import { useAnswers } from './useAnswers';

interface Props {
  recommendation: Recommendation;
  card: AwaitedCard;
}

const STANDINGS: Record<WatchStatus, string> = {
  watchlist: 'On your watchlist',
  watching: 'You’re watching it',
  watched: 'You’ve watched it',
};

/** The narrowest screen on which both buttons fit beside the cover. */
const MIN_INLINE_ACTIONS_WIDTH = 384;

const styles = StyleSheet.create({
  card: { gap: SPACE.sm, padding: SPACE.md, marginBottom: SPACE.md },
  body: { alignItems: 'stretch' },
  cover: { alignSelf: 'flex-start', borderRadius: 10 },
  // The button keeps its whole target without making the line taller.
  more: { margin: -10 },
  actions: { marginTop: 'auto', paddingTop: SPACE.xs },
  main: { flexGrow: 1, maxWidth: 220, paddingHorizontal: SPACE.md },
  standing: { flexGrow: 1 },
  dismiss: { paddingHorizontal: SPACE.md },
});

function Facts({ card }: { card: TitleCard }): ReactNode {
  const length = titleLength(card);
  return (
    <Row gap="xs" wrap>
      <AvailabilityLine card={card} />
      {length ? (
        <Text variant="caption" tone="muted">
          · {length}
        </Text>
      ) : null}
    </Row>
  );
}

function Actions({ recommendation, card }: Props): ReactNode {
  const { canAdd, add, dismiss } = useAnswers(recommendation);
  const entry = useEntry(recommendation.imdbId);
  return (
    <Row wrap gap="xs" style={styles.actions}>
      {entry && (
        <Row
          gap="xs"
          style={[styles.standing, recommendation.state === 'unread' && { width: '100%' }]}
        >
          <Icon glyph={STATUS_LOOKS[entry.status].activeIcon} size={15} tone="accentMark" />
          <Text variant="captionBold">{STANDINGS[entry.status]}</Text>
        </Row>
      )}
      {(!entry || recommendation.state === 'unread') && (
        <Button
          label={entry ? 'Keep it' : 'Add to watchlist'}
          kind={entry ? 'secondary' : 'primary'}
          small
          disabled={!card || !canAdd}
          onPress={() => card && add(card)}
          style={styles.main}
        />
      )}
      <Button label="Dismiss" kind="quiet" small onPress={dismiss} style={styles.dismiss} />
    </Row>
  );
}

export function RecommendationCard({
  recommendation,
  card,
  onMenu,
}: Props & { onMenu: (username: string) => void }): ReactNode {
  const { from, imdbId, titleName, note, state } = recommendation;
  const openTitle = useOpenTitle();
  const isCompact = useLayout().screenWidth < MIN_INLINE_ACTIONS_WIDTH;
  const actions = <Actions recommendation={recommendation} card={card} />;
  return (
    <Card role="article" aria-label={`${titleName}, from ${from.displayName}`} style={styles.card}>
      <Row gap="md" style={styles.body}>
        <Tappable
          role="link"
          aria-label={titleName}
          onPress={() => (card ? openTitle(card) : router.push(`/title/${imdbId}`))}
          style={styles.cover}
        >
          <AwaitedCover card={card} width={isCompact ? 72 : 104} />
        </Tappable>
        <Column fill gap="xs">
          <Row gap="sm">
            <Column fill>
              <SenderLine recommendation={recommendation} words={firstName(from)} />
            </Column>
            {state === 'unread' && (
              <Text variant="smallBold" tone="accentText">
                New
              </Text>
            )}
            <IconButton
              icon={more}
              label={`Options for @${from.username}`}
              tone="faint"
              fill="none"
              onPress={() => onMenu(from.username)}
              style={styles.more}
            />
          </Row>
          <Text variant="bodyBold" numberOfLines={2}>
            {titleName}
          </Text>
          {note ? <Text variant="voice">“{note}”</Text> : null}
          {card && <Facts card={card} />}
          {!isCompact && actions}
        </Column>
      </Row>
      {isCompact && actions}
    </Card>
  );
}
