import { beforeEach, expect, it, vi } from 'vitest';
import { loadSampleCatalogue } from '@/dev/sample/sampleCatalogue';
import type { Server } from '@/functions/src/shared/server';
import { readPart } from '@/functions/src/snapshot/parts';
import { readPointer } from '@/functions/src/snapshot/pointer';
import { csv, importFile, isolatedServer } from '../support/isolatedCatalogue';

const FIRST_DAY = '2027-01-10';
const LATER_DAY = '2027-06-01';
let server: Server;

/** Keeps the header and one service and country pair, which makes each import fast. */
function filterOffers(file) {
  const [header, ...rows] = file.toString().split('\n');
  return csv(header, ...rows.filter((row) => row.includes(',netflix,US,')));
}

/** Loads the sample at noon on `day`, and returns the number of files imported. */
async function loadOnDay(day) {
  const dated = { ...server, now: () => Date.parse(`${day}T12:00Z`) };
  const sendFile = vi.fn((kind, file, options) =>
    importFile(dated, kind, kind === 'availability' ? filterOffers(file) : file, options),
  );
  await loadSampleCatalogue(dated, sendFile);
  return sendFile.mock.calls.length;
}

async function readDistinctDays(field) {
  const offers = await readPart(server.db, (await readPointer(server.db)).offers.US);
  const days = Object.values(offers).flatMap(([offer]) => offer[field] ?? []);
  return [...new Set(days)].sort();
}

beforeEach(async () => {
  server = isolatedServer();
  await loadOnDay(FIRST_DAY);
});

it('dates arrivals on the day of the first load', async () => {
  expect(await readDistinctDays('arrivedOn')).toEqual([FIRST_DAY]);
});

it('refreshes the offers’ dates on a later day', async () => {
  await loadOnDay(LATER_DAY);
  const [firstDeparture] = await readDistinctDays('leavesOn');
  expect(await readDistinctDays('arrivedOn')).toEqual([LATER_DAY]);
  expect(Date.parse(firstDeparture)).toBeGreaterThan(Date.parse(LATER_DAY));
});

it('imports nothing twice on one day', async () => {
  expect(await loadOnDay(FIRST_DAY)).toBe(0);
});

it('imports nothing once the developer has imported another file', async () => {
  const file = csv('imdbId,serviceId,country,kind', 'tt0903747,hulu,NA,free');
  await importFile(server, 'availability', file);
  expect(await loadOnDay(LATER_DAY)).toBe(0);
});
