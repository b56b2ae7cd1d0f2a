import type { KeyboardEvent } from 'react';
import type { PressableProps, ViewStyle } from 'react-native';
import { MOTION } from '../constants/metrics';

export const PRESS_EASING = {
  transitionProperty: 'transform, opacity, background-color',
  transitionDuration: `${MOTION.pressMs}ms, ${MOTION.pressMs}ms, ${MOTION.changeMs}ms`,
  transitionTimingFunction: 'ease-out',
} as ViewStyle;

/** react-native-web lets Space press buttons only, where people expect it of every control. */
export function keyboardProps({ role }: PressableProps): object {
  if (role === 'button' || role === 'link') return {};
  return {
    onKeyDown(event: KeyboardEvent<HTMLElement>): void {
      if (event.key !== ' ') return;
      event.preventDefault();
      event.currentTarget.click();
    },
  };
}
