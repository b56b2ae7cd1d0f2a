import fc from 'fast-check';
import { expect, it } from 'vitest';
import { inListOrder, movedItems, positionAtEnd } from './listOrder';

const item = (imdbId, position) => ({ watchlistId: 'list', imdbId, position, addedAt: 0 });
const ids = (items) => items.map(({ imdbId }) => imdbId);

function afterMove(items, from, to) {
  const changed = new Map(movedItems(items, from, to).map((each) => [each.imdbId, each]));
  return inListOrder(items.map((each) => changed.get(each.imdbId) ?? each));
}

it('rewrites only the moved item, so an item added elsewhere still comes last', () => {
  const items = [item('A', 1024), item('B', 2048), item('C', 3072)];
  const added = item('D', positionAtEnd(items));
  expect(ids(movedItems(items, 2, 0))).toEqual(['C']);
  expect(ids(inListOrder([...afterMove(items, 2, 0), added]))).toEqual(['C', 'A', 'B', 'D']);
});

it('keeps the order when one gap is halved again and again', () => {
  let items = ['A', 'B', 'C', 'D'].map((id, index) => item(id, 1e7 + index));
  for (let round = 1; round <= 200; round += 1) {
    items = afterMove(items, 2, 1);
    expect(ids(items).join('')).toBe(round % 2 ? 'ACBD' : 'ABCD');
  }
});

it('lands every move where it was aimed, also among equal positions', () => {
  const positions = fc.array(fc.integer({ min: -2, max: 2 }), { minLength: 1, maxLength: 8 });
  fc.assert(
    fc.property(positions, fc.array(fc.tuple(fc.nat(), fc.nat())), (start, moves) => {
      let items = inListOrder(start.map((position, index) => item(`t${index}`, position)));
      const expected = ids(items);
      for (const [from, to] of moves.map((move) => move.map((index) => index % items.length))) {
        expected.splice(to, 0, ...expected.splice(from, 1));
        items = afterMove(items, from, to);
        expect(ids(items)).toEqual(expected);
      }
    }),
  );
});
