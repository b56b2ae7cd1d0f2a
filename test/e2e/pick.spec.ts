import { browseCalls } from '@/domain/calls/browseCalls';
import { seedEntries } from '@/dev/seedRecords';
import { signUp } from '@/dev/testClient';
import { expectAccessible } from './support/accessibility';
import { expect, goToTab, openAs, openAsNewViewer, storedAt, test } from './support/app';

const pickOn = (page) => page.getByTestId('pick');
const labelOf = (page) => pickOn(page).getAttribute('aria-label');
const press = (page, name) => page.getByRole('button', { name }).click();
const entry = (imdbId, status, more = {}) => ({
  imdbId,
  status,
  addedAt: 1,
  imported: true,
  ...more,
});

async function moveOnWith(page, button) {
  const before = await labelOf(page);
  await press(page, button);
  await expect(pickOn(page)).not.toHaveAttribute('aria-label', before);
  return before;
}

async function idOfPick(page) {
  await pickOn(page).click();
  await page.waitForURL(/\/title\//);
  const [imdbId] = page.url().match(/tt\d+/);
  await page.goBack();
  return imdbId;
}

test('one tap gives a newcomer a pick that fits the screen, and Accept saves it', async ({
  page,
}) => {
  const { uid } = await openAsNewViewer(page, '/library');
  await goToTab(page, 'Pick');
  await expect(page.getByTestId('why')).toHaveText(/^You love (comedy|crime|sci-fi)/);
  for (const [width, height] of [
    [320, 568],
    [1280, 720],
    [390, 844],
  ]) {
    await page.setViewportSize({ width, height });
    for (const name of ['Filters', 'Not for me', 'Seen it', 'Another', 'Accept']) {
      await expect(page.getByRole('button', { name })).toBeInViewport({ ratio: 0.99 });
    }
    await expect(page.getByRole('checkbox', { name: 'My services' })).toBeInViewport({
      ratio: 0.99,
    });
  }
  await expectAccessible(page);

  const label = await labelOf(page);
  const stored = `users/${uid}/libraryEntries/${await idOfPick(page)}`;
  await press(page, 'Accept');
  await press(page, 'Undo');
  await expect(pickOn(page)).toHaveAttribute('aria-label', label);
  await press(page, 'Accept');
  await expect.poll(() => storedAt(stored)).toMatchObject({ status: 'watchlist' });
  await expectAccessible(page);
  await moveOnWith(page, 'Another');

  await page.getByRole('link', { name: /^Rate a few titles/ }).click();
  await expect(page).toHaveURL(/\/rate$/);
});

test('50 Anothers never repeat, across tabs and filter changes', async ({ page }) => {
  test.slow();
  await openAsNewViewer(page, '/pick');
  const shown = [];
  while (shown.length < 5) shown.push(await moveOnWith(page, 'Another'));
  await goToTab(page, 'Library');
  await goToTab(page, 'Pick');
  await press(page, 'Type: All');
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Movies' }).click();
  await expect(page.getByRole('button', { name: 'Type: Movies' })).toBeVisible();
  // 50 more cannot be served from the first page of candidates.
  while (shown.length < 55) shown.push(await moveOnWith(page, 'Another'));
  expect(new Set(shown).size).toBe(55);
});

test('acceptance 9: with every candidate in the library, Pick says "Widen your filters."', async ({
  page,
}) => {
  const viewer = await signUp();
  const { cards } = await viewer.backend.call(browseCalls.browse, {
    context: { country: 'US', ownedServiceIds: [], today: '2026-01-01' },
    filter: { type: 'movie', maxRuntime: 90 },
    limit: 200,
  });
  expect(cards.length).toBeGreaterThan(0);
  await seedEntries(
    viewer.uid,
    cards.map(({ imdbId }) => entry(imdbId, 'watched')),
  );
  await openAs(page, viewer, '/pick?type=movie');
  await press(page, 'Runtime: Any');
  await page.getByRole('radio', { name: 'Up to 1h 30m' }).click();

  await expect(page.getByRole('heading', { name: 'Widen your filters.' })).toBeVisible();
  await expectAccessible(page);
  await page.setViewportSize({ width: 320, height: 568 });
  await expect(page.getByRole('button', { name: /^Drop/ })).toBeInViewport({ ratio: 0.99 });
  await press(page, 'Drop “Up to 1h 30m”');
  await expect(pickOn(page)).toBeVisible();
  await expect(page).toHaveURL(/\/pick\?type=movie$/);
});

test('"Not for me" can be undone, and otherwise outlasts a restart', async ({ page }) => {
  const { uid } = await openAsNewViewer(page, '/pick?yearTo=1920');
  const widen = page.getByRole('heading', { name: 'Widen your filters.' });
  await press(page, 'Not for me');
  await expect(widen).toBeVisible();
  await press(page, 'Undo');
  await expect(pickOn(page)).toHaveAccessibleName(/^The Cabinet of Dr. Caligari/);

  await press(page, 'Not for me');
  await expect
    .poll(() => storedAt(`users/${uid}/hiddenTitles/tt0010323`))
    .toMatchObject({ hiddenAt: expect.any(Number) });
  await page.reload();
  await expect(widen).toBeVisible();
});

test('"Seen it" takes a rating, which the next reason names', async ({ page }) => {
  await openAsNewViewer(page, '/pick?genres=Western');
  const [name] = (await labelOf(page)).split(/, \d{4}/);
  await press(page, 'Seen it');
  await expect(page.getByRole('radio', { name: '5 stars' })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('radio', { name: '5 stars' }).click();
  await expect(page.getByTestId('why')).toContainText(`You gave ${name} five stars`);
});

test('Undo after "Seen it" brings the pick back', async ({ page }) => {
  await openAsNewViewer(page, '/pick');
  const label = await labelOf(page);
  await press(page, 'Seen it');
  await page.getByRole('radio', { name: '2 stars' }).click();
  await expect(pickOn(page)).not.toHaveAttribute('aria-label', label);

  await press(page, 'Undo');
  await expect(pickOn(page)).toHaveAttribute('aria-label', label);
  await expect(page.getByRole('button', { name: 'Seen it' })).toBeEnabled();
});

test('"More like this" on Title Detail opens a similar title', async ({ page }) => {
  await openAsNewViewer(page, '/title/tt0068646');
  const rail = page.getByRole('region', { name: 'More like this' });
  await rail.scrollIntoViewIfNeeded();
  await rail.getByRole('link', { name: /The Godfather Part II,/ }).click();
  await expect(page).toHaveURL(/\/title\/tt0071562$/);
});

test('offline, a pick comes from the watchlist, where the main action starts watching', async ({
  page,
  context,
}) => {
  const viewer = await signUp();
  await seedEntries(viewer.uid, [
    entry('tt0903747', 'watchlist'),
    entry('tt0068646', 'watched', { userRating: 5 }),
  ]);
  await openAs(page, viewer, '/pick?source=watchlist');
  await expect(page.getByTestId('why')).toContainText('You gave The Godfather five stars');

  await context.setOffline(true);
  await page.getByRole('radio', { name: 'Hidden gems' }).click();
  await expect(page.getByText('New picks need a connection')).toBeVisible();
  await press(page, 'Pick from my watchlist');
  await press(page, 'Another');
  await press(page, 'Go through it again');
  await expect(pickOn(page)).toHaveAccessibleName(/^Breaking Bad.*Included with your Netflix/);
  await press(page, 'Start watching');
  await expect(page.getByRole('button', { name: 'Open Netflix' })).toBeVisible();

  await context.setOffline(false);
  await expect
    .poll(() => storedAt(`users/${viewer.uid}/libraryEntries/tt0903747`))
    .toMatchObject({ status: 'watching', season: 1, episode: 1 });
});
