import { expect, type Page } from '@playwright/test';

const SMALLEST_TARGET = 44;
const AXE_SCRIPT_PATH = require.resolve('axe-core/axe.min.js');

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

async function findViolations(page: Page, colorScheme: 'light' | 'dark') {
  await page.emulateMedia({ colorScheme });
  await expect(page.locator('html')).toHaveCSS('color-scheme', colorScheme);
  await waitUntilStill(page);
  return page.evaluate(async () => {
    const { violations } = await window.axe.run({ resultTypes: ['violations'] });
    return violations.flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
    );
  });
}

/** Checks what is on screen with axe in both themes, and checks the size of every touch target. */
export async function expectAccessible(page: Page) {
  if (await page.evaluate(() => !window.axe)) await page.addScriptTag({ path: AXE_SCRIPT_PATH });
  expect(await findViolations(page, 'light'), 'light theme').toEqual([]);
  expect(await findViolations(page, 'dark'), 'dark theme').toEqual([]);
  expect(await smallTargets(page)).toEqual([]);
}
