import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { WatchStatus } from '@/domain/entities/libraryEntry';
import { Button } from '../components/Button';
import { Column } from '../components/Stacks';
import { Text } from '../components/Text';
import { SPACE } from '../constants/metrics';
import { EmptySeat } from '../drawings/EmptySeat';

/** The one sentence wraps after its dash at this width, and reads as a headline and a hint. */
const SENTENCE_WIDTH = 222;

const styles = StyleSheet.create({
  empty: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingTop: SPACE.xl },
  actions: { alignItems: 'center', marginTop: SPACE.sm },
  main: { marginBottom: SPACE.sm },
});

export function EmptyEntryList({ status }: { status: WatchStatus }): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <Column gap="lg" style={styles.empty}>
      <EmptySeat />
      <Text
        variant="title"
        level={2}
        centred
        style={{ maxWidth: SENTENCE_WIDTH * Math.min(fontScale, 1.3) }}
      >
        Nothing here yet
        <Text tone="muted"> – find something on Discover.</Text>
      </Text>
      <Column style={styles.actions}>
        <Button label="Go to Discover" onPress={() => router.navigate('/')} style={styles.main} />
        {status === 'watched' && (
          <Button label="Rate what you’ve seen" kind="link" onPress={() => router.push('/rate')} />
        )}
        <Button label="Import your history" kind="link" onPress={() => router.push('/import')} />
      </Column>
    </Column>
  );
}
