import { AccessibilityInfo } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { useWatchable } from './useWatchable';

const calm = createStore(() => false);
void AccessibilityInfo.isReduceMotionEnabled().then((reduced) => calm.setState(reduced));
AccessibilityInfo.addEventListener('reduceMotionChanged', (reduced) => calm.setState(reduced));

/** Whether the viewer asked their device for reduced motion: then only short fades are allowed. */
export function useCalmMotion(): boolean {
  return useWatchable(calm);
}
