/** Browsers have no native animation driver, and warn when it is asked for. */
export const NATIVE_DRIVER: boolean = process.env.EXPO_OS !== 'web';
