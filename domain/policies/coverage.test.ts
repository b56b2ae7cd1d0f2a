import { expect, it } from 'vitest';
import { checkedWhen, freshnessOf } from './coverage';

const today = '2027-03-10';
const checked = (day) => ({ checkedAt: Date.parse(`${day}T12:00:00`), offers: 1 });
const coverage = { US: { netflix: checked('2027-02-07'), hulu: checked('2027-03-08') } };

it('dates a country by its last import, and a service by its own', () => {
  const here = { country: 'US', today };
  expect(freshnessOf(coverage, here)).toEqual({ state: 'fresh', checkedOn: '2027-03-08' });
  expect(freshnessOf(coverage, here, 'netflix')).toEqual({ state: 'old', checkedOn: '2027-02-07' });
  expect(freshnessOf(coverage, here, 'mubi').state).toBe('missing');
  expect(freshnessOf(coverage, { country: 'NA', today }).state).toBe('missing');
});

it.each([
  ['2027-03-11', 'checked today'],
  ['2027-03-09', 'checked yesterday'],
  ['2027-03-08', 'checked 2 days ago'],
  ['2027-02-07', 'checked 7 Feb 2027'],
])('words %s as "%s"', (day, words) => {
  expect(checkedWhen(day, today)).toBe(words);
});
