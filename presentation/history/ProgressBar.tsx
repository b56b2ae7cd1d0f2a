import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS } from '../constants/metrics';
import { themedStyles } from '../theme/theme';

/** An empty track would not look like a bar that has started. */
const MIN_VISIBLE_PERCENT = 4;

const useStyles = themedStyles((colours) => ({
  track: { alignSelf: 'stretch', borderRadius: RADIUS.pill, backgroundColor: colours.raised },
  fill: { height: 8, borderRadius: RADIUS.pill, backgroundColor: colours.accentMark },
}));

export function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactNode {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${Math.max(MIN_VISIBLE_PERCENT, percent)}%` }]} />
    </View>
  );
}
