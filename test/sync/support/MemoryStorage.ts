import type { DeviceStorage } from '@/domain/repositories/DeviceStorage';

/** Storage as a browser has it: a quota in characters, and no write of several keys is atomic. */
export class MemoryStorage implements DeviceStorage {
  readonly texts = new Map<string, string>();
  quota = Infinity;

  get size(): number {
    return [...this.texts].reduce((size, [key, text]) => size + key.length + text.length, 0);
  }

  keysWith(part: string): string[] {
    return [...this.texts.keys()].filter((key) => key.includes(part));
  }

  readonly getItem: DeviceStorage['getItem'] = async (key) => this.texts.get(key) ?? null;
  readonly setItem: DeviceStorage['setItem'] = (key, text) => this.multiSet([[key, text]]);
  readonly getAllKeys: DeviceStorage['getAllKeys'] = async () => [...this.texts.keys()];

  readonly multiGet: DeviceStorage['multiGet'] = async (keys) =>
    keys.map((key) => [key, this.texts.get(key) ?? null] as const);

  readonly multiSet: DeviceStorage['multiSet'] = async (pairs) => {
    if (pairs.filter(([key, text]) => !this.trySet(key, text)).length > 0) {
      throw new Error('QuotaExceededError');
    }
  };

  readonly multiRemove: DeviceStorage['multiRemove'] = async (keys) => {
    for (const key of keys) this.texts.delete(key);
  };

  private trySet(key: string, text: string): boolean {
    const growth = text.length - (this.texts.get(key)?.length ?? -key.length);
    if (growth > 0 && this.quota < Infinity && this.size + growth > this.quota) return false;
    this.texts.set(key, text);
    return true;
  }
}
