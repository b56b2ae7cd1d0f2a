import { SAMPLE_TITLES } from '@/dev/sample/sampleTables';
import { seedEntries } from '@/dev/seedRecords';
import { signUp } from '@/dev/testClient';
import { expectAccessible } from './support/accessibility';
import { expect, openAs, openAsNewViewer, test } from './support/app';
import { getPosters, getVisibleLabels } from './support/posterGrid';
import { drag, idOf, POINTERS } from './support/titleRows';

const NOLAN_URL = '/browse?person=Christopher%20Nolan';
const nolanTitles = SAMPLE_TITLES.filter((title) => title.directors.includes('Christopher Nolan'));

const getButton = (page, name) => page.getByRole('button', { name, exact: true });
const getChips = (page) => page.getByRole('button', { name: /^Remove filter/ });
const countMovies = (predicate) =>
  SAMPLE_TITLES.filter((title) => title.type === 'movie' && predicate(title)).length;

test('the sheet counts matches live, and its filters survive a reload as removable chips', async ({
  page,
}) => {
  await openAsNewViewer(page);
  await getButton(page, 'Filters').click();
  await getButton(page, 'Crime').click();
  const crimeCount = countMovies(({ genres }) => genres.includes('Crime'));
  await expect(getButton(page, `Show ${crimeCount} movies`)).toBeVisible();

  await getButton(page, 'Comedy').click();
  await getButton(page, 'Comedy, included').click();
  await page.getByRole('radio', { name: '8+' }).click();
  await expectAccessible(page);
  const matchCount = countMovies(
    ({ genres, rating }) => genres.includes('Crime') && !genres.includes('Comedy') && rating >= 8,
  );
  await getButton(page, `Show ${matchCount} movies`).click();
  await expect(page).toHaveURL(/minRating=8/);

  await page.reload();
  await expect(getChips(page)).toHaveText(['Crime', 'No Comedy', 'Rated 8+']);
  await getButton(page, 'Remove filter: No Comedy').click();
  await expect(getChips(page)).toHaveText(['Crime', 'Rated 8+']);
  await expect(page).not.toHaveURL(/Comedy|undefined/);
});

test('the sliders respond to touch and to the keyboard', async ({ page }) => {
  await openAsNewViewer(page);
  await getButton(page, 'Filters').click();
  await drag(
    await POINTERS.touch(page),
    page.getByRole('group', { name: 'Years' }).getByTestId('slider'),
    { dx: -60 },
  );
  await page.getByRole('slider', { name: 'Longest runtime' }).press('ArrowLeft');
  await page.getByRole('button', { name: /^Show/ }).click();

  await expect(getChips(page)).toHaveText([/195\d/, 'Up to 3h 20m']);
});

test('closing the sheet discards its draft', async ({ page }) => {
  await openAsNewViewer(page, '/?genres=Crime');
  await getButton(page, 'Filters, 1 set').click();
  await getButton(page, 'Reset').click();
  await expect(getButton(page, `Show ${countMovies(() => true)} movies`)).toBeVisible();
  await getButton(page, 'Close').click();

  await expect(getChips(page)).toHaveText(['Crime']);
});

test('"My services" leaves only included titles in one tap', async ({ page }) => {
  await openAsNewViewer(page);
  await page.getByRole('checkbox', { name: 'My services' }).click();

  await expect
    .poll(
      async () => new Set((await getVisibleLabels(page)).map((label) => label.split(', ').at(-1))),
    )
    .toEqual(new Set(['Included with your Netflix']));
});

test('filters with no matches can be cleared, which keeps the type', async ({ page }) => {
  await openAsNewViewer(page, '/?type=series&genres=Western&yearTo=1925');
  await expect(page.getByText('Nothing fits these filters')).toBeVisible();
  await getButton(page, 'Clear filters').click();

  await expect(page.getByTestId('billboard')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'TV' })).toBeChecked();
});

test('a director on Title Detail opens their titles, which can be sorted', async ({ page }) => {
  await openAsNewViewer(page, `/title/${idOf('Memento')}`);
  await page.getByRole('link', { name: 'Christopher Nolan' }).click();
  await expect(page.getByRole('heading', { name: 'Christopher Nolan' })).toBeVisible();
  await expect(page.getByText(`${nolanTitles.length} titles`)).toBeVisible();
  await expectAccessible(page);

  await getButton(page, 'Sort by: Popularity').click();
  await page.getByRole('radio', { name: 'Year' }).click();
  await expect.poll(async () => (await getVisibleLabels(page))[0]).toMatch(/^Oppenheimer/);
});

test('a genre on Title Detail opens its titles', async ({ page }) => {
  await openAsNewViewer(page, `/title/${idOf('Alien')}`);
  await page.getByRole('link', { name: 'Horror', exact: true }).click();

  const horrorCount = SAMPLE_TITLES.filter(({ genres }) => genres.includes('Horror')).length;
  await expect(page.getByText(`${horrorCount} titles`)).toBeVisible();
});

test('"Hide watched" omits watched titles from the grid and the count', async ({ page }) => {
  const viewer = await signUp();
  const entries = nolanTitles.map(({ imdbId, name }) => ({
    imdbId,
    status: name === 'Memento' ? 'watchlist' : 'watched',
    addedAt: 1,
    imported: true,
  }));
  await seedEntries(viewer.uid, entries);
  await openAs(page, viewer, NOLAN_URL);
  await getButton(page, 'Filters').click();
  await page.getByRole('switch', { name: /Hide watched/ }).click();
  await getButton(page, 'Show 1 title').click();

  await expect(getPosters(page)).toHaveCount(1);
  await expect(getPosters(page)).toHaveAccessibleName(/^Memento/);
});

test('an unreachable server shows the offline notice, and Browse recovers by itself', async ({
  page,
}) => {
  await page.route('**/catalogue', (route) => route.abort());
  await openAsNewViewer(page, NOLAN_URL);
  await expect(page.getByText('Browsing needs a connection.')).toBeVisible();

  await page.unroute('**/catalogue');
  await expect(page.getByText(`${nolanTitles.length} titles`)).toBeVisible();
});
