import type { Page } from '@playwright/test';
import { expect } from './app';

export const getGrid = (page: Page) => page.getByTestId('poster-grid').filter({ visible: true });
export const getPosters = (page: Page) => getGrid(page).getByTestId('poster');
export const getScrollTop = (page: Page) => getGrid(page).evaluate((grid) => grid.scrollTop);

/** The accessible names of the posters in view, in reading order: recycling shuffles the DOM order. */
export function getVisibleLabels(page: Page) {
  return getPosters(page).evaluateAll((posters) =>
    posters
      .map((poster) => ({ label: poster.ariaLabel, box: poster.getBoundingClientRect() }))
      .filter(({ box }) => box.bottom > 0 && box.top < innerHeight)
      .sort((a, b) => a.box.top - b.box.top || a.box.left - b.box.left)
      .map(({ label }) => label),
  );
}

export async function scrollGridUntil(page: Page, isDone: () => Promise<boolean>) {
  await expect(async () => {
    const done = await isDone();
    if (!done) await getGrid(page).evaluate((grid) => (grid.scrollTop += grid.clientHeight / 2));
    expect(done).toBe(true);
  }).toPass({ intervals: [50] });
}
