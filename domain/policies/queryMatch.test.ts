import fc from 'fast-check';
import { expect, test } from 'vitest';
import { splitNameByQuery } from './queryMatch';

test.each([
  ['Alien', 'ali', '[Ali]en'],
  ['Amélie', 'AMELIE', '[Amélie]'],
  ['Spider-Man 2', 'spiderman', '[Spider-Man] 2'],
  ["Ocean's Eleven", 'ocean’s el', "[Ocean's El]even"],
  ['The Lord of the Rings', 'rings lord', 'The [Lord] of the [Rings]'],
  ['The Godfather', 'her', 'The Godfather'],
  ['七人の侍', 'の侍', '七人[の侍]'],
  ['기생충', '기생', '[기생]충'],
  ['Heat', '.*', 'Heat'],
])('%s searched as "%s" is highlighted as %s', (name, query, expected) => {
  const segments = splitNameByQuery(name, query);
  expect(segments.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text)).join('')).toBe(
    expected,
  );
});

test('the segments join to the name for any input', () => {
  const anyText = fc.string({ unit: 'binary' });
  fc.assert(
    fc.property(anyText, anyText, (name, query) => {
      expect(
        splitNameByQuery(name, query)
          .map(({ text }) => text)
          .join(''),
      ).toBe(name);
    }),
    { seed: 1 },
  );
});
