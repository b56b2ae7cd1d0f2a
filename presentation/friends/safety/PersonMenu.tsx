import ban from 'ionicons/dist/svg/ban-outline.svg';
import flag from 'ionicons/dist/svg/flag-outline.svg';
import personRemove from 'ionicons/dist/svg/person-remove-outline.svg';
import { useState, type ReactNode } from 'react';
import { friendCalls } from '@/domain/calls/friendCalls';
import { MenuRow } from '../../components/MenuRow';
import { QuestionSheet } from '../../components/sheet/QuestionSheet';
import { Sheet } from '../../components/sheet/Sheet';
import { useContacts } from '../useContacts';
import { useFriendCommand } from '../useFriendCommand';
import { ReportSheet } from './ReportSheet';

interface Props {
  username: string;
  onClose: () => void;
  /** The viewer has chosen to unfriend or block. */
  onParted?: () => void;
}

export function PersonMenu({ username, onClose, onParted }: Props): ReactNode {
  const { friends, blocked } = useContacts();
  const friend = friends.find((contact) => contact.username === username);
  const isBlocked = blocked.some((contact) => contact.username === username);
  const [step, setStep] = useState<'unfriend' | 'block' | 'report'>();
  const unfriend = useFriendCommand(friendCalls.unfriend);
  const block = useFriendCommand(friendCalls.block);

  function part(): void {
    onClose();
    onParted?.();
  }

  if (step === 'report')
    return (
      <ReportSheet username={username} isBlocked={isBlocked} onClose={onClose} onBlocked={part} />
    );
  if (step === 'block') {
    return (
      <QuestionSheet
        title={`Block @${username}?`}
        message="They won’t be able to find you, send you requests or recommend titles, and they won’t be told. Any friendship ends, and what you recommended to each other leaves both Inboxes."
        yesLabel="Block"
        destructive
        onYes={() => {
          block.run({ username }, `Blocked @${username}`);
          part();
        }}
        onNo={onClose}
      />
    );
  }
  if (step === 'unfriend' && friend) {
    return (
      <QuestionSheet
        title={`Unfriend ${friend.displayName}?`}
        message="You’ll stop seeing each other’s watchlists and what you’re watching."
        yesLabel="Unfriend"
        destructive
        onYes={() => {
          unfriend.run({ uid: friend.uid }, `Unfriended ${friend.displayName}`);
          part();
        }}
        onNo={onClose}
      />
    );
  }
  return (
    <Sheet
      title={friend?.displayName ?? `@${username}`}
      subtitle={friend && `@${username}`}
      onClose={onClose}
    >
      {friend && (
        <MenuRow icon={personRemove} label="Unfriend" onPress={() => setStep('unfriend')} />
      )}
      {!isBlocked && (
        <MenuRow icon={ban} label="Block" tone="danger" onPress={() => setStep('block')} />
      )}
      <MenuRow icon={flag} label="Report" tone="danger" onPress={() => setStep('report')} />
    </Sheet>
  );
}
