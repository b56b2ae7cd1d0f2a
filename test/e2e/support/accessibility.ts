import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const SMALLEST_TARGET = 44;

/** Contrast cannot be judged in the middle of a fade. */
async function waitUntilStill(page: Page) {
  let before = '';
  await expect(async () => {
    const previous = before;
    before = await page.evaluate(
      () => `${document.getAnimations().length}${document.body.innerHTML}`,
    );
    expect(before === previous && before.startsWith('0')).toBe(true);
  }).toPass({ intervals: [150] });
}

/** Links inside a sentence are exempt, as in WCAG. */
function smallTargets(page: Page) {
  const controls = ['button', 'link', 'checkbox', 'radio', 'switch', 'tab', 'slider', 'combobox'];
  return page.locator(controls.map((role) => `[role=${role}]:visible`).join()).evaluateAll(
    (targets: HTMLElement[], smallest) =>
      targets
        .filter((target) => getComputedStyle(target).display !== 'inline')
        .filter((target) => Math.min(target.offsetWidth, target.offsetHeight) < smallest)
        .map(
          (target) =>
            `${target.ariaLabel ?? target.textContent}: ${target.offsetWidth}x${target.offsetHeight}`,
        ),
    SMALLEST_TARGET,
  );
}

/** Checks what is on screen with axe in both themes, and that every target suits a thumb. */
export async function expectAccessible(page: Page) {
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await expect(page.locator('html')).toHaveCSS('color-scheme', colorScheme);
    await waitUntilStill(page);
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
    const found = violations.flatMap(({ id, nodes }) =>
      nodes.map(
        (node) => `${colorScheme} ${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`,
      ),
    );
    expect(found).toEqual([]);
  }
  expect(await smallTargets(page)).toEqual([]);
}
