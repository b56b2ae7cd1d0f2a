import { FlashList } from '@shopify/flash-list';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { useSettled } from '../hooks/useSettled';
import { RECYCLING_LIST_PROPS } from './recyclingListProps';

const DRAW_DISTANCE = 250;

/** FlashList with this platform's keyboard and focus-order behaviour. */
export function RecyclingList<Item>(props: ComponentProps<typeof FlashList<Item>>): ReactNode {
  // Off-screen cells mount after the first paint, which they would otherwise delay.
  const [isLoaded, setIsLoaded] = useState(false);
  const drawDistance = useSettled(isLoaded, 0) ? DRAW_DISTANCE : 0;
  return (
    <FlashList
      drawDistance={drawDistance}
      onLoad={() => setIsLoaded(true)}
      keyboardShouldPersistTaps="handled"
      {...RECYCLING_LIST_PROPS}
      {...props}
    />
  );
}
