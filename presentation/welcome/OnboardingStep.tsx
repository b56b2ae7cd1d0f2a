import back from 'ionicons/dist/svg/chevron-back.svg';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../components/IconButton';
import { Column, Row } from '../components/Stacks';
import { Text } from '../components/Text';
import { HEIGHT, RADIUS, SPACE } from '../constants/metrics';
import { themedStyles } from '../theme/theme';

const STEPS = [1, 2, 3];

interface Props {
  step: number;
  title: string;
  detail: string;
  onBack: () => void;
  footer: ReactNode;
  children: ReactNode;
}

const useStyles = themedStyles((colours) => ({
  screen: { flex: 1 },
  column: { alignSelf: 'center', width: '100%', maxWidth: 680, paddingHorizontal: SPACE.lg },
  header: { minHeight: HEIGHT.topBar },
  bar: { flex: 1, height: 4, borderRadius: RADIUS.pill, backgroundColor: colours.raised },
  reached: { backgroundColor: colours.accentMark },
  body: { paddingVertical: SPACE.sm, gap: SPACE.lg },
}));

export function OnboardingStep({
  step,
  title,
  detail,
  onBack,
  footer,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      style={[styles.screen, { paddingTop: top }]}
    >
      <Row gap="lg" style={[styles.column, styles.header]}>
        <IconButton icon={back} label="Back" onPress={onBack} />
        <Row fill gap="xs">
          {STEPS.map((each) => (
            <View key={each} style={[styles.bar, each <= step && styles.reached]} />
          ))}
        </Row>
        <Text variant="captionBold" tone="muted">
          {step} of {STEPS.length}
        </Text>
      </Row>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.column, styles.body]}
      >
        <Column gap="xs">
          <Text variant="display" level={1}>
            {title}
          </Text>
          <Text tone="muted">{detail}</Text>
        </Column>
        {children}
      </ScrollView>
      <Column
        gap="md"
        style={[styles.column, { paddingTop: SPACE.md, paddingBottom: bottom + SPACE.lg }]}
      >
        {footer}
      </Column>
    </KeyboardAvoidingView>
  );
}
