import { describe, expect, it } from 'vitest';
import { libraryEntrySchema } from '@/domain/entities/libraryEntry';
import { DAY_MS, shiftDay, utcDay } from '@/domain/policies/calendar';
import { newsAmong } from '@/domain/policies/offers/watchlistNews';
import { drawOffers } from './offerRule';
import { createSampleLibrary } from './sampleLibrary';
import { SAMPLE_PROFILES } from './sampleProfiles';
import { SAMPLE_MARKETS, SAMPLE_TITLES } from './sampleTables';

const NOW = Date.parse('2027-01-10T12:00Z');
const today = utcDay(NOW);
const market = SAMPLE_MARKETS.find(({ country }) => country === 'US');
const getTitle = (entry) => SAMPLE_TITLES.find(({ imdbId }) => imdbId === entry.imdbId);

function createCard(entry) {
  const offers = drawOffers(getTitle(entry), market).map((offer) => ({
    ...offer,
    arrivedOn: offer.hasJustArrived ? today : undefined,
    leavesOn: offer.daysLeft && shiftDay(today, offer.daysLeft),
  }));
  return { country: 'US', offers };
}

describe.each(Object.entries(SAMPLE_PROFILES))('the %s sample library', (_key, profile) => {
  const entries = createSampleLibrary(profile, NOW);
  const filterByStatus = (status) => entries.filter((entry) => entry.status === status);

  it('contains only valid entries', () => {
    expect(libraryEntrySchema.array().parse(entries)).toEqual(entries);
  });

  it('has four series in progress', () => {
    const types = filterByStatus('watching').map((entry) => getTitle(entry).type);
    expect(types).toEqual(Array(4).fill('series'));
  });

  it.each(['arrived', 'leaving'])('has several %s titles on its watchlist', (section) => {
    const context = { country: 'US', today, ownedServiceIds: profile.ownedServiceIds };
    const news = newsAmong(filterByStatus('watchlist').map(createCard), context);
    expect(news[section].length).toBeGreaterThanOrEqual(2);
  });

  it('dates every entry between its release year and yesterday', () => {
    const misdated = entries.filter(
      (entry) => entry.addedAt > NOW - DAY_MS || entry.addedAt < Date.UTC(getTitle(entry).year + 1),
    );
    expect(misdated).toEqual([]);
  });
});

it('gives the casual viewer no title on their unused service', () => {
  const offers = createSampleLibrary(SAMPLE_PROFILES.casual, NOW).flatMap(
    (entry) => createCard(entry).offers,
  );
  expect(offers.map((offer) => offer.serviceId)).not.toContain('crunchyroll');
});
