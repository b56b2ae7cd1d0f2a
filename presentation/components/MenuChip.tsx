import tick from 'ionicons/dist/svg/checkmark.svg';
import chevron from 'ionicons/dist/svg/chevron-down.svg';
import { useRef, useState, type ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { HEIGHT, RADIUS, SPACE } from '../constants/metrics';
import { themedStyles } from '../theme/theme';
import { Chip } from './Chip';
import { FadeIn } from './FadeIn';
import { Icon, type Glyph } from './Icon';
import { MenuRow } from './MenuRow';

interface Props<Value> {
  /** What is being chosen. */
  name: string;
  /** The choice, in a word or two. */
  label: string;
  /** Takes the place of the chevron, to keep the chip short. */
  icon?: Glyph;
  selected?: boolean;
  choices: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

const MENU_WIDTH = 208;

const useStyles = themedStyles((colours) => ({
  menu: {
    position: 'absolute',
    width: MENU_WIDTH,
    borderRadius: RADIUS.tile,
    borderWidth: 1,
    borderColor: colours.line,
    backgroundColor: colours.surface,
    boxShadow: '0 8px 24px #00000040',
  },
  choices: { padding: SPACE.xs },
  choice: { minHeight: HEIGHT.control, paddingHorizontal: SPACE.md, borderRadius: RADIUS.field },
}));

/** A chip that drops a short list of choices beneath itself. */
export function MenuChip<Value>({
  name,
  label,
  icon,
  selected,
  choices,
  value,
  onChange,
}: Props<Value>): ReactNode {
  const styles = useStyles();
  const window = useWindowDimensions();
  const chip = useRef<View>(null);
  const [place, setPlace] = useState<{ left: number; top: number; maxHeight: number }>();
  const close = (): void => setPlace(undefined);

  function open(): void {
    chip.current?.measureInWindow((x, y, _width, height) =>
      setPlace({
        left: Math.max(SPACE.sm, Math.min(x, window.width - MENU_WIDTH - SPACE.sm)),
        top: y + height,
        maxHeight: window.height - y - height - SPACE.lg,
      }),
    );
  }

  return (
    <View ref={chip} collapsable={false}>
      <Chip
        label={label}
        aria-label={`${name}: ${label}`}
        aria-expanded={place !== undefined}
        icon={icon}
        look={selected ? 'selected' : 'plain'}
        trailingIcon={icon ? undefined : chevron}
        onPress={open}
      />
      {place && (
        <Modal transparent statusBarTranslucent aria-label={name} onRequestClose={close}>
          <View
            style={StyleSheet.absoluteFill}
            onStartShouldSetResponder={() => true}
            onResponderRelease={close}
          />
          <FadeIn rise={-SPACE.xs} style={[styles.menu, place]} onAccessibilityEscape={close}>
            <ScrollView role="radiogroup" aria-label={name} contentContainerStyle={styles.choices}>
              {choices.map((choice) => (
                <MenuRow
                  key={choice.label}
                  role="radio"
                  aria-checked={choice.value === value}
                  label={choice.label}
                  trailing={
                    choice.value === value && <Icon glyph={tick} size={18} tone="accentMark" />
                  }
                  style={styles.choice}
                  onPress={() => {
                    close();
                    onChange(choice.value);
                  }}
                />
              ))}
            </ScrollView>
          </FadeIn>
        </Modal>
      )}
    </View>
  );
}
