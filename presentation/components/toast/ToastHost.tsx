import { useEffect, useId, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HEIGHT, RADIUS, SPACE, WIDTH } from '../../constants/metrics';
import { useSelected } from '../../hooks/useWatchable';
import { themedStyles } from '../../theme/theme';
import { Button } from '../Button';
import { FadeIn } from '../FadeIn';
import { Text } from '../Text';
import { hideToast, toasts, type Toast } from './toast';

/** `bottom` clears the tab bar and the buttons that screens pin above it. */
const EDGE_OFFSET = { top: SPACE.lg, bottom: 136 };

const useStyles = themedStyles((colours) => ({
  host: {
    position: 'absolute',
    left: SPACE.lg,
    right: SPACE.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.lg,
    width: '100%',
    maxWidth: WIDTH.form,
    minHeight: HEIGHT.button,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.tile,
    borderWidth: 1,
    borderColor: colours.outline,
    backgroundColor: colours.raised,
    boxShadow: '0 8px 24px #00000059',
    pointerEvents: 'box-none',
  },
  message: { flex: 1, paddingVertical: SPACE.sm, pointerEvents: 'none' },
}));

function ToastBar({ toast: { message, action } }: { toast: Toast }): ReactNode {
  const styles = useStyles();
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  return (
    <FadeIn rise={SPACE.md} style={styles.toast}>
      <View style={styles.message}>
        <Text>{message}</Text>
      </View>
      {action && (
        <Button
          kind="link"
          label={action.label}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        />
      )}
    </FadeIn>
  );
}

/** A sheet is a window of its own and has a host of its own. The latest host shows the toast. */
export function ToastHost({ edge = 'bottom' }: { edge?: 'top' | 'bottom' }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const id = useId();
  const toast = useSelected(toasts, ({ shown, hosts }) =>
    hosts.at(-1) === id ? shown : undefined,
  );
  useEffect(() => {
    toasts.setState(({ hosts }) => ({ hosts: [...hosts, id] }));
    return () => toasts.setState(({ hosts }) => ({ hosts: hosts.filter((host) => host !== id) }));
  }, [id]);

  return (
    <View role="status" style={[styles.host, { [edge]: insets[edge] + EDGE_OFFSET[edge] }]}>
      {toast && <ToastBar key={toast.id} toast={toast} />}
    </View>
  );
}
