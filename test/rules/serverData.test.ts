import { serverTimestamp, Timestamp } from 'firebase/firestore';
import { describe, expect, test } from 'vitest';
import { rulesProject } from './support/rulesProject';

const { as, seed, whoCan } = rulesProject();

const LIVE_VIEWERS = 'owner friend zoe pending declined blocked stranger operator'.split(' ');
const readBy = (readers, collections) => collections.map((path) => ({ path, readers }));

describe.each([
  ...readBy(LIVE_VIEWERS, ['titles', 'services', 'availability', 'trendScores']),
  ...readBy(['owner'], ['users/owner/contacts', 'users/owner/reminders']),
  ...readBy([], ['users/owner/serverState', 'users/owner/reminderChecks', 'users/owner/shared']),
  ...readBy([], ['friendships', 'usernames', 'reports', 'receipts', 'jobs', 'jobs/import/leases']),
  ...readBy([], ['snapshot', 'snapshotShards', 'users/owner/serverState/trends/trendMarks']),
  ...readBy([], ['archivedNotes', 'users/owner/sync', 'addedLater', 'users/owner/addedLater']),
])('$path', ({ path, readers }) => {
  const existing = `${path}/existing`;
  const data = { userId: 'owner', memberIds: ['friend', 'owner'], state: 'accepted' };

  test(`is read by ${readers.join(', ') || 'no client'}`, async () => {
    await seed({ [existing]: data });
    expect(await whoCan((caller) => caller.get(existing))).toEqual(readers);
    const listers = path.startsWith('users/') ? readers : [];
    expect(await whoCan((caller) => caller.list(path))).toEqual(listers);
  });

  test('is written by no client', async () => {
    await seed({ [existing]: data });
    expect(await whoCan((caller) => caller.set(`${path}/new`, data))).toEqual([]);
    expect(await whoCan((caller) => caller.update(existing, data))).toEqual([]);
    expect(await whoCan((caller) => caller.delete(existing))).toEqual([]);
  });
});

test.each(['leaving', 'purged'])('a %s account reads none of its own documents', async (uid) => {
  for (const path of ['contacts/a', 'reminders/a', 'watchlists/a', 'shared/shelf', 'sync/clock']) {
    expect(await as(uid).get(`users/${uid}/${path}`)).toBe(false);
  }
});

describe('the clock', () => {
  const CLOCK = 'users/owner/sync/clock';
  const now = { syncedAt: serverTimestamp() };

  test('answers only to a live owner', async () => {
    expect(await whoCan((caller) => caller.set(CLOCK, now))).toEqual(['owner']);
    expect(await whoCan((caller) => caller.get(CLOCK))).toEqual(['owner']);
    expect(await as('leaving').set('users/leaving/sync/clock', now)).toBe(false);
    expect(await as('purged').set('users/purged/sync/clock', now)).toBe(false);
  });

  test('holds the server’s time and nothing else', async () => {
    expect(await as('owner').set(CLOCK, { syncedAt: Timestamp.fromMillis(1) })).toBe(false);
    expect(await as('owner').set(CLOCK, { ...now, extra: true })).toBe(false);
  });
});
