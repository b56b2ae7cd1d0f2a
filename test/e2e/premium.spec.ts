import { expectAccessible } from './support/accessibility';
import { expect, goToTab, openAsNewViewer, storedAt, test } from './support/app';

const banner = (page) => page.getByRole('region', { name: 'Advertisement' });
const upgrade = (page) => page.getByRole('button', { name: 'Upgrade for $14.99 a year' }).click();

test('acceptance 11: a purchase removes the banners, and Premium outlasts a restart', async ({
  page,
}) => {
  const { uid } = await openAsNewViewer(page);
  for (const tab of ['Library', 'Pick', 'Friends', 'Subscriptions', 'Discover']) {
    await goToTab(page, tab);
    await expect(banner(page)).toHaveCount(['Discover', 'Library'].includes(tab) ? 1 : 0);
  }
  await page.getByRole('link', { name: 'Search movies and shows' }).click();
  await expect(banner(page)).toHaveCount(0);
  await page.getByRole('button', { name: 'Cancel' }).click();

  await page.getByRole('button', { name: 'Settings' }).click();
  await expect(banner(page)).toHaveCount(0);
  await page.getByRole('button', { name: 'Upgrade' }).click();
  await upgrade(page);
  await expect(page.getByText(/^Paid until/)).toBeVisible();
  expect(await storedAt(`users/${uid}`)).toMatchObject({ isPremium: true });

  // With the database out of reach, and watching for a banner of even one frame.
  await page.route(/firestore|\/documents/i, (route) =>
    route.request().resourceType() === 'script' ? route.continue() : route.abort(),
  );
  await page.addInitScript(() => {
    new MutationObserver(() => {
      window.sawBanner ||= document.querySelector('[aria-label=Advertisement]') !== null;
    }).observe(document, { childList: true, subtree: true });
  });
  await page.goto('/');
  await goToTab(page, 'Library');
  await expect(page.getByRole('heading', { name: 'Library' })).toBeVisible();
  expect(await page.evaluate(() => window.sawBanner)).toBe(false);
});

test('a refused purchase keeps the viewer on the paywall, with a message', async ({ page }) => {
  const { uid } = await openAsNewViewer(page, '/settings');
  await page.getByRole('button', { name: 'Restore purchases' }).click();
  await expect(page.getByText('The store has no purchase to restore.')).toBeVisible();
  await page.getByRole('button', { name: 'Stand-ins' }).click();
  await page.getByRole('radio', { name: 'Fails' }).click();
  await page.keyboard.press('Escape');

  await page.getByRole('button', { name: 'Upgrade' }).click();
  await upgrade(page);
  await expect(page.getByRole('alert')).toContainText('The store refused the purchase.');
  await expectAccessible(page);
  expect(await storedAt(`users/${uid}`)).toMatchObject({ isPremium: false });
});

test('a purchase whose check was cut off completes at the next start', async ({ page }) => {
  await page.route('**/us-central1/account', (route) => route.abort());
  await openAsNewViewer(page, '/paywall');
  await upgrade(page);
  await expect(page.getByRole('alert')).toContainText('Your purchase is safe');

  await page.unrouteAll();
  await page.goto('/settings');
  await expect(page.getByText(/^Paid until/)).toBeVisible();
});
