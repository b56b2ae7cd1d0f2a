import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import type { Tone } from '../constants/colours';
import { TYPE, type TypeVariant } from '../constants/typography';
import { useColours } from '../theme/theme';

interface Props extends TextProps {
  variant?: TypeVariant;
  tone?: Tone;
  centred?: boolean;
  /** Makes it a heading of this level. A screen has one of level 1. */
  level?: 1 | 2 | 3;
}

const styles = StyleSheet.create({ ...TYPE, centred: { textAlign: 'center' } });

/** Display type is already large, and at twice its size single words outgrow a phone. */
const MAX_SCALE: Partial<Record<TypeVariant, number>> = {
  figure: 1.2,
  display: 1.3,
  title: 1.5,
  tab: 1.1,
};

export function Text({
  variant = 'body',
  tone = 'text',
  centred,
  level,
  style,
  ...rest
}: Props): ReactNode {
  const color = useColours()[tone];
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_SCALE[variant]}
      {...(level && { role: 'heading', 'aria-level': level })}
      {...rest}
      style={[styles[variant], centred && styles.centred, { color }, style]}
    />
  );
}
