import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS } from '../constants/metrics';
import { themedStyles } from '../theme/theme';
import { MenuRow, type MenuRowProps } from './MenuRow';

interface Props extends Pick<MenuRowProps, 'label' | 'detail' | 'icon' | 'disabled'> {
  on: boolean;
  onChange: (on: boolean) => void;
}

const useStyles = themedStyles((colours) => ({
  track: {
    width: 50,
    height: 30,
    padding: 3,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colours.outline,
    backgroundColor: colours.raised,
  },
  trackOn: { alignItems: 'flex-end', borderColor: colours.accent, backgroundColor: colours.accent },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.pill, backgroundColor: colours.muted },
  thumbOn: { backgroundColor: colours.onAccent },
}));

/** The whole row is the switch, which makes a larger target than a switch alone. */
export function ToggleRow({ on, onChange, ...row }: Props): ReactNode {
  const styles = useStyles();
  return (
    <MenuRow
      {...row}
      role="switch"
      aria-checked={on}
      onPress={() => onChange(!on)}
      trailing={
        <View style={[styles.track, on && styles.trackOn]}>
          <View style={[styles.thumb, on && styles.thumbOn]} />
        </View>
      }
    />
  );
}
