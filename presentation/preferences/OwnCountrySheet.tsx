import type { ReactNode } from 'react';
import { usePorts } from '../di/AppPorts';
import { useOwnPreferences } from '../hooks/useOwnPreferences';
import { CountrySheet } from './CountrySheet';

/** Changes the viewer's country. Choosing the device's own goes back to following the device. */
export function OwnCountrySheet({ onClose }: { onClose: () => void }): ReactNode {
  const { device } = usePorts();
  const [preferences, change] = useOwnPreferences();
  return (
    <CountrySheet
      current={preferences.country}
      onClose={onClose}
      onChoose={(country) => {
        change({ country, countryChosen: country !== device.country() });
        onClose();
      }}
    />
  );
}
