import { useId, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import type { Genre } from '@/domain/entities/genre';
import { Column } from '../components/Stacks';
import { SPACE } from '../constants/metrics';
import { Cover } from '../covers/Cover';
import type { CoverSubject } from '../covers/coverSubject';
import { useColours } from '../theme/theme';

const subject = (imdbId: string, name: string, ...genres: Genre[]): CoverSubject => ({
  imdbId,
  name,
  genres,
});

/** Artwork only. Nobody is signed in yet, so the catalogue cannot be asked. */
const WALL: CoverSubject[] = [
  subject('tt0068646', 'The Godfather', 'Crime', 'Drama'),
  subject('tt2582802', 'Whiplash', 'Drama', 'Music'),
  subject('tt0468569', 'The Dark Knight', 'Action', 'Crime', 'Drama'),
  { ...subject('tt15239678', 'Dune: Part Two', 'Adventure', 'Sci-Fi'), motif: 'dunes' },
  subject('tt2543164', 'Arrival', 'Drama', 'Sci-Fi'),
  { ...subject('tt1049413', 'Up', 'Animation', 'Adventure', 'Comedy'), motif: 'balloons' },
  { ...subject('tt8946378', 'Knives Out', 'Comedy', 'Crime', 'Mystery'), motif: 'eye' },
  subject('tt4975722', 'Moonlight', 'Drama'),
  { ...subject('tt0457430', 'Pan’s Labyrinth', 'Drama', 'Fantasy'), motif: 'spires' },
  subject('tt0816692', 'Interstellar', 'Adventure', 'Drama', 'Sci-Fi'),
  subject('tt6751668', 'Parasite', 'Drama', 'Thriller'),
  subject('tt0211915', 'Amélie', 'Comedy', 'Romance'),
  subject('tt5052448', 'Get Out', 'Horror', 'Mystery', 'Thriller'),
  subject('tt0113277', 'Heat', 'Action', 'Crime', 'Drama'),
  { ...subject('tt13238346', 'Past Lives', 'Drama', 'Romance'), motif: 'valentine' },
  subject('tt11280740', 'Severance', 'Drama', 'Mystery', 'Sci-Fi'),
  subject('tt0081505', 'The Shining', 'Drama', 'Horror'),
  subject('tt5687612', 'Fleabag', 'Comedy', 'Drama'),
  subject('tt0052357', 'Vertigo', 'Mystery', 'Thriller'),
  subject('tt0056172', 'Lawrence of Arabia', 'Adventure', 'Drama'),
  subject('tt3783958', 'La La Land', 'Drama', 'Music'),
  subject('tt4925292', 'Lady Bird', 'Comedy', 'Drama'),
];

const COVER_WIDTH = 128;
const ROWS = 4;

const styles = StyleSheet.create({
  window: { flex: 1, minHeight: 140, overflow: 'hidden', alignItems: 'center' },
  wall: {
    position: 'absolute',
    top: -120,
    flexDirection: 'row',
    gap: SPACE.md,
    transform: [{ rotate: '-8deg' }],
  },
  dropped: { marginTop: 48 },
});

export function CoverWall(): ReactNode {
  const { bg } = useColours();
  const fadeId = useId();
  const columns = Math.ceil(useWindowDimensions().width / (COVER_WIDTH + SPACE.md)) + 1;
  const endless = [...WALL, ...WALL];
  return (
    <View aria-hidden style={styles.window}>
      <View style={styles.wall}>
        {Array.from({ length: columns }, (_, column) => {
          const first = (column * ROWS) % WALL.length;
          return (
            <Column key={column} gap="md" style={column % 2 === 0 && styles.dropped}>
              {endless.slice(first, first + ROWS).map((title) => (
                <Cover key={title.imdbId} title={title} width={COVER_WIDTH} />
              ))}
            </Column>
          );
        })}
      </View>
      <Svg width="100%" height="101%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={fadeId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={bg} stopOpacity={0.9} />
            <Stop offset="0.24" stopColor={bg} stopOpacity={0} />
            <Stop offset="0.66" stopColor={bg} stopOpacity={0} />
            <Stop offset="0.98" stopColor={bg} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${fadeId})`} />
      </Svg>
    </View>
  );
}
