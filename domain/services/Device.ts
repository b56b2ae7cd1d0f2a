export interface Device {
  country: () => string | undefined;
  currency: () => string | undefined;
  timeZone: () => string;
  appVersion: string;
  newId: () => string;
  /** A light haptic. */
  tap: () => void;
  askForReview: () => Promise<void>;
  openLink: (url: string) => Promise<void>;
}
