import { expect, it, vi } from 'vitest';
import { loadSampleCatalogue } from '@/dev/sample/sampleCatalogue';
import { localDay, utcDay } from '@/domain/policies/calendar';
import { readPart } from '@/functions/src/snapshot/parts';
import { readPointer } from '@/functions/src/snapshot/pointer';
import { csv, importFile, isolatedServer } from '../support/isolatedCatalogue';

it('dates the sample afresh each day, until somebody imports a file of their own', async () => {
  let now = Date.parse('2027-01-10T12:00Z');
  const server = { ...isolatedServer(), now: () => now };
  const send = vi.fn((kind, file, options) => importFile(server, kind, file, options));
  const expectCurrentOffers = async () => {
    const part = (await readPointer(server.db)).offers!.US;
    const offers = Object.values(await readPart(server.db, part)).flat();
    const arrivals = offers.filter((offer) => offer.serviceId === 'netflix' && offer.arrivedOn);
    expect(arrivals.length).toBeGreaterThan(5);
    expect(new Set(offers.map((offer) => offer.arrivedOn))).toEqual(
      new Set([undefined, utcDay(now)]),
    );
    expect(offers.filter((offer) => offer.leavesOn && offer.leavesOn < localDay(now))).toEqual([]);
  };

  await loadSampleCatalogue(server, send);
  await expectCurrentOffers();

  now = Date.parse('2027-06-01T12:00Z');
  await loadSampleCatalogue(server, send);
  await expectCurrentOffers();

  send.mockClear();
  await loadSampleCatalogue(server, send);
  await importFile(
    server,
    'availability',
    csv('imdbId,serviceId,country,kind', 'tt0903747,hulu,NA,free'),
  );
  now = Date.parse('2027-06-02T12:00Z');
  await loadSampleCatalogue(server, send);
  expect(send).not.toHaveBeenCalled();
}, 180_000);
