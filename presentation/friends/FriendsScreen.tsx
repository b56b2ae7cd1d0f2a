import { router, useLocalSearchParams } from 'expo-router';
import personAdd from 'ionicons/dist/svg/person-add-outline.svg';
import { useState, type ReactNode } from 'react';
import { Divider } from '../components/Divider';
import { IconButton } from '../components/IconButton';
import { Gutters, Screen } from '../components/Screen';
import { TextTabs } from '../components/TextTabs';
import { TabHeader } from '../shell/TabHeader';
import { InboxTab } from './inbox/InboxTab';
import { PeopleTab } from './people/PeopleTab';
import { PersonMenu } from './safety/PersonMenu';
import { useWaitingCounts } from './useUnreadCount';

export function FriendsScreen(): ReactNode {
  const tab = useLocalSearchParams().tab === 'people' ? 'people' : 'inbox';
  const { recommendations, requests } = useWaitingCounts();
  const [searchesBegun, setSearchesBegun] = useState(0);
  const [menuFor, setMenuFor] = useState<string>();

  function openTab(next: string): void {
    setSearchesBegun(0);
    router.setParams({ tab: next });
  }

  function beginSearch(): void {
    setSearchesBegun(searchesBegun + 1);
    router.setParams({ tab: 'people' });
  }

  return (
    <Screen title="Friends">
      <Gutters>
        <TabHeader title="Friends">
          <IconButton icon={personAdd} label="Find a friend" onPress={beginSearch} />
        </TabHeader>
        <TextTabs
          label="Friends"
          tabs={[
            { value: 'inbox', label: 'Inbox', badge: recommendations },
            { value: 'people', label: 'People', badge: requests },
          ]}
          value={tab}
          onChange={openTab}
        />
      </Gutters>
      <Divider />
      {tab === 'inbox' ? (
        <InboxTab onFindFriends={beginSearch} onMenu={setMenuFor} />
      ) : (
        <PeopleTab key={searchesBegun} focusSearch={searchesBegun > 0} onMenu={setMenuFor} />
      )}
      {menuFor ? <PersonMenu username={menuFor} onClose={() => setMenuFor(undefined)} /> : null}
    </Screen>
  );
}
