import { BlurView } from 'expo-blur';
import { use, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SchemeContext, useColours } from '../theme/theme';

/** Its tint is nearly solid, so it also reads well where the platform cannot blur. */
export function GlassBar({ children, ...rest }: ViewProps): ReactNode {
  const { glass } = useColours();
  return (
    <View {...rest}>
      <BlurView intensity={100} tint={use(SchemeContext)} style={StyleSheet.absoluteFill} />
      <View style={[StyleSheet.absoluteFill, { backgroundColor: glass }]} />
      {children}
    </View>
  );
}
