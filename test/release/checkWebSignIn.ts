import { chromium, expect } from '@playwright/test';
import { LOOPBACK } from '@/dev/emulators';
import { chromiumLaunchOptions } from '@/dev/launcher/chromium';
import { claimSpareOffset } from '@/dev/launcher/ports';
import { serveWebApp } from '@/dev/launcher/serveWebApp';

const ID_TOKEN = 'test-id-token';

export const TEST_SETTINGS = {
  FIREBASE_API_KEY: 'test',
  FIREBASE_PROJECT_ID: 'demo-release',
  FIREBASE_APP_ID: 'test',
  GOOGLE_WEB_CLIENT_ID: 'test.apps.googleusercontent.com',
  SENTRY_DSN: 'https://test@sentry.invalid/1',
};

function redirectWithToken(route) {
  const { searchParams } = new URL(route.request().url());
  const url = `${searchParams.get('redirect_uri')}#id_token=${ID_TOKEN}&state=${searchParams.get('state')}`;
  return route.fulfill({
    contentType: 'text/html',
    body: `<script>location = ${JSON.stringify(url)}</script>`,
  });
}

/** The Chromium tests run the dev entry, so this is the only run of index.ts. No request leaves the browser. */
export async function checkWebSignIn(buildDirectory: string) {
  const server = await serveWebApp(buildDirectory, await claimSpareOffset());
  const browser = await chromium.launch(chromiumLaunchOptions());
  try {
    const context = await browser.newContext();
    context.setDefaultTimeout(60_000);
    await context.route(
      ({ hostname }) => hostname !== LOOPBACK,
      (route) => route.abort(),
    );
    await context.route('https://accounts.google.com/**', redirectWithToken);
    const page = await context.newPage();
    await page.goto(server.url);
    await page.waitForFunction(() => '__SENTRY__' in window);

    const [request] = await Promise.all([
      page.waitForRequest(/accounts:signInWithIdp/),
      page.getByRole('button', { name: 'Continue with Google' }).click(),
    ]);
    expect(request.postData()).toContain(ID_TOKEN);
  } finally {
    await Promise.all([browser.close(), server.stop()]);
  }
}
