import { SAMPLE_TITLES } from '@/dev/sample/sampleTables';
import { emulatedServer, seedEntries } from '@/dev/seedRecords';
import { signUp } from '@/dev/testClient';
import { cardCalls } from '@/domain/calls/cardCalls';
import { titleCalls } from '@/domain/calls/titleCalls';
import { DAY_MS, utcDay } from '@/domain/policies/calendar';
import { expectAccessible } from './support/accessibility';
import { expect, openAs, openAsNewViewer, storedAt, test } from './support/app';

const SEVERANCE = 'tt11280740';
const TED_LASSO = 'tt10986410';
const STRANGER_THINGS = 'tt4574334';

const verdict = (page) => page.getByTestId('verdict').filter({ visible: true });
const offerRow = (page, name) => page.getByRole('group', { name, exact: true });
const link = (page, name) => page.getByRole('link', { name });
const back = (page) => page.getByRole('button', { name: 'Back' }).click();

/** A sample title whose offers in the United States suit a test. */
async function titleWhere(suits) {
  const { docs } = await emulatedServer()
    .db.collection('availability')
    .select('countries.US')
    .get();
  const found = docs.find((doc) => suits(doc.get('countries.US') ?? []));
  return SAMPLE_TITLES.find((title) => title.imdbId === found.id);
}

async function openWithWatchlist(page, path, imdbIds, preferences?) {
  const viewer = await signUp(preferences);
  await seedEntries(
    viewer.uid,
    imdbIds.map((imdbId) => ({ imdbId, status: 'watchlist', addedAt: 1 })),
  );
  await openAs(page, viewer, path);
  return viewer;
}

/** Notes the addresses that the app opens, and visits none. */
async function noteOpenedLinks(page) {
  const opened = [];
  await page.exposeFunction('noteLink', (url) => opened.push(url));
  await page.addInitScript(() => (window.open = (url) => void window.noteLink(url)));
  return opened;
}

/** Lets `modify` mutate every reply to one action of a Cloud Function. */
async function modifyReplies(page, { endpoint, action }, modify) {
  await page.route(`**/${endpoint}`, async (route) => {
    if (route.request().postDataJSON()?.data.action !== action) return route.fallback();
    const response = await route.fetch();
    const json = await response.json();
    modify(json.result);
    return route.fulfill({ response, json });
  });
}

test.afterEach(({ page }) => page.unrouteAll({ behavior: 'ignoreErrors' }));

test('a title that is only for rent on an owned service shows Rent, is not green, and fails My services', async ({
  page,
}) => {
  const rental = await titleWhere(
    (offers) =>
      offers.every(({ kind }) => kind === 'rent' || kind === 'buy') &&
      offers.some(({ kind, serviceId }) => kind === 'rent' && serviceId === 'prime-video'),
  );
  const opened = await noteOpenedLinks(page);
  await openWithWatchlist(page, `/title/${rental.imdbId}`, [rental.imdbId, STRANGER_THINGS], {
    ownedServiceIds: ['netflix', 'prime-video'],
  });

  await expect(verdict(page)).toContainText(/Rent for \$\d\.99On Prime Video/);
  const first = offerRow(page, 'Rent').getByRole('link').first();
  await expect(first).toContainText(/Prime Video\$\d\.99 · Yours/);
  await expect(first.getByText('Prime Video')).toHaveCSS('color', 'rgb(247, 239, 226)');
  await expect(page.getByRole('region', { name: 'Where to watch' })).not.toContainText('Included');
  await first.click();
  await link(page, 'Open Prime Video').click();
  await expect.poll(() => opened).toEqual(Array(2).fill('https://www.primevideo.com/'));
  await expectAccessible(page);

  await page.goto('/library?tab=watchlist');
  await expect(link(page, `${rental.name},`)).toContainText('Rent or buy');
  await page.getByRole('checkbox', { name: 'My services' }).click();
  await expect(link(page, `${rental.name},`)).toBeHidden();
  await expect(link(page, /^Stranger Things/)).toBeVisible();
});

test('a title on another service makes that service’s case, and "I have this" shows everywhere at once', async ({
  page,
}) => {
  const { uid } = await openWithWatchlist(page, '/library?tab=watchlist', [
    SEVERANCE,
    TED_LASSO,
    STRANGER_THINGS,
  ]);
  await link(page, /^Severance.*On Apple TV/).click();
  await expect(verdict(page)).toContainText('Not on your servicesStreams on Apple TV');
  await expectAccessible(page);

  await link(page, 'Apple TV has this and 1 more on your watchlist').click();
  await expect(page.getByText('2 titles on your watchlist')).toBeVisible();
  await expect(link(page, /^Ted Lasso/)).toBeVisible();
  await back(page);

  const claim = page.getByRole('button', { name: 'I have this: Apple TV' });
  await claim.click();
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(verdict(page)).toContainText('Not on your services');
  await claim.click();
  await expect(verdict(page)).toContainText('Included with your Apple TV');
  await expect(offerRow(page, 'Stream').getByText('Included')).toHaveCSS(
    'color',
    'rgb(99, 221, 180)',
  );
  await back(page);
  await expect(link(page, /^Ted Lasso.*Included with your Apple TV/)).toBeVisible();
  await expect
    .poll(() => storedAt(`users/${uid}`))
    .toMatchObject({ ownedServiceIds: ['netflix', 'apple-tv'] });
});

