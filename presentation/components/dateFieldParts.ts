import type { CalendarDay } from '@/domain/entities/primitives';
import { HEIGHT, RADIUS } from '../constants/metrics';
import { themedStyles } from '../theme/theme';
import type { FieldProps } from './Field';

export interface DateFieldProps extends FieldProps {
  value: CalendarDay | undefined;
  /** Gets nothing while a typed date is empty or unfinished. */
  onChange: (day: CalendarDay | undefined) => void;
  /** Bounds the calendar. A later day can still be typed, so the form checks it too. */
  max?: CalendarDay;
}

export const useDateFieldStyles = themedStyles((colours) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: HEIGHT.button,
    paddingHorizontal: 14,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: colours.outline,
    backgroundColor: colours.surface,
  },
  focused: { borderColor: colours.accentMark, boxShadow: `0 0 0 1px ${colours.accentMark}` },
  wrong: { borderColor: colours.danger },
}));
