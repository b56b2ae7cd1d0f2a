import { expect, it } from 'vitest';
import { dayReader } from './readDay';

const read = (cell: string, ...others: string[]) => dayReader(() => [cell, ...others])(cell);

it.each([
  '2027-01-31',
  '2027/1/31',
  '20270131',
  '2027-01-31T23:30:00-08:00',
  '2027-01-31 00:00:00',
  '31/01/2027',
  '31.01.27',
  '1/31/27 12:00 AM',
  '31-Jan-27',
  '31st January 2027',
  'Sunday, January 31, 2027',
])('reads %s', (cell) => {
  expect(read(cell)).toEqual(['2027-01-31']);
});

it.each(['2027-02-30', '31/01', 'Jan 2027', '46418', '202711', 'soon'])(
  'finds no day in %s',
  (cell) => {
    expect(read(cell)).toEqual([]);
  },
);

it('lets the column settle whether the day comes first, and never guesses', () => {
  expect(read('01/02/2027', '13/02/2027')).toEqual(['2027-02-01']);
  expect(read('01/02/2027', '02/13/2027')).toEqual(['2027-01-02']);
  expect(read('02/02/2027')).toEqual(['2027-02-02']);
  expect(read('01/02/2027', '2027-02-13')).toHaveLength(2);
  expect(read('01/02/2027', '13/02/2027', '02/13/2027')).toHaveLength(2);
});
