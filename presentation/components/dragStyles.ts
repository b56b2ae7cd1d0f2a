import type { ViewStyle } from 'react-native';

/** On a phone, the gesture system alone decides who gets a drag. */
export const TAKES_SIDEWAYS_DRAGS: ViewStyle = {};
export const TAKES_ALL_DRAGS: ViewStyle = {};
