import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Taste } from '@/domain/policies/taste';
import { countOf } from '@/domain/policies/wording';
import { Column, Row } from '../components/Stacks';
import { Text } from '../components/Text';
import { RADIUS, SPACE } from '../constants/metrics';
import type { Artwork } from '../covers/artwork';
import { ArtworkSvg } from '../covers/ArtworkSvg';
import { PALETTES } from '../covers/palettes';
import { echoedProfile } from '../covers/scenes/lives';
import { seededDice } from '../covers/seeding';

const INKS = PALETTES.vermilion;

const PROFILES: Artwork = {
  width: 132,
  height: 132,
  background: INKS.field,
  shapes: echoedProfile(INKS, seededDice('taste', 'shape')).shapes,
  stage: { x: 62, y: 75, scale: 0.68 },
};

const styles = StyleSheet.create({
  card: {
    minHeight: PROFILES.height,
    justifyContent: 'center',
    gap: 2,
    padding: SPACE.lg,
    paddingRight: PROFILES.width - SPACE.sm,
    borderRadius: RADIUS.card,
    backgroundColor: INKS.field,
    overflow: 'hidden',
  },
  art: { position: 'absolute', right: 0, bottom: 0 },
  hours: { alignItems: 'baseline', columnGap: SPACE.xs },
  ink: { color: INKS.pale },
});

export function HoursCard({ taste }: { taste: Taste }): ReactNode {
  const hours = Math.round(taste.minutes / 60);
  const days = Math.floor(hours / 24);
  return (
    <Column gap="sm">
      <View style={styles.card}>
        <View aria-hidden style={styles.art}>
          <ArtworkSvg artwork={PROFILES} width={PROFILES.width} height={PROFILES.height} />
        </View>
        <Row wrap style={styles.hours}>
          <Text variant={hours < 10_000 ? 'figure' : 'display'} style={styles.ink}>
            {hours.toLocaleString('en')}
          </Text>
          <Text variant="heading" style={styles.ink}>
            {hours === 1 ? 'hour' : 'hours'}
          </Text>
        </Row>
        <Text variant="captionBold" style={styles.ink}>
          {countOf(taste.titles, 'title')} watched
          {days > 0 && `,\n${countOf(days, 'day')} in the dark`}
        </Text>
      </View>
      {taste.unmeasured > 0 && (
        <Text variant="small" tone="faint">
          The hours leave out {countOf(taste.unmeasured, 'title')} of unknown length.
        </Text>
      )}
    </Column>
  );
}
