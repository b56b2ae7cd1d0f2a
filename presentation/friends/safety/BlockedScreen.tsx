import { useState, type ReactNode } from 'react';
import { BackHeader } from '../../components/BackHeader';
import { Notice } from '../../components/Notice';
import { Screen, ScrollBody } from '../../components/Screen';
import { Text } from '../../components/Text';
import { EmptySeat } from '../../drawings/EmptySeat';
import { FriendsOffline, OfflineBanner } from '../FriendsOffline';
import { ContactsCard } from '../people/ContactsCard';
import { PeopleSkeleton } from '../PersonLine';
import { useContacts } from '../useContacts';
import { PersonMenu } from './PersonMenu';

function BlockedPeople(): ReactNode {
  const { blocked, loaded, offline } = useContacts();
  const [menuUsername, setMenuUsername] = useState<string>();
  if (!loaded) return offline ? <FriendsOffline /> : <PeopleSkeleton />;
  if (blocked.length === 0) {
    return (
      <Notice
        drawing={<EmptySeat />}
        headline="You haven’t blocked anyone"
        detail="You can block someone from their profile, their request or a recommendation."
      />
    );
  }
  return (
    <>
      {offline && <OfflineBanner />}
      <Text tone="muted">
        They can’t find you, send you requests or recommend titles, and they haven’t been told.
      </Text>
      <ContactsCard contacts={blocked} onMenu={setMenuUsername} />
      {menuUsername ? (
        <PersonMenu username={menuUsername} onClose={() => setMenuUsername(undefined)} />
      ) : null}
    </>
  );
}

export function BlockedScreen(): ReactNode {
  return (
    <Screen title="Blocked people">
      <BackHeader title="Blocked people" fallback="/settings" />
      <ScrollBody>
        <BlockedPeople />
      </ScrollBody>
    </Screen>
  );
}
