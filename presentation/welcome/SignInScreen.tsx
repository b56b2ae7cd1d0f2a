import google from 'ionicons/dist/svg/logo-google.svg';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { ProblemCard } from '../components/ProblemCard';
import { Column } from '../components/Stacks';
import { Text } from '../components/Text';
import { SPACE } from '../constants/metrics';
import { Logo } from '../drawings/Logo';
import { LegalLinks } from '../legal/LegalLinks';
import { CoverWall } from './CoverWall';
import { useSignIn } from './useSignIn';

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  panel: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 420,
    padding: SPACE.xl,
    paddingTop: SPACE.sm,
  },
  brand: { alignItems: 'center', marginBottom: SPACE.lg },
});

export function SignInScreen({ beingDeleted }: { beingDeleted: boolean }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const { signIn, busy, problem } = useSignIn();
  return (
    <ScrollView role="main" contentContainerStyle={[styles.content, { paddingBottom: bottom }]}>
      <CoverWall />
      <Column gap="lg" style={styles.panel}>
        <Column gap="sm" style={styles.brand}>
          <Logo size={72} />
          <Text variant="figure" level={1} allowFontScaling={false}>
            Houselights
          </Text>
          <Text variant="voice" tone="muted" centred>
            {'What to watch tonight,\non what you already pay for'}
          </Text>
        </Column>
        {beingDeleted && (
          <Card role="alert" look="suggestion">
            <Text>
              This account is being deleted. Once that is done, within 30 days, you can sign in to
              start afresh.
            </Text>
          </Card>
        )}
        <ProblemCard message={problem} />
        <Button
          kind="inverse"
          icon={google}
          label={problem ? 'Retry with Google' : 'Continue with Google'}
          busy={busy && !beingDeleted}
          onPress={signIn}
        />
        <LegalLinks lead="By continuing you agree to the" />
      </Column>
    </ScrollView>
  );
}
