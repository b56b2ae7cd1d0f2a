import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from './Text';

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden' },
});

/** Names a screen for screen readers, where the design shows no title. */
export function UnseenHeading({ title }: { title: string }): ReactNode {
  return (
    <Text level={1} style={styles.unseen}>
      {title}
    </Text>
  );
}
