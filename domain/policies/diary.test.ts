import { expect, it } from 'vitest';
import { diarySchema, withDiary } from './diary';

const now = Date.parse('2027-01-10T08:00:00Z');
const entry = { status: 'watched', finishedAt: 5, watchedOn: '2026-06-01', note: 'Old' };

it('moves finishedAt with the watched day, and never into the future', () => {
  const finishedOn = (watchedOn) => withDiary(entry, { watchedOn, note: '' }, now).finishedAt;
  expect(finishedOn('2020-02-29')).toBe(Date.parse('2020-02-29T12:00:00Z'));
  expect(finishedOn('2027-01-10')).toBe(now);
  expect(finishedOn('2026-06-01')).toBe(5);
});

it('drops a note that was emptied', () => {
  expect(withDiary(entry, { ...entry, note: ' \n' }, now)).toEqual({ ...entry, note: undefined });
});

it.each([
  [{ watchedOn: '2027-01-11' }, 'That day has not come yet.'],
  [{ watchedOn: '0026-06-01' }, 'Use a year from 1900 on.'],
  [{ watchedOn: '' }, 'Enter the day, month and year.'],
  [{ note: 'x'.repeat(501) }, 'Use at most 500 characters.'],
])('refuses a mistake by name (%#)', (mistake, message) => {
  const { error } = diarySchema('2027-01-10', true).safeParse({ ...entry, ...mistake });
  expect(error.issues.map((issue) => issue.message)).toEqual([message]);
});

it('takes a note without a day where there never was one', () => {
  const diary = { watchedOn: '', note: 'Ask Maya' };
  expect(diarySchema('2027-01-10', false).parse(diary)).toEqual(diary);
});
