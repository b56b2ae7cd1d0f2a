import { FlashList } from '@shopify/flash-list';
import type { ComponentProps, ReactNode } from 'react';
import { RECYCLING_LIST_PROPS } from './recyclingListProps';

/** FlashList with this platform's keyboard and focus-order behaviour. */
export function RecyclingList<Item>(props: ComponentProps<typeof FlashList<Item>>): ReactNode {
  return <FlashList keyboardShouldPersistTaps="handled" {...RECYCLING_LIST_PROPS} {...props} />;
}
