import { once } from 'node:events';
import { createServer } from 'node:http';
import sirv from 'sirv';
import { LOOPBACK, appUrl, emulatorPorts } from '@/dev/emulators';

export interface ServedWebApp {
  url: string;
  stop(): Promise<void>;
}

/** Serves an export as a single-page app, as Firebase Hosting does. */
export async function serveWebApp(folder: string, offset: number): Promise<ServedWebApp> {
  const server = createServer(sirv(folder, { single: true, etag: true, dotfiles: true }));
  await once(server.listen(emulatorPorts(offset).app, LOOPBACK), 'listening');
  return {
    url: appUrl(offset),
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
