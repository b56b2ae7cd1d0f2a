import { expect, it } from 'vitest';
import { listNameSchema } from './listName';

const schema = listNameSchema(['Rainy Sundays']);

it('tidies the spaces and line breaks of a pasted name', () => {
  expect(schema.parse('  Date\n night ')).toBe('Date night');
  expect(schema.parse(` ${'x'.repeat(40)} `)).toHaveLength(40);
});

it.each([
  ['   ', 'Give the list a name.'],
  ['x'.repeat(41), 'Use at most 40 characters.'],
  ['rainy  SUNDAYS', 'You already have a list of this name.'],
])('refuses %j', (typed, message) => {
  expect(schema.safeParse(typed).error?.issues[0]?.message).toBe(message);
});
