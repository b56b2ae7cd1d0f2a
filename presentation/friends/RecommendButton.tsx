import plane from 'ionicons/dist/svg/paper-plane-outline.svg';
import { useState, type ReactNode } from 'react';
import { createStore } from 'zustand/vanilla';
import type { TitleCard } from '@/domain/entities/title';
import { Button } from '../components/Button';
import { usePorts } from '../di/AppPorts';
import { useViewer } from '../di/ViewerContext';
import { useSelected } from '../hooks/useWatchable';
import { createLazyComponent } from '../shell/createLazyComponent';
import type { Draft } from './picker/useFriendPicker';

const FriendPicker = createLazyComponent('FriendPicker');

/** Keyed by uid and IMDb id. Outside React state, because a layout change remounts the button. */
const drafts = createStore<Record<string, Draft | undefined>>(() => ({}));

export function RecommendButton({ card }: { card: TitleCard }): ReactNode {
  const { device } = usePorts();
  const draftKey = `${useViewer().uid}/${card.imdbId}`;
  const draft = useSelected(drafts, (state) => state[draftKey]);
  const setDraft = (value: Draft | undefined): void => drafts.setState({ [draftKey]: value });
  const [isOpen, setIsOpen] = useState(false);

  function openPicker(): void {
    setDraft(draft ?? { sendId: device.newId(), toIds: [], note: '' });
    setIsOpen(true);
  }

  return (
    <>
      <Button label="Recommend" kind="secondary" small icon={plane} onPress={openPicker} />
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
