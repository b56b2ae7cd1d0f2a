import type { ComponentType, ReactNode } from 'react';
import type { SvgProps } from 'react-native-svg';
import type { Tone } from '../constants/colours';
import { useColours } from '../theme/theme';

/** An Ionicon, imported from ionicons/dist/svg. */
export type Glyph = ComponentType<SvgProps>;

interface Props {
  glyph: Glyph;
  size?: number;
  tone?: Tone;
}

const RIGID = { flexShrink: 0 };

export function Icon({ glyph: Drawing, size = 20, tone = 'text' }: Props): ReactNode {
  const colour = useColours()[tone];
  return (
    <Drawing aria-hidden width={size} height={size} color={colour} fill={colour} style={RIGID} />
  );
}
