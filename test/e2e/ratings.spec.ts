import { seedEntries } from '@/dev/seedRecords';
import { signUp } from '@/dev/testClient';
import { expectAccessible } from './support/accessibility';
import { expect, openAs, openAsNewViewer, storedAt, test } from './support/app';

const INTERSTELLAR = 'tt0816692';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const stars = (page, count) => page.getByRole('radio', { name: `${count} stars` });

test.use({ timezoneId: 'Pacific/Kiritimati' });

test('Watched offers the stars at once, and its day and note stay the same in another time zone', async ({
  page,
  browser,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const viewer = await openAsNewViewer(page, `/title/${INTERSTELLAR}`);
  await page.getByRole('radio', { name: 'Watched' }).click();
  await expect(page.getByText('How was it?')).toBeInViewport();
  await stars(page, 5).click();
  await expect(stars(page, 5)).toBeChecked();
  await stars(page, 5).click();
  await expect(stars(page, 5)).not.toBeChecked();

  await button(page, 'Add a note').click();
  await page.getByLabel('Private note').fill('<b>70mm</b> with Dad');
  await page.getByLabel('Watched on').fill('2999-01-01');
  await button(page, 'Save').click();
  await expect(page.getByText('That day has not come yet.')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
  await page.getByLabel('Watched on').fill('2015-01-01');
  await button(page, 'Save').click();
  await expect(button(page, 'Watched 1 Jan 2015')).toBeVisible();
  await expect
    .poll(() => storedAt(`users/${viewer.uid}/libraryEntries/${INTERSTELLAR}`))
    .toMatchObject({ watchedOn: '2015-01-01', note: '<b>70mm</b> with Dad' });

  const aDayBehind = await browser.newPage({ timezoneId: 'Pacific/Pago_Pago' });
  await openAs(aDayBehind, viewer, `/title/${INTERSTELLAR}`);
  await expect(button(aDayBehind, 'Watched 1 Jan 2015')).toBeVisible();
  await expect(aDayBehind.getByText('<b>70mm</b> with Dad')).toBeVisible();
  await aDayBehind.close();
});

test('leaving Watched offers an Undo that restores the watched date', async ({ page }) => {
  const viewer = await signUp();
  await seedEntries(viewer.uid, [
    { imdbId: INTERSTELLAR, status: 'watched', addedAt: 1, finishedAt: 1, watchedOn: '2015-01-01' },
  ]);
  await openAs(page, viewer, `/title/${INTERSTELLAR}`);
  const watchedDate = button(page, 'Watched 1 Jan 2015');
  await expect(watchedDate).toBeVisible();

  await page.getByRole('radio', { name: 'Watching' }).click();
  await expect(watchedDate).toBeHidden();
  await button(page, 'Undo').click();
  await expect(watchedDate).toBeVisible();
});

test('a newcomer rates ten dealt titles and has a taste', async ({ page }) => {
  await openAsNewViewer(page, '/library/taste');
  await expect(page.getByText('Nothing watched yet')).toBeVisible();
  await button(page, 'Rate what you’ve seen').click();
  await expect(stars(page, 4)).toBeVisible();
  await expectAccessible(page);

  const name = page.getByRole('heading', { level: 2 });
  const dealt = [];
  async function answer(control) {
    dealt.push(await name.innerText());
    await control.click();
    await expect(name).not.toHaveText(dealt.at(-1));
  }

  await answer(stars(page, 2));
  await button(page, 'Undo').click();
  await expect(name).toHaveText(dealt.pop());
  await answer(button(page, 'Skip'));
  await answer(button(page, 'Watchlist'));
  await expect(page.getByText('0 of 10 rated')).toBeVisible();
  for (let rated = 0; rated < 10; rated += 1) await answer(stars(page, 4));
  expect(new Set(dealt).size).toBe(12);

  await button(page, 'See your taste').click();
  await expect(page.getByText('10 titles watched')).toBeVisible();
  await expect(page.getByRole('link', { name: '4 stars, 10 titles' })).toBeVisible();
});

test('each bar of Your taste opens the titles that it counts, for all time or a year', async ({
  page,
}) => {
  const viewer = await signUp();
  const history = [
    [INTERSTELLAR, 5, '2025-12-31'],
    ['tt1375666', 2, '2026-01-01'],
    ['tt0078748', 5, '2026-06-01'],
    ['tt0068646', 4, '2026-07-01'],
  ];
  await seedEntries(
    viewer.uid,
    history.map(([imdbId, userRating, watchedOn]) => {
      const at = Date.parse(watchedOn);
      return { imdbId, userRating, watchedOn, status: 'watched', addedAt: at, finishedAt: at };
    }),
  );
  await openAs(page, viewer, '/library/taste');
  await expect(page.getByText('4 titles watched')).toBeVisible();
  await expect(page.getByText('Average 4.0')).toBeVisible();
  await expect(page.getByRole('group', { name: 'You liked less than most' })).toContainText(
    'Inception',
  );
  await expectAccessible(page);

  async function expectBarOpens(bar, names) {
    await page.getByRole('link', { name: bar }).click();
    await expect(page.getByRole('tab', { name: 'Watched', selected: true })).toBeVisible();
    await expect(
      page.getByRole('link', { name: /^(Interstellar|Inception|Alien|The Godfather),/ }),
    ).toHaveCount(names.length);
    for (const name of names)
      await expect(page.getByRole('link', { name: `${name},` })).toBeVisible();
    await page.goBack();
  }

  await expectBarOpens('5 stars, 2 titles', ['Interstellar', 'Alien']);
  await expectBarOpens('1970s, 2 titles', ['Alien', 'The Godfather']);
  await expectBarOpens('Christopher Nolan, 2 titles', ['Interstellar', 'Inception']);
  await page.getByRole('radio', { name: '2026' }).click();
  await expectBarOpens('Sci-Fi, 2 titles', ['Inception', 'Alien']);
});
