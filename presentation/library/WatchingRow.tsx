import add from 'ionicons/dist/svg/add.svg';
import tick from 'ionicons/dist/svg/checkmark.svg';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { LibraryEntry } from '@/domain/entities/libraryEntry';
import type { TitleCard } from '@/domain/entities/title';
import {
  getSeasonFraction,
  progressOf,
  seasonCount,
  stepEpisode,
} from '@/domain/policies/library/progress';
import { dotted, titleLength } from '@/domain/policies/wording';
import { Chip } from '../components/Chip';
import { Column, Row } from '../components/Stacks';
import { Tappable } from '../components/Tappable';
import { Text } from '../components/Text';
import { SPACE } from '../constants/metrics';
import { Cover } from '../covers/Cover';
import { useOpenTitle } from '../titles/useOpenTitle';
import { AvailabilityLine, useAvailability } from '../watch/AvailabilityLine';
import { SeasonBar } from './SeasonBar';
import { useEntryActions } from './useEntryActions';

/** Below this window width, divided by the font scale, the name needs the smaller cover and type. */
const MIN_REGULAR_WIDTH = 360;

const styles = StyleSheet.create({
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: 10,
    paddingRight: SPACE.xs,
  },
  facts: { columnGap: SPACE.sm },
  step: { maxWidth: '36%' },
});

interface Props {
  entry: LibraryEntry;
  card: TitleCard;
  onFinish: () => void;
}

/** The next episode. When there is none, it offers Watched, which the viewer alone decides. */
function NextStep({ entry, card, onFinish }: Props): ReactNode {
  const { setProgress } = useEntryActions();
  const now = progressOf(entry);
  const next = card.type === 'series' && stepEpisode(card, now, 1);
  if (!next) {
    return (
      <Chip
        icon={tick}
        label="Done"
        aria-label={`Done: mark ${card.name} as Watched`}
        onPress={onFinish}
        style={styles.step}
      />
    );
  }
  const label = next.season === now.season ? `Ep ${next.episode}` : `S${next.season} E1`;
  return (
    <Chip
      icon={add}
      label={label}
      aria-label={`${label}: next episode of ${card.name}`}
      onPress={() => setProgress(card.imdbId, next)}
      style={styles.step}
    />
  );
}

export function WatchingRow({ children, ...props }: Props & { children: ReactNode }): ReactNode {
  const { entry, card } = props;
  const openTitle = useOpenTitle();
  const { width, fontScale } = useWindowDimensions();
  const isCompact = width / fontScale < MIN_REGULAR_WIDTH;
  const { spoken } = useAvailability(card);
  const { season, episode } = progressOf(entry);
  const isSeries = card.type === 'series';
  const seasons = isSeries ? seasonCount(card) : undefined;
  const facts = isSeries ? `S${season} · E${episode}` : dotted(card.year, titleLength(card));
  const spokenFacts = isSeries ? `season ${season}, episode ${episode}` : facts;
  return (
    <Row testID="title-row">
      <Tappable
        role="link"
        aria-label={`${card.name}, ${spokenFacts}, ${spoken}`}
        onPress={() => openTitle(card)}
        style={styles.body}
      >
        <Cover title={card} width={isCompact ? 44 : 56} />
        <Column fill>
          <Text variant={isCompact ? 'button' : 'heading'} numberOfLines={2}>
            {card.name}
          </Text>
          <Row wrap style={styles.facts}>
            <Text variant="caption" tone="muted">
              {facts}
            </Text>
            <AvailabilityLine card={card} />
          </Row>
          {seasons !== undefined && (
            <SeasonBar
              season={season}
              seasons={seasons}
              fraction={getSeasonFraction(card, { season, episode })}
            />
          )}
        </Column>
      </Tappable>
      <NextStep {...props} />
      {children}
    </Row>
  );
}
