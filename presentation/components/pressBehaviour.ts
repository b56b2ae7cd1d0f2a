import type { PressableProps, ViewStyle } from 'react-native';

export const PRESS_EASING: ViewStyle = {};

/** A phone's own focus system presses any control, so it needs no key handling. */
export function keyboardProps(_props: PressableProps): object {
  return {};
}
