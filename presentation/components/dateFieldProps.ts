import type { CalendarDay } from '@/domain/entities/primitives';
import type { FieldProps } from './Field';

export interface DateFieldProps extends FieldProps {
  value: CalendarDay | undefined;
  /** Gets nothing while a typed date is empty or unfinished. */
  onChange: (day: CalendarDay | undefined) => void;
  /** Bounds the calendar. A later day can still be typed, so the form checks it too. */
  max?: CalendarDay;
}
