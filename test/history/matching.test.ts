import { expect, test } from 'vitest';
import { differsOnlyInYear } from '@/domain/history/classifyRows';
import { matchTitle } from '@/functions/src/history/matchTitle';
import { createFilmsCsv } from './support/historyFixtures';
import { AMELIE, CATALOGUE, classifyFiles, FARGO_SERIES, HEAT } from './support/importFiles';

test.each([
  ['its IMDb id, whatever its name', { imdbId: HEAT, name: 'Alien', year: 1979 }, HEAT],
  ['name and year, without case or accents', { name: 'AMELIE', year: 2001 }, AMELIE],
  ['its original name', { name: "Le fabuleux destin d'Amélie Poulain", year: 2001 }, AMELIE],
  ['the first year of a series', { name: 'Fargo', year: 2014 }, FARGO_SERIES],
])('a title matches by %s', (_description, reference, expected) => {
  expect(matchTitle(CATALOGUE, reference).title.imdbId).toBe(expected);
});

test.each([
  ['has a namesake', { name: 'Arrival', year: 2016 }, ['tt2543164', 'tt5433758']],
  ['is a year off', { name: 'Heat', year: 1996 }, [HEAT]],
  ['has no year', { name: 'Heat' }, [HEAT]],
  ['has an unknown id', { imdbId: 'tt7777777', name: 'Heat', year: 1995 }, [HEAT]],
  ['spells out a number', { name: 'Twelve Monkeys', year: 1995 }, ['tt0114746']],
  ['lacks a subtitle', { name: 'Dune', year: 2021 }, ['tt1160419']],
])('the viewer chooses for a title that %s', (_description, reference, expected) => {
  expect(matchTitle(CATALOGUE, reference)).toEqual({
    candidates: expected.map((imdbId) => CATALOGUE.byId.get(imdbId)),
  });
});

test.each([
  ['is an undated remake', { imdbId: 'tt7777777', name: 'Heat' }],
  ['is two years off', { name: 'Heat', year: 1997 }],
  ['is of the other type', { name: 'Fargo', year: 2014, type: 'movie' }],
  ['has no letters or digits', { name: '???', year: 1995 }],
])('nothing is suggested for a title that %s', (_description, reference) => {
  expect(matchTitle(CATALOGUE, reference)).toEqual({ candidates: [] });
});

const AMBIGUOUS_FILE = { 'watched.csv': createFilmsCsv('2021-03-04,Arrival,2016,u') };

test('selecting a candidate matches its rows', async () => {
  const [{ key, candidates }] = (await classifyFiles(AMBIGUOUS_FILE)).ambiguousTitles;
  const rows = await classifyFiles(AMBIGUOUS_FILE, { selections: new Map([[key, candidates[1]]]) });
  expect(rows).toMatchObject({ matched: [{ imdbId: 'tt5433758' }], toChoose: [] });
});

test('rejecting every candidate makes the rows not found', async () => {
  const [{ key }] = (await classifyFiles(AMBIGUOUS_FILE)).ambiguousTitles;
  const rows = await classifyFiles(AMBIGUOUS_FILE, { selections: new Map([[key, null]]) });
  expect(rows).toMatchObject({ notFound: [{ title: { name: 'Arrival' } }], toChoose: [] });
});

test('only a film that differs in nothing but its year can be accepted in bulk', async () => {
  const films = ['Heat,1996', 'Heat,', 'Arrival,2017', 'Fargo,2015', 'Twelve Monkeys,1995'];
  const text = createFilmsCsv(...films.map((film) => `2021-03-04,${film},u`));
  const { ambiguousTitles } = await classifyFiles({ 'watched.csv': text });
  expect(ambiguousTitles.map(differsOnlyInYear)).toEqual([true, false, false, false, false]);
});
