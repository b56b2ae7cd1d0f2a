import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { MAX_CUSTOM_NAME_LENGTH } from '@/domain/entities/subscription';
import type { PlanForm } from '@/domain/policies/subscriptions/planForm';
import { SelectField } from '../../components/select/SelectField';
import { TextField } from '../../components/TextField';
import { useViewer } from '../../di/ViewerContext';
import { useWatchable } from '../../hooks/useWatchable';
import { ServiceMark } from '../../watch/ServiceMark';

export function ServiceFields({ control }: { control: Control<PlanForm> }): ReactNode {
  const services = useWatchable(useViewer().catalogue.directory)?.services ?? [];
  const service = useController({
    control,
    name: 'serviceId',
    rules: { deps: 'customName' },
  }).field;
  const { field, fieldState } = useController({ control, name: 'customName' });
  const { ref, value, onChange } = field;
  return (
    <>
      <SelectField
        label="Service"
        placeholder="Choose a service"
        choices={[
          ...services.map((each) => ({
            value: each.id,
            label: each.name,
            mark: <ServiceMark service={each} size={30} />,
          })),
          { value: '', label: 'Another service' },
        ]}
        value={service.value}
        onChange={service.onChange}
      />
      {!service.value && (
        <TextField
          ref={ref}
          label="Or type its name"
          maxLength={MAX_CUSTOM_NAME_LENGTH}
          error={fieldState.error?.message}
          value={value}
          onChangeText={onChange}
        />
      )}
    </>
  );
}
