import { seedFriends, seedShelf } from '@/dev/seedFriends';
import { emulatedServer, seedEntries } from '@/dev/seedRecords';
import { signUp } from '@/dev/testClient';
import { allowanceRef } from '@/functions/src/friends/records';
import { expectAccessible } from './support/accessibility';
import { expect, openAs, storedAt } from './support/app';
import {
  clickButton,
  createEntries,
  getFriendsTab,
  sendRecommendation,
  signUpFriends,
  test,
} from './support/friends';
import { idOf } from './support/titleRows';

const HEAT_PATH = `/title/${idOf('Heat')}`;
const NOTE = 'Watch it for the diner scene.';

const getEmptyInbox = (page) => page.getByRole('heading', { name: 'No recommendations yet' });
const getHeatEntry = ({ uid }) => storedAt(`users/${uid}/libraryEntries/${idOf('Heat')}`);

async function getSentStates({ uid }) {
  const query = emulatedServer().db.collection('recommendations').where('fromId', '==', uid);
  return (await query.get()).docs.map((snapshot) => snapshot.get('state'));
}

test('acceptance 8: a recommendation arrives unread with no reload, and Add to watchlist saves it', async ({
  page,
  friendPage,
}) => {
  const { viewer, friend } = await signUpFriends();
  await Promise.all([openAs(page, viewer, HEAT_PATH), openAs(friendPage, friend, '/friends')]);
  await expect(getEmptyInbox(friendPage)).toBeVisible();

  await clickButton(page, 'Recommend');
  await page.getByRole('checkbox', { name: 'Bea Birch' }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill(NOTE);
  await clickButton(page, 'Send to Bea');

  const card = friendPage.getByRole('article', { name: 'Heat, from Ann Ash' });
  await expect(card).toContainText(NOTE);
  await expect(card.getByText('New', { exact: true })).toBeVisible();
  await expect(getFriendsTab(friendPage)).toHaveText('Friends1');

  await clickButton(card, 'Add to watchlist');
  await expect(card).toContainText('On your watchlist');
  await expect(getFriendsTab(friendPage)).toHaveText('Friends');
  await expect.poll(() => getSentStates(viewer)).toEqual(['added']);
  await expect.poll(() => getHeatEntry(friend)).toMatchObject({ status: 'watchlist' });
});

test('the Friend Picker names the daily limit and keeps the note for a smaller send', async ({
  page,
}) => {
  const viewer = await signUp();
  await seedFriends(viewer.uid, 3);
  await allowanceRef(emulatedServer().db, viewer.uid, 'recommendations').set({
    uses: Array(18).fill(Date.now()),
  });
  await openAs(page, viewer, HEAT_PATH);
  await clickButton(page, 'Recommend');
  for (const name of ['Friend 1', 'Friend 2', 'Friend 3']) {
    await page.getByRole('checkbox', { name }).click();
  }
  await page.getByRole('textbox', { name: 'Note' }).fill(NOTE);
  await clickButton(page, 'Send to 3 friends');
  await expect(page.getByRole('alert')).toHaveText(
    'You can send 20 recommendations a day. You have 2 left.',
  );
  await expect(page.getByRole('textbox', { name: 'Note' })).toHaveValue(NOTE);
  await expectAccessible(page);

  await page.getByRole('checkbox', { name: 'Friend 3' }).click();
  await clickButton(page, 'Send to 2 friends');
  await expect.poll(() => getSentStates(viewer)).toEqual(['unread', 'unread']);
});

test('an unsent note survives closing the Friend Picker and a change of layout', async ({
  page,
}) => {
  const { viewer } = await signUpFriends();
  await openAs(page, viewer, HEAT_PATH);
  await clickButton(page, 'Recommend');
  await page.getByRole('textbox', { name: 'Note' }).fill(NOTE);
  await clickButton(page, 'Close');

  await page.setViewportSize({ width: 1280, height: 800 });
  await expect(getFriendsTab(page)).toBeVisible();
  await clickButton(page, 'Recommend');
  await expect(page.getByRole('textbox', { name: 'Note' })).toHaveValue(NOTE);
});

test('Title Detail shows who recommended an added title, with the note', async ({ page }) => {
  const { viewer, friend } = await signUpFriends();
  await sendRecommendation(friend, viewer, 'Heat', NOTE);
  await openAs(page, viewer, '/friends');
  await clickButton(page, 'Add to watchlist');
  await page.getByRole('link', { name: 'Heat' }).click();
  await expect(page.getByText('Recommended by Bea Birch')).toBeVisible();
  await expect(page.getByText(NOTE).filter({ visible: true })).toBeVisible();
});

test('keeping a recommendation of a watched title leaves it Watched', async ({ page }) => {
  const { viewer, friend } = await signUpFriends();
  await seedEntries(viewer.uid, createEntries('watched', 'Heat'));
  await sendRecommendation(friend, viewer, 'Heat');
  await openAs(page, viewer, '/friends');

  await clickButton(page, 'Keep it');
  await expect.poll(() => getSentStates(friend)).toEqual(['added']);
  await expect(page.getByRole('article')).toContainText('You’ve watched it');
  expect(await getHeatEntry(viewer)).toMatchObject({ status: 'watched' });
});

test('Dismiss removes a recommendation, and Undo restores it as unread', async ({ page }) => {
  const { viewer, friend } = await signUpFriends();
  await sendRecommendation(friend, viewer, 'Heat');
  await openAs(page, viewer, '/friends');

  await clickButton(page, 'Dismiss');
  await expect(page.getByRole('article')).toHaveCount(0);
  await clickButton(page, 'Undo');
  await expect(page.getByRole('article').getByText('New', { exact: true })).toBeVisible();
  await clickButton(page, 'Dismiss');
  await expect.poll(() => getSentStates(friend)).toEqual(['dismissed']);
});

test('markup in a name or a note shows as text', async ({ page }) => {
  const name = '<i>Bea</i> Birch';
  const note = '<b id="injected">Bold</b> &amp; <script>throw new Error()</script>';
  const { viewer, friend } = await signUpFriends(name);
  await sendRecommendation(friend, viewer, 'Heat', note);
  await openAs(page, viewer, '/friends');

  await expect(page.getByRole('article')).toContainText('<i>Bea</i>');
  await expect(page.getByRole('article')).toContainText(note);
  await page.getByRole('link', { name: 'Heat' }).click();
  await expect(page.getByText(`Recommended by ${name}`)).toBeVisible();
  await expect(page.locator('#injected')).toHaveCount(0);
});

test('a friend’s activity appears below the recommendations with no reload', async ({ page }) => {
  const { viewer, friend } = await signUpFriends();
  await sendRecommendation(friend, viewer, 'Heat', NOTE);
  await openAs(page, viewer, '/friends');
  await expect(page.getByRole('button', { name: 'Add to watchlist' })).toBeEnabled();

  const [series] = createEntries('watching', 'Breaking Bad');
  await seedShelf(friend.uid, [{ ...series, season: 1, episode: 1, addedAt: Date.now() }]);
  await expect(page.getByRole('link', { name: 'Bea started Breaking Bad' })).toBeVisible();
  await expectAccessible(page);
});

test('the Recommendations setting governs the banner and the tab’s badge', async ({ page }) => {
  const { viewer, friend } = await signUpFriends();
  await openAs(page, viewer, '/friends');
  await expect(getEmptyInbox(page)).toBeVisible();
  await Promise.all([
    sendRecommendation(friend, viewer, 'Heat'),
    expect(page.getByText('Bea recommends Heat')).toBeVisible(),
  ]);
  await expect(getFriendsTab(page)).toHaveText('Friends1');

  await clickButton(page, 'Settings');
  await page.getByRole('switch', { name: 'Recommendations' }).click();
  await clickButton(page, 'Back');
  await sendRecommendation(friend, viewer, 'Parasite');
  await expect(page.getByRole('article')).toHaveCount(2);
  // Not retried: a banner would pass a retried assertion as soon as it timed out.
  expect(await page.getByText('recommends Parasite').count()).toBe(0);
  await expect(getFriendsTab(page)).toHaveText('Friends');
});

test('the offline notice clears by itself, and the Inbox catches up', async ({ page, context }) => {
  const { viewer, friend } = await signUpFriends();
  await openAs(page, viewer, '/friends');
  await expect(getEmptyInbox(page)).toBeVisible();

  await context.setOffline(true);
  await expect(page.getByText('Friends needs a connection')).toBeVisible();
  await expectAccessible(page);
  await sendRecommendation(friend, viewer, 'Heat');
  await context.setOffline(false);
  await expect(page.getByRole('button', { name: 'Add to watchlist' })).toBeEnabled();
  await expect(page.getByText('Friends needs a connection')).toHaveCount(0);
});
