import { useEffect, useState, type ReactNode } from 'react';
import { Animated, Easing, type ViewProps } from 'react-native';
import { MOTION } from '../constants/metrics';
import { NATIVE_DRIVER } from '../constants/nativeDriver';
import { useCalmMotion } from '../hooks/useCalmMotion';

interface Props extends ViewProps {
  rise?: number;
  durationMs?: number;
}

/** Brightens and rises as it mounts. Under reduced motion it only fades, briefly. */
export function FadeIn({
  rise = 0,
  durationMs = MOTION.changeMs,
  style,
  ...rest
}: Props): ReactNode {
  const calm = useCalmMotion();
  const [progress] = useState(() => new Animated.Value(0));
  useEffect(() => {
    Animated.timing(progress, {
      toValue: 1,
      duration: calm ? MOTION.reducedFadeMs : durationMs,
      easing: Easing.out(Easing.ease),
      useNativeDriver: NATIVE_DRIVER,
    }).start();
  }, [progress, calm, durationMs]);

  const translateY = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [calm ? 0 : rise, 0],
  });
  return (
    <Animated.View {...rest} style={[style, { opacity: progress, transform: [{ translateY }] }]} />
  );
}
