import { expect, test, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { answerableInbox } from './answerableInbox';

const heat = { id: 'heat', state: 'unread', createdAt: 1 };

function open() {
  const received = createStore(() => ({ items: [heat], unreachable: false }));
  const calls = [];
  const backend = {
    call: (_call, request) =>
      new Promise((resolve, reject) => calls.push({ request, resolve, reject })),
  };
  const { inbox, answer } = answerableInbox(received, backend);
  const sent = (count) => vi.waitFor(() => expect(calls).toHaveLength(count));
  return {
    received,
    calls,
    sent,
    answer,
    states: () => inbox.getState().items.map(({ state }) => state),
  };
}

test('an answer shows at once, holds until the listener catches up, and then gives way to the server', async () => {
  const { received, calls, sent, answer, states } = open();
  const answering = answer(heat, 'added');
  expect(states()).toEqual(['added']);
  await sent(1);
  calls[0].resolve(null);
  await answering;
  expect(states()).toEqual(['added']);
  received.setState({ items: [] });
  expect(states()).toEqual([]);
});

test('an answer that cannot be sent is taken back', async () => {
  const { calls, sent, answer, states } = open();
  const answering = answer(heat, 'dismissed');
  expect(states()).toEqual([]);
  await sent(1);
  calls[0].reject(new Error('offline'));
  await expect(answering).rejects.toThrow('offline');
  expect(states()).toEqual(['unread']);
});

test('Undo waits for its Dismiss, and the card stays back meanwhile', async () => {
  const { received, calls, sent, answer, states } = open();
  void answer(heat, 'dismissed');
  void answer(heat, 'unread');
  await sent(1);
  calls[0].resolve(null);
  received.setState({ items: [] });
  await sent(2);
  expect(calls.map(({ request }) => request.state)).toEqual(['dismissed', 'unread']);
  expect(states()).toEqual(['unread']);
});
