import { seedEntries } from '@/dev/seedRecords';
import { signUp } from '@/dev/testClient';
import { expectAccessible } from './support/accessibility';
import { expect, openAs, openAsNewViewer, test } from './support/app';
import {
  getGrid,
  getPosters,
  getScrollTop,
  getVisibleLabels,
  scrollGridUntil,
} from './support/posterGrid';

const getBillboard = (page) => page.getByTestId('billboard');

async function waitForLabels(page) {
  await expect(getPosters(page).first()).toBeVisible();
  return getVisibleLabels(page);
}

test('Discover is accessible on a phone and on a desktop', async ({ page }) => {
  await openAsNewViewer(page);
  await expect(getBillboard(page)).toBeVisible();
  await expectAccessible(page);

  await page.setViewportSize({ width: 1280, height: 800 });
  await expect(page.getByRole('button', { name: /^Save .* to Watchlist/ })).toBeVisible();
  await expectAccessible(page);
});

test('each chart and type shows different titles, and the choice survives a reload', async ({
  page,
}) => {
  await openAsNewViewer(page);
  const topRatedTab = page.getByRole('tab', { name: 'Top Rated' });
  const tvSegment = page.getByRole('radio', { name: 'TV' });
  for (const control of [page.getByRole('tab', { name: 'Popular' }), topRatedTab, tvSegment]) {
    const previousLabels = await waitForLabels(page);
    await control.click();
    await expect.poll(() => waitForLabels(page)).not.toEqual(previousLabels);
  }

  await page.reload();
  await expect(topRatedTab).toHaveAttribute('aria-selected', 'true');
  await expect(tvSegment).toBeChecked();
});

test('the whole filter row stays in view on the smallest phone while the grid scrolls', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openAsNewViewer(page);
  await scrollGridUntil(page, async () => (await getScrollTop(page)) > 1500);

  await expect(page.getByRole('tab', { name: 'Trending' })).not.toBeInViewport();
  await expect(page.getByRole('button', { name: 'Filters' })).toBeInViewport({ ratio: 1 });
});

test('the rest of the catalogue follows the chart, and sorting it keeps the scroll position', async ({
  page,
}) => {
  await openAsNewViewer(page, '/?type=series');
  const heading = page.getByRole('heading', { name: 'More shows' });
  await expect(getBillboard(page)).toBeVisible();
  await scrollGridUntil(page, () => heading.isVisible());
  await heading.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await page.getByRole('button', { name: 'Sort by: Popularity' }).click();
  const labelsByPopularity = await getVisibleLabels(page);
  await page.getByRole('radio', { name: 'Year' }).click();

  await expect
    .poll(async () =>
      (await getVisibleLabels(page)).some((label) => !labelsByPopularity.includes(label)),
    )
    .toBe(true);
  await expect(page.getByRole('button', { name: 'Sort by: Year' })).toBeInViewport();
});

test('Back from a title on a later page restores the scroll position', async ({ page }) => {
  await openAsNewViewer(page);
  await scrollGridUntil(page, async () => (await getScrollTop(page)) > 5000);
  await expect.poll(async () => (await getVisibleLabels(page)).length).toBeGreaterThan(8);
  const poster = page.getByRole('link', { name: (await getVisibleLabels(page))[6], exact: true });
  await poster.click({ trial: true });
  const scrollTop = await getScrollTop(page);

  await poster.click();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(poster).toBeInViewport();
  expect(await getScrollTop(page)).toBe(scrollTop);
});

test('an unreachable server shows the offline notice, and Discover recovers by itself', async ({
  page,
}) => {
  const viewer = await signUp();
  await seedEntries(viewer.uid, [
    { imdbId: 'tt0113277', status: 'watchlist', addedAt: 1, imported: true },
  ]);
  await page.route('**/titles', (route) =>
    route.request().postDataJSON()?.data.action === 'chartFront' ? route.abort() : route.fallback(),
  );
  await openAs(page, viewer);
  await expect(page.getByText('Discover needs a connection.')).toBeVisible();
  await expect(page.getByRole('link', { name: /^Heat, 1995/ })).toBeVisible();
  await expectAccessible(page);

  await page.unroute('**/titles');
  await expect(getBillboard(page)).toBeVisible();
});

test('offline, loaded titles stay visible, and another chart loads on reconnection', async ({
  page,
  context,
}) => {
  await openAsNewViewer(page);
  await expect(getBillboard(page)).toBeVisible();
  await context.setOffline(true);
  await expect(page.getByText('These were loaded earlier.')).toBeVisible();
  await expect(getBillboard(page)).toBeVisible();

  await page.getByRole('tab', { name: 'Top Rated' }).click();
  await expect(page.getByText('Discover needs a connection.')).toBeVisible();
  await context.setOffline(false);
  await expect(getBillboard(page)).toBeVisible();
  await expect(page.getByText('You’re offline')).toBeHidden();
});

test('a page that fails to load is fetched again without further scrolling', async ({ page }) => {
  await page.route('**/catalogue', (route) => route.abort());
  await openAsNewViewer(page);
  const retryButton = page.getByRole('button', { name: 'Try again' });
  await scrollGridUntil(page, () => retryButton.isVisible());
  const getContentHeight = () => getGrid(page).evaluate((grid) => grid.scrollHeight);
  const firstPageHeight = await getContentHeight();

  await page.unroute('**/catalogue');
  await expect.poll(getContentHeight).toBeGreaterThan(2 * firstPageHeight);
  await expect(retryButton).toBeHidden();
});
