import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../components/Text';
import { SPACE } from '../constants/metrics';
import { usePorts } from '../di/AppPorts';
import { themedStyles } from '../theme/theme';
import type { AdPlacement } from './AdSlot';
import { useIsPremium } from './useIsPremium';

const useStyles = themedStyles((colours) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 6,
    paddingVertical: SPACE.xs,
    borderTopWidth: 1,
    borderTopColor: colours.line,
    backgroundColor: colours.bg,
  },
  label: {
    paddingHorizontal: 5,
    borderRadius: SPACE.xs,
    borderWidth: 1,
    borderColor: colours.outline,
  },
  slot: {
    width: 320,
    height: 50,
    borderRadius: 6,
    overflow: 'hidden',
    backgroundColor: colours.surface,
  },
}));

export function AdBanner({ placement }: { placement: AdPlacement }): ReactNode {
  const styles = useStyles();
  const { adSlot } = usePorts();
  if (useIsPremium() || !adSlot) return null;
  return (
    <View role="region" aria-label="Advertisement" style={styles.bar}>
      <Text variant="smallBold" tone="muted" allowFontScaling={false} style={styles.label}>
        Ad
      </Text>
      <View style={styles.slot}>
        <adSlot.Banner placement={placement} />
      </View>
    </View>
  );
}
