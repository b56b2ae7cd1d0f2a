import { partition, union, xor } from 'es-toolkit/array';
import tick from 'ionicons/dist/svg/checkmark.svg';
import type { ReactNode } from 'react';
import { servicesByReach } from '@/domain/policies/serviceOrder';
import { Chip } from '../../components/Chip';
import { useViewer } from '../../di/ViewerContext';
import { useWatchable } from '../../hooks/useWatchable';
import { MyServicesChip } from '../../watch/MyServicesChip';
import { ServiceMark } from '../../watch/ServiceMark';
import { useWatchContext } from '../../watch/WatchContextProvider';
import type { FilterProps } from '../filterProps';
import { FilterSection } from './FilterSection';
import { FoldedChips } from './FoldedChips';

const SHOWN = 3;

export function ServiceChoices({ filter, onChange }: FilterProps): ReactNode {
  const { context, serviceOf } = useWatchContext();
  const directory = useWatchable(useViewer().catalogue.directory);
  const { serviceIds = [] } = filter;
  const ownedCount = context.ownedServiceIds.length;
  const local = directory ? servicesByReach(directory, context.country).local : [];
  const [owned, others] = partition(
    local.map((service) => service.id),
    (id) => context.ownedServiceIds.includes(id),
  );

  function chipOf(id: string): ReactNode {
    const service = serviceOf(id);
    const on = serviceIds.includes(id);
    return (
      <Chip
        key={id}
        role="checkbox"
        aria-checked={on}
        label={service.name}
        look={on ? 'selected' : 'plain'}
        leading={<ServiceMark service={service} size={22} />}
        trailingIcon={on ? tick : undefined}
        onPress={() => onChange({ ...filter, serviceIds: xor(serviceIds, [id]) })}
      />
    );
  }

  return (
    <FilterSection title="Services" hint="Yours, plus any others">
      <FoldedChips
        options={union([...others, ...owned], serviceIds)}
        shown={SHOWN}
        chosen={serviceIds}
        chipOf={chipOf}
        leading={
          <MyServicesChip
            label={ownedCount > 1 ? `My ${ownedCount} services` : undefined}
            on={filter.myServices ?? false}
            onChange={(myServices) => onChange({ ...filter, myServices })}
          />
        }
      />
    </FilterSection>
  );
}
