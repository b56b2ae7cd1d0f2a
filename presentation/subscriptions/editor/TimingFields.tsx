import type { ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import type { PlanForm } from '@/domain/policies/subscriptions/planForm';
import { REMINDER_LEAD_DAYS } from '@/domain/policies/subscriptions/reminders';
import { DateField } from '../../components/DateField';
import { Field } from '../../components/Field';
import { Segmented } from '../../components/Segmented';
import { ToggleRow } from '../../components/ToggleRow';
import { useNotificationPermission } from '../../reminders/useNotificationPermission';
import { useWatchContext } from '../../watch/WatchContextProvider';
import { ProviderNote } from '../ProviderNote';

const STATUSES = [
  { value: 'active', label: 'Active' },
  { value: 'paused', label: 'Paused' },
  { value: 'cancelled', label: 'Cancelled' },
];

export function TimingFields({ control }: { control: Control<PlanForm> }): ReactNode {
  const { serviceOf } = useWatchContext();
  const { inAppOnly, askOnce } = useNotificationPermission();
  const start = useController({ control, name: 'startDate' });
  const status = useController({ control, name: 'status' }).field;
  const remind = useController({ control, name: 'remind' }).field;
  const serviceId = useWatch({ control, name: 'serviceId' });
  return (
    <>
      <DateField
        label="Start date"
        hint="Any day that you were, or will be, charged."
        error={start.fieldState.error?.message}
        value={start.field.value || undefined}
        onChange={(day) => start.field.onChange(day ?? '')}
      />
      <Field label="Status">
        <Segmented
          label="Status"
          segments={STATUSES}
          value={status.value}
          onChange={status.onChange}
        />
        {status.value !== 'active' && (
          <ProviderNote service={serviceId ? serviceOf(serviceId) : undefined} />
        )}
      </Field>
      <ToggleRow
        label="Renewal reminder"
        detail={`${REMINDER_LEAD_DAYS} days before each renewal${inAppOnly ? ', in the app only' : ''}`}
        on={remind.value}
        onChange={(on) => {
          remind.onChange(on);
          if (on) askOnce();
        }}
      />
    </>
  );
}
