import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { STORAGE_FULL } from '@/domain/repositories/ViewerStore';
import { createEntry, createImportedEntries } from './support/records';
import { MINUTE_MS } from './support/SimulatedDevice';
import { startDevices } from './support/startDevices';

async function startWithLibrary(entryCount) {
  const { time, server, devices } = await startDevices(1);
  const [phone] = devices;
  phone.store.entries.putMany(createImportedEntries(entryCount));
  await time.pass(MINUTE_MS);
  return { time, server, phone };
}

// A round trip takes 40 ms, so these kill the app before, during and after each of three batches.
test.each(range(0, 160, 10))('an import killed after %i ms arrives once', async (delayMs) => {
  const { time, server, phone } = await startWithLibrary(0);
  const entries = createImportedEntries(500);
  phone.store.entries.putMany(entries);
  await phone.store.stored();
  await time.pass(delayMs);
  await phone.start();
  await time.pass(MINUTE_MS);

  expect([...server.values('entries').values()]).toEqual(entries);
  expect(server.changes).toBe(500);
  expect(phone.store.entries.getState()).toHaveLength(500);
  expect(phone.storage.keysWith('/queue/')).toEqual([expect.stringMatching(/sequence$/)]);
});

test('an expired login keeps edits queued instead of refusing them', async () => {
  const { time, server, phone } = await startWithLibrary(0);
  phone.link.isLoginExpired = true;
  phone.store.entries.put(createEntry(1));
  await time.pass(MINUTE_MS);
  expect(phone.store.sync.getState().waiting).toBe(1);

  phone.link.isLoginExpired = false;
  await time.pass(MINUTE_MS);
  expect(server.values('entries').size).toBe(1);
});

describe.each(['/mirror/', '/mirror/entries/1', '/manifest', '/clock'])('damage to %s', (part) => {
  test.each([
    ['truncated', (text) => text.slice(0, text.length / 2)],
    ['emptied', () => ''],
    ['altered but valid JSON', (text) => text.replaceAll('tt1', 'tt7')],
  ])('%s is rebuilt without losing the queue', async (_, damage) => {
    const { time, server, phone } = await startWithLibrary(200);
    phone.disconnect();
    phone.store.entries.put(createEntry(200));
    await phone.store.stored();
    const { texts } = phone.storage;
    for (const key of phone.storage.keysWith(part)) texts.set(key, damage(texts.get(key)));
    await phone.start();
    await phone.reconnect();
    await time.pass(MINUTE_MS);

    expect(server.values('entries').size).toBe(201);
    expect(phone.store.entries.getState()).toHaveLength(201);
  });
});

describe('full storage', () => {
  async function editWithFullStorage() {
    const started = await startWithLibrary(10);
    started.phone.disconnect();
    started.phone.storage.quota = started.phone.storage.size;
    started.phone.store.entries.put(createEntry(10));
    return started;
  }

  test('is reported with a message for the viewer', async () => {
    const { phone } = await editWithFullStorage();
    await expect(phone.store.stored()).rejects.toThrow(STORAGE_FULL);
    expect(phone.store.sync.getState().storageFull).toBe(true);
  });

  test('does not stop the edit from reaching the server', async () => {
    const { time, server, phone } = await editWithFullStorage();
    await phone.reconnect();
    await time.pass(MINUTE_MS);
    expect(server.values('entries').size).toBe(11);
  });

  test('stores the edit once there is space', async () => {
    const { time, phone } = await editWithFullStorage();
    await time.pass(MINUTE_MS);
    phone.storage.quota = Infinity;
    await time.pass(MINUTE_MS);
    expect(phone.store.sync.getState().storageFull).toBe(false);
    await phone.start();
    expect(phone.store.entries.getState()).toHaveLength(11);
  });
});

test('a start after one change elsewhere reads one record of 3,000', async () => {
  const { time, server, devices } = await startDevices(2);
  const [phone, tablet] = devices;
  tablet.store.entries.putMany(createImportedEntries(3000));
  await time.pass(MINUTE_MS);
  phone.store.close();
  tablet.store.entries.put(createEntry(1));
  await time.pass(MINUTE_MS);

  server.rowsRead = 0;
  await phone.start();
  await time.pass(MINUTE_MS);
  expect(phone.store.entries.get(createEntry(1).imdbId)).toEqual(createEntry(1));
  expect(server.rowsRead).toBe(1);
});
