import { expect, it } from 'vitest';
import { writePart } from '@/functions/src/snapshot/parts';
import { pointerRef } from '@/functions/src/snapshot/pointer';
import { csv, imdbId, importFile, isolatedServer } from '../support/isolatedCatalogue';
import { storedTitles } from '../support/storedCatalogue';

const TITLES = csv(
  'imdbId,type,name,year,genres,rating,plot,directors',
  'tt0113277,movie,Heat,1995,crime|european,8.3,A thief meets his match.,Michael Mann',
  'tt0903747,series,Breaking Bad,2008-2013,Drama,9.5,A teacher cooks.,',
);

it('imports titles, counts unknown genres, and writes nothing the second time', async () => {
  const server = isolatedServer();
  expect(await importFile(server, 'titles', TITLES)).toMatchObject({
    added: 2,
    unknownGenres: [{ spelling: 'european', count: 1 }],
  });
  expect(await importFile(server, 'titles', TITLES)).toMatchObject({
    added: 0,
    changed: 0,
    documentsWritten: 0,
  });
  expect(await storedTitles(server)).toMatchObject([
    { name: 'Heat', genres: ['Crime'], plot: 'A thief meets his match.' },
    { name: 'Breaking Bad', year: '2008–2013' },
  ]);
});

it('keeps the titles and columns that a file leaves out, and clears an empty cell', async () => {
  const server = isolatedServer();
  await importFile(server, 'titles', TITLES);
  const [heat, other] = await storedTitles(server);

  const update = csv('imdbId,type,name,rating,year,directors', 'tt0113277,movie,Heat,8.4,,');
  expect(await importFile(server, 'titles', update)).toMatchObject({ changed: 1, removed: 0 });

  expect(await storedTitles(server)).toEqual([
    { ...heat, rating: 8.4, year: '', directors: undefined, fetchedAt: expect.any(Number) },
    other,
  ]);
  expect(await importFile(server, 'titles', update)).toMatchObject({ documentsWritten: 0 });
});

it('refuses a small file that would take the catalogue past 300,000 titles', async () => {
  const server = isolatedServer();
  const titles = Array.from({ length: 299_999 }, (_, n) => ({ imdbId: imdbId(n) }));
  await pointerRef(server.db).set({ titles: await writePart(server.db, titles) });
  await expect(importFile(server, 'titles', TITLES)).rejects.toThrow('at most 300,000 titles');
  expect((await server.db.collection('titles').get()).empty).toBe(true);
});

it('updates services in the same way', async () => {
  const server = isolatedServer();
  await importFile(
    server,
    'services',
    csv('id,name,homeUrl,colour', 'max,Max,https://a.example,#002BE7'),
  );
  const report = await importFile(
    server,
    'services',
    csv('id,name,homeUrl', 'max,HBO Max,https://a.example'),
  );
  expect(report).toMatchObject({ added: 0, changed: 1 });
  expect((await server.db.doc('services/max').get()).data()).toEqual({
    id: 'max',
    name: 'HBO Max',
    homeUrl: 'https://a.example',
    colour: '#002BE7',
  });
});
