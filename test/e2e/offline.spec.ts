import type { Page } from '@playwright/test';
import { seedList } from '@/dev/seedLists';
import { emulatedServer, seedEntries } from '@/dev/seedRecords';
import { signUp } from '@/dev/testClient';
import { expectAccessible } from './support/accessibility';
import { expect, openAs, storedAt, test } from './support/app';
import { expectRows, idOf, rowOf } from './support/titleRows';

const WATCHLIST = ['Alien', 'Arrival', 'Fleabag'];

const getButton = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const getServerEntry = ({ uid }, name) => storedAt(`users/${uid}/libraryEntries/${idOf(name)}`);
const getRefusalSheet = (page: Page) => page.getByRole('dialog', { name: 'Changes not saved' });

async function getServerLists({ uid }) {
  const { docs } = await emulatedServer().db.collection(`users/${uid}/watchlists`).get();
  const lists = docs.map((document) => document.data()).filter((list) => !list.deleted);
  return Object.fromEntries(lists.map(({ name, items }) => [name, Object.keys(items)]));
}

async function createViewer() {
  const viewer = await signUp();
  const entries = WATCHLIST.map((name, index) => ({
    imdbId: idOf(name),
    status: 'watchlist',
    userRating: 4,
    addedAt: 1000 - index,
  }));
  await seedEntries(viewer.uid, entries);
  return viewer;
}

/** Also opens a sheet once: the web build downloads that code on first use. */
async function openWatchlist(page: Page, viewer) {
  await openAs(page, viewer, '/library?tab=watchlist');
  await expectRows(page, WATCHLIST);
  await getButton(page, 'Options for Alien').click();
  await getButton(page, 'Close').click();
}

async function openWatchlistOffline(page: Page) {
  const viewer = await createViewer();
  await openWatchlist(page, viewer);
  await page.context().setOffline(true);
  return viewer;
}

async function markWatched(page: Page, name: string) {
  await getButton(page, `Options for ${name}`).click();
  await getButton(page, 'Move to Watched').click();
}

/** Restarts with only the app's own files reachable, as an installed app in airplane mode does. */
async function restartWithoutServer(page: Page) {
  const { origin } = new URL(page.url());
  await page.route(
    (url) => url.origin !== origin,
    (route) => route.abort('internetdisconnected'),
  );
  await page.reload();
}

test('acceptance 10: a title marked Watched offline reaches the server on reconnecting', async ({
  page,
  context,
}) => {
  const viewer = await openWatchlistOffline(page);
  await markWatched(page, 'Alien');
  await page.getByRole('tab', { name: 'Watched' }).click();
  await expectRows(page, ['Alien']);
  await expect(page.getByText('1 change waiting to sync')).toBeVisible();
  await expectAccessible(page);
  expect(await getServerEntry(viewer, 'Alien')).toMatchObject({ status: 'watchlist' });

  await context.setOffline(false);
  await expect
    .poll(() => getServerEntry(viewer, 'Alien'))
    .toMatchObject({ status: 'watched', finishedAt: expect.any(Number) });
  await expect(page.getByText('waiting to sync')).toBeHidden();
});

test('a start without a connection shows the Library with its cards and offers', async ({
  page,
}) => {
  await openWatchlist(page, await createViewer());
  const getRowSnapshots = () =>
    Promise.all(WATCHLIST.map((name) => rowOf(page, name).ariaSnapshot()));
  const onlineRows = await getRowSnapshots();
  await restartWithoutServer(page);
  await expectRows(page, WATCHLIST);
  expect(await getRowSnapshots()).toEqual(onlineRows);
});

test('edits queued before a restart are sent when the server is reachable', async ({ page }) => {
  const viewer = await createViewer();
  await openWatchlist(page, viewer);
  await page.route(/documents:commit/, (route) => route.abort('internetdisconnected'));
  await markWatched(page, 'Alien');
  await markWatched(page, 'Arrival');
  await expectRows(page, ['Fleabag']);
  await restartWithoutServer(page);
  await expect(page.getByText('2 changes waiting to sync')).toBeVisible();
  await expectRows(page, ['Fleabag']);

  await page.unrouteAll();
  for (const name of ['Alien', 'Arrival']) {
    await expect
      .poll(() => getServerEntry(viewer, name), { timeout: 45_000 })
      .toMatchObject({ status: 'watched' });
  }
});

