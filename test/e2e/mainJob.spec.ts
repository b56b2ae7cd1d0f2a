import { expect, goToTab, openAsNewViewer, storedAt, test } from './support/app';

test('acceptance 2: "ali" finds titles, and "a" sends no request', async ({ page }) => {
  const queries = [];
  page.on('request', (request) => {
    const call = request.url().endsWith('/catalogue') && request.postDataJSON()?.data;
    if (call?.action === 'search') queries.push(call.input.query);
  });
  await page.clock.install();
  await openAsNewViewer(page);
  await page.getByRole('link', { name: 'Search movies and shows' }).click();

  await page.getByRole('searchbox').fill('a');
  await page.clock.runFor(2000);
  await expect(page.getByText('Type to search')).toBeVisible();

  await page.getByRole('searchbox').fill('ali');
  await expect(page.getByRole('link', { name: /^Alien, 1979 · Movie/ })).toBeVisible();
  expect(queries).toEqual(['ali']);
});

test('acceptance 3: a title set to Watched and rated 4 is under Watched, with finishedAt', async ({
  page,
}) => {
  const { uid } = await openAsNewViewer(page, '/title/tt0816692');
  await page.getByRole('radio', { name: 'Watched' }).click();
  await page.getByRole('radio', { name: '4 stars' }).click();

  await page.getByRole('button', { name: 'Back' }).click();
  await goToTab(page, 'Library');
  await page.getByRole('tab', { name: 'Watched' }).click();
  await expect(page.getByRole('link', { name: /^Interstellar/ })).toBeVisible();
  await expect
    .poll(() => storedAt(`users/${uid}/libraryEntries/tt0816692`))
    .toMatchObject({ status: 'watched', userRating: 4, finishedAt: expect.any(Number) });
});

test('a viewer finds a title, sees that their service has it, saves it, and still has it after a reload', async ({
  page,
}) => {
  await openAsNewViewer(page, '/search');
  await page.getByRole('searchbox').fill('breaking bad');
  await page.getByRole('link', { name: /^Breaking Bad/ }).click();
  await expect(page.getByRole('link', { name: /^Netflix, included/ })).toBeVisible();
  await page.getByRole('radio', { name: 'Watchlist' }).click();

  await page.goto('/library?tab=watchlist');
  await expect(
    page.getByRole('link', { name: /^Breaking Bad.*Included with your Netflix/ }),
  ).toBeVisible();
});
