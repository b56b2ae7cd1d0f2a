import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../constants/colours';
import { HEIGHT, RADIUS, SPACE } from '../constants/metrics';
import { useColours } from '../theme/theme';
import { Icon, type Glyph } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

const LOOKS = {
  plain: { fill: 'raised', edge: 'raised', ink: 'text' },
  selected: { fill: 'accent', edge: 'accent', ink: 'onAccent' },
  owned: { fill: 'ownedSoft', edge: 'owned', ink: 'owned' },
  excluded: { fill: 'dangerSoft', edge: 'dangerSoft', ink: 'danger' },
} satisfies Record<string, Record<'fill' | 'edge' | 'ink', Tone>>;

interface Props extends Omit<TappableProps, 'children'> {
  label: string;
  look?: keyof typeof LOOKS;
  icon?: Glyph;
  trailingIcon?: Glyph;
  leading?: ReactNode;
  trailing?: ReactNode;
}

const styles = StyleSheet.create({
  target: {
    minHeight: HEIGHT.control,
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    maxWidth: '100%',
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: HEIGHT.chip,
    minWidth: HEIGHT.control,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
  struck: { textDecorationLine: 'line-through' },
});

/** A 36-high pill inside a 44-high target, so wrapped rows of chips need no row gap. */
export function Chip({
  label,
  look = 'plain',
  icon,
  trailingIcon,
  leading,
  trailing,
  style,
  ...rest
}: Props): ReactNode {
  const colours = useColours();
  const { fill, edge, ink } = LOOKS[look];
  return (
    <Tappable {...rest} style={[styles.target, style]}>
      <View style={[styles.pill, { backgroundColor: colours[fill], borderColor: colours[edge] }]}>
        {leading}
        {icon && <Icon glyph={icon} size={16} tone={ink} />}
        <Text
          variant="chip"
          tone={ink}
          numberOfLines={1}
          style={[styles.label, look === 'excluded' && styles.struck]}
        >
          {label}
        </Text>
        {trailingIcon && <Icon glyph={trailingIcon} size={15} tone={ink} />}
        {trailing}
      </View>
    </Tappable>
  );
}
