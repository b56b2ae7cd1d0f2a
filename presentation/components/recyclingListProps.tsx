import type { ScrollViewProps } from 'react-native';

export const RECYCLING_LIST_PROPS: Pick<ScrollViewProps, 'keyboardDismissMode'> = {
  keyboardDismissMode: 'on-drag',
};
