import { range } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { loadBenchCatalogue } from '@/bench/catalogueData';
import { searchCalls } from '@/domain/calls/searchCalls';
import { CatalogueView } from '@/functions/src/catalogue/CatalogueView';
import { searchCatalogue } from '@/functions/src/search/searchCatalogue';

const sample = loadBenchCatalogue(undefined, 'US');
const context = { country: 'US', ownedServiceIds: ['netflix'], today: '2026-01-01' };

const runSearch = (query, filter = {}, catalogue = sample) =>
  searchCatalogue(catalogue, { context, query, filter });
const searchNames = (query, catalogue = sample) =>
  runSearch(query, {}, catalogue).cards.map((card) => card.name);

/** `rows` are [name, votes] pairs, in descending order of votes. */
function createCatalogue(rows) {
  const titles = rows.map(([name, votes], index) => ({
    imdbId: `tt${1_000_000 + index}`,
    type: 'movie',
    year: '2000',
    genres: [],
    name,
    votes,
  }));
  return new CatalogueView(titles, [], 'US', {});
}

test.each([
  ['up', 'Up 2009'],
  ['it', 'It 2017'],
  ['her', 'Her 2013'],
  ['the office', 'The Office 2005'],
  ['the office 2001', 'The Office 2001'],
  ['dark knight', 'The Dark Knight 2008'],
  ['knight dark', 'The Dark Knight 2008'],
  ['amelie', 'Amélie 2001'],
  ['  AMÉLIE ', 'Amélie 2001'],
  ['spiderman', 'Spider-Man 2002'],
  ['wall e', 'WALL·E 2008'],
  ['se7en', 'Se7en 1995'],
  ['1917', '1917 2019'],
  ['godfater', 'The Godfather 1972'],
  ['dune', 'Dune 2021'],
  ['dune 1984', 'Dune 1984'],
  ['Dune (1984)', 'Dune 1984'],
  ['dnue 1984', 'Dune 1984'],
  ['blade runner 2049', 'Blade Runner 2049 2017'],
  ['interstellar 2015', 'Interstellar 2014'],
  ['the interstellar', 'Interstellar 2014'],
  ['9 2009', '9 2009'],
  ['ocean’s eleven', "Ocean's Eleven 2001"],
  ['oceans 11', "Ocean's Eleven 2001"],
  ['godfather part 2', 'The Godfather Part II 1974'],
  ['shawshenk redemtion', 'The Shawshank Redemption 1994'],
  ['brodre', 'Brothers 2004'],
  ['Brødre', 'Brothers 2004'],
  ['七人の侍', 'Seven Samurai 1954'],
  ['の侍', 'Seven Samurai 1954'],
  ['기생충', 'Parasite 2019'],
  ['потемкин', 'Battleship Potemkin 1925'],
  ['tt0816692', 'Interstellar 2014'],
  ['https://www.imdb.com/title/tt0816692/?ref_=share', 'Interstellar 2014'],
])('"%s" ranks %s first', (query, expected) => {
  const [first] = runSearch(query).cards;
  expect(`${first?.name} ${first?.year}`).toBe(expected);
});

test('a typo finds the sequels too', () => {
  expect(searchNames('godfater')).toContain('The Godfather Part II');
});

test.each(['heat', 'shrek', 'memento'])('every single edit of "%s" finds it', (name) => {
  const catalogue = createCatalogue([[name, 1]]);
  const typos = range(name.length).flatMap((index) => {
    const [head, tail] = [name.slice(0, index), name.slice(index + 1)];
    const transposed = head + tail.slice(0, 1) + name[index] + tail.slice(1);
    return [`${head}x${tail}`, `${head}x${name[index]}${tail}`, transposed];
  });
  expect(typos.filter((typo) => searchNames(typo, catalogue).length === 0)).toEqual([]);
});

test('a different number is not treated as a typo', () => {
  const catalogue = createCatalogue([
    ['Toy Story 3', 900_000],
    ['Toy Story 2', 1],
  ]);
  expect(searchNames('toy story 2', catalogue)).toEqual(['Toy Story 2']);
});

test('well-known prefix matches follow the best exact match, ahead of obscure exact ones', () => {
  const catalogue = createCatalogue([
    ['Alien', 900_000],
    ['Ali', 100_000],
    ['Ali', 50],
  ]);
  expect(searchNames('ali', catalogue)).toEqual(['Ali', 'Alien', 'Ali']);
});

test.each(['fast & furious', 'fast and furious', 'fast furious'])(
  '"%s" matches an ampersand exactly',
  (query) => {
    const catalogue = createCatalogue([
      ['Fast & Furious 6', 400_000],
      ['Fast & Furious', 300_000],
    ]);
    expect(searchNames(query, catalogue)[0]).toBe('Fast & Furious');
  },
);

test.each([
  ['13', ['13', 'Thirteen']],
  ['thirteen', ['Thirteen', '13']],
])('"%s" ranks the same spelling of a number first', (query, expected) => {
  const catalogue = createCatalogue([
    ['Thirteen', 100_000],
    ['13', 40_000],
  ]);
  expect(searchNames(query, catalogue)).toEqual(expected);
});

test('with no better match, a query matches inside a compound word', () => {
  expect(searchNames('brodre', createCatalogue([['Vinterbrødre', 1]]))).toEqual(['Vinterbrødre']);
});

test('a title is listed once when several of its names match', () => {
  expect(searchNames('amelie').filter((name) => name === 'Amélie')).toHaveLength(1);
});

test.each(['zzzqqq', '.*', '((', '🎬🎬'])('"%s" returns no results', (query) => {
  expect(runSearch(query)).toEqual({ cards: [], total: 0, filteredOut: 0 });
});

test('no query throws', () => {
  const anyQuery = fc.oneof(fc.string({ maxLength: 200 }), fc.string({ unit: 'binary' }));
  fc.assert(
    fc.property(anyQuery, (query) => {
      expect(() => runSearch(query)).not.toThrow();
    }),
    { seed: 1 },
  );
});

test('the reply counts the matches that the filter removed', () => {
  expect(runSearch('breaking bad', { type: 'movie' })).toEqual({
    cards: [],
    total: 0,
    filteredOut: 1,
  });
});

test('the reply holds at most 50 cards, and the full total', () => {
  const catalogue = createCatalogue(range(60).map((index) => [`Film ${index}`, 1]));
  const { cards, total } = runSearch('film', {}, catalogue);
  expect([cards.length, total]).toEqual([50, 60]);
});

test.each(['a', ' a ', 'a'.repeat(201)])(
  'a query outside 2 to 200 characters is invalid (%#)',
  (query) => {
    expect(searchCalls.search.request.safeParse({ context, query }).success).toBe(false);
  },
);
