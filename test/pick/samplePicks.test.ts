import { intersection, range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { loadBenchCatalogue } from '@/bench/catalogueData';
import { draw, topTen } from '@/domain/policies/pick/pickScore';
import { shortlistOf } from '@/domain/policies/pick/shortlist';
import { verdictFor } from '@/domain/policies/whereToWatch';
import { CatalogueView } from '@/functions/src/catalogue/CatalogueView';
import { findCandidates } from '@/functions/src/pick/findCandidates';
import { findSimilar } from '@/functions/src/pick/findSimilar';

const sample = loadBenchCatalogue(undefined, 'US');
const owning = (...ownedServiceIds) => ({ country: 'US', ownedServiceIds, today: '2026-01-01' });
const usual = {
  context: owning('netflix'),
  filter: {},
  hiddenGems: false,
  favouriteGenres: ['Comedy', 'Drama', 'Thriller'],
  idsByStars: [[], [], [], [], []],
  excludedIds: [],
};
const idsOf = (titles) => titles.map((title) => title.imdbId);
const ask = (changes, catalogue = sample) => findCandidates(catalogue, { ...usual, ...changes });

function tenFor(changes, catalogue = sample) {
  const reply = ask(changes, catalogue);
  return topTen(
    shortlistOf(reply, () => false),
    reply.likedGenres,
    changes.context ?? usual.context,
  );
}

const inCommon = (a, b) => intersection(idsOf(a), idsOf(b)).length;
const ofGenre = (genre, titles = sample.titles) =>
  titles.filter((title) => title.genres.includes(genre));

test('a horror fan and a family-film fan with no ratings get plainly different picks', () => {
  const horror = tenFor({ favouriteGenres: ['Horror', 'Thriller', 'Mystery'] });
  const family = tenFor({ favouriteGenres: ['Family', 'Animation', 'Comedy'] });
  expect([horror.length, family.length, inCommon(horror, family)]).toEqual([10, 10, 0]);
  expect(ofGenre('Horror', family)).toEqual([]);
  expect(ofGenre('Family', horror)).toEqual([]);
});

test('so do two viewers with the same genres and opposite ratings', () => {
  const [crime, romance] = ['Crime', 'Romance'].map((genre) => idsOf(ofGenre(genre)).slice(20, 30));
  const likesCrime = tenFor({ idsByStars: [romance, [], [], [], crime] });
  const likesRomance = tenFor({ idsByStars: [crime, [], [], [], romance] });
  expect(inCommon(likesCrime, likesRomance)).toBeLessThanOrEqual(2);
  expect(ofGenre('Crime', likesCrime).length).toBeGreaterThanOrEqual(5);
  expect(ofGenre('Crime', likesRomance).length).toBeLessThanOrEqual(2);
});

test('changing services changes the picks', () => {
  expect(inCommon(tenFor({}), tenFor({ context: owning('hbo-max') }))).toBeLessThanOrEqual(3);
});

test('the picks do not depend on the scale of the vote counts', () => {
  const scaled = (factor) =>
    new CatalogueView(
      sample.titles.map((title) => ({ ...title, votes: title.votes * factor })),
      [],
      'US',
      {},
    );
  expect(idsOf(tenFor({}, scaled(0.01)))).toEqual(idsOf(tenFor({}, scaled(1))));
});

test('a hit of the week reaches the shortlist, and a single add does not', () => {
  const { imdbId } = ofGenre('Comedy').at(-1);
  const shortlistWith = (adds7d) => {
    const catalogue = new CatalogueView(sample.titles, [{ imdbId, adds7d }], 'US', {});
    return idsOf(shortlistOf(ask({}, catalogue), () => false));
  };
  expect(shortlistWith(500)).toContain(imdbId);
  expect(shortlistWith(1)).not.toContain(imdbId);
});

test('100 Anothers never repeat, and each shortlist made on the device is the server’s', () => {
  const excludedIds = [];
  const isExcluded = (imdbId) => excludedIds.includes(imdbId);
  let reply = ask({});
  for (const turn of range(100)) {
    if (!shortlistOf(reply, isExcluded)) reply = ask({ excludedIds });
    const best = topTen(shortlistOf(reply, isExcluded), reply.likedGenres, usual.context);
    expect(idsOf(best)).toEqual(idsOf(tenFor({ excludedIds })));
    excludedIds.push(draw(best, (turn * 0.37) % 1).imdbId);
  }
  expect(new Set(excludedIds).size).toBe(100);
});

test('the last match is found however little it appeals', () => {
  const [last, ...excludedIds] = idsOf(sample.titles).reverse();
  expect(idsOf(tenFor({ excludedIds }))).toEqual([last]);
  expect(ask({ excludedIds, idsByStars: [[last], [], [], [], []] })).toMatchObject({
    cards: [],
    widerFilter: undefined,
  });
});

test('with no match, only what is in the way is dropped from the filter', () => {
  const kept = { type: 'movie', genres: ['Crime'], myServices: true };
  expect(ask({ filter: { ...kept, maxRuntime: 5, minRating: 7 } }).widerFilter).toEqual({
    ...kept,
    minRating: 7,
  });
  expect(ask({ filter: { ...kept, maxRuntime: 5, yearTo: 1800 } }).widerFilter).toEqual(kept);
});

test.each([
  { genres: ['Western', 'Musical'] },
  { excludedGenres: ['Drama'], yearFrom: 1970, yearTo: 1979 },
  { type: 'series', genres: ['Crime'], minRating: 8.5, myServices: true },
])('the candidates for %j are exactly the titles that the shared filter matches', (filter) => {
  const expected = sample.titles.filter(sample.matcher(filter, usual.context));
  expect(expected.length).toBeGreaterThan(0);
  expect(idsOf(ask({ filter }).cards).sort()).toEqual(idsOf(expected).sort());
});

test('hidden gems are well rated, and none is among the best-known half', () => {
  const { cards } = ask({ hiddenGems: true });
  expect(cards.length).toBeGreaterThan(20);
  expect(Math.min(...cards.map((card) => card.rating))).toBeGreaterThanOrEqual(7.5);
  expect(inCommon(cards, sample.titles.slice(0, sample.titles.length / 2))).toBe(0);
});

test('titles like Toy Story are animated, with the viewer’s services first', () => {
  const context = owning('disney-plus');
  const cards = findSimilar(sample, 'tt0114709', context);
  expect(ofGenre('Animation', cards)).toHaveLength(12);
  expect(idsOf(cards)).not.toContain('tt0114709');
  const included = cards.map((card) => Number(verdictFor(card, context).kind === 'included'));
  expect(included.join('')).toMatch(/^1+0*$/);
  expect(idsOf(findSimilar(sample, 'tt0114709', owning()))).not.toEqual(idsOf(cards));
  expect(findSimilar(sample, 'tt0000000', context)).toEqual([]);
});
