import { expect, test } from 'vitest';
import { rankChart } from './charts';
import { SEED_TITLE_IDS } from './seedTitles';

/** Each row holds both a title's facts and its trend score. */
function rankIds(chart, rows) {
  const scores = rows.map((row) => ({ adds7d: 0, adds30d: 0, entries: 0, ...row }));
  const byId = new Map(rows.map((row) => [row.imdbId, row]));
  return rankChart(chart, scores, byId).map((title) => title.imdbId);
}

const recentlyAdded = [
  { imdbId: 'monthly', adds7d: 1, adds30d: 50 },
  { imdbId: 'weekly', adds7d: 9, adds30d: 9 },
  { imdbId: 'inactive' },
];

test('Trending is ordered by adds7d', () => {
  expect(rankIds('trending', recentlyAdded)).toEqual(['weekly', 'monthly']);
});

test('Popular is ordered by adds30d', () => {
  expect(rankIds('popular', recentlyAdded)).toEqual(['monthly', 'weekly']);
});

test('Top Rated orders by rating the titles with at least 7.0 and 20 entries', () => {
  const rows = [
    { imdbId: 'atThreshold', rating: 7, entries: 20 },
    { imdbId: 'highest', rating: 9, entries: 20 },
    { imdbId: 'tooFewEntries', rating: 9.5, entries: 19 },
    { imdbId: 'ratedTooLow', rating: 6.9, entries: 500 },
  ];
  expect(rankIds('topRated', rows)).toEqual(['highest', 'atThreshold']);
});

test('votes break a tie', () => {
  const rows = [
    { imdbId: 'fewVotes', adds7d: 2, votes: 10 },
    { imdbId: 'manyVotes', adds7d: 2, votes: 1000 },
  ];
  expect(rankIds('trending', rows)).toEqual(['manyVotes', 'fewVotes']);
});

test('seed titles follow the scored titles, without duplicates', () => {
  const [firstSeed, secondSeed] = SEED_TITLE_IDS.trending;
  const rows = [
    { imdbId: firstSeed },
    { imdbId: secondSeed, adds7d: 2 },
    { imdbId: 'scored', adds7d: 1 },
  ];
  expect(rankIds('trending', rows)).toEqual([secondSeed, 'scored', firstSeed]);
});

test('a score for a title that is not in the catalogue is ignored', () => {
  expect(rankChart('trending', [{ imdbId: 'missing', adds7d: 5 }], new Map())).toEqual([]);
});
