import { describe, expect, test } from 'vitest';
import { formatAmount } from '../money';
import { lapsedService } from './ownership';
import { planFormSchema, readPrice } from './planForm';
import { dueReminders, renewalAfter } from './reminders';
import { nextRenewal, renewalLabel } from './renewal';
import { totalsByCurrency } from './totals';
import { judgeWorth } from './worth';

const plan = (extra) => ({
  id: 'a',
  serviceId: 'hulu',
  price: 1000,
  currency: 'USD',
  cycle: 'monthly',
  startDate: '2026-09-10',
  status: 'active',
  remind: true,
  ...extra,
});

describe('renewals', () => {
  test('a plan from 31 January keeps to the end of short months, and returns to the 31st', () => {
    const monthly = plan({ startDate: '2027-01-31' });
    const following = ['2027-01-31', '2027-02-28', '2027-03-31'].map((day) =>
      renewalAfter(monthly, day),
    );
    expect(following).toEqual(['2027-02-28', '2027-03-31', '2027-04-30']);
  });

  test.each([
    ['yearly', '2028-02-29', '2028-03-01', '2029-02-28'],
    ['yearly', '2028-02-29', '2031-03-01', '2032-02-29'],
    ['monthly', '2026-09-15', '2027-01-07', '2027-01-15'],
    ['monthly', '2027-06-20', '2027-01-07', '2027-06-20'],
    ['monthly', '1999-03-01', '2027-03-01', '2027-03-01'],
  ])('%s from %s, seen on %s, is next due on %s', (cycle, startDate, today, due) => {
    expect(nextRenewal({ cycle, startDate }, today)).toBe(due);
  });

  test('a renewal due today reads "Today", and one in another year has its year', () => {
    expect(renewalLabel('2027-03-01', '2027-03-01')).toBe('Today');
    expect(renewalLabel('2028-02-10', '2027-03-01')).toBe('10 Feb 2028');
  });
});

describe('prices', () => {
  test.each(['12,99', '12.99', ' $12.99 ', '12,99 €', 'US$ 12.99', '12.99 usd', '１２.９９'])(
    '%j is 12.99',
    (typed) => {
      expect(readPrice(typed, 'USD')).toEqual({ price: 1299 });
    },
  );

  test.each([
    ['19.99', 'USD'],
    ['890', 'JPY'],
    ['2.750', 'KWD'],
    ['0.00', 'USD'],
    ['999.99', 'USD'],
  ])('%s %s is shown as it was typed', (typed, currency) => {
    expect(formatAmount(readPrice(typed, currency).price, currency)).toBe(typed);
  });

  test.each([
    ['1000', 'USD', 'from 0 to 999.99'],
    ['-1', 'USD', 'from 0 to 999.99'],
    ['abc', 'USD', 'such as 12.99'],
    ['', 'USD', 'such as 12.99'],
    ['1e2', 'USD', 'such as 12.99'],
    ['99¢', 'USD', 'such as 12.99'],
    ['99p', 'GBP', 'such as 12.99'],
    ['1k', 'USD', 'such as 12.99'],
    ['1,000', 'USD', 'at most 2 decimals'],
    ['1,490', 'JPY', 'no decimals'],
  ])('%j in %s is refused', (typed, currency, problem) => {
    expect(readPrice(typed, currency)).toEqual({ problem: expect.stringContaining(problem) });
  });

  test('the dot of an abbreviation is not a decimal point', () => {
    expect(readPrice('Rs.99', 'INR')).toEqual({ price: 9900 });
  });

  test('a form reports each mistake at its field', () => {
    const { error } = planFormSchema.safeParse(
      plan({ serviceId: '', customName: '  ', price: 'abc', startDate: '' }),
    );
    expect(error.issues.map((issue) => issue.path[0]).sort()).toEqual([
      'customName',
      'price',
      'startDate',
    ]);
  });
});

