import { expect, test } from 'vitest';
import { isFuzzyEqual, isFuzzyPrefix } from './editDistance';

test.each([
  ['matrix', true],
  ['natrix', true],
  ['matix', true],
  ['mattrix', true],
  ['matirx', true],
  ['natirx', false],
  ['matr', false],
])('isFuzzyEqual("%s", "matrix") returns %s', (query, expected) => {
  expect(isFuzzyEqual(query, 'matrix')).toBe(expected);
});

test.each([
  ['inter', true],
  ['itner', true],
  ['intrst', true],
  ['itnre', false],
  ['stellar', false],
])('isFuzzyPrefix("%s", "interstellar") returns %s', (query, expected) => {
  expect(isFuzzyPrefix(query, 'interstellar')).toBe(expected);
});
