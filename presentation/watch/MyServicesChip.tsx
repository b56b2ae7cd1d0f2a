import ticked from 'ionicons/dist/svg/checkmark-circle.svg';
import empty from 'ionicons/dist/svg/ellipse-outline.svg';
import type { ReactNode } from 'react';
import { Chip } from '../components/Chip';

interface Props {
  on: boolean;
  onChange: (on: boolean) => void;
  label?: string;
}

export function MyServicesChip({ on, onChange, label = 'My services' }: Props): ReactNode {
  return (
    <Chip
      role="checkbox"
      aria-checked={on}
      label={label}
      icon={on ? ticked : empty}
      look={on ? 'owned' : 'plain'}
      onPress={() => onChange(!on)}
    />
  );
}
