import { router } from 'expo-router';
import chart from 'ionicons/dist/svg/stats-chart.svg';
import type { ReactNode } from 'react';
import { Chip } from '../components/Chip';
import { Divider } from '../components/Divider';
import { Gutters, Screen } from '../components/Screen';
import { TextTabs, type TextTab } from '../components/TextTabs';
import { ListsIndex } from '../lists/ListsIndex';
import { TabHeader } from '../shell/TabHeader';
import { WaitingChanges } from '../sync/WaitingChanges';
import { Shelf } from './Shelf';
import { STATUS_LOOKS } from './statusLooks';
import { SHELVES, useLibraryParams, type LibraryParams } from './useLibraryParams';
import { useOpeningShelf } from './useOpeningShelf';

const TABS: TextTab<NonNullable<LibraryParams['tab']>>[] = [
  ...SHELVES.map((value) => ({ value, label: STATUS_LOOKS[value].label })),
  { value: 'lists', label: 'Lists' },
];

export function LibraryScreen(): ReactNode {
  const [params, change] = useLibraryParams();
  const openingShelf = useOpeningShelf();
  const tab = params.tab ?? openingShelf;
  return (
    <Screen title="Library">
      <Gutters>
        <TabHeader title="Library">
          <Chip label="Your taste" icon={chart} onPress={() => router.push('/library/taste')} />
        </TabHeader>
        <TextTabs
          label="Shelves"
          tabs={TABS}
          value={tab}
          onChange={(next) => change({ tab: next })}
        />
      </Gutters>
      <Divider />
      <Gutters>
        <WaitingChanges />
      </Gutters>
      {tab === 'lists' ? <ListsIndex /> : <Shelf key={tab} status={tab} />}
    </Screen>
  );
}
