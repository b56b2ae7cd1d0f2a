import { useLocalSearchParams } from 'expo-router';
import back from 'ionicons/dist/svg/chevron-back.svg';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { IconButton } from '../components/IconButton';
import { Screen } from '../components/Screen';
import { SectionHeading } from '../components/SectionHeading';
import { Column } from '../components/Stacks';
import { Text } from '../components/Text';
import { SPACE, WIDTH } from '../constants/metrics';
import { goBack } from '../hooks/goBack';
import { PRIVACY, TERMS } from './legalTexts';

const styles = StyleSheet.create({
  page: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: WIDTH.readable,
    gap: SPACE.xl,
    padding: SPACE.lg,
    paddingBottom: 2 * SPACE.xxl,
  },
});

/** Open to everyone, signed in or not: the app stores link to it. */
export function LegalScreen(): ReactNode {
  const { title, sections } = useLocalSearchParams().page === 'privacy' ? PRIVACY : TERMS;
  return (
    <Screen title={title}>
      <ScrollView role="main" contentContainerStyle={styles.page}>
        <IconButton icon={back} label="Back" onPress={() => goBack()} />
        <Text variant="display" level={1}>
          {title}
        </Text>
        {Object.entries(sections).map(([heading, body]) => (
          <Column key={heading} gap="xs">
            <SectionHeading title={heading} />
            <Text tone="muted">{body}</Text>
          </Column>
        ))}
      </ScrollView>
    </Screen>
  );
}
