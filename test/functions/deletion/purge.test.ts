import { difference } from 'es-toolkit';
import { beforeAll, describe, expect, test, vi } from 'vitest';
import { DAY_MS } from '@/domain/policies/calendar';
import { purgeAccounts } from '@/functions/src/deletion/purgeAccounts';
import { requestDeletion } from '@/functions/src/deletion/requestDeletion';
import { findDeclaredCollectionIds, findPathsContaining, readAllDocuments } from './scanDatabase';
import { seedFullAccount, TITLE_ID } from './seedFullAccount';

/** The import's lock, whose documents exist only while an import runs. */
const TRANSIENT_COLLECTION_IDS = ['fences', 'leases'];

const purgeAfterDays = (server, dayCount) =>
  purgeAccounts({ ...server, now: () => Date.now() + dayCount * DAY_MS });

async function seedDeletedAccount() {
  const account = await seedFullAccount();
  await requestDeletion(account.server, account.viewer.authId);
  return account;
}

test('the fixture fills every collection that the rules or the functions declare', async () => {
  const { server } = await seedFullAccount();
  const filledIds = (await readAllDocuments(server.db)).map(({ ref }) => ref.parent.id);
  expect(difference(findDeclaredCollectionIds(), filledIds)).toEqual(TRANSIENT_COLLECTION_IDS);
});

describe('a purge', () => {
  let server, viewer, friend;
  beforeAll(async () => {
    ({ server, viewer, friend } = await seedDeletedAccount());
    await purgeAfterDays(server, 2);
  });

  test.each(['authId', 'username', 'displayName'])(
    'leaves the %s in no document',
    async (field) => {
      expect(await findPathsContaining(server.db, viewer[field])).toEqual([]);
    },
  );

  test('deletes the Auth user', async () => {
    await expect(server.auth.getUser(viewer.authId)).rejects.toMatchObject({
      code: 'auth/user-not-found',
    });
  });

  test('keeps the documents of other accounts', async () => {
    expect(await findPathsContaining(server.db, friend.authId)).toContain(
      `users/${friend.authId}/libraryEntries/${TITLE_ID}`,
    );
  });

  test('subtracts the library from the trend counts', async () => {
    const score = await server.db.doc(`trendScores/${TITLE_ID}`).get();
    expect(score.get('entries')).toBe(1);
  });
});

test('a deletion request removes the account from a friend’s contacts at once', async () => {
  const { server, friend } = await seedDeletedAccount();
  const contacts = await server.db.collection(`users/${friend.authId}/contacts`).get();
  expect(contacts.size).toBe(0);
});

test('the next run completes an interrupted purge', async () => {
  const { server, viewer } = await seedDeletedAccount();
  vi.spyOn(server.db, 'recursiveDelete').mockRejectedValueOnce(new Error('Deadline exceeded'));
  await expect(purgeAfterDays(server, 2)).rejects.toThrow(AggregateError);

  await purgeAfterDays(server, 2);
  expect(await findPathsContaining(server.db, viewer.authId)).toEqual([]);
});
