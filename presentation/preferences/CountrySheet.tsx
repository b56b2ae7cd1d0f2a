import { sortBy } from 'es-toolkit/array';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { findCountries, type Country } from '@/domain/policies/countries';
import { MenuRow } from '../components/MenuRow';
import { SearchField } from '../components/SearchField';
import { Sheet } from '../components/sheet/Sheet';
import { Text } from '../components/Text';
import { Tick } from '../components/Tick';
import { usePorts } from '../di/AppPorts';

interface Props {
  current: string | undefined;
  onChoose: (country: string) => void;
  onClose: () => void;
}

const SCREENFUL = 16;

export function CountrySheet({ current, onChoose, onClose }: Props): ReactNode {
  const [home] = useState(usePorts().device.country);
  const [typed, setTyped] = useState('');
  // One screenful answers a tap or a key at once, and the other rows follow behind it.
  const caughtUp = useDeferredValue<string | null>(typed, null) === typed;
  const isFar = ({ code }: Country): boolean => code !== current && code !== home;
  const found = typed ? findCountries(typed) : sortBy(findCountries(''), [isFar]);
  return (
    <Sheet
      tall
      title="Country"
      onClose={onClose}
      pinned={
        <SearchField
          label="Find a country"
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={() => typed && found[0] && onChoose(found[0].code)}
        />
      }
    >
      {found.slice(0, caughtUp ? undefined : SCREENFUL).map(({ code, name }) => (
        <MenuRow
          key={code}
          label={name}
          detail={code === home ? 'This device’s region' : undefined}
          aria-current={code === current}
          trailing={code === current && <Tick on />}
          onPress={() => onChoose(code)}
        />
      ))}
      {found.length === 0 && <Text tone="muted">No country has that name.</Text>}
    </Sheet>
  );
}
