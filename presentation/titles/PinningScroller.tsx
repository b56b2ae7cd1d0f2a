import { createContext, use, type ReactNode, type Ref } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';

export interface GridBars {
  /** Comes first, across the whole screen, and scrolls away. */
  top?: ReactNode;
  /** Follows `top`, and stays in view once it reaches the screen's edge. */
  pinned?: ReactNode;
}

export const GridBarsContext = createContext<GridBars>({});

const PINNED = [1];

/**
 * Lets the platform pin a bar. FlashList's own sticky header is a second copy of its row, which a
 * keyboard and a screen reader would meet twice.
 */
export function PinningScroller({
  children,
  contentContainerStyle,
  ...rest
}: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactNode {
  const { top, pinned } = use(GridBarsContext);
  return (
    <ScrollView {...rest} stickyHeaderIndices={PINNED}>
      <View>{top}</View>
      <View>{pinned}</View>
      <View style={contentContainerStyle}>{children}</View>
    </ScrollView>
  );
}
