import clear from 'ionicons/dist/svg/close-circle.svg';
import search from 'ionicons/dist/svg/search-outline.svg';
import { use, useState, type ReactNode } from 'react';
import { View, type TextInputProps } from 'react-native';
import { HEIGHT, RADIUS, SPACE } from '../constants/metrics';
import { TYPE } from '../constants/typography';
import { themedStyles, useColours } from '../theme/theme';
import { Icon, type Glyph } from './Icon';
import { IconButton } from './IconButton';
import { InputContext } from './sheet/InputContext';
import { Tappable } from './Tappable';
import { Text } from './Text';

const useStyles = themedStyles((colours) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: HEIGHT.control + 2,
    paddingLeft: 14,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colours.line,
    backgroundColor: colours.surface,
  },
  focused: { borderColor: colours.accentMark },
  input: {
    ...TYPE.field,
    flex: 1,
    minWidth: 0,
    minHeight: HEIGHT.control,
    paddingRight: SPACE.sm,
    color: colours.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  prompt: { flex: 1 },
}));

interface Props extends TextInputProps {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  icon?: Glyph;
}

export function SearchField({ label, icon = search, ...input }: Props): ReactNode {
  const styles = useStyles();
  const colours = useColours();
  const { Input } = use(InputContext);
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.pill, focused && styles.focused]}>
      <Icon glyph={icon} size={18} tone="muted" />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colours.faint}
        selectionColor={colours.accentMark}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        {...input}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={styles.input}
      />
      {input.value ? (
        <IconButton
          icon={clear}
          label="Clear"
          tone="faint"
          fill="none"
          onPress={() => input.onChangeText('')}
        />
      ) : null}
    </View>
  );
}

/** Looks like the field, and leads to the screen that has it. */
export function SearchLink({ label, onPress }: { label: string; onPress: () => void }): ReactNode {
  const styles = useStyles();
  return (
    <Tappable role="link" onPress={onPress} style={styles.pill}>
      <Icon glyph={search} size={18} tone="muted" />
      <Text variant="field" tone="faint" numberOfLines={1} style={styles.prompt}>
        {label}
      </Text>
    </Tappable>
  );
}
