import add from 'ionicons/dist/svg/add.svg';
import ticked from 'ionicons/dist/svg/checkmark-circle.svg';
import type { ReactNode } from 'react';
import type { StreamingService } from '@/domain/entities/service';
import { Chip } from '../components/Chip';
import { useSetOwned } from '../preferences/useSetOwned';
import { useWatchContext } from '../watch/WatchContextProvider';

interface Props {
  service: StreamingService;
  invitation?: string;
}

export function OwnedChip({ service, invitation = 'Add' }: Props): ReactNode {
  const owned = useWatchContext().context.ownedServiceIds.includes(service.id);
  const setOwned = useSetOwned();
  const label = owned ? 'Yours' : invitation;
  return (
    <Chip
      role="checkbox"
      aria-checked={owned}
      aria-label={`${service.name}: ${label}`}
      label={label}
      icon={owned ? ticked : add}
      look={owned ? 'owned' : 'plain'}
      onPress={() => setOwned(service.id, !owned)}
    />
  );
}
