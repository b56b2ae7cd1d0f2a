import { router, useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';
import type { Friend } from '@/domain/entities/friendship';
import type { Shelf } from '@/domain/entities/shelf';
import { BackHeader } from '../../components/BackHeader';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Screen, ScrollBody } from '../../components/Screen';
import { useViewer } from '../../di/ViewerContext';
import { EmptySeat } from '../../drawings/EmptySeat';
import { hasFailed } from '../../hooks/hasFailed';
import { useSelected } from '../../hooks/useWatchable';
import { TitleRowsSkeleton } from '../../titles/TitleRow';
import { FriendsOffline } from '../FriendsOffline';
import { useContacts } from '../useContacts';
import { useFriendShelf } from './useFriendLibrary';

export const PEOPLE_HREF = '/friends?tab=people';

export interface FriendProps {
  friend: Friend;
  shelf: Shelf;
}

interface Props {
  title: string;
  screen: ComponentType<FriendProps>;
}

function Holding({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Screen title={title}>
      <BackHeader title={title} fallback={PEOPLE_HREF} />
      <ScrollBody>{children}</ScrollBody>
    </Screen>
  );
}

function ShelfGate({
  title,
  screen: Content,
  friend,
  offline,
}: Props & { friend: Friend; offline: boolean }): ReactNode {
  const shelf = useFriendShelf(friend);
  // Half of the viewer's own library would give a wrong comparison.
  const hasOwnLibrary = useSelected(useViewer().store.sync, (sync) => sync.complete);
  if (shelf.data && hasOwnLibrary) return <Content friend={friend} shelf={shelf.data} />;
  return (
    <Holding title={title}>
      {offline || hasFailed(shelf) ? (
        <FriendsOffline onRetry={shelf.refetch} />
      ) : (
        <TitleRowsSkeleton />
      )}
    </Holding>
  );
}

/** Shows a screen about the friend in the address, and takes it away the moment they stop being one. */
export function FriendGate(props: Props): ReactNode {
  const { uid } = useLocalSearchParams<{ uid: string }>();
  const { friends, loaded, offline } = useContacts();
  const friend = friends.find((known) => known.uid === uid);
  if (friend) return <ShelfGate key={uid} {...props} friend={friend} offline={offline} />;
  if (!loaded) {
    return (
      <Holding title={props.title}>{offline ? <FriendsOffline /> : <TitleRowsSkeleton />}</Holding>
    );
  }
  return (
    <Holding title={props.title}>
      <Notice
        drawing={<EmptySeat />}
        headline="Only friends can see this"
        detail="This person isn’t among your friends."
      >
        <Button label="Go to Friends" onPress={() => router.dismissTo(PEOPLE_HREF)} />
      </Notice>
    </Holding>
  );
}
