import { expect, test } from 'vitest';
import { DAY_MS } from '../calendar';
import { listActivity, formatAge } from './activity';

const now = new Date(2027, 1, 20, 12).getTime();
const daysAgo = (days) => now - days * DAY_MS;

test('lists the last month newest first, and a date in the future cannot hold the top', () => {
  const friends = [
    {
      recent: {
        watching: [{ imdbId: 'a', at: daysAgo(3), season: 1, episode: 1 }],
        saved: [
          { imdbId: 'b', at: daysAgo(1) },
          { imdbId: 'old', at: daysAgo(31) },
        ],
      },
    },
    {
      recent: {
        watching: [{ imdbId: 'c', at: daysAgo(2) }],
        saved: [{ imdbId: 'future', at: daysAgo(-365) }],
      },
    },
  ];
  expect(listActivity(friends, now).map(({ verb, imdbId }) => `${verb} ${imdbId}`)).toEqual([
    'saved b',
    'is watching c',
    'started a',
  ]);
});

test('one friend contributes at most their latest viewing and their latest save', () => {
  const createItems = (prefix) =>
    [3, 1, 2].map((days) => ({ imdbId: prefix + days, at: daysAgo(days) }));
  const friend = { recent: { watching: createItems('watching'), saved: createItems('saved') } };
  expect(listActivity([friend], now).map(({ imdbId }) => imdbId)).toEqual(['watching1', 'saved1']);
});

test.each([
  [-0.001, 'just now'],
  [1 / 48, '30m ago'],
  [0.99, '23h ago'],
  [30, '30d ago'],
  [31, '20 Jan 2027'],
])('%d days ago reads "%s"', (days, words) => {
  expect(formatAge(daysAgo(days), now)).toBe(words);
});
