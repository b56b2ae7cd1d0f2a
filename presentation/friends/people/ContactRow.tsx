import more from 'ionicons/dist/svg/ellipsis-horizontal.svg';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { friendCalls } from '@/domain/calls/friendCalls';
import type { Acquaintance } from '@/domain/entities/friendship';
import { formatAge } from '@/domain/policies/friends/activity';
import { Button } from '../../components/Button';
import { Row } from '../../components/Stacks';
import { Tappable } from '../../components/Tappable';
import { HEIGHT, SPACE } from '../../constants/metrics';
import { PersonLine } from '../PersonLine';
import { useFriendCommand } from '../useFriendCommand';
import { useNow } from '../useNow';

const styles = StyleSheet.create({
  row: { justifyContent: 'flex-end', paddingVertical: SPACE.sm },
  // The row wraps, so the buttons drop beneath before a long username is broken.
  person: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', minHeight: HEIGHT.control },
  slim: { paddingHorizontal: SPACE.sm },
});

interface StrangerProps {
  username: string;
  detail?: string;
  onMenu?: (username: string) => void;
  children: ReactNode;
}

/** Someone who is not a friend. Pressing their name offers Block and Report. */
export function StrangerRow({ username, detail, onMenu, children }: StrangerProps): ReactNode {
  const line = <PersonLine person={{ username }} detail={detail} detailIcon={onMenu && more} />;
  return (
    <Row wrap gap="xs" role="group" aria-label={`@${username}`} style={styles.row}>
      {onMenu ? (
        <Tappable
          aria-label={`Options for @${username}`}
          onPress={() => onMenu(username)}
          style={styles.person}
        >
          {line}
        </Tappable>
      ) : (
        line
      )}
      <Row gap="xs">{children}</Row>
    </Row>
  );
}

function ContactActions({
  contact: { uid, username, state },
}: {
  contact: Acquaintance;
}): ReactNode {
  const accept = useFriendCommand(friendCalls.accept);
  const decline = useFriendCommand(friendCalls.decline);
  const withdraw = useFriendCommand(friendCalls.withdraw);
  const unblock = useFriendCommand(friendCalls.unblock);
  switch (state) {
    case 'incoming':
      return (
        <>
          <Button
            label="Decline"
            kind="quiet"
            small
            busy={decline.busy}
            onPress={() => decline.run({ uid }, 'Request declined')}
            style={styles.slim}
          />
          <Button
            label="Accept"
            small
            busy={accept.busy}
            onPress={() => accept.run({ uid }, `You and @${username} are now friends`)}
          />
        </>
      );
    case 'outgoing':
      return (
        <Button
          label="Withdraw"
          kind="quiet"
          small
          busy={withdraw.busy}
          onPress={() => withdraw.run({ uid }, 'Request withdrawn')}
          style={styles.slim}
        />
      );
    case 'blocked':
      return (
        <Button
          label="Unblock"
          kind="secondary"
          small
          busy={unblock.busy}
          onPress={() => unblock.run({ uid }, `Unblocked @${username}`)}
        />
      );
  }
}

const EVENTS = { incoming: 'Asked', outgoing: 'Sent', blocked: 'Blocked' };

export function ContactRow({
  contact,
  onMenu,
}: { contact: Acquaintance } & Pick<StrangerProps, 'onMenu'>): ReactNode {
  const detail = `${EVENTS[contact.state]} ${formatAge(contact.since, useNow())}`;
  return (
    <StrangerRow username={contact.username} detail={detail} onMenu={onMenu}>
      <ContactActions contact={contact} />
    </StrangerRow>
  );
}
