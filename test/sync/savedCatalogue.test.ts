import { beforeAll, describe, expect, test } from 'vitest';
import { FakeCatalogue } from './support/FakeCatalogue';
import { createCard, createEntry, createImportedEntries, getImdbId } from './support/records';
import { MINUTE_MS } from './support/SimulatedDevice';
import { startDevices } from './support/startDevices';

const BROWSER_QUOTA = 5_000_000;
const ANDROID_VALUE_LIMIT = 2_000_000;

async function startWithEntries(entries) {
  const { time, server, devices } = await startDevices(1);
  const [phone] = devices;
  phone.storage.quota = BROWSER_QUOTA;
  const backend = new FakeCatalogue();
  const catalogue = await backend.openOn(phone);
  phone.store.entries.putMany(entries);
  await phone.store.stored();
  await time.pass(MINUTE_MS);
  backend.cardRequests.length = 0;

  async function restartOffline() {
    catalogue.close();
    const reopened = await backend.openOn(await phone.start());
    await time.pass(MINUTE_MS);
    return reopened.cards.getState();
  }
  return { time, server, phone, backend, catalogue, restartOffline };
}

describe('a library of 10,000 within a browser’s quota', () => {
  const watchlistEntry = createEntry(9999);
  let started;
  let offlineCards;

  beforeAll(async () => {
    started = await startWithEntries([...createImportedEntries(9999), watchlistEntry]);
    started.phone.disconnect();
    offlineCards = await started.restartOffline();
  }, 60_000);

  test('reaches the server whole', () => {
    expect(started.server.values('entries').size).toBe(10_000);
  });

  test('has every entry and card after an offline start', () => {
    expect(started.phone.store.entries.getState()).toHaveLength(10_000);
    expect(offlineCards.size).toBe(10_000);
  });

  test('keeps the URLs of a watchlist title in preference to watched ones', () => {
    expect(offlineCards.get(watchlistEntry.imdbId)).toEqual(createCard(watchlistEntry.imdbId));
  });

  test('stores no value above Android’s limit', () => {
    const lengths = [...started.phone.storage.texts.values()].map((text) => text.length);
    expect(Math.max(...lengths)).toBeLessThan(ANDROID_VALUE_LIMIT);
  });
});

test('an online start refetches the URLs that did not fit in storage', async () => {
  const { restartOffline } = await startWithEntries(createImportedEntries(6000));
  const cards = [...(await restartOffline()).values()];
  expect(cards.filter((card) => card.posterUrl)).toHaveLength(6000);
});

test('a start with an unchanged catalogue requests no card that was stored whole', async () => {
  const { backend, restartOffline } = await startWithEntries(createImportedEntries(3000));
  expect((await restartOffline()).size).toBe(3000);
  expect(backend.cardRequests).toEqual([]);
});

test('a new catalogue version refreshes 3,000 cards in two calls', async () => {
  const { time, backend, catalogue } = await startWithEntries(createImportedEntries(3000));
  backend.version += 1;
  catalogue.refresh();
  await time.pass(MINUTE_MS);
  expect(backend.cardRequests.map((imdbIds) => imdbIds.length)).toEqual([2000, 1000]);
});

test('a change of country replaces the offers', async () => {
  const { time, backend, catalogue } = await startWithEntries([createEntry(1)]);
  backend.preferences.setState({ country: 'JP' });
  await time.pass(MINUTE_MS);
  expect(catalogue.cards.getState().get(getImdbId(1))).toEqual(createCard(getImdbId(1), 'JP'));
});

test('a title saved with its card requests nothing', async () => {
  const { time, phone, backend, catalogue } = await startWithEntries([]);
  catalogue.remember([createCard(getImdbId(1))]);
  phone.store.entries.put(createEntry(1));
  await time.pass(MINUTE_MS);
  expect(backend.cardRequests).toEqual([]);
});

test('a missing card is requested again after a failure', async () => {
  const { time, phone, backend } = await startWithEntries([createEntry(1)]);
  phone.disconnect();
  phone.store.entries.put(createEntry(2));
  await time.pass(MINUTE_MS);
  await phone.reconnect();
  await time.pass(MINUTE_MS);
  expect(backend.cardRequests).toEqual([[getImdbId(2)]]);
});

test('an edit that needs space evicts some cards and keeps the others', async () => {
  const { phone, restartOffline } = await startWithEntries(createImportedEntries(1000));
  phone.disconnect();
  phone.storage.quota = phone.storage.size;
  phone.store.entries.put(createEntry(1000));
  await phone.store.stored();
  const cards = await restartOffline();
  expect(phone.store.entries.getState()).toHaveLength(1001);
  expect(cards.size).toBeGreaterThan(900);
  expect(cards.size).toBeLessThan(1000);
});
