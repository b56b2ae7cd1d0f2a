import { expect, test } from 'vitest';
import { createImdbRatingsCsv } from './support/historyFixtures';
import {
  ALIEN,
  AMELIE,
  classifyFiles,
  createStore,
  getListContents,
  HEAT,
  importEntry,
  importFiles,
  readFiles,
} from './support/importFiles';

const LIST = `Position,Const,Created,Modified,Description,Title,Title Type,IMDb Rating,Year,Your Rating,Date Rated
2,${HEAT},2020-02-03,2020-02-03,From Priya,Fogo Contra Fogo,Filme,8.3,1995,,
1,${ALIEN},2020-02-04,2020-02-04,,Alien,Filme,8.5,1979,9,2021-01-01
`;

test('a rating is Watched, on an unknown date', async () => {
  const ratings = createImdbRatingsCsv(`${HEAT},7,2024-01-11,Heat,movie,1995`);
  expect(await importEntry({ 'x.csv': ratings })).toEqual({
    imdbId: HEAT,
    status: 'watched',
    addedAt: Date.parse('2024-01-11T12:00Z'),
    userRating: 4,
    importedScore: 7,
    imported: true,
  });
});

test('the layout before 2017 is read with its dates', async () => {
  const text = `"position","const","created","modified","description","Title","Title type","You rated","Year"
"1","${HEAT}","Fri Nov  7 09:07:24 2014","","","Heat","Feature Film","8","????"
`;
  expect(await importEntry({ 'ratings.csv': text })).toMatchObject({
    addedAt: Date.parse('2014-11-07T12:00Z'),
    importedScore: 8,
  });
});

test('an unrated watchlist row keeps its description and takes no IMDb rating', async () => {
  expect(await importEntry({ 'WATCHLIST.csv': LIST })).toEqual({
    imdbId: HEAT,
    status: 'watchlist',
    addedAt: Date.parse('2020-02-03T12:00Z'),
    note: 'From Priya',
    imported: true,
  });
});

test('a rated watchlist row is Watched', async () => {
  expect((await importEntry({ 'WATCHLIST.csv': LIST }, ALIEN)).status).toBe('watched');
});

test.each([
  ['WATCHLIST.csv', 'watchlist'],
  ['3f2b8c1e-55aa-4c1d-9e0f-0123456789ab.csv', 'watchlist'],
  ['CHECKINS.csv', 'watched'],
  ['Heist films.csv', 'list'],
])('%s is inferred to be %s', async (name, expected) => {
  expect((await readFiles({ [name]: LIST })).files[0].destination).toBe(expected);
});

test('a list is named after its file and ordered by position', async () => {
  const store = await createStore();
  await importFiles(store, { 'rainy-sundays (1).csv': LIST });
  expect(getListContents(store)).toEqual({ 'Rainy sundays': [ALIEN, HEAT] });
});

test.each(['tvEpisode', 'Épisode télévisé', 'Fernsehepisode', 'Episódio de TV', 'Videojuego'])(
  'a row of type %s is skipped',
  async (type) => {
    const ratings = createImdbRatingsCsv(`tt7777777,9,2024-01-11,Heat,${type},1995`);
    expect(await classifyFiles({ 'x.csv': ratings })).toMatchObject({
      skipped: [{ titleName: 'Heat' }],
      ambiguousTitles: [],
    });
  },
);

test('a Windows-1252 export matches by id', async () => {
  const ratings = createImdbRatingsCsv(`${AMELIE},9,2019-01-11,Amélie,movie,2001`);
  const entry = await importEntry({ 'x.csv': Buffer.from(ratings, 'latin1') }, AMELIE);
  expect(entry.userRating).toBe(5);
});
