import { useEffect, useState, type ReactNode } from 'react';
import { Animated, StyleSheet, useWindowDimensions } from 'react-native';
import { NATIVE_DRIVER } from '../constants/nativeDriver';
import { LampBeam } from '../drawings/LampBeam';
import { useCalmMotion } from '../hooks/useCalmMotion';
import { useColours } from '../theme/theme';
import { BRIGHTEN_MS } from './SuggestionParts';

const DIM = { toValue: 0.3, duration: 140, useNativeDriver: NATIVE_DRIVER };
const BRIGHTEN = { toValue: 1, duration: BRIGHTEN_MS, useNativeDriver: NATIVE_DRIVER };

const styles = StyleSheet.create({
  beam: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});

interface Props {
  /** The lamp dips whenever this changes. */
  litId: string;
  width: number;
}

export function Beam({ litId, width }: Props): ReactNode {
  const { height } = useWindowDimensions();
  const calm = useCalmMotion();
  const [opacity] = useState(() => new Animated.Value(calm ? 1 : 0));
  useEffect(() => {
    if (calm) return;
    Animated.sequence([Animated.timing(opacity, DIM), Animated.timing(opacity, BRIGHTEN)]).start();
  }, [litId, calm, opacity]);

  return (
    <Animated.View style={[styles.beam, { opacity }]}>
      <LampBeam width={width} height={height * 0.72} colour={useColours().accent} />
    </Animated.View>
  );
}
