import { describe, expect, it } from 'vitest';
import { shelfMatcher, sortShelf } from './shelf';

/** Each title is its entry and its card in one. Later ones were added later. */
function shelfOf(...titles) {
  const entries = titles.map((title, index) => ({
    imdbId: `tt000000${index}`,
    status: 'watched',
    addedAt: index,
    year: '',
    ...(typeof title === 'string' ? { name: title } : title),
  }));
  const cards = new Map(entries.filter((each) => !each.lost).map((each) => [each.imdbId, each]));
  const names = (shown) => shown.map((entry) => entry.name);
  return {
    sorted: (sort, reversed = false) => names(sortShelf(entries, cards, sort, reversed)),
    matching: (filter) => names(entries.filter(shelfMatcher(filter, cards))),
  };
}

describe('sortShelf', () => {
  it.each([
    [['8 Mile', '12 Monkeys', 'The Birds', 'Die Hard', 'Élite', 'eXistenZ', 'Zodiac']],
    [['8½', '9', '(500) Days of Summer', '1917', '10,000 BC', 'Rocky 2', 'Rocky 10']],
    [['A.I. Artificial Intelligence', 'An Education', 'La La Land', 'A Quiet Place', 'Them']],
    [['Up', 'Up in the Air', 'Upgrade', 'Брат', '七人の侍']],
  ])('orders titles as %j', (names) => {
    expect(shelfOf(...names).sorted('title')).toEqual(names);
    expect(shelfOf(...[...names].reverse()).sorted('title')).toEqual(names);
  });

  const shelf = shelfOf(
    {
      name: 'Low',
      userRating: 2,
      rating: 6,
      year: '1950–1955',
      runtimeMin: 80,
      watchedOn: '2019-12-31',
    },
    { name: 'Unknown' },
    {
      name: 'High',
      userRating: 5,
      rating: 9,
      year: '2020',
      runtimeMin: 200,
      watchedOn: '2020-01-01',
    },
  );

  it.each(['myRating', 'rating', 'year', 'watched'])(
    'puts the highest %s first, and unknown values last either way',
    (sort) => {
      expect(shelf.sorted(sort)).toEqual(['High', 'Low', 'Unknown']);
      expect(shelf.sorted(sort, true)).toEqual(['Low', 'High', 'Unknown']);
    },
  );

  it('puts the newest addition and the shortest runtime first', () => {
    expect(shelf.sorted('added')).toEqual(['High', 'Unknown', 'Low']);
    expect(shelf.sorted('runtime')).toEqual(['Low', 'High', 'Unknown']);
  });

  it('keeps an entry whose card is missing', () => {
    expect(shelfOf('Zodiac', { name: 'Alien', lost: true }).sorted('title')).toEqual([
      'Zodiac',
      'Alien',
    ]);
  });
});

describe('shelfMatcher', () => {
  const shelf = shelfOf(
    { name: 'Amélie', year: '2001', userRating: 5, watchedOn: '2024-12-31' },
    { name: 'Spider-Man', year: '2002', directors: ['Sam Raimi'], watchedOn: '2025-01-01' },
    { name: "Ocean's Eleven", year: '2001', userRating: 3 },
    { name: 'Cardless', lost: true },
  );

  it.each([
    [{ q: ' AMELIE' }, ['Amélie']],
    [{ q: 'spiderman' }, ['Spider-Man']],
    [{ q: 'spider man' }, ['Spider-Man']],
    [{ q: 'raimi' }, ['Spider-Man']],
    [{ q: 'ocean’s 2001' }, ["Ocean's Eleven"]],
    [{ myRating: 5 }, ['Amélie']],
    [{ myRating: 'none' }, ['Spider-Man', 'Cardless']],
    [{ director: 'Sam Raimi' }, ['Spider-Man']],
    [{ watchedYear: 2024 }, ['Amélie']],
    [{ q: 'amelie', myRating: 3 }, []],
    [{}, ['Amélie', 'Spider-Man', "Ocean's Eleven", 'Cardless']],
  ])('narrows by %j', (filter, names) => {
    expect(shelf.matching(filter)).toEqual(names);
  });
});
