import { expect, test } from 'vitest';
import { createEntry } from './support/records';
import { MINUTE_MS, SimulatedDevice, YEAR_MS } from './support/SimulatedDevice';
import { startDevices } from './support/startDevices';

async function startOfflineTabs() {
  const { devices, ...world } = await startDevices(1);
  const [firstTab] = devices;
  const secondTab = await new SimulatedDevice(world, firstTab.storage).start();
  await world.time.pass(MINUTE_MS);
  for (const tab of [firstTab, secondTab]) tab.disconnect();

  async function getServerEntriesAfterRestart() {
    await world.time.pass(MINUTE_MS);
    secondTab.store.close();
    await (await firstTab.start()).reconnect();
    await world.time.pass(MINUTE_MS);
    return [...world.server.values('entries').values()];
  }
  return { time: world.time, firstTab, secondTab, getServerEntriesAfterRestart };
}

test('two offline tabs do not overwrite each other’s queued edits', async () => {
  const { firstTab, secondTab, getServerEntriesAfterRestart } = await startOfflineTabs();
  firstTab.store.entries.put(createEntry(1));
  secondTab.store.entries.put(createEntry(2));
  expect(await getServerEntriesAfterRestart()).toEqual([createEntry(1), createEntry(2)]);
});

test('the later of two tabs’ edits wins when the clock was set back between them', async () => {
  const { time, firstTab, secondTab, getServerEntriesAfterRestart } = await startOfflineTabs();
  const laterEntry = createEntry(1, { status: 'watched' });
  firstTab.store.entries.put(createEntry(1));
  await time.pass(MINUTE_MS);
  for (const tab of [firstTab, secondTab]) tab.clockError = -YEAR_MS;
  secondTab.store.entries.put(laterEntry);
  expect(await getServerEntriesAfterRestart()).toEqual([laterEntry]);
});
