import DateTimePicker from '@react-native-community/datetimepicker';
import calendar from 'ionicons/dist/svg/calendar-clear-outline.svg';
import { use, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import type { CalendarDay } from '@/domain/entities/primitives';
import { formatDayAndYear, localDay } from '@/domain/policies/calendar';
import { useToday } from '../hooks/useToday';
import { SchemeContext, useColours } from '../theme/theme';
import type { DateFieldProps } from './dateFieldProps';
import { useFieldStyles } from './useFieldStyles';
import { Field } from './Field';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** iOS unfolds a calendar that stays open while months are turned. Android opens a dialog. */
const UNFOLDS = process.env.EXPO_OS === 'ios';

const localNoon = (day: CalendarDay): Date => new Date(`${day}T12:00:00`);

export function DateField({ value, onChange, max, ...field }: DateFieldProps): ReactNode {
  const styles = useFieldStyles();
  const scheme = use(SchemeContext);
  const { accentMark } = useColours();
  const today = useToday();
  const [open, setOpen] = useState(false);
  const shown = value ? formatDayAndYear(value) : 'Choose a date';
  return (
    <Field {...field}>
      <Tappable
        aria-label={`${field.label}, ${shown}`}
        aria-expanded={open}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(!open);
        }}
        style={[styles.frame, Boolean(field.error) && styles.invalid, open && styles.focused]}
      >
        <Text variant="field" tone={value ? 'text' : 'faint'}>
          {shown}
        </Text>
        <Icon glyph={calendar} tone="muted" />
      </Tappable>
      {open && (
        <DateTimePicker
          mode="date"
          display={UNFOLDS ? 'inline' : 'default'}
          value={localNoon(value ?? today)}
          maximumDate={max ? localNoon(max) : undefined}
          themeVariant={scheme}
          accentColor={accentMark}
          onDismiss={() => setOpen(false)}
          onValueChange={(_, date) => {
            setOpen(UNFOLDS);
            onChange(localDay(date.getTime()));
          }}
        />
      )}
    </Field>
  );
}
