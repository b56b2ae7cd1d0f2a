import { expect, it } from 'vitest';
import { numberReadings, readCount } from './readNumber';

it.each([
  ['3.99', [3.99]],
  ['3,99', [3.99]],
  ['0.125', [0.125]],
  ['1,234.50', [1234.5]],
  ['1.234,50', [1234.5]],
  ['1\u202F234,5', [1234.5]],
  ['12,34,567', [1234567]],
  ['1.234', [1.234, 1234]],
  ['1,2,3', []],
  ['-1', []],
  ['1.2E+06', [1_200_000]],
  ['7,8e+00', [7.8]],
  ['0x10', []],
])('reads %s as %j', (cell, numbers) => {
  expect(numberReadings(cell)).toEqual(numbers);
});

it.each([
  ['72000', 72000],
  ['72.000', 72000],
  ['72,000', 72000],
  ['72000.0', 72000],
  ['7.5', undefined],
])('reads the count %s as %s', (cell, count) => {
  expect(readCount(cell)).toBe(count);
});
