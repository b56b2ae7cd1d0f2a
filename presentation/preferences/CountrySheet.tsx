import { useState, type ReactNode } from 'react';
import { COUNTRIES, type Country } from '@/domain/policies/countries';
import { foldName } from '@/domain/policies/foldName';
import { MenuRow } from '../components/MenuRow';
import { SearchField } from '../components/SearchField';
import { Sheet } from '../components/sheet/Sheet';
import { Text } from '../components/Text';
import { Tick } from '../components/Tick';

interface Props {
  current: string | undefined;
  onChoose: (country: string) => void;
  onClose: () => void;
}

export function CountrySheet({ current, onChoose, onClose }: Props): ReactNode {
  const [typed, setTyped] = useState('');
  const isCurrent = (country: Country): number => Number(country.code === current);
  const found = [...COUNTRIES.values()]
    .filter(({ code, name, nativeName }) =>
      foldName(`${name} ${nativeName} ${code}`).includes(foldName(typed)),
    )
    .sort((a, b) => isCurrent(b) - isCurrent(a) || a.name.localeCompare(b.name));
  return (
    <Sheet
      tall
      title="Country"
      onClose={onClose}
      pinned={<SearchField label="Find a country" value={typed} onChangeText={setTyped} />}
    >
      {found.map(({ code, name }) => (
        <MenuRow
          key={code}
          label={name}
          trailing={code === current && <Tick on />}
          onPress={() => onChoose(code)}
        />
      ))}
      {found.length === 0 && <Text tone="muted">No country has that name.</Text>}
    </Sheet>
  );
}
