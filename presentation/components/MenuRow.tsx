import chevron from 'ionicons/dist/svg/chevron-forward.svg';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '../constants/colours';
import { HEIGHT, SPACE } from '../constants/metrics';
import { useLayout } from '../hooks/useLayout';
import { Icon, type Glyph } from './Icon';
import { Column } from './Stacks';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

export interface MenuRowProps extends Omit<TappableProps, 'children'> {
  label: string;
  detail?: string;
  /** Shown on the right with a chevron. Empty for the chevron alone. */
  value?: string;
  icon?: Glyph;
  tone?: Tone;
  leading?: ReactNode;
  trailing?: ReactNode;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: HEIGHT.button,
    paddingVertical: SPACE.sm,
  },
  value: { maxWidth: '45%' },
});

export function MenuRow({
  label,
  detail,
  value,
  icon,
  tone,
  leading,
  trailing,
  style,
  ...rest
}: MenuRowProps): ReactNode {
  const { hasLargeText } = useLayout();
  return (
    <Tappable {...rest} style={[styles.row, style]}>
      {leading}
      {icon && <Icon glyph={icon} size={22} tone={tone ?? 'muted'} />}
      <Column fill>
        <Text variant={detail ? 'button' : 'field'} tone={tone}>
          {label}
        </Text>
        {detail ? (
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        ) : null}
        {value && hasLargeText ? <Text tone="muted">{value}</Text> : null}
      </Column>
      {value && !hasLargeText ? (
        <Text tone="muted" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      ) : null}
      {value !== undefined && <Icon glyph={chevron} size={16} tone="muted" />}
      {trailing}
    </Tappable>
  );
}
