import { seedFriends, seedShelf } from '@/dev/seedFriends';
import { seedList } from '@/dev/seedLists';
import { seedEntries } from '@/dev/seedRecords';
import { signUp } from '@/dev/testClient';
import { friendCalls } from '@/domain/calls/friendCalls';
import { expectAccessible } from './support/accessibility';
import { expect, openAs, storedAt } from './support/app';
import {
  clickButton,
  createEntries,
  sendRecommendation,
  signUpFriends,
  signUpStrangers,
  test,
} from './support/friends';
import { expectRows, idOf } from './support/titleRows';

const PEOPLE_PATH = '/friends?tab=people';

function searchUsername(page, username) {
  return page.getByRole('searchbox', { name: 'Find by username' }).fill(username);
}

test('acceptance 7: an accepted request puts each in the other’s list, and Compare has three columns', async ({
  page,
  friendPage,
}) => {
  const { viewer, friend } = await signUpStrangers();
  await seedEntries(viewer.uid, createEntries('watchlist', 'Interstellar', 'Heat'));
  await seedEntries(friend.uid, createEntries('watchlist', 'Interstellar', 'Parasite'));
  await Promise.all([openAs(page, viewer, PEOPLE_PATH), openAs(friendPage, friend, PEOPLE_PATH)]);

  await searchUsername(page, `@${friend.username.toUpperCase()}`);
  await clickButton(page, 'Add friend');
  await expect(page.getByRole('button', { name: 'Withdraw' })).toBeVisible();
  await expect(page.getByText('Bea Birch')).toHaveCount(0);
  await clickButton(friendPage, 'Accept');

  await expect(friendPage.getByRole('link', { name: 'Ann Ash' })).toBeVisible();
  await page.getByRole('link', { name: 'Bea Birch' }).click();
  await clickButton(page, 'Compare watchlists');
  await expect(page.getByRole('columnheader')).toHaveText(['Both1', 'Only me1', 'Only them1']);
  for (const [index, name] of ['Interstellar', 'Heat', 'Parasite'].entries()) {
    await expect(page.getByRole('cell').nth(index).getByRole('link', { name })).toBeVisible();
  }
});

test('a request that crosses theirs is refused with the reason, and theirs can be accepted', async ({
  page,
}) => {
  const { viewer, friend } = await signUpStrangers();
  await openAs(page, viewer, PEOPLE_PATH);
  await searchUsername(page, friend.username);
  await expect(page.getByRole('button', { name: 'Add friend' })).toBeVisible();
  await expectAccessible(page);
  await page.route(
    '**/us-central1/friends',
    async (route) => {
      await friend.backend.call(friendCalls.request, { username: viewer.username });
      await route.continue();
    },
    { times: 1 },
  );

  await clickButton(page, 'Add friend');
  await expect(page.getByText('They have already sent you a request.')).toBeVisible();
  await clickButton(page, 'Accept');
  await expect(page.getByRole('link', { name: 'Bea Birch' })).toBeVisible();
});

test('a declined request leaves the list and cannot be re-sent for 7 days', async ({ page }) => {
  const { viewer, friend } = await signUpStrangers();
  const sendRequest = () => friend.backend.call(friendCalls.request, { username: viewer.username });
  await sendRequest();
  await openAs(page, viewer, PEOPLE_PATH);
  await expect(page.getByRole('heading', { name: 'Requests' })).toBeVisible();
  await expectAccessible(page);

  await clickButton(page, 'Decline');
  await expect(page.getByRole('heading', { name: 'Save someone a seat' })).toBeVisible();
  await expect(sendRequest()).rejects.toThrow('You can ask again in 7 days.');
});

test('Friend Profile shows Watching and named lists until the friendship ends', async ({
  page,
}) => {
  const { viewer, friend } = await signUpFriends();
  const [series] = createEntries('watching', 'Breaking Bad');
  await seedShelf(friend.uid, [{ ...series, season: 2, episode: 4 }]);
  await seedList(friend.uid, 'Rainy Sundays', [idOf('Parasite'), idOf('Heat')]);
  await openAs(page, viewer, `/friends/${friend.uid}`);
  await expect(page.getByRole('link', { name: 'Breaking Bad, Season 2, episode 4' })).toBeVisible();
  await expect(page.getByRole('link', { name: 'Rainy Sundays' })).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('link', { name: 'Rainy Sundays' }).click();
  await expectRows(page, ['Parasite', 'Heat']);
  await expectAccessible(page);

  await friend.backend.call(friendCalls.unfriend, { uid: viewer.uid });
  await expect(page.getByRole('heading', { name: 'Only friends can see this' })).toBeVisible();
  await expectRows(page, []);
});

