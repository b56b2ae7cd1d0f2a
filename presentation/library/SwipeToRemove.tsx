import trash from 'ionicons/dist/svg/trash-outline.svg';
import { useState, type ReactNode } from 'react';
import { Animated, Dimensions, Easing, PanResponder, View } from 'react-native';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { MOTION, SPACE } from '../constants/metrics';
import { NATIVE_DRIVER } from '../constants/nativeDriver';
import { useCalmMotion } from '../hooks/useCalmMotion';
import { themedStyles } from '../theme/theme';
import { TAKES_SIDEWAYS_DRAGS } from '../components/dragStyles';

const START_DISTANCE = 12;
const REMOVE_DISTANCE = 110;
/** A quick flick counts for the distance that it would cover in this time. */
const FLICK_MS = 60;

const useStyles = themedStyles((colours) => ({
  frame: TAKES_SIDEWAYS_DRAGS,
  // With its controls out of reach, letting go of a mouse button presses none of them.
  swiping: { overflow: 'hidden', pointerEvents: 'box-only' },
  sliding: { backgroundColor: colours.bg },
  beneath: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    backgroundColor: colours.dangerSoft,
  },
}));

interface Props {
  onRemove: () => void;
  children: ReactNode;
}

/** Built on PanResponder, as gesture-handler's Swipeable is too slow to mount for every row. */
export function SwipeToRemove({ onRemove, children }: Props): ReactNode {
  const styles = useStyles();
  const calm = useCalmMotion();
  const [offset] = useState(() => new Animated.Value(0));
  const [swiping, setSwiping] = useState(false);

  function settle(removes: boolean): void {
    Animated.timing(offset, {
      toValue: removes ? -Dimensions.get('window').width : 0,
      duration: calm ? 0 : MOTION.pressMs,
      easing: Easing.out(Easing.ease),
      useNativeDriver: NATIVE_DRIVER,
    }).start(() => {
      if (removes) onRemove();
      // The list hands this view to another title.
      offset.setValue(0);
      setSwiping(false);
    });
  }

  const { panHandlers } = PanResponder.create({
    onMoveShouldSetPanResponderCapture: (_, { dx, dy }) =>
      -dx > Math.max(START_DISTANCE, 2 * Math.abs(dy)),
    onPanResponderGrant: () => setSwiping(true),
    onPanResponderMove: (_, { dx }) => offset.setValue(Math.min(0, dx)),
    onPanResponderTerminationRequest: () => false,
    onPanResponderRelease: (_, { dx, vx }) =>
      settle(-dx > REMOVE_DISTANCE / 2 && -(dx + vx * FLICK_MS) > REMOVE_DISTANCE),
    onPanResponderTerminate: () => settle(false),
  });

  return (
    <View {...panHandlers} style={[styles.frame, swiping && styles.swiping]}>
      {swiping && (
        <View aria-hidden style={styles.beneath}>
          <Icon glyph={trash} tone="danger" />
          <Text variant="chip" tone="danger">
            Remove
          </Text>
        </View>
      )}
      <Animated.View style={[swiping && styles.sliding, { transform: [{ translateX: offset }] }]}>
        {children}
      </Animated.View>
    </View>
  );
}
