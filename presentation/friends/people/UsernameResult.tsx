import personAdd from 'ionicons/dist/svg/person-add-outline.svg';
import type { ReactNode } from 'react';
import { friendCalls } from '@/domain/calls/friendCalls';
import { explainFailure } from '@/domain/calls/Refusal';
import { usernameSchema } from '@/domain/entities/profile';
import { withoutAtSign } from '@/domain/policies/friends/matchFriends';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FieldError } from '../../components/Field';
import { Text } from '../../components/Text';
import { useViewer } from '../../di/ViewerContext';
import { useCall } from '../../hooks/useCall';
import { useSettled } from '../../hooks/useSettled';
import { useWatchable } from '../../hooks/useWatchable';
import { useContacts } from '../useContacts';
import { useFriendCommand } from '../useFriendCommand';
import { StrangerRow } from './ContactRow';
import { ContactsCard } from './ContactsCard';

const TYPING_PAUSE_MS = 500;

interface Props {
  typed: string;
  /** Friends match what was typed, so finding nobody else is not worth a remark. */
  quiet: boolean;
  onMenu: (username: string) => void;
}

function Remark({ words }: { words: string }): ReactNode {
  return (
    <Text role="status" tone="muted">
      {words}
    </Text>
  );
}

/** Whoever has exactly the username that was typed, with the next step towards being friends. */
export function UsernameResult({ typed, quiet, onMenu }: Props): ReactNode {
  const username = withoutAtSign(typed).toLowerCase();
  const isValid = usernameSchema.safeParse(username).success;
  const isOwn = useWatchable(useViewer().account).username.toLowerCase() === username;
  const known = useContacts().all.find((contact) => contact.username.toLowerCase() === username);
  const hasPaused = useSettled(username, TYPING_PAUSE_MS) === username;
  const { data: found, error } = useCall(
    friendCalls.find,
    { username },
    { enabled: isValid && hasPaused && !isOwn && !known, gcTime: 0 },
  );
  const request = useFriendCommand(friendCalls.request);

  if (!username || known?.state === 'friend') return null;
  if (known) return <ContactsCard contacts={[known]} onMenu={onMenu} />;
  if (isOwn) return <Remark words="That’s you. You can’t send a request to yourself." />;
  if (found) {
    return (
      <Card style={{ paddingVertical: 0 }}>
        <StrangerRow username={found.username} onMenu={onMenu}>
          <Button
            label="Add friend"
            small
            icon={personAdd}
            busy={request.busy}
            onPress={() => request.run(found, 'Request sent')}
          />
        </StrangerRow>
      </Card>
    );
  }
  if (quiet) return null;
  if (!isValid) return <Remark words="A username has 3 to 20 letters, digits or underscores." />;
  if (error) return <FieldError message={explainFailure(error)} />;
  return (
    <Remark
      words={
        found === null ? 'Nobody has that username. Check that you have all of it.' : 'Looking…'
      }
    />
  );
}
