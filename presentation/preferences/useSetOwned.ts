import { without } from 'es-toolkit/array';
import { preferencesSchema } from '@/domain/entities/profile';
import { showToast } from '../components/toast/toast';
import { usePorts } from '../di/AppPorts';
import { useViewer } from '../di/ViewerContext';

/** Adds a service to the viewer's or drops it, and tells whether it could. */
export function useSetOwned(): (serviceId: string, owned: boolean) => boolean {
  const { device } = usePorts();
  const { preferences, store } = useViewer();
  return (serviceId, owned) => {
    // Read now and not in render, since an Undo calls this long after.
    const current = preferences.getState();
    const others = without(current.ownedServiceIds, serviceId);
    const ownedServiceIds = owned ? [...others, serviceId] : others;
    if (!preferencesSchema.shape.ownedServiceIds.safeParse(ownedServiceIds).success) {
      showToast(`That’s ${others.length} services already. Drop one to add another.`);
      return false;
    }
    store.preferences.put({ ...current, ownedServiceIds });
    device.tap();
    return true;
  };
}
