import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { MOTION } from '../constants/metrics';
import { useCalmMotion } from '../hooks/useCalmMotion';
import { keyboardProps, PRESS_EASING } from './pressBehaviour';

export interface TappableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

const styles = StyleSheet.create({
  eased: PRESS_EASING,
  dimmed: { opacity: 0.82 },
  shrunk: { transform: [{ scale: MOTION.pressScale }] },
  disabled: { opacity: 0.45 },
});

/** The base of everything that can be pressed. A button unless it is given another role. */
export function Tappable({ role = 'button', style, ...rest }: TappableProps): ReactNode {
  const calm = useCalmMotion();
  return (
    <Pressable
      role={role}
      {...keyboardProps({ role })}
      {...rest}
      style={({ pressed }) => [
        styles.eased,
        style,
        pressed && styles.dimmed,
        pressed && !calm && styles.shrunk,
        rest.disabled && styles.disabled,
      ]}
    />
  );
}
