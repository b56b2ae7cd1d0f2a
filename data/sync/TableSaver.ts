import { Refusal } from '@/domain/calls/Refusal';
import { STORAGE_FULL } from '@/domain/repositories/ViewerStore';
import type { AccountStorage } from '../datasources/AccountStorage';
import { Chore } from '../datasources/Chore';
import type { Timers } from '../datasources/Timers';
import type { LocalTable } from './LocalTable';

interface Saving {
  storage: AccountStorage;
  timers: Timers;
  onOutcome: (outcome: { storageFull: boolean }) => void;
}

/** Writes the tables to the device, in an order that is safe to cut off anywhere. */
export class TableSaver {
  readonly chore: Chore;
  private areEditsStored = true;

  constructor(
    private readonly tables: LocalTable[],
    private readonly saving: Saving,
  ) {
    this.chore = new Chore(saving.timers, () => this.save());
  }

  readonly stored = async (): Promise<void> => {
    await this.chore.run();
    if (!this.areEditsStored) throw new Refusal('storage-full', STORAGE_FULL);
  };

  private async save(): Promise<void> {
    const { storage, onOutcome } = this.saving;
    const saveMirrors = (): Promise<boolean> => this.fits(({ mirror }) => mirror.save(storage));
    this.areEditsStored = await this.fits(({ queue }) => queue.saveUpserts(storage));
    const mirrorsFitted = await saveMirrors();
    // The server has what leaves the queue, so that goes even if the mirror had no room for it.
    await this.fits(({ queue }) => queue.saveRemovals(storage));
    const storageFull = !this.areEditsStored || !(mirrorsFitted || (await saveMirrors()));
    onOutcome({ storageFull });
    if (storageFull) throw new Error(STORAGE_FULL);
  }

  private async fits(write: (table: LocalTable) => Promise<void>): Promise<boolean> {
    const outcomes = await Promise.allSettled(this.tables.map(write));
    return outcomes.every(({ status }) => status === 'fulfilled');
  }
}
