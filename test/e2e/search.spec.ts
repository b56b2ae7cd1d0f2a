import { seedEntries } from '@/dev/seedRecords';
import { expectAccessible } from './support/accessibility';
import { expect, openAsNewViewer, storedAt, test } from './support/app';
import { idOf, titleRows } from './support/titleRows';

const typeQuery = (page, query) => page.getByRole('searchbox').fill(query);
const getQuery = (request) => request.postDataJSON()?.data.input.query;

test('a result is saved in one tap', async ({ page }) => {
  const { uid } = await openAsNewViewer(page, '/search');
  await typeQuery(page, 'godfater');
  await page.getByRole('button', { name: 'Save The Godfather to Watchlist' }).click();

  await expect(
    page.getByRole('button', { name: 'Remove The Godfather from Watchlist' }),
  ).toBeVisible();
  await expect
    .poll(() => storedAt(`users/${uid}/libraryEntries/${idOf('The Godfather')}`))
    .toMatchObject({ status: 'watchlist' });
  await expectAccessible(page);
});

test('a result found by its original name shows that name', async ({ page }) => {
  await openAsNewViewer(page, '/search?q=brodre');
  await expect(titleRows(page).first()).toContainText('Brothers (Brødre)');
});

test('a submitted search is offered again beneath "Type to search" after a restart', async ({
  page,
}) => {
  await openAsNewViewer(page, '/search');
  await typeQuery(page, 'dune 1984');
  await page.keyboard.press('Enter');
  await expect(titleRows(page)).toHaveCount(1);

  await page.goto('/search');
  await expect(page.getByText('Type to search')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Recent searches' })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'dune 1984', exact: true }).click();
  await expect(page.getByRole('link', { name: /^Dune, 1984/ })).toBeVisible();
});

test('a slow reply never overwrites a newer one', async ({ page }) => {
  let slowRoute;
  await page.route('**/catalogue', (route) => {
    if (getQuery(route.request()) !== 'alien') return route.fallback();
    slowRoute = route;
  });
  await openAsNewViewer(page, '/search?q=alien');
  await expect.poll(() => slowRoute).toBeDefined();
  await typeQuery(page, 'memento');
  await expect(titleRows(page)).toHaveText([/^Memento/]);

  await slowRoute.continue();
  await (await slowRoute.request().response()).finished();
  // An interaction after the slow reply guarantees that the app has rendered since it arrived.
  await page.getByRole('button', { name: 'Save Memento to Watchlist' }).click();
  await expect(titleRows(page)).toHaveText([/^Memento/]);
});

test('the query and its filters survive a reload, and hidden matches can be revealed', async ({
  page,
}) => {
  await openAsNewViewer(page, '/search');
  await typeQuery(page, 'memento');
  await page.getByRole('radio', { name: 'TV' }).click();
  await expect(page).toHaveURL(/q=memento/);
  await page.reload();

  await expect(page.getByText('Without them, “memento” finds 1 title.')).toBeVisible();
  await page.getByRole('button', { name: 'Clear filters' }).click();
  await expect(titleRows(page)).toHaveText([/^Memento/]);
});

test('a query with URL and HTML syntax stays text, also after a reload', async ({ page }) => {
  const query = '<b>zzq</b> 100% & #1+?';
  await openAsNewViewer(page, '/search');
  await typeQuery(page, query);
  await expect(page).toHaveURL(/zzq/);
  await page.reload();

  await expect(page.getByText(`Nothing is called “${query}”.`)).toBeVisible();
});

test('Back from a result restores the query and the scroll position', async ({ page }) => {
  await openAsNewViewer(page, '/search?q=the');
  const result = titleRows(page).nth(20).getByRole('link');
  await result.click();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('searchbox')).toHaveValue('the');
  await expect(result).toBeInViewport();
});

test('offline, Search shows its notice, and recovers by itself', async ({ page, context }) => {
  await openAsNewViewer(page, '/search?q=alien');
  await expect(titleRows(page).first()).toBeVisible();
  await context.setOffline(true);
  await typeQuery(page, 'memento');
  await expect(page.getByRole('heading', { name: 'Search needs a connection' })).toBeVisible();
  await expect(titleRows(page)).toHaveCount(0);

  await context.setOffline(false);
  await expect(titleRows(page)).toHaveText([/^Memento/]);
});

test('the status button of a watched result opens the title and keeps its entry', async ({
  page,
}) => {
  const { uid } = await openAsNewViewer(page, '/search?q=heat');
  await seedEntries(uid, [{ imdbId: idOf('Heat'), status: 'watched', addedAt: 1 }]);
  await page.getByRole('button', { name: 'Heat is in Watched' }).click();
  await expect(page.getByRole('radio', { name: 'Watched' })).toBeChecked();
});
