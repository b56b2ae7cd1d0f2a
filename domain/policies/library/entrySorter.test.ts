import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createEntrySorter, ENTRY_SORTS } from './entrySorter';

/** Each title is both its entry and its card. `addedAt` is its index. */
function createLibrary(...titles) {
  const entries = titles.map((title, index) => ({
    imdbId: `tt000000${index}`,
    addedAt: index,
    hasCard: true,
    ...(typeof title === 'string' ? { name: title } : title),
  }));
  const cards = new Map(entries.filter((each) => each.hasCard).map((each) => [each.imdbId, each]));
  return { entries, cards };
}

function sortNames({ entries, cards }, sort, reversed = false) {
  return createEntrySorter(sort, reversed)(entries, cards).map((entry) => entry.name);
}

it.each([
  [['8 Mile', '12 Monkeys', 'The Birds', 'Die Hard', 'Élite', 'eXistenZ', 'Zodiac']],
  [['8½', '9', '(500) Days of Summer', '1917', '10,000 BC', 'Rocky 2', 'Rocky 10']],
  [['A.I. Artificial Intelligence', 'An Education', 'La La Land', 'A Quiet Place', 'Them']],
  [['Up', 'Up in the Air', 'Upgrade', 'Брат', '七人の侍']],
])('orders titles as %j', (names) => {
  expect(sortNames(createLibrary(...names), 'title')).toEqual(names);
  expect(sortNames(createLibrary(...[...names].reverse()), 'title')).toEqual(names);
});

const library = createLibrary(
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
  'puts the highest %s first, and unknown values last in either direction',
  (sort) => {
    expect(sortNames(library, sort)).toEqual(['High', 'Low', 'Unknown']);
    expect(sortNames(library, sort, true)).toEqual(['Low', 'High', 'Unknown']);
  },
);

it('puts the newest addition first', () => {
  expect(sortNames(library, 'added')).toEqual(['High', 'Unknown', 'Low']);
});

it('puts the shortest runtime first', () => {
  expect(sortNames(library, 'runtime')).toEqual(['Low', 'High', 'Unknown']);
});

it('keeps an entry whose card is missing', () => {
  const partialLibrary = createLibrary('Zodiac', { name: 'Alien', hasCard: false });
  expect(sortNames(partialLibrary, 'title')).toEqual(['Zodiac', 'Alien']);
});

it('agrees with a new sorter after any sequence of entry and card changes', () => {
  const change = fc.record({
    table: fc.constantFrom('entries', 'entries', 'cards'),
    isRemoval: fc.constantFrom(false, false, false, true),
    imdbId: fc.constantFrom('a', 'b', 'c', 'd', 'e', 'f'),
    name: fc.constantFrom('Alien', 'Babe', 'Coco'),
    addedAt: fc.nat(3),
    userRating: fc.option(fc.integer({ min: 1, max: 5 }), { nil: undefined }),
    rating: fc.option(fc.nat(3), { nil: undefined }),
  });
  const changes = fc.array(change, { minLength: 20 });
  fc.assert(
    fc.property(fc.constantFrom(...ENTRY_SORTS), changes, (sort, records) => {
      const sortEntries = createEntrySorter(sort);
      const tables = { entries: new Map(), cards: new Map() };
      for (const record of records) {
        tables[record.table] = new Map(tables[record.table]);
        if (record.isRemoval) tables[record.table].delete(record.imdbId);
        else tables[record.table].set(record.imdbId, record);
        const entries = [...tables.entries.values()];
        const expected = createEntrySorter(sort)(entries, tables.cards);
        expect(sortEntries(entries, tables.cards)).toEqual(expected);
      }
    }),
    { seed: 1 },
  );
});
