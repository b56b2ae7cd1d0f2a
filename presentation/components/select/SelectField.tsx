import chevron from 'ionicons/dist/svg/chevron-down.svg';
import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import { Dropdown } from 'react-native-element-dropdown';
import { HEIGHT, RADIUS, SPACE } from '../../constants/metrics';
import { TYPE } from '../../constants/typography';
import { themedStyles, useColours } from '../../theme/theme';
import { Field, type FieldProps } from '../Field';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { describeAncestor } from './describeAncestor';

interface Choice {
  value: string;
  label: string;
  mark?: ReactNode;
}

interface Props extends FieldProps {
  choices: Choice[];
  value: string;
  placeholder?: string;
  onChange: (value: string) => void;
}

const useStyles = themedStyles((colours) => ({
  frame: {
    minHeight: HEIGHT.button,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: colours.outline,
    backgroundColor: colours.surface,
  },
  end: { minHeight: HEIGHT.button - 2, justifyContent: 'center', paddingHorizontal: 7 },
  mark: { paddingHorizontal: 10 },
  chosen: { ...TYPE.button, color: colours.text },
  placeholder: { ...TYPE.field, color: colours.faint },
  list: {
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: colours.outline,
    backgroundColor: colours.surface,
    overflow: 'hidden',
  },
  search: {
    ...TYPE.field,
    minHeight: HEIGHT.control,
    paddingHorizontal: 14,
    color: colours.text,
    borderBottomWidth: 1,
    borderBottomColor: colours.line,
  },
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: HEIGHT.control,
    paddingHorizontal: 14,
  },
}));

export function SelectField({ choices, value, placeholder, onChange, ...field }: Props): ReactNode {
  const styles = useStyles();
  const colours = useColours();
  const choiceOf = (wanted: string): Choice | undefined =>
    choices.find((choice) => choice.value === wanted);
  const chosen = value ? choiceOf(value) : undefined;
  return (
    <Field {...field}>
      <Dropdown
        // Copies, because the library writes to the items that it is given.
        data={choices.map((choice) => ({ value: choice.value, label: choice.label }))}
        labelField="label"
        valueField="value"
        value={chosen?.value}
        onChange={(choice: Choice) => onChange(choice.value)}
        accessibilityLabel={`${field.label}: ${chosen?.label ?? placeholder}`}
        placeholder={placeholder}
        // The default mode detaches the list from its field in landscape.
        mode="auto"
        search
        autoScroll={false}
        inverted={false}
        activeColor={colours.accentSoft}
        flatListProps={{ role: 'group', accessibilityLabel: 'Choices' }}
        style={styles.frame}
        containerStyle={styles.list}
        selectedTextStyle={styles.chosen}
        selectedTextProps={{ numberOfLines: 1 }}
        placeholderStyle={styles.placeholder}
        renderLeftIcon={() => (
          <View style={[styles.end, Boolean(chosen?.mark) && styles.mark]}>{chosen?.mark}</View>
        )}
        renderRightIcon={() => (
          <View
            ref={(node) =>
              describeAncestor(node, '[tabindex]', { role: 'button', 'aria-haspopup': 'dialog' })
            }
            style={[styles.end, styles.mark]}
          >
            <Icon glyph={chevron} size={18} tone="muted" />
          </View>
        )}
        renderInputSearch={(onSearch) => (
          <TextInput
            ref={(node) => describeAncestor(node, '[aria-modal]', { 'aria-label': field.label })}
            aria-label="Search"
            placeholder="Search"
            placeholderTextColor={colours.faint}
            autoCorrect={false}
            onChangeText={onSearch}
            style={styles.search}
          />
        )}
        renderItem={(choice: Choice) => (
          <View
            ref={(node) => describeAncestor(node, '[tabindex]', { role: 'button' })}
            style={styles.choice}
          >
            {choiceOf(choice.value)?.mark}
            <Text variant="field">{choice.label}</Text>
          </View>
        )}
      />
    </Field>
  );
}
