import { range } from 'es-toolkit';
import { MINUTE_MS, newWorld, SimulatedDevice } from './SimulatedDevice';
import type { World } from './simulatedRemote';

/** Devices of one viewer that have each completed a first sync with an empty model server. */
export async function startDevices(count: number): Promise<World & { devices: SimulatedDevice[] }> {
  const world = newWorld();
  const devices = await Promise.all(range(count).map(() => new SimulatedDevice(world).start()));
  await world.time.pass(MINUTE_MS);
  return { ...world, devices };
}
