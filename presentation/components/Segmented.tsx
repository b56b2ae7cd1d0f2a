import type { ReactNode } from 'react';
import { View } from 'react-native';
import { HEIGHT, RADIUS, SPACE } from '../constants/metrics';
import { themedStyles } from '../theme/theme';
import { Icon, type Glyph } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

export interface Segment<Value> {
  value: Value;
  label: string;
  icon?: Glyph;
}

interface Props<Value> {
  label: string;
  segments: readonly Segment<Value>[];
  value: Value | undefined;
  /** Also called for the segment that is already chosen. */
  onChange: (value: Value) => void;
  /** As high as a chip and as wide as its labels, for a row of chips. */
  compact?: boolean;
  amber?: boolean;
}

const useStyles = themedStyles((colours) => ({
  group: { flexDirection: 'row', paddingHorizontal: 3 },
  track: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    right: 0,
    borderRadius: RADIUS.pill,
    backgroundColor: colours.raised,
  },
  compactTrack: { top: 4, bottom: 4 },
  target: {
    minHeight: HEIGHT.control,
    minWidth: HEIGHT.control,
    paddingVertical: 3,
    borderRadius: RADIUS.pill,
  },
  compactTarget: { paddingVertical: 7 },
  evenTarget: { flexGrow: 1, flexShrink: 1 },
  pill: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.pill,
  },
  compactPill: { paddingHorizontal: SPACE.md },
  label: { flexShrink: 1 },
  chosen: { backgroundColor: colours.text },
  chosenAmber: { backgroundColor: colours.accent },
}));

export function Segmented<Value>({
  label,
  segments,
  value,
  onChange,
  compact,
  amber,
}: Props<Value>): ReactNode {
  const styles = useStyles();
  const chosenInk = amber ? 'onAccent' : 'bg';
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      <View style={[styles.track, compact && styles.compactTrack]} />
      {segments.map((segment) => {
        const chosen = segment.value === value;
        const ink = chosen ? chosenInk : 'muted';
        return (
          <Tappable
            key={segment.label}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(segment.value)}
            style={[styles.target, compact ? styles.compactTarget : styles.evenTarget]}
          >
            <View
              style={[
                styles.pill,
                compact && styles.compactPill,
                chosen && (amber ? styles.chosenAmber : styles.chosen),
              ]}
            >
              {segment.icon && <Icon glyph={segment.icon} size={16} tone={ink} />}
              <Text
                variant="chip"
                tone={ink}
                centred
                maxFontSizeMultiplier={1.3}
                style={styles.label}
              >
                {segment.label}
              </Text>
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}
