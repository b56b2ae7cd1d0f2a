import fc from 'fast-check';
import { expect, test } from 'vitest';
import { histories } from './support/histories';
import { playHistory } from './support/playHistory';

test('three devices converge with nothing lost, through outages, restarts and wrong clocks', async () => {
  const converges = fc.asyncProperty(histories, async (history) => {
    expect(await playHistory(history)).toMatchObject({ lost: [], diverged: [] });
  });
  await fc.assert(converges, { seed: 2027, numRuns: 100 });
});
