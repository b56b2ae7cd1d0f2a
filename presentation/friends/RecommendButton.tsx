import plane from 'ionicons/dist/svg/paper-plane-outline.svg';
import { useState, type ReactNode } from 'react';
import type { TitleCard } from '@/domain/entities/title';
import { Button } from '../components/Button';
import { usePorts } from '../di/AppPorts';
import { deferred } from '../shell/deferred';
import type { Draft } from './picker/useFriendPicker';

const FriendPicker = deferred(async () => (await import('./picker/FriendPicker')).FriendPicker);

export function RecommendButton({ card }: { card: TitleCard }): ReactNode {
  const { device } = usePorts();
  const [draft, setDraft] = useState<Draft>();
  const [isOpen, setIsOpen] = useState(false);

  function open(): void {
    setDraft(draft ?? { sendId: device.newId(), toIds: [], note: '' });
    setIsOpen(true);
  }

  return (
    <>
      <Button label="Recommend" kind="secondary" small icon={plane} onPress={open} />
      {isOpen && draft && (
        <FriendPicker
          card={card}
          draft={draft}
          onChange={setDraft}
          onSent={() => setDraft(undefined)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
