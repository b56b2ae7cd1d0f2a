import { expect, goToTab, openAsNewViewer, test } from './support/app';

test('a sheet rests on the bottom edge of the window each time it opens', async ({ page }) => {
  await openAsNewViewer(page, '/settings/delete');
  for (let openCount = 0; openCount < 2; openCount++) {
    await page.getByRole('button', { name: 'Delete my account' }).click();
    const lastButton = page.getByRole('button', { name: 'Keep my account' });
    await lastButton.click({ trial: true });
    const { y, height } = await lastButton.locator('..').boundingBox();
    expect(y + height).toBeCloseTo(page.viewportSize().height, -1);
    await lastButton.click();
  }
});

test('the keyboard cannot focus a tab that is not showing', async ({ page }) => {
  await openAsNewViewer(page);
  const poster = page.getByTestId('poster').first();
  await expect(poster).toBeVisible();
  await goToTab(page, 'Library');
  await expect(page.getByRole('heading', { name: 'Library' })).toBeVisible();

  await poster.focus();
  await expect(poster).not.toBeFocused();
});
