import { countOf } from '@/domain/policies/wording';
import type { TappableProps } from '../components/Tappable';

export interface Bar {
  label: string;
  /** For screen readers, where the label is cut short. */
  name?: string;
  count: number;
  open: () => void;
}

export function tallestOf(bars: readonly Bar[]): number {
  return Math.max(1, ...bars.map((bar) => bar.count));
}

export function linkProps({ label, name = label, count, open }: Bar): TappableProps {
  return {
    role: 'link',
    'aria-label': `${name}, ${countOf(count, 'title')}`,
    disabled: count === 0,
    onPress: open,
  };
}
