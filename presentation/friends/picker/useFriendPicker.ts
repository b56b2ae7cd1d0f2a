import { xor } from 'es-toolkit/array';
import { useEffect, useRef } from 'react';
import { friendCalls } from '@/domain/calls/friendCalls';
import { explainFailure } from '@/domain/calls/Refusal';
import type { Friend } from '@/domain/entities/friendship';
import type { TitleCard } from '@/domain/entities/title';
import { countOf } from '@/domain/policies/wording';
import { showToast } from '../../components/toast/toast';
import { useCommand } from '../../hooks/useCall';
import { firstName } from '../firstName';

/** It outlasts the sheet, so closing loses no note and a second try delivers nothing twice. */
export interface Draft {
  sendId: string;
  toIds: string[];
  note: string;
}

export interface FriendPickerProps {
  card: TitleCard;
  draft: Draft;
  onChange: (draft: Draft) => void;
  onSent: () => void;
  onClose: () => void;
}

interface FriendPickerModel {
  /** "Maya" or "2 friends". Undefined while nobody is chosen. */
  recipients: string | undefined;
  toggle: (friend: Friend) => void;
  send: () => void;
  sending: boolean;
  failure: string | undefined;
}

export function useFriendPicker(
  { card, draft, onChange, onSent }: FriendPickerProps,
  friends: Friend[],
): FriendPickerModel {
  const { mutateAsync, isPending, error, reset } = useCommand(friendCalls.recommend);
  const chosen = friends.filter(({ uid }) => draft.toIds.includes(uid));
  const [first] = chosen;
  const recipients =
    chosen.length > 1 ? countOf(chosen.length, 'friend') : first && firstName(first);

  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  /** An open sheet shows `failure` itself, and a toast would cover its note. */
  function reportFailure(cause: unknown): void {
    if (!isMounted.current) showToast(`Not sent. ${explainFailure(cause)}`);
  }

  function confirm(): void {
    onSent();
    showToast(`Recommended to ${recipients}`);
  }

  return {
    recipients,
    toggle({ uid }) {
      if (error) reset();
      onChange({ ...draft, toIds: xor(draft.toIds, [uid]) });
    },
    send() {
      const toIds = chosen.map(({ uid }) => uid);
      mutateAsync({ ...draft, toIds, imdbId: card.imdbId }).then(confirm, reportFailure);
    },
    sending: isPending,
    failure: error ? explainFailure(error) : undefined,
  };
}
