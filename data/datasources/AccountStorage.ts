import { accountKey, type DeviceStorage } from '@/domain/repositories/DeviceStorage';

export type NamedText = [name: string, text: string];

/** What is kept here can be fetched again, so it gives way when anything else needs the room. */
export const SPARE_FOLDER = 'cards/';
const EVICTION_BATCH_SIZE = 4;

/** One account's part of the device's storage. Once closed, it takes no more writes. */
export class AccountStorage {
  private readonly root: string;
  private isOpen = true;

  constructor(
    private readonly storage: DeviceStorage,
    uid: string,
  ) {
    this.root = accountKey(uid, '');
  }

  async namesIn(folder: string): Promise<string[]> {
    const prefix = this.root + folder;
    return (await this.storage.getAllKeys())
      .filter((key) => key.startsWith(prefix))
      .map((key) => key.slice(this.root.length));
  }

  readText(name: string): Promise<string | null> {
    return this.storage.getItem(this.root + name);
  }

  async readFolder(folder: string): Promise<Map<string, string>> {
    const keys = (await this.namesIn(folder)).map((name) => this.root + name);
    const found = keys.length > 0 ? await this.storage.multiGet(keys) : [];
    return new Map(found.map(([key, text]) => [key.slice(this.root.length), text ?? '']));
  }

  /** Evicts keys of SPARE_FOLDER until `texts` fit. Rejects if they do not fit with none left. */
  async write(texts: NamedText[]): Promise<void> {
    try {
      await this.writeIfRoom(texts);
    } catch {
      const evictedNames = (await this.namesIn(SPARE_FOLDER)).slice(0, EVICTION_BATCH_SIZE);
      await this.remove(evictedNames);
      await (evictedNames.length > 0 ? this.write(texts) : this.writeIfRoom(texts));
    }
  }

  async writeIfRoom(texts: NamedText[]): Promise<void> {
    if (texts.length === 0) return;
    await this.whileOpen().multiSet(texts.map(([name, text]) => [this.root + name, text]));
  }

  async remove(names: string[]): Promise<void> {
    if (names.length === 0) return;
    await this.whileOpen().multiRemove(names.map((name) => this.root + name));
  }

  close(): void {
    this.isOpen = false;
  }

  private whileOpen(): DeviceStorage {
    if (!this.isOpen) throw new Error('The account was closed on this device.');
    return this.storage;
  }
}
