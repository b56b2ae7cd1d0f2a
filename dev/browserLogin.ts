import type { Page } from '@playwright/test';
import { PROJECT_ID } from './emulators';
import type { SignedInClient } from './testClient';

/** Stores `viewer`'s Firebase login before the page's first load only, so that a sign-out lasts. */
export async function storeLogin(page: Page, viewer: SignedInClient): Promise<void> {
  await page.addInitScript(
    ({ markerKey, userKey, user }) => {
      if (localStorage.getItem(markerKey)) return;
      localStorage.setItem(markerKey, 'true');
      localStorage.setItem(userKey, user);
    },
    {
      markerKey: `login-stored/${viewer.login.key}`,
      userKey: `firebase:authUser:${PROJECT_ID}:[DEFAULT]`,
      user: JSON.stringify({ ...viewer.user.toJSON(), appName: '[DEFAULT]' }),
    },
  );
}
