import { expectAccessible } from './support/accessibility';
import { expect, openAsNewViewer, test } from './support/app';

const INTERSTELLAR = '/title/tt0816692';

test('when the title source fails, a title seen before still shows and another offers a retry', async ({
  page,
}) => {
  let failing = true;
  let attempts = 0;
  await page.route('**/titles', (route) => {
    if (route.request().postDataJSON()?.data.action === 'resolve') attempts += 1;
    return failing ? route.abort() : route.fallback();
  });
  await openAsNewViewer(page, INTERSTELLAR);
  await expect(page.getByText('Details unavailable, retry.')).toBeVisible();
  await expectAccessible(page);

  const before = attempts;
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect.poll(() => attempts).toBeGreaterThan(before);
  failing = false;
  await expect(page.getByText(/wormhole/)).toBeVisible();
  await expect(page.getByTestId('verdict')).toContainText('Included with your Netflix');

  failing = true;
  await page.reload();
  await expect(page.getByText(/^Showing details saved on \d+/)).toBeVisible();
  await expect(page.getByText(/wormhole/)).toBeVisible();
  await expect(page.getByTestId('verdict')).toContainText('Included with your');
  await expectAccessible(page);
});

test('an address that names no title says so, and leads to Search', async ({ page }) => {
  await openAsNewViewer(page, '/title/tt9999999999');
  await expect(page.getByText('Not in the catalogue')).toBeVisible();
  await expectAccessible(page);

  await page.goto('/title/interstellar');
  await page.getByRole('button', { name: 'Search by name' }).click();
  await expect(page.getByText('Type to search')).toBeVisible();
});

test('a director, an actor and a genre each lead to their titles, on a phone and a desktop', async ({
  page,
}) => {
  await openAsNewViewer(page, INTERSTELLAR);
  const actor = page.getByRole('link', { name: 'Matthew McConaughey' });
  await expect(actor).toBeVisible();
  await expect(page.getByTestId('title-bar')).toBeHidden();
  await actor.evaluate((chip) => chip.scrollIntoView({ block: 'center' }));
  await expect(page.getByTestId('title-bar')).toHaveText('Interstellar');
  await actor.click();
  await expect(page.getByRole('heading', { name: 'Matthew McConaughey' })).toBeVisible();
  await expect(page.getByRole('link', { name: /^True Detective/ })).toBeVisible();
  await page.goBack();

  await page.setViewportSize({ width: 1280, height: 800 });
  await expectAccessible(page);
  await page.getByRole('link', { name: 'Christopher Nolan' }).click();
  await expect(page.getByRole('heading', { name: 'Christopher Nolan' })).toBeVisible();
  await expect(page.getByRole('link', { name: /^Inception/ })).toBeVisible();
  await page.goBack();

  await page.getByRole('link', { name: 'Sci-Fi', exact: true }).click();
  await expect(page).toHaveURL('/browse?genres=Sci-Fi');
  await expect(page.getByRole('link', { name: /^The Matrix,/ })).toBeVisible();
});
