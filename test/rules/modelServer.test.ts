import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { listItemId } from '@/domain/entities/namedList';
import { EmulatorDevice } from '../sync/support/EmulatorDevice';
import { createEntry, createItem, createList } from '../sync/support/records';
import { newWorld, YEAR_MS } from '../sync/support/SimulatedDevice';
import { profileOf } from './support/records';
import { rulesProject } from './support/rulesProject';

const { projectId, seed } = rulesProject();

const TABLES = ['entries', 'lists', 'listItems'];
const writes = fc.record({
  table: fc.constantFrom(...TABLES),
  listId: fc.constantFrom('a', 'b', 'c', 'd', 'e'),
  titleIndexes: fc.uniqueArray(fc.nat(3), { minLength: 1, maxLength: 2 }),
  isRemoval: fc.constantFrom(false, false, false, true),
  timestampErrorMs: fc.constantFrom(0, 0, 0, 0, -30, YEAR_MS),
});

function createRecords({ table, listId, titleIndexes }) {
  if (table === 'lists') return [[listId, createList(listId)]];
  return titleIndexes.map((index) =>
    table === 'entries'
      ? [createEntry(index).imdbId, createEntry(index)]
      : [listItemId(createItem(listId, index)), createItem(listId, index)],
  );
}

test('the model server of the sync simulation behaves as the emulator and rules do', async () => {
  await seed({ 'users/viewer': profileOf('viewer') });
  const device = new EmulatorDevice(projectId, 'viewer');
  onTestFinished(() => device.dispose());
  const { time, server } = newWorld();
  time.now = Date.now();

  const outcomes = new Set();
  for (const [index, write] of fc.sample(writes, { seed: 2027, numRuns: 120 }).entries()) {
    const revisions = createRecords(write).map(([id, value]) => ({
      id,
      value: write.isRemoval ? null : value,
      updatedAt: time.now + index + write.timestampErrorMs,
    }));
    const batch = { table: write.table, revisions };
    const outcome = await device.remote.send(batch);
    expect(server.send(batch), JSON.stringify(batch)).toBe(outcome);
    outcomes.add(outcome);
  }

  expect(outcomes).toEqual(new Set(['stored', 'denied', 'listGone']));
  for (const table of TABLES) {
    const { revisions } = await device.remote.changesAfter(table, 0);
    const modelRevisions = server.page(table, 0, Infinity).map(({ revision }) => revision);
    expect(new Set(modelRevisions)).toEqual(new Set(revisions));
  }
});
