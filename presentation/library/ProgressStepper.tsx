import add from 'ionicons/dist/svg/add.svg';
import subtract from 'ionicons/dist/svg/remove.svg';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { TitleCard } from '@/domain/entities/title';
import {
  progressOf,
  stepEpisode,
  stepSeason,
  type Progress,
  type Step,
} from '@/domain/policies/library/progress';
import { Card } from '../components/Card';
import { FadeIn } from '../components/FadeIn';
import { IconButton } from '../components/IconButton';
import { Column, Row } from '../components/Stacks';
import { Text } from '../components/Text';
import { SPACE } from '../constants/metrics';
import { themedStyles } from '../theme/theme';
import { useEntry, useEntryActions } from './useEntryActions';

const useStyles = themedStyles((colours) => ({
  card: { flexDirection: 'row', paddingVertical: SPACE.md, paddingHorizontal: 0 },
  rule: { width: 1, backgroundColor: colours.line },
  counter: { alignItems: 'center', paddingHorizontal: SPACE.xs },
  controls: { maxWidth: '100%' },
  figure: { width: 52, flexShrink: 1 },
}));

interface CounterProps {
  unit: keyof Progress;
  progress: Progress;
  stepped: (step: Step) => Progress | undefined;
  onChange: (progress: Progress) => void;
}

function Counter({ unit, progress, stepped, onChange }: CounterProps): ReactNode {
  const styles = useStyles();
  const label = unit === 'season' ? 'Season' : 'Episode';
  const value = progress[unit];
  const previous = stepped(-1);
  const next = stepped(1);
  return (
    <Column fill gap="xs" role="group" aria-label={label} style={styles.counter}>
      <Text variant="overline" tone="faint">
        {label}
      </Text>
      <Row style={styles.controls}>
        <IconButton
          icon={subtract}
          label={`Previous ${unit}`}
          disabled={!previous}
          onPress={() => previous && onChange(previous)}
        />
        <View aria-live="polite" style={styles.figure}>
          <FadeIn key={value} rise={SPACE.xs}>
            <Text
              variant={value < 100 ? 'display' : 'heading'}
              centred
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {value}
            </Text>
          </FadeIn>
        </View>
        <IconButton
          icon={add}
          label={`Next ${unit}`}
          disabled={!next}
          onPress={() => next && onChange(next)}
        />
      </Row>
    </Column>
  );
}

/** Draws nothing unless the title is a series that the viewer is watching. */
export function ProgressStepper({ card }: { card: TitleCard }): ReactNode {
  const styles = useStyles();
  const entry = useEntry(card.imdbId);
  const { setProgress } = useEntryActions();
  if (card.type !== 'series' || entry?.status !== 'watching') return null;

  const progress = progressOf(entry);
  const change = (next: Progress): void => setProgress(card.imdbId, next);
  return (
    <Card style={styles.card}>
      <Counter
        unit="season"
        progress={progress}
        stepped={(step) => stepSeason(card, progress, step)}
        onChange={change}
      />
      <View style={styles.rule} />
      <Counter
        unit="episode"
        progress={progress}
        stepped={(step) => stepEpisode(card, progress, step)}
        onChange={change}
      />
    </Card>
  );
}
