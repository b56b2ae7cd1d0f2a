export const emulatorHost: string = window.location.hostname;
