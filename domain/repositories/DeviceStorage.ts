export interface DeviceStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  getAllKeys: () => Promise<readonly string[]>;
  multiGet: (keys: string[]) => Promise<readonly (readonly [string, string | null])[]>;
  multiSet: (pairs: [string, string][]) => Promise<void>;
  multiRemove: (keys: string[]) => Promise<void>;
}

/** The number is the format version of everything stored on a device. */
const ROOT = 'houselights/1';

export const deviceKey = (name: string): string => `${ROOT}/device/${name}`;

/** Keys made here are kept apart per account and cleared when it signs out. */
export const accountKey = (uid: string, name: string): string => `${ROOT}/account/${uid}/${name}`;