test('an edit appears on a second open device unprompted', async ({ page, browser }) => {
  const viewer = await createViewer();
  const tablet = await browser.newPage();
  await Promise.all([openWatchlist(page, viewer), openWatchlist(tablet, viewer)]);
  await markWatched(page, 'Alien');
  await expectRows(tablet, ['Arrival', 'Fleabag']);
  await tablet.close();
});

test('full storage is explained, and the edit still reaches the server', async ({
  page,
  context,
}) => {
  const viewer = await openWatchlistOffline(page);
  await page.evaluate(() => {
    // Cached cards would otherwise be evicted to make space.
    for (const key of Object.keys(localStorage)) {
      if (key.includes('/cards/')) localStorage.removeItem(key);
    }
    let filler = '';
    for (let length = 2 ** 23; length >= 1; length /= 2) {
      try {
        localStorage.setItem('filler', filler + 'x'.repeat(length));
        filler += 'x'.repeat(length);
      } catch {
        // The quota is below this length, so the next iteration tries half.
      }
    }
  });
  await markWatched(page, 'Alien');
  await expect(page.getByRole('main').getByText(/storage is full/)).toBeVisible();
  await expectRows(page, ['Arrival', 'Fleabag']);

  await context.setOffline(false);
  await expect.poll(() => getServerEntry(viewer, 'Alien')).toMatchObject({ status: 'watched' });
});

test.describe('when two devices each made a third list', () => {
  let viewer;

  test.beforeEach(async ({ page, context }) => {
    viewer = await createViewer();
    for (const name of ['First', 'Second']) await seedList(viewer.uid, name, []);
    await openWatchlist(page, viewer);
    await getButton(page, 'Options for Alien').click();
    await getButton(page, 'Add to list').click();
    await expect(page.getByRole('checkbox', { name: /^Second/ })).toBeVisible();
    await getButton(page, 'New list').click();
    await page.getByRole('textbox', { name: 'List name' }).fill('Made on the phone');
    await context.setOffline(true);
    await getButton(page, 'Create list').click();
    await getButton(page, 'Close').click();
    await seedList(viewer.uid, 'Made on the tablet', []);
    await context.setOffline(false);
    await expect(getRefusalSheet(page)).toContainText(
      /Made on the phone\s*The free plan has 3 lists.*Alien/,
    );
  });

  test('the refused list stays available for review until it is discarded', async ({ page }) => {
    await expectAccessible(page);
    await getButton(page, 'Decide later').click();
    await expect(page.getByText('2 changes not saved')).toBeVisible();
    await getButton(page, 'Review').click();
    await getButton(page, 'Discard').click();
    await expect(page.getByText('not saved')).toHaveCount(0);
    expect(await getServerLists(viewer)).toEqual({
      First: [],
      Second: [],
      'Made on the tablet': [],
    });
  });

  test('signing out warns about the refused edits', async ({ page }) => {
    await getButton(page, 'Decide later').click();
    await getButton(page, 'Settings').click();
    await getButton(page, 'Sign out').click();
    await expect(page.getByText('would lose 2 changes')).toBeVisible();
  });

  test('Premium saves the refused list with its titles', async ({ page }) => {
    await getButton(page, 'Keep with Premium').click();
    await expect(page.getByRole('button', { name: /^Restore/ })).toBeVisible();
    await expect(getRefusalSheet(page)).toBeHidden();
    await emulatedServer().db.doc(`users/${viewer.uid}`).update({ isPremium: true });
    await expect
      .poll(() => getServerLists(viewer))
      .toMatchObject({ 'Made on the phone': [idOf('Alien')], 'Made on the tablet': [] });
    await expect(getRefusalSheet(page)).toBeHidden();
  });
});
