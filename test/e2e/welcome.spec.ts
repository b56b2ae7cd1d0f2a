import { newUsername, signIn, signUp } from '@/dev/testClient';
import { expectAccessible } from './support/accessibility';
import { expect, goToTab, openAs, test } from './support/app';

async function chooseAccount(page, name) {
  await page.getByRole('button', { name: /with Google/ }).click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

async function enterUsername(page, username) {
  await page.getByLabel('Username').fill(username);
  await page.getByRole('button', { name: 'Continue' }).click();
}

async function pickGenres(page) {
  for (const name of ['Comedy', 'Crime', 'Drama'])
    await page.getByRole('checkbox', { name }).click();
  await page.getByRole('button', { name: 'Continue with 3 genres' }).click();
}

test('acceptance 1: a new user signs in, finishes onboarding and has an empty Library', async ({
  page,
}) => {
  await page.goto('/');
  await chooseAccount(page, 'New account');
  await enterUsername(page, 'movie_fan1');
  await pickGenres(page);
  await page.getByRole('checkbox', { name: 'Netflix' }).click();
  await page.getByRole('button', { name: 'Finish with 1 service' }).click();

  await expect(page.getByRole('tab', { name: 'Trending' })).toBeVisible();
  await expect(page.getByTestId('poster').first()).toBeVisible();
  await goToTab(page, 'Library');
  await expect(page.getByText('Nothing here yet – find something on Discover.')).toBeVisible();
});

test('a cancelled or failed sign-in says so, and a retry lands on the address asked for', async ({
  page,
}) => {
  await page.goto('/title/tt0903747');
  await chooseAccount(page, 'Cancel');
  await expect(page.getByRole('alert')).toHaveText('Sign-in was cancelled.');
  await chooseAccount(page, 'Fail the sign-in');
  await expect(page.getByRole('alert')).toContainText('couldn’t sign you in');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await expectAccessible(page);

  await chooseAccount(page, 'Sam Rivera');
  const heading = page.getByRole('heading', { name: 'Breaking Bad', level: 1 });
  await expect(heading).toBeVisible();
  await page.reload();
  await expect(heading).toBeVisible();
});

test('onboarding explains a bad or taken username, also one lost on the way', async ({ page }) => {
  const other = await signUp();
  await openAs(page, await signIn());
  await enterUsername(page, 'no spaces');
  await expect(page.getByRole('alert')).toContainText('letters, digits and underscores');
  await enterUsername(page, other.username.toUpperCase());
  await expect(page.getByRole('alert')).toContainText('taken');
  await expectAccessible(page);

  const contested = newUsername();
  await enterUsername(page, contested);
  await expect(page.getByRole('button', { name: 'Pick 3 more' })).toBeDisabled();
  await expectAccessible(page);
  await pickGenres(page);
  await page.getByRole('checkbox', { name: 'Hulu' }).click();
  await expectAccessible(page);
  await signUp({ username: contested });
  await page.getByRole('button', { name: 'Finish' }).click();
  await expect(page.getByRole('alert')).toContainText('taken');

  await enterUsername(page, newUsername());
  await page.getByRole('button', { name: 'Continue with 3 genres' }).click();
  await expect(page.getByRole('checkbox', { name: 'Hulu' })).toBeChecked();
});

test.describe('on a device that names no country', () => {
  test.use({ locale: 'es-419' });

  test('onboarding asks for one', async ({ page }) => {
    await openAs(page, await signIn());
    await enterUsername(page, newUsername());
    await pickGenres(page);
    await page.getByRole('searchbox', { name: 'Find a country' }).fill('mexico');
    await expectAccessible(page);
    await page.getByRole('dialog').getByRole('button', { name: 'Mexico' }).click();
    await expect(page.getByRole('checkbox', { name: 'Netflix' })).toBeVisible();
  });
});
