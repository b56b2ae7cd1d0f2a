import type { ViewStyle } from 'react-native';

/** Unless told otherwise, a browser turns a drag into scrolling or into selecting text. */
export const TAKES_SIDEWAYS_DRAGS = {
  touchAction: 'pan-y pinch-zoom',
  userSelect: 'none',
} as ViewStyle;

export const TAKES_ALL_DRAGS = {
  touchAction: 'none',
  userSelect: 'none',
  cursor: 'grab',
} as object as ViewStyle;
