import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView } from 'react-native';
import { RADIUS, SPACE, WIDTH } from '../../constants/metrics';
import { themedStyles } from '../../theme/theme';
import { FadeIn } from '../FadeIn';
import type { FrameProps } from './frame';

const useStyles = themedStyles((colours) => ({
  centre: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
  dialog: {
    width: WIDTH.dialog,
    maxHeight: '90%',
    paddingTop: SPACE.lg,
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.sheet,
    backgroundColor: colours.surface,
    overflow: 'hidden',
  },
  tall: { height: '80%' },
}));

export function DialogFrame({ header, footer, children, tall }: FrameProps): ReactNode {
  const styles = useStyles();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.centre}>
      <FadeIn rise={SPACE.md} style={[styles.dialog, tall && styles.tall]}>
        {header}
        <ScrollView keyboardShouldPersistTaps="handled">{children}</ScrollView>
        {footer}
      </FadeIn>
    </KeyboardAvoidingView>
  );
}
