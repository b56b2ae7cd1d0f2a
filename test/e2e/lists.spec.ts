import { SAMPLE_TITLES } from '@/dev/sample/sampleTables';
import { seedList } from '@/dev/seedLists';
import { emulatedServer } from '@/dev/seedRecords';
import { signUp } from '@/dev/testClient';
import { expectAccessible } from './support/accessibility';
import { expect, openAs, openAsNewViewer, test } from './support/app';
import { drag, expectRows, idOf, POINTERS, rowOf } from './support/titleRows';

const HUNDRED = SAMPLE_TITLES.slice(0, 100);
const button = (page, name) => page.getByRole('button', { name, exact: true });

/** The server's live lists by name, each with its titles' ids in order. */
async function storedLists(uid: string) {
  const { docs } = await emulatedServer().db.collection(`users/${uid}/watchlists`).get();
  return Object.fromEntries(
    docs
      .map((doc) => doc.data())
      .filter((list) => !list.deleted)
      .map(({ name, items = {} }) => [
        name,
        Object.keys(items).sort((a, b) => items[a].position - items[b].position),
      ]),
  );
}

async function openList(page, imdbIds: string[]) {
  const viewer = await signUp();
  await openAs(page, viewer, `/library/lists/${await seedList(viewer.uid, 'Marathon', imdbIds)}`);
  return viewer;
}

async function createList(page, name: string) {
  await button(page, 'New list').click();
  await page.getByRole('textbox', { name: 'List name' }).fill(name);
  await button(page, 'Create list').click();
}

test('acceptance 4: a free viewer’s fourth list opens the paywall, and is not created', async ({
  page,
}) => {
  const { uid } = await openAsNewViewer(page, '/library?tab=lists');
  await expect(page.getByText('No lists yet')).toBeVisible();
  for (const name of ['One', 'Two', 'Three', 'Four']) await createList(page, name);
  await expect(page).toHaveURL(/\/paywall/);

  await page.goBack();
  await expect(page.getByText('3 of 3 free lists')).toBeVisible();
  await expect(page.getByRole('link', { name: /^Four/ })).toHaveCount(0);
  await expect.poll(() => storedLists(uid)).toEqual({ One: [], Two: [], Three: [] });
  await expectAccessible(page);
});

test('Title Detail adds to lists and takes out, and a full list opens the paywall', async ({
  page,
}) => {
  const viewer = await signUp();
  const full = HUNDRED.map(({ imdbId }) => imdbId);
  await seedList(viewer.uid, 'Classics', full);
  await openAs(page, viewer, `/title/${idOf('Arrival')}`);

  await button(page, 'Add to list').click();
  await expect(page.getByRole('checkbox', { name: 'Classics 100 titles' })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('checkbox', { name: /^Classics/ }).click();
  await expect(page).toHaveURL(/\/paywall/);
  await page.goBack();
  await expect(page.getByRole('radio', { name: 'Watchlist' })).not.toBeChecked();

  await button(page, 'Add to list').click();
  await createList(page, 'classics');
  await expect(page.getByText('You already have a list of this name.')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('textbox', { name: 'List name' }).fill('First contact');
  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Create list').click();
  await expect(page.getByRole('checkbox', { name: /^First contact/ })).toBeChecked();
  await button(page, 'Close').click();
  await expect(page.getByRole('radio', { name: 'Watchlist' })).toBeChecked();
  await expect
    .poll(() => storedLists(viewer.uid))
    .toEqual({ Classics: full, 'First contact': [idOf('Arrival')] });

  await button(page, 'In 1 list').click();
  await page.getByRole('checkbox', { name: /^First contact/ }).click();
  await expect.poll(() => storedLists(viewer.uid)).toEqual({ Classics: full, 'First contact': [] });
});

for (const [kind, pointerOn] of Object.entries(POINTERS)) {
  test.describe(`by ${kind}`, () => {
    test.use({ hasTouch: kind === 'touch' });

    test('dragging a handle reorders a list', async ({ page }) => {
      const { uid } = await openList(page, ['Alien', 'Babe', 'Coco'].map(idOf));
      await expectRows(page, ['Alien', 'Babe', 'Coco']);
      const pointer = await pointerOn(page);
      const handleOf = (name) => rowOf(page, name).getByTestId('drag-handle');

      await drag(pointer, handleOf('Coco'), { dy: -200 });
      await expectRows(page, ['Coco', 'Alien', 'Babe']);
      await drag(pointer, handleOf('Alien'), { dy: 110 });
      await expectRows(page, ['Coco', 'Babe', 'Alien']);
      await expect
        .poll(() => storedLists(uid))
        .toEqual({ Marathon: ['Coco', 'Babe', 'Alien'].map(idOf) });
    });
  });
}

test.describe('by touch', () => {
  test.use({ hasTouch: true });

  test('dragging beside the handles scrolls a list', async ({ page }) => {
    await openList(
      page,
      HUNDRED.map(({ imdbId }) => imdbId),
    );
    await drag(await POINTERS.touch(page), rowOf(page, HUNDRED[3].name), { dy: -350 });
    await expect(page.getByRole('heading', { name: 'Marathon' })).not.toBeInViewport();
    await expect(rowOf(page, HUNDRED[7].name)).toBeAttached();
  });
});

test('a list is reordered from a menu, narrowed, renamed and deleted, with Undo', async ({
  page,
}) => {
  const order = ['Andor', 'Severance', 'Breaking Bad'];
  const { uid } = await openList(page, ['Severance', 'Breaking Bad', 'Andor'].map(idOf));
  await expect(page.getByText('1 on your services')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Options for Andor').click();
  await expectAccessible(page);
  await button(page, 'Move to top').click();
  await expectRows(page, order);

  await button(page, 'Options for Severance').click();
  await button(page, 'Remove from list').click();
  await expectRows(page, ['Andor', 'Breaking Bad']);
  await button(page, 'Undo').click();
  await expectRows(page, order);

  await page.getByText('My services', { exact: true }).click();
  await expectRows(page, ['Breaking Bad']);
  await expect(page.getByTestId('drag-handle')).toHaveCount(0);

  await button(page, 'List options').click();
  await expectAccessible(page);
  await button(page, 'Rename').click();
  await page.getByRole('textbox', { name: 'List name' }).fill('<b>Box sets</b>');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('heading', { name: '<b>Box sets</b>', level: 1 })).toBeVisible();

  await button(page, 'List options').click();
  await button(page, 'Delete list').click();
  await expect(page.getByText('No lists yet')).toBeVisible();
  await button(page, 'Undo').click();
  await page.getByRole('link', { name: /Box sets/ }).click();
  await expectRows(page, order);
  await expect.poll(() => storedLists(uid)).toEqual({ '<b>Box sets</b>': order.map(idOf) });
});
