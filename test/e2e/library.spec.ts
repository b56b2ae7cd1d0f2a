import { SAMPLE_TITLES } from '@/dev/sample/sampleTables';
import { seedList } from '@/dev/seedLists';
import { seedEntries } from '@/dev/seedRecords';
import { signUp } from '@/dev/testClient';
import { expectAccessible } from './support/accessibility';
import { expect, openAs, openAsNewViewer, storedAt, test } from './support/app';
import { drag, expectRows, idOf, POINTERS, rowOf, titleRows } from './support/titleRows';

const LONG_AGO = Date.UTC(2020, 0, 1);
const SEEN = { status: 'watched', finishedAt: LONG_AGO, watchedOn: '2020-01-01' };

/** The first title is the one added last. */
async function viewerWith(entries: Record<string, object>) {
  const viewer = await signUp();
  await seedEntries(
    viewer.uid,
    Object.entries(entries).map(([name, entry], index) => ({
      imdbId: name.startsWith('tt') ? name : idOf(name),
      status: 'watchlist',
      addedAt: LONG_AGO - index,
      ...entry,
    })),
  );
  return viewer;
}

const LONG_HISTORY = SAMPLE_TITLES.slice(0, 60);
const seedLongHistory = () =>
  viewerWith(Object.fromEntries(LONG_HISTORY.map(({ imdbId }) => [imdbId, SEEN])));

const storedEntry = ({ uid }, name) => storedAt(`users/${uid}/libraryEntries/${idOf(name)}`);

async function sortBy(page, name) {
  await page.getByRole('button', { name: /^Sort/ }).click();
  await page.getByRole('radio', { name, exact: true }).click();
}

test('an empty Library says so, and leads to Discover and to an import', async ({ page }) => {
  await openAsNewViewer(page, '/library?tab=nonsense&sort=nonsense&myRating=9');
  await expect(page.getByText('Nothing here yet – find something on Discover.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Go to Discover' })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Import your history' }).click();
  await expect(page).toHaveURL(/\/import$/);
});

test('each tab shows its count, which follows an edit', async ({ page }) => {
  await openAs(page, await viewerWith({ Alien: {}, Babe: {}, Heat: SEEN }), '/library');
  const tabs = page.getByRole('tab');
  await expect(tabs).toHaveText(['Watching0', 'Watchlist2', 'Watched1', 'Lists0']);

  await page.getByRole('button', { name: 'Options for Alien' }).click();
  await page.getByRole('button', { name: 'Move to Watching' }).click();
  await expect(tabs).toHaveText(['Watching1', 'Watchlist1', 'Watched1', 'Lists0']);
});

test('the Tab key visits the rows of a long list in order', async ({ page }) => {
  const titles = SAMPLE_TITLES.slice(0, 30);
  const viewer = await viewerWith(Object.fromEntries(titles.map(({ imdbId }) => [imdbId, {}])));
  await openAs(page, viewer, '/library');
  const getOptionsButton = ({ name }) =>
    page.getByRole('button', { name: `Options for ${name}`, exact: true });

  await getOptionsButton(titles[0]).focus();
  for (const title of titles.slice(1)) {
    await expect(getOptionsButton(title)).toBeAttached();
    await page.keyboard.press('Tab');
    await page.keyboard.press('Tab');
    await expect(getOptionsButton(title)).toBeFocused();
  }
});

test('removing a row from its menu keeps the scroll position', async ({ page }) => {
  await openAs(page, await seedLongHistory(), '/library');
  await page.getByRole('button', { name: `Options for ${LONG_HISTORY[0].name}` }).click();
  await page.getByRole('button', { name: 'Remove from library' }).click();

  await expect(titleRows(page).first()).toContainText(LONG_HISTORY[1].name);
  await expect(page.getByRole('searchbox')).toBeInViewport();
});

test('a tab sorts, searches and filters, and its address brings all of that back', async ({
  page,
}) => {
  const byTitle = ['8 Mile', '12 Monkeys', 'The Birds', 'Die Hard', 'Élite', 'eXistenZ', 'Zodiac'];
  const viewer = await viewerWith({
    Zodiac: { ...SEEN, userRating: 3 },
    'The Birds': { ...SEEN, userRating: 5, watchedOn: '2021-06-01' },
    eXistenZ: SEEN,
    '12 Monkeys': { ...SEEN, userRating: 4 },
    Élite: SEEN,
    '8 Mile': { ...SEEN, userRating: 2 },
    'Die Hard': { ...SEEN, userRating: 5 },
    'Breaking Bad': {},
    Severance: {},
  });
  await openAs(page, viewer, '/library?tab=watched');
  await expect(page.getByText('7 watched')).toBeVisible();
  await expect(titleRows(page).first()).toContainText('Zodiac');
  await expectAccessible(page);

  await page.getByRole('button', { name: /^Sort/ }).click();
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Title' }).click();
  await expectRows(page, byTitle);

  await page.getByRole('button', { name: /^My rating/ }).click();
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Not rated yet' }).click();
  await expectRows(page, ['Élite', 'eXistenZ']);
  await page.getByRole('searchbox').pressSequentially('elite');
  await expect(page).toHaveURL(/q=elite/);
  await page.reload();
  await expectRows(page, ['Élite']);
  await expect(page.getByText('1 of 7 watched')).toBeVisible();

  await page.getByRole('searchbox').fill('nothing of the kind');
  await page.getByRole('button', { name: 'Clear filters' }).click();
  await sortBy(page, 'Z to A');
  await expectRows(page, [...byTitle].reverse());

  await page.getByRole('searchbox').fill('severance');
  await page.getByRole('button', { name: '1 match in Watchlist' }).click();
  await expectRows(page, ['Severance']);
  await page.getByRole('button', { name: 'Clear' }).click();
  await page.getByText('My services', { exact: true }).click();
  await expectRows(page, ['Breaking Bad']);

  await page.goto('/library?tab=watched&myRating=5&watchedYear=2020');
  await expectRows(page, ['Die Hard']);
  await page.getByRole('button', { name: 'Remove filter: Watched in 2020' }).click();
  await expectRows(page, ['The Birds', 'Die Hard']);
});

