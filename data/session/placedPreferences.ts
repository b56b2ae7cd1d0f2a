import { isEqual } from 'es-toolkit/predicate';
import { createStore } from 'zustand/vanilla';
import type { Preferences } from '@/domain/entities/profile';
import { PREFERENCES_ID, type Table } from '@/domain/repositories/ViewerStore';
import type { Watchable } from '@/domain/repositories/Watchable';
import type { Device } from '@/domain/services/Device';
import { Chore } from '../datasources/Chore';
import type { Timers } from '../datasources/Timers';
import type { SyncRemote } from '../sync/SyncRemote';

interface PlaceParts {
  device: Pick<Device, 'country' | 'timeZone'>;
  reachServer: () => Promise<Pick<SyncRemote, 'setTimeZone'>>;
  timers: Timers;
}

interface PlacedPreferences extends Watchable<Preferences> {
  /** Looks again at where the device is. */
  wake: () => void;
  close: () => void;
}

function firstValue(table: Table<Preferences>): Promise<Preferences> {
  return new Promise((resolve) => {
    const stop = table.subscribe(look);
    function look(): void {
      const found = table.get(PREFERENCES_ID);
      if (!found) return;
      stop();
      resolve(found);
    }
    look();
  });
}

/**
 * The preferences, with this device's time zone, and its country until the viewer chooses one.
 * Where a device is makes no edit, so two devices never fight and a stale one overwrites nothing.
 * Reminders need the zone, so the server is told that of the device last brought into use.
 */
export async function placedPreferences(
  table: Table<Preferences>,
  { device, reachServer, timers }: PlaceParts,
): Promise<PlacedPreferences> {
  const first = await firstValue(table);
  const stored = (): Preferences => table.get(PREFERENCES_ID) ?? first;
  const placed = (): Preferences => ({
    ...stored(),
    country: (!stored().countryChosen && device.country()) || stored().country,
    timeZone: device.timeZone(),
  });
  const state = createStore(placed);

  function update(): void {
    const latest = placed();
    if (!isEqual(latest, state.getState())) state.setState(latest, true);
  }

  const zoneReporter = new Chore(timers, async () => {
    const { timeZone } = state.getState();
    if (timeZone !== stored().timeZone) await (await reachServer()).setTimeZone(timeZone);
  });
  const stopUpdating = table.subscribe(update);
  void zoneReporter.run();

  return {
    getState: state.getState,
    subscribe: state.subscribe,
    wake() {
      update();
      void zoneReporter.run();
    },
    close() {
      stopUpdating();
      zoneReporter.stop();
    },
  };
}
