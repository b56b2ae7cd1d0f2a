import type { Locator, Page } from '@playwright/test';
import { SAMPLE_TITLES } from '@/dev/sample/sampleTables';
import { expect } from './app';

export function idOf(name: string) {
  return SAMPLE_TITLES.find((title) => title.name === name).imdbId;
}

export const titleRows = (page: Page) => page.getByTestId('title-row').filter({ visible: true });
export const rowOf = (page: Page, name: string) => titleRows(page).filter({ hasText: name });

export async function expectRows(page: Page, names: string[]) {
  await expect(titleRows(page)).toHaveText(names.map((name) => new RegExp(`^${name}`)));
}

type Pointer = Record<'down' | 'move', (x: number, y: number) => Promise<unknown>> & {
  up: () => Promise<unknown>;
};

export const POINTERS: Record<string, (page: Page) => Promise<Pointer>> = {
  mouse: async ({ mouse }) => ({
    down: (x, y) => mouse.move(x, y).then(() => mouse.down()),
    move: (x, y) => mouse.move(x, y),
    up: () => mouse.up(),
  }),
  // Real touches, which the browser turns into scrolling wherever the page lets it.
  async touch(page) {
    const session = await page.context().newCDPSession(page);
    const send = (type, ...touchPoints) =>
      session.send('Input.dispatchTouchEvent', { type, touchPoints });
    return {
      down: (x, y) => send('touchStart', { x, y }),
      move: (x, y) => send('touchMove', { x, y }),
      up: () => send('touchEnd'),
    };
  },
};

export async function drag(pointer: Pointer, target: Locator, { dx = 0, dy = 0 }) {
  await target.click({ trial: true });
  const box = await target.boundingBox();
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
  const steps = Math.ceil(Math.hypot(dx, dy) / 10);
  await pointer.down(x, y);
  for (let step = 1; step <= steps; step += 1) {
    await pointer.move(x + (dx * step) / steps, y + (dy * step) / steps);
  }
  await pointer.up();
}
