import { use, useState, type ReactNode, type Ref } from 'react';
import type { TextInput, TextInputProps } from 'react-native';
import { HEIGHT, SPACE } from '../constants/metrics';
import { TYPE } from '../constants/typography';
import { themedStyles, useColours } from '../theme/theme';
import { Field, type FieldProps } from './Field';
import { InputContext } from './sheet/InputContext';
import { Row } from './Stacks';
import { useFieldStyles } from './useFieldStyles';

interface Props extends FieldProps, TextInputProps {
  ref?: Ref<TextInput>;
  leading?: ReactNode;
  trailing?: ReactNode;
}

const useStyles = themedStyles((colours) => ({
  // The frame shows the focus, so the browser's own ring is not needed.
  input: {
    ...TYPE.field,
    flex: 1,
    minWidth: 0,
    minHeight: HEIGHT.button - 2,
    color: colours.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  tall: { minHeight: 88, paddingVertical: SPACE.md, textAlignVertical: 'top' },
}));

export function TextField({
  label,
  error,
  hint,
  leading,
  trailing,
  style,
  onFocus,
  onBlur,
  ...input
}: Props): ReactNode {
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const colours = useColours();
  const { Input } = use(InputContext);
  const [focused, setFocused] = useState(false);
  return (
    <Field label={label} error={error} hint={hint}>
      <Row
        gap="xs"
        style={[
          fieldStyles.frame,
          Boolean(error) && fieldStyles.invalid,
          focused && fieldStyles.focused,
        ]}
      >
        {leading}
        <Input
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colours.faint}
          selectionColor={colours.accentMark}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.tall, style]}
        />
        {trailing}
      </Row>
    </Field>
  );
}