for (const [kind, pointerOn] of Object.entries(POINTERS)) {
  test.describe(`by ${kind}`, () => {
    test.use({ hasTouch: kind === 'touch' });

    test('a swipe removes a title, and Undo restores its rating and dates', async ({ page }) => {
      const kept = { ...SEEN, userRating: 4, note: 'With Dad' };
      const viewer = await viewerWith({ Alien: kept, Heat: SEEN });
      await openAs(page, viewer, '/library');
      await expectRows(page, ['Alien', 'Heat']);
      const pointer = await pointerOn(page);

      await drag(pointer, rowOf(page, 'Heat'), { dx: -50 });
      await drag(pointer, rowOf(page, 'Alien'), { dx: -170 });
      await expectRows(page, ['Heat']);
      const { updatedAt } = await storedEntry(viewer, 'Heat');
      await page.getByRole('button', { name: 'Undo' }).click();

      await expectRows(page, ['Alien', 'Heat']);
      await expect(async () => {
        const stored = await storedEntry(viewer, 'Alien');
        expect(stored).toMatchObject({ ...kept, addedAt: LONG_AGO });
        expect(stored.updatedAt).toBeGreaterThan(updatedAt);
      }).toPass();
    });
  });
}

test.describe('by touch', () => {
  test.use({ hasTouch: true });

  test('dragging up scrolls a long list and removes nothing', async ({ page }) => {
    await openAs(page, await seedLongHistory(), '/library');
    await drag(await POINTERS.touch(page), rowOf(page, LONG_HISTORY[3].name), {
      dx: -60,
      dy: -300,
    });
    await expect(page.getByText('60 watched')).toBeAttached();
    await expect(page.getByText('60 watched')).not.toBeInViewport();
    expect(await titleRows(page).count()).toBeLessThan(30);
  });
});

test('a row’s menu removes without a swipe, also a title that has no card or is in a list', async ({
  page,
}) => {
  const viewer = await viewerWith({ Alien: {}, tt9999999999: {} });
  await seedList(viewer.uid, 'Space', [idOf('Alien')]);
  await openAs(page, viewer, '/library?tab=lists');
  await expect(page.getByRole('link', { name: /^Space 1 title/ })).toBeVisible();
  await page.getByRole('tab', { name: 'Watchlist' }).click();
  await expect(page.getByText('2 to watch')).toBeVisible();
  await expect(rowOf(page, 'tt9999999999')).toContainText('Details unavailable');

  await page.getByRole('button', { name: 'Options for Title tt9999999999' }).click();
  await page.getByRole('button', { name: 'Remove from library' }).click();
  await expectRows(page, ['Alien']);

  await page.getByRole('button', { name: 'Options for Alien' }).click();
  await page.getByRole('button', { name: 'Remove from library' }).click();
  await expect(page.getByText('Removed Alien. It stays in 1 list.')).toBeVisible();
  await expect(page.getByText('Nothing here yet')).toBeVisible();
  await page.getByRole('tab', { name: 'Lists' }).click();
  await expect(page.getByRole('link', { name: /^Space 1 title/ })).toBeVisible();
});

test('a series steps to its last episode, and is Watched only when the viewer says so', async ({
  page,
}) => {
  const viewer = await viewerWith({ Fleabag: { status: 'watching', season: 1, episode: 5 } });
  await openAs(page, viewer, '/library');
  await page.getByRole('button', { name: 'Ep 6: next episode of Fleabag' }).click();
  await page.getByRole('button', { name: 'S2 E1: next episode of Fleabag' }).click();
  await expect(rowOf(page, 'Fleabag')).toContainText('S2 · E1');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Options for Fleabag' }).click();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('link', { name: /^Fleabag/ }).click();
  await expect(page.getByRole('button', { name: 'Next season' })).toBeDisabled();
  const next = page.getByRole('button', { name: 'Next episode', exact: true });
  for (const episode of ['2', '3', '4', '5', '6']) {
    await next.click();
    await expect(page.getByRole('group', { name: 'Episode' })).toContainText(episode);
  }
  await expect(next).toBeDisabled();
  await expect
    .poll(() => storedEntry(viewer, 'Fleabag'))
    .toMatchObject({ status: 'watching', season: 2, episode: 6 });

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Done: mark Fleabag as Watched' }).click();
  await page.getByRole('radio', { name: '5 stars' }).click();
  await expect(page.getByRole('tab', { name: 'Watching', selected: true })).toBeVisible();

  await page.getByRole('tab', { name: 'Watched' }).click();
  await page.getByRole('button', { name: 'Rate Fleabag, now 5 stars' }).click();
  await expectAccessible(page);
  await page.getByRole('radio', { name: '4 stars' }).click();
  await expect
    .poll(() => storedEntry(viewer, 'Fleabag'))
    .toMatchObject({ status: 'watched', userRating: 4, finishedAt: expect.any(Number) });
});
