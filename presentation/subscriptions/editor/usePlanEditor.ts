import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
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
  /** Set while the viewer is asked whether to throw their changes away. */
  leaving: { discard: () => void; stay: () => void } | undefined;
}

export function usePlanEditor(
  existing: Subscription | undefined,
  suggestedServiceId = '',
): PlanEditor {
  const { device } = usePorts();
  const navigation = useNavigation();
  const { country, today, ownedServiceIds } = useWatchContext().context;
  const [id] = useState(() => existing?.id ?? device.newId());
  const [finished, setFinished] = useState(false);
  const [leaving, setLeaving] = useState<PlanEditor['leaving']>();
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

  usePreventRemove(useFormState({ control }).isDirty && !finished, ({ data }) =>
    setLeaving({
      discard: () => navigation.dispatch(data.action),
      stay: () => setLeaving(undefined),
    }),
  );
  // In an effect, so that the guard above is down before the screen closes.
  useEffect(() => {
    if (finished) goBack('/subscriptions');
  }, [finished]);

  return {
    ...changes,
    control,
    leaving,
    save: () => void handleSubmit((form) => changes.save(planOf(id, form, today)))(),
  };
}
