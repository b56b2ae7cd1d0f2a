import type { Locator, Page } from '@playwright/test';
import { seedFriendship } from '@/dev/seedFriends';
import { newLogin, signUp, type ViewerClient } from '@/dev/testClient';
import { friendCalls } from '@/domain/calls/friendCalls';
import { expect, test as base } from './app';
import { idOf } from './titleRows';

/** Adds `friendPage`, a second browser context with its own storage and sign-in. */
export const test = base.extend<{ friendPage: Page }>({
  friendPage: async ({ browser }, provide) => {
    const context = await browser.newContext();
    const page = await context.newPage();
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
    await provide(page);
    await context.close();
    expect(errors).toEqual([]);
  },
});

export async function signUpStrangers(friendName = 'Bea Birch') {
  const [viewer, friend] = await Promise.all(
    ['Ann Ash', friendName].map((name) => signUp({ login: newLogin(name) })),
  );
  return { viewer, friend };
}

export async function signUpFriends(friendName?: string) {
  const { viewer, friend } = await signUpStrangers(friendName);
  await seedFriendship(viewer.uid, friend.uid);
  return { viewer, friend };
}

export function sendRecommendation(
  sender: ViewerClient,
  recipient: ViewerClient,
  titleName: string,
  note?: string,
) {
  return sender.backend.call(friendCalls.recommend, {
    sendId: crypto.randomUUID(),
    imdbId: idOf(titleName),
    toIds: [recipient.uid],
    note,
  });
}

/** Marked as imported, so that they do not move the charts that other tests read. */
export function createEntries(status: string, ...titleNames: string[]) {
  return titleNames.map((name) => ({ imdbId: idOf(name), status, addedAt: 1, imported: true }));
}

export function clickButton(scope: Page | Locator, name: string) {
  return scope.getByRole('button', { name, exact: true }).click();
}

export function getFriendsTab(page: Page) {
  return page.getByRole('navigation').getByRole('link', { name: 'Friends' });
}
