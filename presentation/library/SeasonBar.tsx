import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { SPACE } from '../constants/metrics';
import { themedStyles } from '../theme/theme';

/** With more seasons than this, past ones share one segment and future ones another. */
const MAX_SEGMENT_COUNT = 12;

const useStyles = themedStyles((colours) => ({
  bar: { flexDirection: 'row', gap: 3, maxWidth: 150, marginTop: SPACE.sm },
  segment: { height: 4, minWidth: 4, borderRadius: 2, backgroundColor: colours.line },
  past: { backgroundColor: colours.chart },
  current: { backgroundColor: colours.accentMark },
}));

interface Props {
  season: number;
  seasons: number;
  /** The filled share of the current season's segment, from 0 to 1. */
  fraction: number;
}

export function SeasonBar({ season, seasons, fraction }: Props): ReactNode {
  const styles = useStyles();
  const isMerged = Math.max(season, seasons) > MAX_SEGMENT_COUNT;

  function renderSegments(seasonCount: number, style?: ViewStyle): ReactNode {
    const segmentCount = isMerged ? Math.min(1, seasonCount) : seasonCount;
    return Array.from({ length: segmentCount }, (_, index) => (
      <View key={index} style={[styles.segment, style, { flex: seasonCount / segmentCount }]} />
    ));
  }

  return (
    <View style={styles.bar}>
      {renderSegments(season - 1, styles.past)}
      <View style={[styles.segment, { flex: 1 }]}>
        <View style={[styles.segment, styles.current, { width: `${100 * fraction}%` }]} />
      </View>
      {renderSegments(seasons - season)}
    </View>
  );
}
