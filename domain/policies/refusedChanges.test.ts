import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { countRefusedEdits, groupRefusedLists, selectRetryableEdits } from './refusedChanges';

const NO_EDITS = {
  entries: [],
  hiddenTitles: [],
  lists: [],
  listItems: [],
  subscriptions: [],
  preferences: [],
};
const createLists = (...ids) => ids.map((id) => ({ id, name: id, createdAt: 1 }));
const createItems = (watchlistId, start, end) =>
  range(start, end).map((position) => ({
    watchlistId,
    imdbId: `tt${1_000_000 + position}`,
    position,
    addedAt: 1,
  }));

function getBlockers(refused, accepted, isPremium = false) {
  const groups = groupRefusedLists(
    { ...NO_EDITS, ...refused },
    { ...NO_EDITS, ...accepted },
    isPremium,
  );
  return groups.map(({ blocker }) => blocker);
}

test('a fourth list is blocked until the viewer has Premium', () => {
  const refused = { lists: createLists('d'), listItems: createItems('d', 0, 2) };
  const accepted = { lists: createLists('a', 'b', 'c') };
  expect(getBlockers(refused, accepted)).toEqual(['lists']);
  expect(getBlockers(refused, accepted, true)).toEqual([undefined]);
});

test('one free slot unblocks only one of two refused lists', () => {
  const blockers = getBlockers({ lists: createLists('d', 'e') }, { lists: createLists('a', 'b') });
  expect(blockers).toEqual([undefined, 'lists']);
});

test('an item is blocked only while its list is full', () => {
  const refused = { listItems: createItems('a', 100, 101) };
  const lists = createLists('a');
  expect(getBlockers(refused, { lists, listItems: createItems('a', 0, 100) })).toEqual(['items']);
  expect(getBlockers(refused, { lists, listItems: createItems('a', 0, 99) })).toEqual([undefined]);
});

test('Premium does not unblock the items of a deleted list', () => {
  expect(getBlockers({ listItems: createItems('a', 0, 1) }, {}, true)).toEqual(['deletedList']);
});

test('a retry leaves out a blocked list and its items', () => {
  const entries = [{ imdbId: 'tt0078748', status: 'watched', addedAt: 1 }];
  const refused = {
    ...NO_EDITS,
    entries,
    lists: createLists('d'),
    listItems: createItems('d', 0, 2),
  };
  const accepted = { lists: createLists('a', 'b', 'c'), listItems: [] };
  expect(countRefusedEdits(refused)).toBe(4);
  expect(selectRetryableEdits(refused, accepted, false)).toEqual({ ...NO_EDITS, entries });
});
