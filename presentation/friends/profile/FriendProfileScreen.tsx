import { router } from 'expo-router';
import more from 'ionicons/dist/svg/ellipsis-horizontal.svg';
import swap from 'ionicons/dist/svg/swap-horizontal.svg';
import { Fragment, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatPlace } from '@/domain/policies/friends/activity';
import { countOf, dotted } from '@/domain/policies/wording';
import { Avatar } from '../../components/Avatar';
import { BackHeader } from '../../components/BackHeader';
import { Button } from '../../components/Button';
import { Divider } from '../../components/Divider';
import { IconButton } from '../../components/IconButton';
import { Screen, ScrollBody } from '../../components/Screen';
import { SectionHeading } from '../../components/SectionHeading';
import { Column } from '../../components/Stacks';
import { Text } from '../../components/Text';
import { SPACE } from '../../constants/metrics';
import { firstName } from '../firstName';
import { OfflineBanner } from '../FriendsOffline';
import { PersonMenu } from '../safety/PersonMenu';
import { useCardLookup } from '../useCardLookup';
import { useContacts } from '../useContacts';
import { AwaitedTitleRow } from './AwaitedTitleRow';
import { FriendGate, PEOPLE_HREF, type FriendProps } from './FriendGate';
import { FriendLists } from './FriendLists';
import { useComparison } from './useFriendLibrary';

const WATCHING_ROWS = { atFirst: 4, more: 30 };

const styles = StyleSheet.create({
  body: { gap: SPACE.xl },
  portrait: { alignItems: 'center', paddingBottom: SPACE.sm },
  compare: { alignSelf: 'center', marginTop: SPACE.md },
});

function Introduction({ friend, shelf }: FriendProps): ReactNode {
  const { both } = useComparison(shelf);
  return (
    <Column gap="xs">
      <Column style={styles.portrait}>
        <Avatar name={friend.displayName} photoUrl={friend.avatarUrl} size={72} />
      </Column>
      <Text variant="title" level={1} centred>
        {friend.displayName}
      </Text>
      <Text tone="muted" centred>
        {dotted(`@${friend.username}`, `${countOf(both.length, 'title')} in common`)}
      </Text>
      <Button
        label="Compare watchlists"
        icon={swap}
        onPress={() => router.push(`/friends/${friend.uid}/compare`)}
        style={styles.compare}
      />
    </Column>
  );
}

function Watching({ friend, shelf }: FriendProps): ReactNode {
  const [rowCount, setRowCount] = useState(WATCHING_ROWS.atFirst);
  const shown = shelf.watching.slice(0, rowCount);
  const { cardOf } = useCardLookup(shown.map(({ imdbId }) => imdbId));
  if (shown.length === 0) {
    return <Text tone="muted">{firstName(friend)} isn’t watching anything right now.</Text>;
  }
  return (
    <Column>
      {shown.map((item, index) => (
        <Fragment key={item.imdbId}>
          {index > 0 && <Divider />}
          <AwaitedTitleRow card={cardOf(item.imdbId)} facts={formatPlace(item)} />
        </Fragment>
      ))}
      {shelf.watching.length > rowCount && (
        <Button
          label="Show more"
          kind="link"
          onPress={() => setRowCount(rowCount + WATCHING_ROWS.more)}
        />
      )}
    </Column>
  );
}

function Profile(props: FriendProps): ReactNode {
  const { friend, shelf } = props;
  const { offline } = useContacts();
  const [menuOpen, setMenuOpen] = useState(false);
  return (
    <Screen title={friend.displayName}>
      <BackHeader fallback={PEOPLE_HREF}>
        <IconButton
          icon={more}
          label={`Options for @${friend.username}`}
          onPress={() => setMenuOpen(true)}
        />
      </BackHeader>
      <ScrollBody contentContainerStyle={styles.body}>
        {offline && <OfflineBanner />}
        <Introduction {...props} />
        <Column gap="xs">
          <SectionHeading title="Watching" aside={countOf(shelf.watching.length, 'title')} />
          <Watching {...props} />
        </Column>
        <Column gap="xs">
          <SectionHeading title="Lists" />
          <FriendLists friend={friend} />
        </Column>
      </ScrollBody>
      {menuOpen && (
        <PersonMenu
          username={friend.username}
          onClose={() => setMenuOpen(false)}
          onParted={() => router.dismissTo(PEOPLE_HREF)}
        />
      )}
    </Screen>
  );
}

export function FriendProfileScreen(): ReactNode {
  return <FriendGate title="Friend" screen={Profile} />;
}
