import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { CatalogueView } from '../catalogue/CatalogueView';
import { findCandidates } from './findCandidates';

const DEFAULT_FACTS = { type: 'movie', year: '2020', genres: ['Drama'], rating: 7, votes: 100_000 };
const createTitle = (imdbId, facts = {}) => ({ ...DEFAULT_FACTS, imdbId, name: imdbId, ...facts });
const createTitles = (prefix, count, facts = {}) =>
  range(count).map((index) => createTitle(`${prefix}${index}`, facts));

/** Ranks `titles` among 50 default ones, for a viewer who gave five stars to each of `liked`. */
function getRankedIds(titles, { liked = [], favouriteGenres = ['Drama'] }) {
  const catalogue = new CatalogueView(
    [...createTitles('default', 50), ...liked, ...titles],
    [],
    'US',
    {},
  );
  const { cards } = findCandidates(catalogue, {
    context: { country: 'US', ownedServiceIds: [], today: '2026-01-01' },
    filter: {},
    hiddenGems: false,
    favouriteGenres,
    idsByStars: [[], [], [], [], liked.map((title) => title.imdbId)],
    excludedIds: [],
  });
  return cards.map((card) => card.imdbId);
}

test.each([
  ['old titles', { year: '1955' }],
  ['series', { type: 'series' }],
  ['less-known titles', { votes: 50_000 }],
])('a viewer who likes %s is offered one first', (_label, facts) => {
  const liked = createTitles('liked', 5, facts);
  expect(getRankedIds([createTitle('expected', facts)], { liked })[0]).toBe('expected');
});

test('a rare favourite genre outweighs a common one', () => {
  const western = createTitle('western', { genres: ['Western'] });
  expect(getRankedIds([western], { favouriteGenres: ['Drama', 'Western'] })[0]).toBe('western');
});

test('a title with no year, genres, rating or votes is still a candidate', () => {
  const facts = { year: '', genres: [], rating: undefined, votes: undefined };
  expect(getRankedIds([createTitle('bare', facts)], {})).toContain('bare');
});

test('a viewer with no favourite genres still gets candidates', () => {
  expect(getRankedIds([], { favouriteGenres: [] })).toHaveLength(50);
});
