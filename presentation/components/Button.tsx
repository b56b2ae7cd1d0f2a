import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { Tone } from '../constants/colours';
import { HEIGHT, RADIUS, SPACE } from '../constants/metrics';
import { useColours } from '../theme/theme';
import { Icon, type Glyph } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

const KINDS = {
  primary: { fill: 'accent', ink: 'onAccent' },
  secondary: { fill: 'raised', ink: 'text' },
  inverse: { fill: 'text', ink: 'bg' },
  owned: { fill: 'owned', ink: 'onOwned' },
  danger: { fill: 'dangerSoft', ink: 'danger' },
  quiet: { fill: undefined, ink: 'muted' },
  link: { fill: undefined, ink: 'accentText' },
} satisfies Record<string, { fill: Tone | undefined; ink: Tone }>;

interface Props extends Omit<TappableProps, 'children'> {
  label: string;
  kind?: keyof typeof KINDS;
  /** 44 high in place of 52. */
  small?: boolean;
  icon?: Glyph;
  trailingIcon?: Glyph;
  busy?: boolean;
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    minHeight: HEIGHT.button,
    minWidth: HEIGHT.control,
    paddingHorizontal: SPACE.xl,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.pill,
  },
  small: { minHeight: HEIGHT.control, paddingHorizontal: SPACE.lg, gap: 6 },
  link: { paddingHorizontal: 0, borderRadius: SPACE.xs },
  label: { flexShrink: 1 },
});

export function Button({
  label,
  kind = 'primary',
  small = kind === 'link',
  icon,
  trailingIcon,
  busy,
  style,
  onPress,
  ...rest
}: Props): ReactNode {
  const colours = useColours();
  const { fill, ink } = KINDS[kind];
  const iconSize = small ? 17 : 20;
  return (
    <Tappable
      aria-busy={busy}
      {...rest}
      onPress={busy ? undefined : onPress}
      style={[
        styles.button,
        small && styles.small,
        kind === 'link' && styles.link,
        fill && { backgroundColor: colours[fill] },
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colours[ink]} />
      ) : (
        icon && <Icon glyph={icon} size={iconSize} tone={ink} />
      )}
      <Text variant={small ? 'chip' : 'button'} tone={ink} centred style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon glyph={trailingIcon} size={iconSize} tone={ink} />}
    </Tappable>
  );
}
