export interface Notifier {
  /** Prompts only where the device still allows it, and otherwise reports the standing answer. */
  requestPermission: () => Promise<'granted' | 'denied'>;
  /** Resolves to an id for cancel. A date in the past means at once. */
  schedule: (date: Date, text: string) => Promise<string>;
  cancel: (id: string) => Promise<void>;
}
