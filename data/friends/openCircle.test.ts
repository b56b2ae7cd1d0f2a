import { expect, onTestFinished, test, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { openCircle } from './openCircle';

test('the contacts listener starts once, and only when something subscribes', async () => {
  const createListener = () => vi.fn(() => () => undefined);
  const remote = {
    followInbox: createListener(),
    followIncomingRequests: createListener(),
    followContacts: createListener(),
  };
  const store = { entries: createStore(() => []), sync: createStore(() => ({})), now: Date.now };
  const circle = openCircle({ uid: 'viewer', store }, {}, async () => ({
    friendsRemoteFor: () => remote,
  }));
  onTestFinished(circle.start());
  await expect.poll(() => remote.followInbox).toHaveBeenCalledOnce();
  expect(remote.followContacts).not.toHaveBeenCalled();

  circle.contacts.subscribe(() => undefined);
  circle.contacts.subscribe(() => undefined);
  await expect.poll(() => remote.followContacts).toHaveBeenCalledOnce();
});
