import { expect, test as base, type Page } from '@playwright/test';
import { storeLogin } from '@/dev/browserLogin';
import { emulatedServer } from '@/dev/seedRecords';
import { signUp, type SignedInClient, type SignUpOptions } from '@/dev/testClient';

export { expect };

/** Fails any test during which the app throws. */
export const test = base.extend({
  page: async ({ page }, provide) => {
    const thrown: string[] = [];
    page.on('pageerror', (error) => thrown.push(error.stack ?? error.message));
    await muteLiveReload(page);
    await provide(page);
    expect(thrown).toEqual([]);
  },
});

/** Against `npm run dev`, saving a file would otherwise reload the page in mid-test. */
async function muteLiveReload(page: Page) {
  await page.routeWebSocket(/\/(hot|message)/, () => undefined);
}

/** Opens the app as a viewer who signed in on this browser earlier. */
export async function openAs(page: Page, viewer: SignedInClient, path = '/') {
  await muteLiveReload(page);
  await storeLogin(page, viewer);
  await page.goto(path);
}

/** Tests run side by side on one database, so each has a viewer of its own. */
export async function openAsNewViewer(page: Page, path = '/', options?: SignUpOptions) {
  const viewer = await signUp(options);
  await openAs(page, viewer, path);
  return viewer;
}

export async function goToTab(page: Page, name: string) {
  await page.getByRole('navigation').getByRole('link', { name }).click();
}

/** What the server holds at a path, for use with expect.poll. */
export async function storedAt(path: string) {
  return (await emulatedServer().db.doc(path).get()).data();
}
