import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { pick, range, sortBy } from 'es-toolkit';
import { SAMPLE_TITLES } from '@/dev/sample/sampleTables';
import { emulatedServer, seedEntries } from '@/dev/seedRecords';
import { signUp } from '@/dev/testClient';
import VERSION_1 from '../history/support/export-version-1.json';
import {
  createDiaryCsv,
  createFilmsCsv,
  createImdbRatingsCsv,
  createListCsv,
  createZip,
} from '../history/support/historyFixtures';
import { expectAccessible } from './support/accessibility';
import { expect, openAs, openAsNewViewer, storedAt, test } from './support/app';
import { expectRows, idOf } from './support/titleRows';

const DIARY = createDiaryCsv(
  '2021-03-04,Heat,1995,u,4.5,,,2021-03-02',
  '2021-03-05,Alien,1980,u,3,,,2021-03-03',
  '2021-03-06,Home Movie Number Nine,1999,u,2,,,2021-03-04',
  '2021-03-07,Arrival,2016,u,many,,,2021-03-05',
);

const getButton = (page: Page, name: string) => page.getByRole('button', { name });
const getServerEntry = ({ uid }, name) => storedAt(`users/${uid}/libraryEntries/${idOf(name)}`);

async function pickFile(page: Page, name: string, content: string | Uint8Array) {
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose files').click();
  await (await chooser).setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(content) });
}

async function downloadText(page: Page, buttonName: string) {
  const download = page.waitForEvent('download');
  await getButton(page, buttonName).click();
  return readFile(await (await download).path(), 'utf8');
}

async function countServerRecords({ uid }, collection: string) {
  const query = emulatedServer().db.collection(`users/${uid}/${collection}`).count();
  return (await query.get()).data().count;
}

test('a diary goes from an empty Library, through its preview, to the Watched tab', async ({
  page,
}) => {
  const viewer = await openAsNewViewer(page, '/library');
  await getButton(page, 'Import your history').click();
  await expect(getButton(page, 'Choose files')).toBeVisible();
  await expectAccessible(page);
  await pickFile(page, 'diary.csv', DIARY);
  await expect(page.getByText('1 rating rounded up')).toBeVisible();
  await expectAccessible(page);
  expect(await countServerRecords(viewer, 'libraryEntries')).toBe(0);

  await getButton(page, 'Import 1 title').click();
  await expect(page.getByText('Saved to your account')).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'Go to Library').click();
  await expectRows(page, ['Heat']);
  expect(await getServerEntry(viewer, 'Heat')).toMatchObject({
    watchedOn: '2021-03-02',
    userRating: 5,
    importedScore: 9,
    imported: true,
  });
});

test('a title that is a year off is imported once the viewer chooses it', async ({ page }) => {
  const viewer = await openAsNewViewer(page, '/import');
  await pickFile(page, 'diary.csv', DIARY);
  await getButton(page, 'To choose, 1 row').click();
  await page.getByRole('radio', { name: /Alien\s*1979/ }).click();
  await expectAccessible(page);
  await getButton(page, 'Done').click();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Stay')).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'Stay').click();
  await getButton(page, 'Import 2 titles').click();
  await expect.poll(() => getServerEntry(viewer, 'Alien')).toMatchObject({ userRating: 3 });
});

test('every row is listed, and titles that are not found can be saved', async ({ page }) => {
  await openAsNewViewer(page, '/import');
  await pickFile(page, 'diary.csv', DIARY);
  for (const [category, expectedText] of [
    ['Matched', 'Heat'],
    ['Skipped', '“many” is not a rating out of 5.'],
    ['Not found', 'Home Movie Number Nine (1999)'],
  ]) {
    await getButton(page, `${category}, 1 row`).click();
    await expect(page.getByRole('dialog')).toContainText(expectedText);
    await expectAccessible(page);
    await getButton(page, 'Close').click();
  }
  await getButton(page, 'Not found').click();
  expect(await downloadText(page, 'Save to import later')).toContain(
    'Home Movie Number Nine,1999,,watched,2,2021-03-04',
  );
});

test('the viewer can change what a file’s name implied', async ({ page }) => {
  const viewer = await openAsNewViewer(page, '/import');
  await pickFile(page, 'films.csv', createFilmsCsv('2021-03-04,Heat,1995,u'));
  await expect(page.getByRole('radio', { name: 'Watched' })).toBeChecked();
  await page.getByRole('radio', { name: 'Watchlist' }).click();
  await getButton(page, 'Import 1 title').click();
  await expect.poll(() => getServerEntry(viewer, 'Heat')).toMatchObject({ status: 'watchlist' });
});

