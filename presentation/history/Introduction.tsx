import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column } from '../components/Stacks';
import { Text } from '../components/Text';
import { SPACE } from '../constants/metrics';

interface Props {
  artwork: ReactNode;
  headline: string;
  detail: string;
}

const styles = StyleSheet.create({
  introduction: { alignSelf: 'center', width: '100%', maxWidth: 400 },
  artwork: { alignItems: 'center', paddingVertical: SPACE.md },
});

export function Introduction({ artwork, headline, detail }: Props): ReactNode {
  return (
    <Column role="status" gap="sm" style={styles.introduction}>
      <View style={styles.artwork}>{artwork}</View>
      <Text variant="display" level={2} centred>
        {headline}
      </Text>
      <Text tone="muted" centred>
        {detail}
      </Text>
    </Column>
  );
}
