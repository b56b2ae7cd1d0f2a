import { createStore } from 'zustand/vanilla';
import { friendCalls } from '@/domain/calls/friendCalls';
import type { Recommendation } from '@/domain/entities/recommendation';
import type { Backend } from '@/domain/repositories/Backend';
import type { Circle } from '@/domain/repositories/Circle';

/** The server's inbox, with the answers that it does not show yet laid over it. */
export function answerableInbox(
  received: Circle['inbox'],
  backend: Backend,
): Pick<Circle, 'inbox' | 'answer'> {
  const inbox = createStore(received.getState);
  const answers = new Map<string, { answered: Recommendation; sent: boolean }>();
  let sending: Promise<unknown> = Promise.resolve();

  function show(): void {
    const { items, unreachable } = received.getState();
    const byId = new Map(items?.map((item) => [item.id, item]));
    for (const [id, { answered }] of answers) byId.set(id, answered);
    const shown = [...byId.values()]
      .filter(({ state }) => state !== 'dismissed')
      .sort((a, b) => b.createdAt - a.createdAt);
    inbox.setState({ items: items && shown, unreachable });
  }

  function stateOnServer(id: string): Recommendation['state'] {
    return received.getState().items?.find((item) => item.id === id)?.state ?? 'dismissed';
  }

  received.subscribe(() => {
    for (const [id, { sent }] of answers) if (sent) answers.delete(id);
    show();
  });

  return {
    inbox,
    async answer(recommendation, state) {
      const { id } = recommendation;
      const answer = { answered: { ...recommendation, state }, sent: false };
      answers.set(id, answer);
      show();
      // One at a time, so that an Undo cannot overtake its Dismiss.
      const sent = sending.then(() => backend.call(friendCalls.answer, { id, state }));
      sending = sent.catch(() => undefined);
      try {
        await sent;
        answer.sent = true;
      } finally {
        const awaitsListener = answer.sent && stateOnServer(id) !== state;
        if (answers.get(id) === answer && !awaitsListener) answers.delete(id);
        show();
      }
    },
  };
}
