import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { SPACE } from '../constants/metrics';
import { useLayout } from '../hooks/useLayout';

interface Props {
  gap?: keyof typeof SPACE;
  children: ReactNode;
}

/** A row of chips or covers that scrolls out past the gutter of the column that it stands in. */
export function SideScroller({ gap = 'sm', children }: Props): ReactNode {
  const { gutter, isNarrow } = useLayout();
  const bleed = isNarrow ? gutter : SPACE.xs;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={!isNarrow}
      keyboardShouldPersistTaps="handled"
      // The vertical padding keeps a chip's focus ring from being clipped.
      style={{ marginHorizontal: -bleed, marginVertical: -SPACE.xs, flexGrow: 0, flexShrink: 0 }}
      contentContainerStyle={{
        paddingHorizontal: bleed,
        paddingVertical: SPACE.xs,
        gap: SPACE[gap],
        flexGrow: 1,
      }}
    >
      {children}
    </ScrollView>
  );
}
