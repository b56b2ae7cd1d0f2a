import ticked from 'ionicons/dist/svg/checkmark-circle.svg';
import empty from 'ionicons/dist/svg/ellipse-outline.svg';
import type { ReactNode } from 'react';
import { Icon } from './Icon';

interface Props {
  on: boolean;
  tone?: 'accentMark' | 'owned';
}

export function Tick({ on, tone = 'accentMark' }: Props): ReactNode {
  return <Icon glyph={on ? ticked : empty} size={26} tone={on ? tone : 'outline'} />;
}
