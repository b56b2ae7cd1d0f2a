import path from 'node:path';

export const ROOT = path.resolve(__dirname, '../..');
export const DEV_DIR = path.join(ROOT, 'dev');

/** Where a stack keeps its configuration, logs and data. */
export function stateDir(offset: number): string {
  return path.join(DEV_DIR, '.state', offset === 0 ? '' : `offset-${offset}`);
}

/** Outside .state/, because the emulator notices no change below a hidden folder. */
export function functionsDir(offset: number): string {
  return path.join(DEV_DIR, 'functions/dist', `offset-${offset}`);
}
