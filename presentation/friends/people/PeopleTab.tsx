import at from 'ionicons/dist/svg/at-outline.svg';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { matchFriends } from '@/domain/policies/friends/matchFriends';
import { countOf } from '@/domain/policies/wording';
import { Divider } from '../../components/Divider';
import { Notice } from '../../components/Notice';
import { RecyclingList } from '../../components/RecyclingList';
import { Gutters, useScrollPadding } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { SectionHeading } from '../../components/SectionHeading';
import { Column } from '../../components/Stacks';
import { SPACE } from '../../constants/metrics';
import { useViewer } from '../../di/ViewerContext';
import { EmptySeat } from '../../drawings/EmptySeat';
import { useWatchable } from '../../hooks/useWatchable';
import { FriendsOffline, OfflineBanner } from '../FriendsOffline';
import { getOverlapPage } from '../getOverlapPage';
import { PeopleSkeleton } from '../PersonLine';
import { useCardLookup } from '../useCardLookup';
import { useContacts } from '../useContacts';
import { ContactsCard } from './ContactsCard';
import { FriendRow, nowWatching } from './FriendRow';
import { UsernameResult } from './UsernameResult';

const styles = StyleSheet.create({
  search: { paddingTop: SPACE.md, paddingBottom: SPACE.sm },
  header: { paddingTop: SPACE.sm },
});

function Nobody(): ReactNode {
  const { loaded, offline } = useContacts();
  const { username } = useWatchable(useViewer().account);
  if (offline) return <FriendsOffline />;
  if (!loaded) return <PeopleSkeleton />;
  return (
    <Notice
      drawing={<EmptySeat />}
      headline="Save someone a seat"
      detail={`Find a friend by their username, or give them yours: @${username}`}
    />
  );
}

interface Props {
  focusSearch: boolean;
  onMenu: (username: string) => void;
}

export function PeopleTab({ focusSearch, onMenu }: Props): ReactNode {
  const { friends, requests, offline } = useContacts();
  const [typed, setTyped] = useState('');
  const { cardOf } = useCardLookup(friends.flatMap(nowWatching));
  const padding = useScrollPadding();
  const shown = matchFriends(friends, typed);
  const isEmpty = !typed && friends.length + requests.length === 0;

  return (
    <>
      <Gutters style={styles.search}>
        <SearchField
          label="Find by username"
          icon={at}
          autoFocus={focusSearch}
          maxLength={80}
          value={typed}
          onChangeText={setTyped}
        />
      </Gutters>
      <RecyclingList
        data={shown}
        keyExtractor={(friend) => friend.uid}
        renderItem={({ item }) => (
          <FriendRow friend={item} pageIds={getOverlapPage(friends, item)} cardOf={cardOf} />
        )}
        ItemSeparatorComponent={Divider}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={padding}
        ListHeaderComponent={
          <Column gap="xl" style={styles.header}>
            {isEmpty ? <Nobody /> : offline && <OfflineBanner />}
            <UsernameResult typed={typed} quiet={shown.length > 0} onMenu={onMenu} />
            {!typed && requests.length > 0 && (
              <Column gap="sm">
                <SectionHeading title="Requests" />
                <ContactsCard contacts={requests} onMenu={onMenu} />
              </Column>
            )}
            {shown.length > 0 && (
              <SectionHeading title={countOf(shown.length, 'friend')} aside="Now watching" />
            )}
          </Column>
        }
      />
    </>
  );
}
