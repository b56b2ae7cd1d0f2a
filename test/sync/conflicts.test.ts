import { describe, expect, test } from 'vitest';
import { createEntry } from './support/records';
import { MINUTE_MS, YEAR_MS } from './support/SimulatedDevice';
import { startDevices } from './support/startDevices';

const SAVED = createEntry(1);
const WATCHED = createEntry(1, { status: 'watched' });
const WATCHING = createEntry(1, { status: 'watching' });

async function startWithSavedEntry() {
  const { time, server, devices } = await startDevices(2);
  const [phone, tablet] = devices;
  phone.store.entries.put(SAVED);
  await time.pass(MINUTE_MS);

  async function expectEverywhere(expected) {
    await time.pass(MINUTE_MS);
    for (const table of [phone.store.entries, tablet.store.entries, server.values('entries')]) {
      expect(table.get(SAVED.imdbId)).toEqual(expected);
    }
  }
  return { time, phone, tablet, expectEverywhere };
}

describe.each(['running', 'restarted'])('an offline edit at 10:00 in a %s app', (appState) => {
  test('loses to a removal at 10:05 when it arrives at 10:10', async () => {
    const { time, phone, tablet, expectEverywhere } = await startWithSavedEntry();
    phone.disconnect();
    if (appState === 'restarted') await phone.start();
    phone.store.entries.put(WATCHED);
    await time.pass(5 * MINUTE_MS);
    tablet.store.entries.remove(SAVED.imdbId);
    await time.pass(5 * MINUTE_MS);
    await phone.reconnect();
    await expectEverywhere(undefined);
  });

  test('wins over a removal at 9:55', async () => {
    const { time, phone, tablet, expectEverywhere } = await startWithSavedEntry();
    phone.disconnect();
    if (appState === 'restarted') await phone.start();
    tablet.store.entries.remove(SAVED.imdbId);
    await time.pass(5 * MINUTE_MS);
    phone.store.entries.put(WATCHED);
    await time.pass(10 * MINUTE_MS);
    await phone.reconnect();
    await expectEverywhere(WATCHED);
  });
});

describe.each([
  ['fast', YEAR_MS],
  ['slow', -YEAR_MS],
])('a clock set a year %s while offline', (_, clockError) => {
  async function editWithWrongClock() {
    const started = await startWithSavedEntry();
    started.phone.disconnect();
    started.phone.clockError = clockError;
    await started.phone.start();
    started.phone.store.entries.put(WATCHED);
    await started.time.pass(5 * MINUTE_MS);
    return started;
  }

  test('does not lose the edit', async () => {
    const { phone, expectEverywhere } = await editWithWrongClock();
    await phone.reconnect();
    await expectEverywhere(WATCHED);
  });

  test('does not lose the edit when the network corrects the clock first', async () => {
    const { phone, expectEverywhere } = await editWithWrongClock();
    phone.clockError = 0;
    await phone.reconnect();
    await expectEverywhere(WATCHED);
  });

  test('does not override a later edit from another device', async () => {
    const { time, phone, tablet, expectEverywhere } = await editWithWrongClock();
    tablet.store.entries.put(WATCHING);
    await time.pass(5 * MINUTE_MS);
    await phone.reconnect();
    await expectEverywhere(WATCHING);
  });
});
