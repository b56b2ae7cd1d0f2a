import { range, sortBy } from 'es-toolkit';
import { beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { USUAL_PREFERENCES } from '@/dev/testClient';
import { FREE_ITEM_LIMIT } from '@/domain/entities/namedList';
import { inListOrder, movedItems, positionAtEnd } from '@/domain/policies/library/listOrder';
import { retryRefusedEdits } from '@/domain/policies/refusedChanges';
import { EmulatorDevice } from '../sync/support/EmulatorDevice';
import {
  createEntry,
  createImportedEntries,
  createItem,
  createList,
  getImdbId,
} from '../sync/support/records';
import { MINUTE_MS, YEAR_MS } from '../sync/support/SimulatedDevice';
import { HIDDEN_TITLE, profileOf, SUBSCRIPTION } from './support/records';
import { rulesProject } from './support/rulesProject';

const { projectId, db, seed } = rulesProject();
const POLL_OPTIONS = { timeout: 2 * MINUTE_MS };
const SAVED = createEntry(1);
const WATCHED = createEntry(1, { status: 'watched' });
const WATCHING = createEntry(1, { status: 'watching' });

let uid;
let phone;

async function createAccount() {
  const newUid = crypto.randomUUID();
  await seed({ [`users/${newUid}`]: profileOf(newUid) });
  return newUid;
}

async function startDevice(deviceUid = uid, storage = undefined) {
  const device = new EmulatorDevice(projectId, deviceUid, storage);
  onTestFinished(() => device.dispose());
  await device.startApp();
  await device.syncTables();
  return device;
}

async function syncInOrder(...devices) {
  for (const device of devices) await device.syncTables();
}

const getEntries = ({ store }) => sortBy([...store.entries.getState()], ['imdbId']);
const getListIds = ({ store }) =>
  store.lists
    .getState()
    .map(({ id }) => id)
    .sort();
const countServerEntries = async (ownerUid) =>
  (await db.collection(`users/${ownerUid}/libraryEntries`).count().get()).data().count;

beforeEach(async () => {
  uid = await createAccount();
  phone = await startDevice();
});

test('a record of each table reaches a second open device unprompted', async () => {
  const tablet = await startDevice();
  const records = {
    preferences: { ...USUAL_PREFERENCES, country: 'JP' },
    subscriptions: SUBSCRIPTION,
    lists: createList('a'),
    listItems: createItem('a', 1),
    hiddenTitles: HIDDEN_TITLE,
    entries: { ...WATCHED, note: 'Été 🎬', userRating: undefined },
  };
  for (const [table, record] of Object.entries(records)) phone.store[table].put(record);
  for (const [table, record] of Object.entries(records)) {
    await expect.poll(tablet.store[table].getState, POLL_OPTIONS).toEqual([record]);
  }
});

test('a title edited offline and removed later on another device stays removed', async () => {
  phone.store.entries.put(SAVED);
  await phone.syncTables();
  phone.isOnline = false;
  phone.store.entries.putMany([WATCHED, createEntry(2)]);
  const tablet = await startDevice();
  tablet.store.entries.remove(SAVED.imdbId);
  await syncInOrder(tablet, phone, tablet);

  expect(getEntries(phone)).toEqual([createEntry(2)]);
  expect(getEntries(tablet)).toEqual([createEntry(2)]);
  expect(phone.store.refused.getState().entries).toEqual([]);
});

test('a whole batch of stale edits does not block the edit behind it', async () => {
  phone.isOnline = false;
  phone.store.entries.putMany(range(201).map((index) => createEntry(index)));
  const tablet = await startDevice();
  const laterEntries = createImportedEntries(200);
  tablet.store.entries.putMany(laterEntries);
  await tablet.syncTables();
  // Without this the phone could pull the later entries first, and never send the stale ones.
  const pull = vi.spyOn(phone.remote, 'changesAfter').mockRejectedValue(new Error('Unavailable.'));
  phone.isOnline = true;
  await phone.store.wake();
  await phone.waitForState(({ waiting }) => waiting === 0);
  pull.mockRestore();

  await syncInOrder(phone, tablet);
  for (const device of [phone, tablet]) {
    expect(getEntries(device)).toEqual([...laterEntries, createEntry(200)]);
  }
});

test('A,B,C dragged to C,A,B offline while D is added elsewhere ends as C,A,B,D', async () => {
  const items = range(3).map((index) => createItem('a', index));
  phone.store.lists.put(createList('a'));
  phone.store.listItems.putMany(items);
  await phone.syncTables();
  const tablet = await startDevice();

  phone.isOnline = false;
  phone.store.listItems.putMany(movedItems(items, 2, 0));
  tablet.store.listItems.put({ ...createItem('a', 3), position: positionAtEnd(items) });
  await syncInOrder(tablet, phone, tablet);

  for (const { store } of [phone, tablet]) {
    const imdbIds = inListOrder(store.listItems.getState()).map(({ imdbId }) => imdbId);
    expect(imdbIds).toEqual([2, 0, 1, 3].map(getImdbId));
  }
});

describe('a killed app', () => {
  test('sends each queued edit once after the restart', async () => {
    const entries = createImportedEntries(3);
    phone.isOnline = false;
    phone.store.entries.putMany(entries);
    await phone.store.stored();
    const send = vi.spyOn(phone.remote, 'send');
    await phone.startApp();
    await phone.syncTables();

    expect(send.mock.calls.flatMap(([batch]) => batch.revisions)).toHaveLength(3);
    expect(getEntries(await startDevice())).toEqual(entries);
  });

  test('completes an import whose first batch was stored but never acknowledged', async () => {
    // More than one page of a pull, with a page boundary inside a batch's shared `syncedAt`.
    const entries = createImportedEntries(1050);
    phone.store.entries.putMany(entries.slice(0, 50));
    await phone.syncTables();
    const { send } = phone.remote;
    const firstBatchStored = new Promise((resolve) => {
      vi.spyOn(phone.remote, 'send').mockImplementationOnce((batch) => {
        resolve(send(batch));
        return new Promise(() => undefined);
      });
    });
    phone.store.entries.putMany(entries.slice(50));
    await firstBatchStored;
    await phone.startApp();
    await phone.syncTables();

    expect(await countServerEntries(uid)).toBe(entries.length);
    expect(getEntries(await startDevice())).toEqual(entries);
  });
});

describe('a refused edit', () => {
  async function createThirdListOnTwoDevices() {
    phone.store.lists.putMany(['a', 'b'].map(createList));
    await phone.syncTables();
    const tablet = await startDevice();
    phone.isOnline = false;
    phone.store.lists.put(createList('phone'));
    phone.store.listItems.put(createItem('phone', 1));
    phone.store.entries.put(SAVED);
    tablet.store.lists.put(createList('tablet'));
    await syncInOrder(tablet, phone, tablet);
    return tablet;
  }

  test.each([{ userRating: 9 }, { imdbId: 'tt/1' }])(
    '%o does not block its batch',
    async (fields) => {
      const invalidEntry = createEntry(2, fields);
      phone.store.entries.putMany([createEntry(1), invalidEntry, createEntry(3)]);
      await phone.syncTables();
      expect(getEntries(await startDevice())).toEqual([createEntry(1), createEntry(3)]);
      expect(phone.store.refused.getState().entries).toEqual([invalidEntry]);
    },
  );

  test('does not block the tables behind it', async () => {
    const tablet = await createThirdListOnTwoDevices();
    expect(getListIds(phone)).toEqual(['a', 'b', 'tablet']);
    expect(getEntries(tablet)).toEqual([SAVED]);
  });

  test('is still reported after a restart', async () => {
    await createThirdListOnTwoDevices();
    await phone.store.stored();
    await phone.startApp();
    expect(phone.store.refused.getState()).toMatchObject({
      lists: [createList('phone')],
      listItems: [createItem('phone', 1)],
    });
  });

  test('is accepted on a retry once the server has granted Premium', async () => {
    const tablet = await createThirdListOnTwoDevices();
    await db.doc(`users/${uid}`).update({ isPremium: true });
    retryRefusedEdits(phone.store, phone.store.refused.getState(), true);
    await syncInOrder(phone, tablet);
    expect(getListIds(tablet)).toEqual(['a', 'b', 'phone', 'tablet']);
    expect(tablet.store.listItems.getState()).toEqual([createItem('phone', 1)]);
  });

  test('is only the item past the free limit', async () => {
    const items = range(FREE_ITEM_LIMIT + 1).map((index) => createItem('a', index));
    phone.store.lists.put(createList('a'));
    phone.store.listItems.putMany(items);
    await phone.syncTables();
    expect(phone.store.listItems.getState()).toHaveLength(FREE_ITEM_LIMIT);
    expect(phone.store.refused.getState().listItems).toEqual([items.at(-1)]);
  });

  test('is reported when its list was deleted on another device', async () => {
    phone.store.lists.put(createList('a'));
    await phone.syncTables();
    const tablet = await startDevice();
    phone.isOnline = false;
    phone.store.listItems.put(createItem('a', 1));
    tablet.store.lists.remove('a');
    await syncInOrder(tablet, phone);
    expect(phone.store.refused.getState().listItems).toEqual([createItem('a', 1)]);
  });
});

describe.each([
  ['fast', YEAR_MS],
  ['slow', -YEAR_MS],
])('a clock that is a year %s', (_, clockErrorMs) => {
  const movedItem = { ...createItem('a', 1), position: 5 };
  let tablet;

  beforeEach(async () => {
    phone.store.entries.put(SAVED);
    phone.store.lists.put(createList('a'));
    phone.store.listItems.put(createItem('a', 1));
    await phone.syncTables();
    await phone.store.stored();
    Object.assign(phone, { isOnline: false, clockErrorMs });
    await phone.startApp();
    phone.store.entries.put(WATCHED);
    phone.store.listItems.put(movedItem);
    await phone.syncTables();
    tablet = await startDevice();
  });

  test('does not lose the viewer’s edits', () => {
    expect(getEntries(tablet)).toEqual([WATCHED]);
    expect(tablet.store.listItems.getState()).toEqual([movedItem]);
  });

  test('does not freeze the records for other devices', async () => {
    tablet.store.entries.put(WATCHING);
    tablet.store.listItems.put(createItem('a', 1));
    await syncInOrder(tablet, phone);
    expect(getEntries(phone)).toEqual([WATCHING]);
    expect(phone.store.listItems.getState()).toEqual([createItem('a', 1)]);
  });
});

test('the next account on a device neither sees nor sends the previous one’s edits', async () => {
  phone.isOnline = false;
  phone.store.entries.put(SAVED);
  await phone.store.stored();
  phone.store.close();

  const nextSession = await startDevice(await createAccount(), phone.storage);
  expect(getEntries(nextSession)).toEqual([]);
  expect(await countServerEntries(nextSession.uid)).toBe(0);
  expect(await countServerEntries(uid)).toBe(0);
});

test('a queue writes nothing after the account’s deletion was requested', async () => {
  await db.doc(`users/${uid}`).update({ deletionRequestedAt: 1 });
  const send = vi.spyOn(phone.remote, 'send');
  phone.store.entries.put(SAVED);
  await vi.waitFor(() => expect(send).toHaveResolvedWith('denied'), POLL_OPTIONS);
  expect(await countServerEntries(uid)).toBe(0);
});

test('a damaged cache is rebuilt from the server without losing the queue', async () => {
  const entries = createImportedEntries(20);
  phone.store.entries.putMany(entries.slice(1));
  await phone.syncTables();
  phone.isOnline = false;
  phone.store.entries.put(entries[0]);
  await phone.store.stored();
  for (const key of phone.storage.keysWith('/mirror/')) phone.storage.texts.set(key, '{"stamps":');

  await phone.startApp();
  await phone.syncTables();
  expect(getEntries(phone)).toEqual(entries);
  expect(await countServerEntries(uid)).toBe(entries.length);
});
