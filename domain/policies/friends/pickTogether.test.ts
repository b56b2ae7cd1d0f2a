import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { compareWatchlists } from './compareWatchlists';
import { pickTogether, whyTogether } from './pickTogether';

const candidate = (side, rating) => ({ side, card: { rating } });
const everyDraw = (candidates) =>
  new Set(range(100).map((step) => pickTogether(candidates, step / 100)?.card.rating));

test('every saved title falls in exactly one column', () => {
  expect(compareWatchlists(['a', 'b', 'c'], ['d', 'c', 'a'])).toEqual({
    both: ['a', 'c'],
    onlyMe: ['b'],
    onlyThem: ['d'],
  });
});

test('a title that both saved beats a better one that only one did', () => {
  const either = [candidate('onlyMe', 9), candidate('onlyThem', 8)];
  expect(everyDraw([...either, candidate('both', 5)])).toEqual(new Set([5]));
  expect(everyDraw(either)).toEqual(new Set([9, 8]));
  expect(pickTogether([], 0.5)).toBeUndefined();
});

test('draws among the ten best rated', () => {
  expect(everyDraw(range(15).map((rating) => candidate('both', rating)))).toEqual(
    new Set(range(5, 15)),
  );
});

test('the Why names a service only when the title is included with it', () => {
  const context = { country: 'US', ownedServiceIds: ['hulu'], today: '2027-01-01' };
  const why = (side, kind) =>
    whyTogether(
      { side, card: { country: 'US', offers: [{ serviceId: 'hulu', kind }] } },
      'Maya',
      context,
      () => 'Hulu',
    );
  expect(why('both', 'subscription')).toBe('You both saved it, and it’s on your Hulu.');
  expect(why('onlyThem', 'rent')).toBe('Maya saved it.');
});
