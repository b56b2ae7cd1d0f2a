import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BREAKPOINT, LARGE_FONT_SCALE, SPACE, WIDTH } from '../constants/metrics';

interface Layout {
  /** Sheets rise from the bottom. Anywhere wider they are dialogs. */
  isNarrow: boolean;
  /** A side rail takes the place of the tab bar. */
  hasRail: boolean;
  hasLargeText: boolean;
  gutter: number;
  /** What a signed-in screen has, beside the rail. */
  screenWidth: number;
}

export function useLayout(): Layout {
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width < BREAKPOINT.medium;
  const hasRail = width >= BREAKPOINT.wide;
  return {
    isNarrow,
    hasRail,
    hasLargeText: fontScale > LARGE_FONT_SCALE,
    gutter: isNarrow ? SPACE.lg : SPACE.xxl,
    screenWidth: hasRail ? width - WIDTH.rail : width,
  };
}

/** The side padding that centres a column of at most `maxWidth`, and the width that it leaves. */
export function useColumn(maxWidth = WIDTH.readable): { margin: number; width: number } {
  const { gutter, screenWidth } = useLayout();
  const width = Math.min(maxWidth, screenWidth - 2 * gutter);
  return { margin: (screenWidth - width) / 2, width };
}

/** The height of the bars that lie over the foot of a tab's screens. */
export const TabBarHeightContext = createContext(0);

/** What scrolling content needs at its end to clear the tab bar, or else the home bar. */
export function useBottomInset(): number {
  return Math.max(use(TabBarHeightContext), useSafeAreaInsets().bottom);
}
