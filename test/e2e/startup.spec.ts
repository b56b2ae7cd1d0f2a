import { emulatedServer, seedEntries } from '@/dev/seedRecords';
import { signUp } from '@/dev/testClient';
import { expect, openAs, test } from './support/app';

const getHeatRow = (page) => page.getByRole('link', { name: /^Heat,/ });

async function openCachedLibrary(page) {
  const viewer = await signUp();
  await seedEntries(viewer.uid, [{ imdbId: 'tt0113277', status: 'watchlist', addedAt: 1 }]);
  await openAs(page, viewer, '/library');
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('Heat');
  return viewer;
}

test('the cached library opens while the login check gets no reply', async ({ page }) => {
  await openCachedLibrary(page);
  await page.route(/accounts:lookup/, () => undefined);
  await page.reload();
  await expect(getHeatRow(page)).toBeVisible();
});

test('a revoked login returns to sign-in despite the cache', async ({ page }) => {
  const { uid } = await openCachedLibrary(page);
  await emulatedServer().auth.updateUser(uid, { disabled: true });
  await page.reload();
  await expect(page.getByRole('button', { name: 'Continue with Google' })).toBeVisible();
  await expect(getHeatRow(page)).toBeHidden();
});
