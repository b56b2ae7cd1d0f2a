import { router } from 'expo-router';
import chart from 'ionicons/dist/svg/stats-chart.svg';
import type { ReactNode } from 'react';
import { countByStatus } from '@/domain/policies/library/entryFilter';
import { Chip } from '../components/Chip';
import { Divider } from '../components/Divider';
import { IconButton } from '../components/IconButton';
import { Gutters, Screen } from '../components/Screen';
import { TextTabs } from '../components/TextTabs';
import { useViewer } from '../di/ViewerContext';
import { useLayout } from '../hooks/useLayout';
import { useSelected } from '../hooks/useWatchable';
import { useWatchableInFocus } from '../hooks/useWatchableInFocus';
import { ListsIndex } from '../lists/ListsIndex';
import { TabHeader } from '../shell/TabHeader';
import { WaitingChanges } from '../sync/WaitingChanges';
import { EntryList } from './EntryList';
import { STATUS_LOOKS } from './statusLooks';
import { useDefaultTab } from './useDefaultTab';
import { STATUS_TABS, useLibraryParams } from './useLibraryParams';

/** With large text, a labelled chip would truncate the screen's title. */
function TasteButton(): ReactNode {
  const Control = useLayout().hasLargeText ? IconButton : Chip;
  return <Control label="Your taste" icon={chart} onPress={() => router.push('/library/taste')} />;
}

export function LibraryScreen(): ReactNode {
  const { store } = useViewer();
  const [params, changeParams] = useLibraryParams();
  const counts = countByStatus(useWatchableInFocus(store.entries));
  const listCount = useSelected(store.lists, (lists) => lists.length);
  const defaultTab = useDefaultTab(counts);
  const tab = params.tab ?? defaultTab;
  const statusTabs = STATUS_TABS.map((value) => ({
    value,
    label: STATUS_LOOKS[value].label,
    count: counts[value],
  }));
  return (
    <Screen title="Library">
      <Gutters>
        <TabHeader title="Library">
          <TasteButton />
        </TabHeader>
        <TextTabs<typeof tab>
          label="Library"
          tabs={[...statusTabs, { value: 'lists', label: 'Lists', count: listCount }]}
          value={tab}
          onChange={(next) => changeParams({ tab: next })}
        />
      </Gutters>
      <Divider />
      <Gutters>
        <WaitingChanges />
      </Gutters>
      {tab === 'lists' ? <ListsIndex /> : <EntryList key={tab} status={tab} />}
    </Screen>
  );
}
