import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState, type ReactNode } from 'react';
import { useForm, useFormState, type Control } from 'react-hook-form';
import type { Subscription } from '@/domain/entities/subscription';
import { COUNTRIES } from '@/domain/policies/countries';
import {
  formOf,
  planFormSchema,
  planOf,
  type PlanForm,
} from '@/domain/policies/subscriptions/planForm';
import { usePorts } from '../../di/AppPorts';
import { goBack } from '../../hooks/goBack';
import { useWatchContext } from '../../watch/WatchContextProvider';
import { usePlanChanges } from '../usePlanChanges';

interface PlanEditor {
  control: Control<PlanForm>;
  save: () => void;
  remove: (plan: Subscription) => void;
  question: ReactNode;
  hasUnsavedChanges: boolean;
}

export function usePlanEditor(
  existing: Subscription | undefined,
  suggestedServiceId = '',
): PlanEditor {
  const { device } = usePorts();
  const { country, today, ownedServiceIds } = useWatchContext().context;
  const [id] = useState(() => existing?.id ?? device.newId());
  const [finished, setFinished] = useState(false);
  const changes = usePlanChanges(() => setFinished(true));
  const { control, handleSubmit } = useForm<PlanForm>({
    resolver: zodResolver(planFormSchema),
    defaultValues: existing
      ? formOf(existing)
      : {
          serviceId: ownedServiceIds.includes(suggestedServiceId) ? suggestedServiceId : '',
          customName: '',
          price: '',
          currency: device.currency() ?? COUNTRIES.get(country)?.currency ?? 'USD',
          cycle: 'monthly',
          startDate: today,
          status: 'active',
          remind: false,
        },
  });

  const { isDirty } = useFormState({ control });
  // In an effect, so that LeaveGuard is disabled before the screen closes.
  useEffect(() => {
    if (finished) goBack('/subscriptions');
  }, [finished]);

  return {
    ...changes,
    control,
    hasUnsavedChanges: isDirty && !finished,
    save: () => void handleSubmit((form) => changes.save(planOf(id, form, today)))(),
  };
}
