import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS } from '../constants/metrics';
import { themedStyles } from '../theme/theme';
import { Text } from './Text';

const useStyles = themedStyles((colours) => ({
  badge: {
    minWidth: 20,
    height: 20,
    paddingHorizontal: 5,
    borderRadius: RADIUS.pill,
    backgroundColor: colours.accent,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));

export function Badge({ count }: { count: number }): ReactNode {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View style={styles.badge}>
      <Text variant="smallBold" tone="onAccent" allowFontScaling={false}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}
