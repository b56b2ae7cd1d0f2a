import { once } from 'node:events';
import { createServer, type Server } from 'node:net';
import { range } from 'es-toolkit';
import { pointAtEmulators } from '@/dev/emulatorEnv';
import { LOOPBACK, emulatorPorts } from '@/dev/emulators';

const SPARE_OFFSETS = range(10_000, 10_100, 10);

function tryListening(port: number): Promise<Server | undefined> {
  const server = createServer().listen(port, LOOPBACK);
  return once(server, 'listening').then(
    () => server,
    () => undefined,
  );
}

/** Returns the busy ports. With none, the offset is this process's own until it ends. */
async function tryClaiming(offset: number): Promise<string[]> {
  const { claim, ...ports } = emulatorPorts(offset);
  const holder = await tryListening(claim);
  const busy = holder ? [] : [`${claim} (launcher)`];
  for (const [name, port] of Object.entries(holder ? ports : {})) {
    const server = await tryListening(port);
    if (server) await once(server.close(), 'close');
    else busy.push(`${port} (${name})`);
  }
  if (busy.length > 0) {
    holder?.close();
    return busy;
  }
  holder?.unref();
  process.env.HOUSELIGHTS_PORT_OFFSET = String(offset);
  pointAtEmulators();
  return [];
}

/** Takes this offset's ports, and points this process and its children at them. */
export async function claimOffset(offset: number): Promise<void> {
  const busy = await tryClaiming(offset);
  if (busy.length > 0) {
    throw new Error(
      [
        ...busy.map((port) => `Port ${port} is in use.`),
        `Is Houselights already running? To use other ports, set HOUSELIGHTS_PORT_OFFSET=${offset + 10}.`,
      ].join('\n'),
    );
  }
}

/** Like `claimOffset`, on ports clear of `npm run dev` and of other test or benchmark runs. */
export async function claimSpareOffset(): Promise<number> {
  for (const offset of SPARE_OFFSETS) {
    if ((await tryClaiming(offset)).length === 0) return offset;
  }
  throw new Error(`Every spare port offset is in use: ${SPARE_OFFSETS.join(', ')}.`);
}
