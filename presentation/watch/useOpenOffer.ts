import type { Offer } from '@/domain/entities/offer';
import { showToast } from '../components/toast/toast';
import { usePorts } from '../di/AppPorts';
import { useWatchContext } from './WatchContextProvider';

/** Opens an offer's own link, or else its service's home. */
export function useOpenOffer(): (offer: Pick<Offer, 'serviceId' | 'url'>) => void {
  const { device } = usePorts();
  const { serviceOf } = useWatchContext();
  return (offer) => {
    const { name, homeUrl } = serviceOf(offer.serviceId);
    const link = [offer.url, homeUrl].find((url) => url?.toLowerCase().startsWith('https://'));
    const apologise = (): void => showToast(`Couldn’t open ${name}.`);
    if (link) device.openLink(link).catch(apologise);
    else apologise();
  };
}
