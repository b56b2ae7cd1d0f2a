import type { Href } from 'expo-router';
import back from 'ionicons/dist/svg/chevron-back.svg';
import close from 'ionicons/dist/svg/close.svg';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { HEIGHT, LARGE_FONT_SCALE, SPACE } from '../constants/metrics';
import { goBack } from '../hooks/goBack';
import { IconButton } from './IconButton';
import { Gutters } from './Screen';
import { Column } from './Stacks';
import { Text } from './Text';

interface Props {
  /** Leave it out when the screen sets its own level 1 heading. */
  title?: string;
  /** Where Back leads when the screen was opened by its address. */
  fallback?: Href;
  /** A cross in place of the arrow, for a task that the viewer leaves. */
  closes?: boolean;
  maxWidth?: number;
  /** The action on the right. */
  children?: ReactNode;
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, minHeight: HEIGHT.topBar },
  action: { minWidth: HEIGHT.control },
});

export function BackHeader({ title, fallback, closes, maxWidth, children }: Props): ReactNode {
  return (
    <Gutters maxWidth={maxWidth} style={styles.bar}>
      <IconButton
        icon={closes ? close : back}
        label={closes ? 'Close' : 'Back'}
        onPress={() => goBack(fallback)}
      />
      <Column fill>
        {title ? (
          <Text
            variant="button"
            level={1}
            centred
            numberOfLines={1}
            maxFontSizeMultiplier={LARGE_FONT_SCALE}
          >
            {title}
          </Text>
        ) : null}
      </Column>
      <View style={styles.action}>{children}</View>
    </Gutters>
  );
}