test('changing to a country without offers says so, and lists where the title does stream', async ({
  page,
}) => {
  const { uid } = await openWithWatchlist(page, '/library?tab=watchlist', [STRANGER_THINGS]);
  await link(page, /^Stranger Things.*Included/).click();
  await page.getByRole('button', { name: /^United States · checked/ }).click();
  await page.getByRole('searchbox', { name: 'Find a country' }).fill('nam');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Namibia' }).click();

  await expect(verdict(page)).toHaveText('No streaming info for your region.');
  const netflix = page.getByRole('listitem').first();
  await expect(netflix).toContainText(/Netflix · Yours.* and \d+ more/);
  await netflix.getByRole('button').click();
  await expect(netflix).toContainText('United States');
  await expectAccessible(page);

  await back(page);
  await expect(link(page, /^Stranger Things.*No streaming info/)).toBeVisible();
  await expect
    .poll(() => storedAt(`users/${uid}`))
    .toMatchObject({ country: 'NA', countryChosen: true });
});

test('a service that no import has covered for months is called old', async ({ page }) => {
  await modifyReplies(page, titleCalls.directory, ({ coverage }) => {
    coverage.US.netflix.checkedAt -= 90 * DAY_MS;
  });
  await openAsNewViewer(page, `/title/${STRANGER_THINGS}`);
  await expect(page.getByText('The info for Netflix is over a month old')).toBeVisible();
});

test('Library takes up an import that Title Detail reveals', async ({ page }) => {
  let isBeforeImport = true;
  await modifyReplies(page, titleCalls.directory, (directory) => {
    if (isBeforeImport) directory.version = 'previous';
  });
  await modifyReplies(page, cardCalls.cards, ([card]) => {
    if (isBeforeImport) card.offers = [];
  });
  await openWithWatchlist(page, '/library', [STRANGER_THINGS]);
  const staleRow = link(page, /^Stranger Things.*No streaming info/);
  await expect(staleRow).toBeVisible();

  isBeforeImport = false;
  await staleRow.click();
  await expect(verdict(page)).toContainText('Included with your Netflix');
  await back(page);
  await expect(link(page, /^Stranger Things.*Included with your Netflix/)).toBeVisible();
});

test('the Watchlist opens with what is new on the viewer’s services', async ({ page }) => {
  await modifyReplies(page, cardCalls.cards, (cards) => {
    for (const offer of cards.flatMap((card) => card.offers)) offer.arrivedOn = utcDay(Date.now());
  });
  await openWithWatchlist(page, '/library', [SEVERANCE, STRANGER_THINGS]);

  const rail = page.getByRole('group', { name: 'New on your services' });
  await expect(rail.getByRole('link')).toHaveText([/^Stranger ThingsArrived \d+ \w{3}Netflix$/]);
});

test('the Watchlist opens with what is about to leave the viewer’s services', async ({ page }) => {
  const [from, to] = [2, 25].map((days) => utcDay(Date.now() + days * DAY_MS));
  const leaving = await titleWhere((offers) =>
    offers.some(
      ({ serviceId, leavesOn }) => serviceId === 'netflix' && leavesOn > from && leavesOn < to,
    ),
  );
  await openWithWatchlist(page, '/library?tab=watchlist', [leaving.imdbId, STRANGER_THINGS]);

  const rail = page.getByRole('group', { name: 'Leaving soon' });
  await expect(rail.getByRole('link')).toContainText(leaving.name);
  await expectAccessible(page);
  await rail.getByRole('link').click();
  await expect(verdict(page)).toContainText(/Included with your NetflixLeaves \d+ \w{3}/);
});

test('My services offers the country’s services first, each with a page of its best', async ({
  page,
}) => {
  await openAsNewViewer(page, '/services', { country: 'GB' });
  await expect(page.getByRole('list', { name: 'In your country' })).toContainText('Apple TV');
  await expect(page.getByRole('list', { name: 'In other countries' })).toContainText('Hulu');
  await page.getByRole('checkbox', { name: /^Apple TV/ }).click();
  await expect(page.getByText('You have 2 services')).toBeVisible();
  await expectAccessible(page);

  await link(page, /^Apple TV/).click();
  await expect(link(page, /^Severance.*Included with your Apple TV/)).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('checkbox', { name: /^Apple TV/ }).click();
  await expect(link(page, /^Severance.*On Apple TV/)).toBeVisible();
  await page.getByRole('tab', { name: 'Watchlist' }).click();
  await expect(page.getByText('Nothing here on Apple TV')).toBeVisible();

  await page.goto('/services/betamax');
  await expect(page.getByText('We don’t know this service')).toBeVisible();
});
