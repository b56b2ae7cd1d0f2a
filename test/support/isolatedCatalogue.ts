import type { ImportKind, ImportOptions, ImportProgress } from '@/domain/calls/importCalls';
import { runImport } from '@/functions/src/import/runImport';
import { connectServer, type Server } from '@/functions/src/shared/server';
import { packFile } from '@/operator/packFile';

export const OFFER_COLUMNS = 'imdbId,serviceId,country,kind,url,price,currency,leavesOn';

export const csv = (...lines: string[]) => `${lines.join('\n')}\n`;
export const imdbId = (number: number) => `tt${9_000_000 + number}`;

/** An empty database of its own in the running emulator. */
export const isolatedServer = () => connectServer(`demo-${crypto.randomUUID().slice(0, 18)}`);

export function importFile(
  server: Server,
  kind: ImportKind,
  file: string | Buffer,
  options: ImportOptions & { onProgress?: (progress: ImportProgress) => void } = {},
) {
  return runImport(server, { kind, gzipped: packFile(Buffer.from(file)), ...options });
}

/** A database of its own with Netflix, Hulu and films `imdbId(0)` onwards, through the real import. */
export async function isolatedCatalogue(titleCount: number) {
  const server = isolatedServer();
  const services = ['netflix,Netflix,https://netflix.example', 'hulu,Hulu,https://hulu.example'];
  const titles = Array.from({ length: titleCount }, (_, n) => `${imdbId(n)},movie,Film ${n}`);
  await importFile(server, 'services', csv('id,name,homeUrl', ...services));
  await importFile(server, 'titles', csv('imdbId,type,name', ...titles));
  return server;
}
