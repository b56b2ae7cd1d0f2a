export interface TestLogin {
  /** Stands for Google's account id. */
  key: string;
  name: string;
}

export const TEST_LOGINS = {
  casual: { key: 'casual', name: 'Sam Rivera', about: 'A casual viewer with a few services' },
  fan: { key: 'fan', name: 'Maya Okafor', about: 'A film fan with a large library' },
  premium: { key: 'premium', name: 'Theo Brandt', about: 'A Premium viewer' },
};

/** The Auth emulator takes plain JSON claims in place of a signed Google token. */
export function unsignedGoogleToken({ key, name }: TestLogin): string {
  return JSON.stringify({ sub: key, name, email: `${key}@example.com`, email_verified: true });
}
