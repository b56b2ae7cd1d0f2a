import { seedEntries, seedRecords } from '@/dev/seedRecords';
import { signUp } from '@/dev/testClient';
import { localDay, shiftDay } from '@/domain/policies/calendar';
import { SAMPLE_ORIGINALS } from '@/dev/sample/sampleTables';
import { expectAccessible } from './support/accessibility';
import { expect, goToTab, openAs, openAsNewViewer, storedAt, test } from './support/app';

const button = (page, name) => page.getByRole('button', { name, exact: true });

async function chooseService(page, name) {
  await page.getByRole('button', { name: /^Service:/ }).click();
  await page.getByRole('dialog', { name: 'Service' }).getByRole('button', { name }).click();
}

async function viewerPayingFor(serviceId, plan) {
  const viewer = await signUp({ ownedServiceIds: ['netflix', serviceId] });
  const startDate = shiftDay(localDay(Date.now()), 2);
  const stored = {
    id: 'plan',
    serviceId,
    price: 1199,
    currency: 'USD',
    cycle: 'monthly',
    startDate,
    nextRenewal: startDate,
    status: 'active',
    remind: false,
    ...plan,
  };
  await seedRecords(viewer.uid, 'subscriptions', [stored], ({ id }) => id);
  return viewer;
}

const ownedBy = async ({ uid }) => (await storedAt(`users/${uid}`)).ownedServiceIds;

test('acceptance 5: 10.00 monthly and 120.00 yearly total 20.00 USD per month', async ({
  page,
}) => {
  const viewer = await openAsNewViewer(page);
  await goToTab(page, 'Subscriptions');
  await expect(page.getByText('What do you pay for?')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('link', { name: 'Netflix Add price' }).click();
  await page.getByLabel('Price').fill('10.00');
  await button(page, 'Save').click();

  await button(page, 'Add a subscription').click();
  await chooseService(page, 'Hulu');
  await page.getByLabel('Price').fill(' $120,00 ');
  await page.getByRole('radio', { name: 'Yearly' }).click();
  await button(page, 'Save').click();

  await expect(page.getByText('20.00 USD per month')).toBeVisible();
  await expect(page.getByText('240.00 USD per year')).toBeVisible();
  await expect.poll(() => ownedBy(viewer)).toEqual(['netflix', 'hulu']);
});

test('acceptance 6: saving with no service or name shows an error and saves nothing', async ({
  page,
}) => {
  await openAsNewViewer(page, '/subscriptions');
  await button(page, 'Add a subscription').click();
  await page.getByLabel('Price').fill('9.99');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Choose a service, or type its name.');

  await page.getByLabel('Or type its name').fill('Cinema club');
  await page.getByLabel('Price').fill('1000');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Enter a price from 0 to 999.99.');
  await expect(page.getByLabel('Or type its name')).toHaveValue('Cinema club');
  await expectAccessible(page);
  await page.getByRole('button', { name: /^Currency:/ }).click();
  await page.getByRole('dialog').getByLabel('Search').fill('jp');
  await expectAccessible(page);
  await button(page, 'JPY').click();

  await button(page, 'Close').click();
  await button(page, 'Discard').click();
  await expect(page.getByText('What do you pay for?')).toBeVisible();
});

test('deleting asks about highlighting, and Undo brings back the plan and its tick', async ({
  page,
}) => {
  const viewer = await viewerPayingFor('hulu');
  await openAs(page, viewer, '/subscription/plan');
  await button(page, 'Delete').click();
  await button(page, 'Stop highlighting').click();
  await expect(page.getByText('What do you pay for?')).toBeVisible();
  await expect(page.getByRole('link', { name: 'Hulu Add price' })).toBeHidden();

  await button(page, 'Undo').click();
  await expect(page.getByText('11.99 USD per month')).toBeVisible();
  await expect.poll(() => ownedBy(viewer)).toEqual(['netflix', 'hulu']);
});

test('an idle service is suggested for a pause, and its reminder shows in the app', async ({
  page,
}) => {
  const viewer = await viewerPayingFor('mubi', { remind: true });
  const onNetflix = SAMPLE_ORIGINALS.filter(({ serviceId }) => serviceId === 'netflix').slice(0, 8);
  await seedEntries(
    viewer.uid,
    onNetflix.map(({ imdbId }) => ({ imdbId, status: 'watchlist', addedAt: 1 })),
  );
  await openAs(page, viewer, '/subscriptions');

  await expect(page.getByText('MUBI renews in 2 days for $11.99.')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Pause MUBI, save $11.99' })).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Dismiss the reminder for MUBI').click();
  await expect
    .poll(() => storedAt(`users/${viewer.uid}/reminders/plan`))
    .toMatchObject({ dismissed: true });

  await button(page, 'Review').click();
  await expect(page.getByText('does not pause it with MUBI')).toBeVisible();
  await expect(page.getByRole('link', { name: 'Open MUBI' })).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Mark as paused').click();
  await button(page, 'Stop highlighting').click();
  await expect(page.getByText('Nothing to pay')).toBeVisible();
  await expect.poll(() => ownedBy(viewer)).toEqual(['netflix']);
});

test.describe('in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('a plan due on 1 March reads "Today" that evening, offline', async ({ page, context }) => {
    await page.clock.install();
    await openAs(
      page,
      await viewerPayingFor('hulu', { startDate: '2026-09-01' }),
      '/subscriptions',
    );
    await expect(page.getByText('11.99 USD per month')).toBeVisible();
    await context.setOffline(true);
    await page.clock.setSystemTime('2027-03-01T20:00-08:00');
    await page.clock.runFor(60_000);
    await expect(page.getByText('Next renewal: Today')).toBeVisible();
  });
});
