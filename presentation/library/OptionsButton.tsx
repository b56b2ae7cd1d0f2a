import more from 'ionicons/dist/svg/ellipsis-vertical.svg';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../components/Icon';
import { Tappable, type TappableProps } from '../components/Tappable';
import { HEIGHT, RADIUS } from '../constants/metrics';

const styles = StyleSheet.create({
  target: {
    width: HEIGHT.control,
    height: HEIGHT.control,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

interface Props extends Pick<TappableProps, 'onPress' | 'style'> {
  titleName: string;
}

/** Quieter than an IconButton, as every row has one. */
export function OptionsButton({ titleName, onPress, style }: Props): ReactNode {
  return (
    <Tappable
      aria-label={`Options for ${titleName}`}
      onPress={onPress}
      style={[styles.target, style]}
    >
      <Icon glyph={more} size={16} tone="faint" />
    </Tappable>
  );
}