test('a list past the free limit is named, and its titles reach the library', async ({ page }) => {
  const viewer = await openAsNewViewer(page, '/import');
  const lists = ['Heat,1995', 'Alien,1979', 'Up,2009', 'Dune,2021'].map((film, index) => [
    `lists/${index}.csv`,
    createListCsv(`List ${index + 1}`, film),
  ]);
  await pickFile(page, 'export.zip', createZip(Object.fromEntries(lists)));
  await expect(getButton(page, 'List 4')).toContainText('past the free limit');
  await expectAccessible(page);
  await getButton(page, 'Import 4 titles').click();
  await expect.poll(() => countServerRecords(viewer, 'libraryEntries')).toBe(4);
  expect(await countServerRecords(viewer, 'watchlists')).toBe(3);
});

test('an unrelated file and an empty one get different messages', async ({ page }) => {
  await openAsNewViewer(page, '/import');
  await pickFile(page, 'bank.csv', 'Date,Payee,Amount\n2021-01-01,Cinema,12.50\n');
  await expect(page.getByRole('alert')).toContainText('bank.csv is not a history');
  await pickFile(page, 'watchlist.csv', createFilmsCsv());
  await expect(page.getByRole('alert')).toContainText('watchlist.csv is empty');
});

test('a file picked while the catalogue is unreachable can be retried', async ({ page }) => {
  await page.route('**/catalogue', (route) => route.abort('internetdisconnected'));
  await openAsNewViewer(page, '/import');
  await pickFile(page, 'diary.csv', DIARY);
  await expect(page.getByText('Import needs a connection')).toBeVisible();
  await page.unroute('**/catalogue');
  await getButton(page, 'Try again').click();
  await expect(getButton(page, 'Import 1 title')).toBeEnabled();
});

test('closing the app before an import has synced loses nothing', async ({ page, context }) => {
  const viewer = await openAsNewViewer(page, '/import');
  const rows = range(300).map((index) => `${SAMPLE_TITLES[index].imdbId},8,2024-01-11,,movie,`);
  await pickFile(page, 'ratings.csv', createImdbRatingsCsv(...rows));
  await expect(getButton(page, 'Import 300 titles')).toBeEnabled();
  await page.route(/Firestore\/Write|documents:commit/, (route) => route.abort());
  await getButton(page, 'Import 300 titles').click();
  await expect(page.getByText('Your history is in')).toBeVisible();
  await page.close();
  expect(await countServerRecords(viewer, 'libraryEntries')).toBe(0);

  await openAs(await context.newPage(), viewer, '/library');
  await expect.poll(() => countServerRecords(viewer, 'libraryEntries')).toBe(300);
});

test('an export imported on one device is exported whole on another', async ({ page, browser }) => {
  const viewer = await openAsNewViewer(page, '/import');
  await pickFile(page, 'houselights.json', JSON.stringify(VERSION_1));
  await getButton(page, 'Import 4 titles').click();
  await expect(page.getByText('Saved to your account')).toBeVisible();

  const otherPage = await browser.newPage();
  await openAs(otherPage, viewer, '/export');
  const exported = JSON.parse(await downloadText(otherPage, 'Export everything'));
  await otherPage.close();
  const getSections = (content) =>
    Object.values(pick(content, ['library', 'lists', 'subscriptions', 'hiddenTitles'])).map(
      (records) => sortBy(records, ['id', 'imdbId']),
    );
  expect(getSections(exported)).toEqual(getSections(VERSION_1));
  expect(exported.profile).toMatchObject({ username: viewer.username, country: 'US' });
});

test('watched films export as a CSV for Letterboxd', async ({ page }) => {
  const viewer = await signUp();
  await seedEntries(viewer.uid, [
    { imdbId: idOf('Heat'), status: 'watched', addedAt: 1, userRating: 4, watchedOn: '2020-02-03' },
    { imdbId: idOf('Severance'), status: 'watched', addedAt: 2 },
  ]);
  await openAs(page, viewer, '/export');
  await expect(getButton(page, 'Watched films')).toContainText('1 film');
  await expectAccessible(page);
  expect(await downloadText(page, 'Watched films')).toBe(
    'imdbID,Title,Year,Rating,WatchedDate\r\ntt0113277,Heat,1995,4,2020-02-03\r\n',
  );
});
