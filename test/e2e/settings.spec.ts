import { seedRecords } from '@/dev/seedRecords';
import { signIn, signUp } from '@/dev/testClient';
import { expectAccessible } from './support/accessibility';
import { expect, openAs, openAsNewViewer, storedAt, test } from './support/app';

const press = (page, name) => page.getByRole('button', { name }).click();
const keptFor = (page, uid) =>
  page.evaluate(
    (id) =>
      Object.entries(localStorage)
        .filter((pair) => pair.join().includes(id))
        .map(([key]) => key),
    uid,
  );

test('acceptance 12: deleting the account signs out, and nobody can find the username', async ({
  page,
  browser,
}) => {
  const viewer = await openAsNewViewer(page, '/settings');
  const other = await browser.newPage();
  await openAsNewViewer(other, '/friends?tab=people');
  await other.getByRole('searchbox').fill(viewer.username);
  await expect(other.getByText(`@${viewer.username}`, { exact: true })).toBeVisible();

  await press(page, 'Delete my account');
  await expect(page.getByText('does not stop store billing')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Delete my account');
  await expectAccessible(page);
  await press(page, 'Delete for good');
  await expect(page.getByRole('button', { name: 'Continue with Google' })).toBeVisible();
  await expect.poll(() => keptFor(page, viewer.uid)).toEqual([]);

  await other.reload();
  await other.getByRole('searchbox').fill(viewer.username);
  await expect(other.getByText(/^Nobody/)).toBeVisible();
  await other.close();

  const returning = await browser.newPage();
  await openAs(returning, await signIn(viewer.login));
  await expect(returning.getByRole('alert')).toContainText('This account is being deleted.');
  await returning.close();
});

test('Settings changes genres, country and appearance, and unhides a title', async ({ page }) => {
  const viewer = await signUp();
  await seedRecords(
    viewer.uid,
    'hiddenTitles',
    [{ imdbId: 'tt0113277', hiddenAt: 1 }],
    ({ imdbId }) => imdbId,
  );
  await openAs(page, viewer, '/settings');
  await expect(page.getByText(`@${viewer.username}`)).toBeVisible();
  await expectAccessible(page);

  await press(page, 'Favourite genres');
  await page.getByRole('checkbox', { name: 'Crime' }).click();
  await expect(page.getByText('Keep at least 3.')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Horror' }).click();
  await expectAccessible(page);
  await press(page, 'Back');

  await press(page, 'Hidden titles');
  await expect(page.getByRole('link', { name: /^Heat/ })).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Unhide Heat');
  await expect(page.getByText('Nothing is hidden')).toBeVisible();
  await press(page, 'Back');

  await press(page, 'Country');
  await page.getByRole('searchbox').fill('canada');
  await press(page, 'Canada');
  await expect
    .poll(() => storedAt(`users/${viewer.uid}`))
    .toMatchObject({ country: 'CA', favouriteGenres: ['Comedy', 'Crime', 'Sci-Fi', 'Horror'] });

  await press(page, 'Appearance');
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Light' }).click();
  await page.reload();
  await expect(page.locator('html')).toHaveCSS('color-scheme', 'light');
});

test('denied notifications are explained, and can be allowed afterwards', async ({ page }) => {
  await openAsNewViewer(page, '/settings');
  for (const [answer, action, helpShown] of [
    ['Deny', 'Also notify me', 1],
    ['Allow', 'Check again', 0],
  ]) {
    await press(page, 'Stand-ins');
    await page.getByRole('radio', { name: answer }).click();
    await page.keyboard.press('Escape');
    await press(page, action);
    await expect(page.getByText('open your device’s Settings')).toHaveCount(helpShown);
  }
});

test('signing out with unsent edits warns first, and the next account starts clean', async ({
  page,
  context,
}) => {
  const { uid } = await openAsNewViewer(page, '/settings');
  await press(page, 'Appearance');
  await press(page, 'Close');
  await context.setOffline(true);
  await page.getByRole('switch', { name: 'Recommendations' }).click();
  await press(page, 'Sign out');
  await expect(page.getByText('would lose 1 change')).toBeVisible();
  await press(page, 'Sign out anyway');
  await expect.poll(() => keptFor(page, uid)).toEqual([]);

  await context.setOffline(false);
  await press(page, 'Continue with Google');
  await press(page, 'Sam Rivera');
  await expect(page.getByRole('tab', { name: 'Trending' })).toBeVisible();
  await press(page, 'Settings');
  await expect(page.getByRole('switch', { name: 'Recommendations' })).toBeChecked();
  expect(await storedAt(`users/${uid}`)).toMatchObject({ notifyRecommendations: true });
});

test('the privacy policy opens without signing in', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('link', { name: 'Privacy Policy' }).click();
  await expect(page.getByRole('heading', { name: 'Who sees it' })).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Back');
  await expect(page.getByRole('button', { name: 'Continue with Google' })).toBeVisible();
});
