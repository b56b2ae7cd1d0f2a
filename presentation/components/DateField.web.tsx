import { useState, type CSSProperties, type ReactNode } from 'react';
import { View } from 'react-native';
import { HEIGHT } from '../constants/metrics';
import { TYPE } from '../constants/typography';
import { useColours } from '../theme/theme';
import type { DateFieldProps } from './dateFieldProps';
import { useFieldStyles } from './useFieldStyles';
import { Field } from './Field';

/** Without a bound, browsers take years of six digits. */
const LAST_DAY = '9999-12-31';

const INPUT: CSSProperties = {
  flex: 1,
  minWidth: 0,
  height: HEIGHT.button - 2,
  padding: 0,
  border: 'none',
  outline: 'none',
  background: 'none',
  fontFamily: TYPE.field.fontFamily,
  fontSize: TYPE.field.fontSize,
};

export function DateField({
  value = '',
  onChange,
  max = LAST_DAY,
  ...field
}: DateFieldProps): ReactNode {
  const styles = useFieldStyles();
  const colours = useColours();
  const [focused, setFocused] = useState(false);
  const wrong = Boolean(field.error);
  return (
    <Field {...field}>
      <View style={[styles.frame, wrong && styles.invalid, focused && styles.focused]}>
        <input
          type="date"
          aria-label={field.label}
          aria-invalid={wrong}
          value={value}
          max={max}
          onChange={(event) => onChange(event.target.value || undefined)}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={{ ...INPUT, color: value ? colours.text : colours.faint }}
        />
      </View>
    </Field>
  );
}
