import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '../constants/colours';
import { HEIGHT, RADIUS } from '../constants/metrics';
import { useColours } from '../theme/theme';
import { Icon, type Glyph } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

interface Props extends Omit<TappableProps, 'children'> {
  icon: Glyph;
  label: string;
  tone?: Tone;
  fill?: Tone | 'none';
}

const styles = StyleSheet.create({
  round: {
    width: HEIGHT.control,
    height: HEIGHT.control,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export function IconButton({
  icon,
  label,
  tone,
  fill = 'raised',
  style,
  ...rest
}: Props): ReactNode {
  const colours = useColours();
  return (
    <Tappable
      aria-label={label}
      {...rest}
      style={[styles.round, fill !== 'none' && { backgroundColor: colours[fill] }, style]}
    >
      <Icon glyph={icon} size={22} tone={tone} />
    </Tappable>
  );
}
