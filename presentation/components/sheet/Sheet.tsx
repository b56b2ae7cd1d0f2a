import close from 'ionicons/dist/svg/close.svg';
import type { ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '../../constants/metrics';
import { useLayout } from '../../hooks/useLayout';
import { createLazyComponent } from '../../shell/createLazyComponent';
import { themedStyles } from '../../theme/theme';
import { FadeIn } from '../FadeIn';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Stacks';
import { Text } from '../Text';
import { ToastHost } from '../toast/ToastHost';
import { DialogFrame } from './DialogFrame';

const BottomFrame = createLazyComponent('BottomFrame');

interface Props {
  title: string;
  subtitle?: string;
  /** Left of the title, such as a thumbnail. */
  leading?: ReactNode;
  /** Right of the title, such as Reset. */
  action?: ReactNode;
  /** Stays under the title while the rest scrolls, such as a search field. */
  pinned?: ReactNode;
  footer?: ReactNode;
  /** Keeps its full height, for content that grows and shrinks. */
  tall?: boolean;
  onClose: () => void;
  children?: ReactNode;
}

const useStyles = themedStyles((colours) => ({
  scrim: { backgroundColor: colours.scrim },
  header: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
  body: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
  footer: {
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.md,
    paddingBottom: SPACE.lg,
    borderTopWidth: 1,
    borderTopColor: colours.line,
  },
}));

/** A bottom sheet on a phone and a dialog anywhere wider. It is open for as long as it is rendered. */
export function Sheet({
  title,
  subtitle,
  leading,
  action,
  pinned,
  footer,
  tall,
  onClose,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const Frame = useLayout().isNarrow ? BottomFrame : DialogFrame;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <FadeIn
        style={[StyleSheet.absoluteFill, styles.scrim]}
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
      />
      <Frame
        tall={tall}
        onClose={onClose}
        header={
          <Column gap="sm" style={styles.header}>
            <Row gap="md">
              {leading}
              <Column fill>
                <Text variant="title" level={2} numberOfLines={3}>
                  {title}
                </Text>
                {subtitle ? <Text tone="muted">{subtitle}</Text> : null}
              </Column>
              {action}
              <IconButton icon={close} label="Close" onPress={onClose} />
            </Row>
            {pinned}
          </Column>
        }
        footer={
          <View style={{ paddingBottom: bottom }}>
            {footer ? (
              <Column gap="sm" style={styles.footer}>
                {footer}
              </Column>
            ) : null}
          </View>
        }
      >
        <View style={styles.body}>{children}</View>
      </Frame>
      <ToastHost edge="top" />
    </Modal>
  );
}
