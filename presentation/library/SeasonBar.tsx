import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SPACE } from '../constants/metrics';
import { themedStyles } from '../theme/theme';

/** Past this many, single seasons would be specks, so they are drawn as three runs. */
const MOST_SEGMENTS = 12;

const useStyles = themedStyles((colours) => ({
  bar: { flexDirection: 'row', gap: 3, maxWidth: 150, marginTop: SPACE.sm },
  segment: { height: 4, borderRadius: 2 },
  seen: { backgroundColor: colours.chart },
  current: { backgroundColor: colours.accentMark },
  ahead: { backgroundColor: colours.line },
}));

export function SeasonBar({ season, seasons }: { season: number; seasons: number }): ReactNode {
  const styles = useStyles();
  const runs = [
    { look: styles.seen, length: season - 1 },
    { look: styles.current, length: 1 },
    { look: styles.ahead, length: seasons - season },
  ].filter((run) => run.length > 0);
  const segments =
    Math.max(season, seasons) > MOST_SEGMENTS
      ? runs
      : runs.flatMap(({ look, length }) => Array.from({ length }, () => ({ look, length: 1 })));
  return (
    <View style={styles.bar}>
      {segments.map(({ look, length }, index) => (
        <View key={index} style={[styles.segment, look, { flex: length }]} />
      ))}
    </View>
  );
}