describe('totals', () => {
  test('three plans of 100.00 a year are 25.00 a month', () => {
    const yearly = plan({ price: 10000, cycle: 'yearly' });
    expect(totalsByCurrency([yearly, yearly, yearly])).toEqual([
      { currency: 'USD', monthly: 2500, yearly: 30000 },
    ]);
  });

  test('currencies stay apart, and stopped plans count for nothing', () => {
    const plans = [
      plan(),
      plan({ currency: 'CAD', price: 700 }),
      plan({ status: 'paused' }),
      plan({ status: 'cancelled' }),
    ];
    expect(totalsByCurrency(plans)).toMatchObject([
      { currency: 'CAD', monthly: 700 },
      { currency: 'USD', monthly: 1000 },
    ]);
  });
});

describe('reminders in the app', () => {
  test('show from three days ahead until the renewal has passed', () => {
    const days = ['2027-01-06', '2027-01-07', '2027-01-10', '2027-01-11'];
    expect(days.map((day) => dueReminders([plan()], [], day).length)).toEqual([0, 1, 1, 0]);
  });

  test('stopped and silenced plans remind nobody', () => {
    const plans = [
      plan({ status: 'paused' }),
      plan({ status: 'cancelled' }),
      plan({ remind: false }),
    ];
    expect(dueReminders(plans, [], '2027-01-08')).toEqual([]);
  });

  test('a dismissal lasts for that renewal only', () => {
    const left = [{ subscriptionId: 'a', renewsOn: '2027-01-10', dismissed: true }];
    expect(dueReminders([plan()], left, '2027-01-08')).toEqual([]);
    expect(dueReminders([plan()], left, '2027-02-08')).toMatchObject([{ renewsOn: '2027-02-10' }]);
  });
});

test('an owned service lapses only when its last active plan stops', () => {
  const paused = plan({ status: 'paused' });
  expect(lapsedService(plan(), paused, [paused], ['hulu'])).toBe('hulu');
  expect(lapsedService(plan(), undefined, [], ['hulu'])).toBe('hulu');
  expect(lapsedService(paused, undefined, [], ['hulu'])).toBe('hulu');
  expect(lapsedService(plan(), paused, [paused, plan({ id: 'b' })], ['hulu'])).toBeUndefined();
  expect(lapsedService(paused, { ...paused, price: 1 }, [paused], ['hulu'])).toBeUndefined();
  expect(lapsedService(plan(), paused, [paused], [])).toBeUndefined();
});

describe('keep or pause', () => {
  const title = (status, ...serviceIds) => ({
    entry: { status },
    card: {
      name: 'Shōgun',
      country: 'US',
      offers: serviceIds.map((serviceId) => ({ serviceId, kind: 'subscription' })),
    },
  });
  const covered = (day) => ({
    US: Object.fromEntries(
      ['netflix', 'hulu', 'mubi'].map((id) => [id, { checkedAt: Date.parse(day), offers: 9 }]),
    ),
  });
  const saved = [
    ...Array(6).fill(title('watchlist', 'netflix', 'mubi')),
    ...Array(2).fill(title('watchlist', 'mubi')),
    title('watched', 'hulu'),
  ];
  const judge = (extra) =>
    judgeWorth({
      plans: [plan(), plan({ id: 'b', serviceId: 'netflix' })],
      saved,
      context: { country: 'US', ownedServiceIds: ['netflix', 'hulu'], today: '2027-01-07' },
      coverage: covered('2027-01-05'),
      ...extra,
    });

  test('suggests the idle service, and the one that would add most', () => {
    const { pause, unlock, uses } = judge();
    expect(pause).toMatchObject({
      plan: { serviceId: 'hulu' },
      reason: 'Renews in 3 days, with nothing from your watchlist on it.',
    });
    expect(unlock).toEqual({ serviceId: 'mubi', titles: 2 });
    expect(uses.get('netflix')).toEqual({ watching: [], onWatchlist: 6, onlyHere: 6 });
  });

  test.each([
    ['a service being watched', { saved: [...saved, title('watching', 'hulu', 'netflix')] }],
    ['a service with a title that no other has', { saved: [...saved, title('watchlist', 'hulu')] }],
    ['a yearly plan with months to run', { plans: [plan({ cycle: 'yearly' })] }],
    ['anything on a thin library', { saved: saved.slice(0, 3) }],
    ['anything on old availability', { coverage: covered('2026-10-01') }],
    ['anything without availability', { coverage: {} }],
  ])('never suggests pausing %s', (_, evidence) => {
    expect(judge(evidence).pause).toBeUndefined();
  });
});