test('Unfriend asks first, and returns to the list without them', async ({ page }) => {
  const { viewer, friend } = await signUpFriends();
  await openAs(page, viewer, PEOPLE_PATH);
  await expect(page.getByRole('heading', { name: '1 friend' })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('link', { name: 'Bea Birch' }).click();
  await clickButton(page, `Options for @${friend.username}`);
  await expect(page.getByRole('button', { name: 'Report' })).toBeInViewport();
  await expectAccessible(page);

  await clickButton(page, 'Unfriend');
  await clickButton(page.getByRole('dialog', { name: 'Unfriend Bea Birch?' }), 'Unfriend');
  await expect(page.getByRole('heading', { name: 'Save someone a seat' })).toBeVisible();
});

test('Compare says where each title streams, and saves one of theirs in one tap', async ({
  page,
}) => {
  const { viewer, friend } = await signUpFriends();
  await seedShelf(friend.uid, createEntries('watchlist', 'Interstellar', 'Parasite'));
  await openAs(page, viewer, `/friends/${friend.uid}/compare`);
  await expect(
    page.getByRole('link', { name: 'Interstellar, Included with your Netflix' }),
  ).toBeVisible();
  await expect(page.getByRole('link', { name: 'Parasite, On HBO Max' })).toBeVisible();
  await expectAccessible(page);

  await clickButton(page, 'Save Parasite to Watchlist');
  await expect(page.getByRole('columnheader')).toHaveText(['Both1', 'Only me0', 'Only them1']);
});

test('Pick together offers a title both saved, then one either saved, on my services only', async ({
  page,
}) => {
  const { viewer, friend } = await signUpFriends();
  await seedEntries(viewer.uid, createEntries('watchlist', 'Interstellar', 'Tokyo Story'));
  await seedShelf(
    friend.uid,
    createEntries('watchlist', 'Interstellar', 'Tokyo Story', 'Breaking Bad'),
  );
  await openAs(page, viewer, `/friends/${friend.uid}/compare`);

  await clickButton(page, 'Pick together');
  await expect(page.getByTestId('why')).toHaveText('You both saved it, and it’s on your Netflix.');
  await expect(page.getByTestId('pick')).toHaveAccessibleName(/^Interstellar/);
  await expectAccessible(page);
  await clickButton(page, 'Another');
  await expect(page.getByTestId('why')).toHaveText('Bea saved it, and it’s on your Netflix.');
  await clickButton(page, 'Another');
  await expect(page.getByRole('heading', { name: 'That’s every match' })).toBeVisible();
});

test('a report from the Inbox quotes the note and blocks its sender', async ({ page }) => {
  const { viewer, friend } = await signUpFriends();
  await sendRecommendation(friend, viewer, 'Heat', 'Something nasty');
  await openAs(page, viewer, '/friends');
  await clickButton(page, `Options for @${friend.username}`);
  await clickButton(page, 'Report');
  await page.getByRole('radio', { name: 'Harassment or threats' }).click();
  await expectAccessible(page);

  await clickButton(page, 'Send report');
  await expect(page.getByRole('heading', { name: 'No recommendations yet' })).toBeVisible();
  expect(await storedAt(`reports/${viewer.uid}_${friend.uid}_harassment`)).toMatchObject({
    notes: ['Something nasty'],
  });
  expect(await friend.backend.call(friendCalls.find, { username: viewer.username })).toBeNull();
});

test('a person blocked from their request cannot find me until I unblock them in Settings', async ({
  page,
}) => {
  const { viewer, friend: stranger } = await signUpStrangers();
  const findViewer = () => stranger.backend.call(friendCalls.find, { username: viewer.username });
  await stranger.backend.call(friendCalls.request, { username: viewer.username });
  await openAs(page, viewer, PEOPLE_PATH);
  await clickButton(page, `Options for @${stranger.username}`);
  await clickButton(page, 'Block');
  await expect(page.getByRole('button', { name: 'Cancel' })).toBeInViewport();
  await expectAccessible(page);
  await clickButton(page, 'Block');
  await expect.poll(findViewer).toBeNull();

  await clickButton(page, 'Settings');
  await page.getByText('Blocked people').click();
  await expect(page.getByRole('button', { name: 'Unblock' })).toBeVisible();
  await expectAccessible(page);
  await clickButton(page, 'Unblock');
  await expect.poll(findViewer).toEqual({ username: viewer.username });
});

test('Back from a profile keeps the list’s scroll position', async ({ page }) => {
  const viewer = await signUp();
  await seedFriends(viewer.uid, 12);
  await openAs(page, viewer, PEOPLE_PATH);
  const lastRow = page.getByRole('link', { name: 'Friend 9,' });
  await page.getByRole('link', { name: 'Friend 1,' }).hover();
  await page.mouse.wheel(0, 1000);
  await lastRow.click();
  await expect(page.getByText('hasn’t made any lists')).toBeVisible();

  await clickButton(page, 'Back');
  await expect(lastRow).toBeInViewport();
});

// The emulator refuses a query that needs over 20 rule look-ups, so none can be made per friend.
test('with 200 friends, Inbox and People open on three listeners', async ({ page }) => {
  const viewer = await signUp();
  await seedFriends(viewer.uid, 200);
  const targets = new Set<string>();
  page.on('request', (request) => {
    if (!request.url().includes('/Listen/channel')) return;
    for (const message of new URLSearchParams(request.postData() ?? '').values()) {
      if (!message.includes('addTarget')) continue;
      const { query, documents } = JSON.parse(message).addTarget;
      targets.add(JSON.stringify(query ?? documents));
    }
  });

  await openAs(page, viewer, '/friends');
  await expect(page.getByRole('heading', { name: 'No recommendations yet' })).toBeVisible();
  await page.getByRole('tab', { name: 'People' }).click();
  await expect(page.getByRole('heading', { name: '200 friends' })).toBeVisible();
  const socialTargets = [...targets].filter(
    (target) => /contacts|recommendations/.test(target) || !target.includes(`users/${viewer.uid}`),
  );
  expect(socialTargets).toHaveLength(3);
});
