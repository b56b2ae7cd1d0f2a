import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACE } from '../constants/metrics';

interface Props extends ViewProps {
  gap?: keyof typeof SPACE;
  /** Takes the room that its siblings leave. */
  fill?: boolean;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  fill: { flex: 1, minWidth: 0 },
});

export function Column({ gap, fill, style, ...rest }: Props): ReactNode {
  return <View {...rest} style={[fill && styles.fill, gap && { gap: SPACE[gap] }, style]} />;
}

export function Row({
  wrap,
  spread,
  style,
  ...rest
}: Props & { wrap?: boolean; spread?: boolean }): ReactNode {
  return (
    <Column {...rest} style={[styles.row, wrap && styles.wrap, spread && styles.spread, style]} />
  );
}
