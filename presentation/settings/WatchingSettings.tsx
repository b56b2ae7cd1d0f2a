import { router } from 'expo-router';
import hidden from 'ionicons/dist/svg/eye-off-outline.svg';
import globe from 'ionicons/dist/svg/globe-outline.svg';
import heart from 'ionicons/dist/svg/heart-outline.svg';
import moon from 'ionicons/dist/svg/moon-outline.svg';
import tv from 'ionicons/dist/svg/tv-outline.svg';
import { useState, type ReactNode } from 'react';
import { countryName } from '@/domain/policies/countries';
import { MenuRow } from '../components/MenuRow';
import { Segmented, type Segment } from '../components/Segmented';
import { Sheet } from '../components/sheet/Sheet';
import { useViewer } from '../di/ViewerContext';
import { useOwnPreferences } from '../hooks/useOwnPreferences';
import { useWatchable } from '../hooks/useWatchable';
import { OwnCountrySheet } from '../preferences/OwnCountrySheet';
import { useAppearance, type Appearance } from '../theme/appearance';
import { MenuGroup } from '../components/MenuGroup';

const APPEARANCES: Segment<Appearance>[] = [
  { value: 'system', label: 'Automatic' },
  { value: 'dark', label: 'Dark' },
  { value: 'light', label: 'Light' },
];

export function WatchingSettings(): ReactNode {
  const [{ favouriteGenres, ownedServiceIds, country }] = useOwnPreferences();
  const hiddenTitles = useWatchable(useViewer().store.hiddenTitles);
  const appearance = useAppearance();
  const [sheet, setSheet] = useState<'country' | 'appearance'>();
  const close = (): void => setSheet(undefined);
  return (
    <>
      <MenuGroup title="Watching">
        <MenuRow
          icon={heart}
          label="Favourite genres"
          value={`${favouriteGenres.length}`}
          onPress={() => router.push('/settings/genres')}
        />
        <MenuRow
          icon={tv}
          label="My services"
          value={`${ownedServiceIds.length}`}
          onPress={() => router.push('/services')}
        />
        <MenuRow
          icon={globe}
          label="Country"
          value={countryName(country)}
          onPress={() => setSheet('country')}
        />
        <MenuRow
          icon={moon}
          label="Appearance"
          value={APPEARANCES.find(({ value }) => value === appearance.value)?.label}
          onPress={() => setSheet('appearance')}
        />
        <MenuRow
          icon={hidden}
          label="Hidden titles"
          value={`${hiddenTitles.length}`}
          onPress={() => router.push('/settings/hidden')}
        />
      </MenuGroup>
      {sheet === 'country' && <OwnCountrySheet onClose={close} />}
      {sheet === 'appearance' && (
        <Sheet title="Appearance" subtitle="Automatic follows your device." onClose={close}>
          <Segmented
            label="Appearance"
            segments={APPEARANCES}
            value={appearance.value}
            onChange={appearance.set}
          />
        </Sheet>
      )}
    </>
  );
}
