import type { ChangePage, SyncRemote } from '@/data/sync/SyncRemote';
import type { TableName } from '@/domain/repositories/ViewerStore';
import { TABLE_NAMES, type ModelServer, type Row } from './ModelServer';
import type { VirtualTime } from './VirtualTime';

export interface World {
  time: VirtualTime;
  server: ModelServer;
}

/** The way between one device and the server. */
export interface Link {
  isUp: boolean;
  /** The server then denies writes just as it denies a refused edit. */
  isLoginExpired: boolean;
  latencyMs: number;
  pageSize: number;
  /** Set by the listener, which hears the latest when the link comes back. */
  onRestored?: () => void;
}

/** A request can be lost on its way out or, having had its effect, on its way back. */
export function simulatedRemote({ time, server }: World, link: Link): SyncRemote {
  async function travel(): Promise<void> {
    await time.sleep(link.latencyMs);
    if (!link.isUp) throw new Error('unavailable');
  }

  async function request<Reply>(answer: () => Reply, ifExpired?: Reply): Promise<Reply> {
    await travel();
    if (link.isLoginExpired && !ifExpired) throw new Error('permission-denied');
    const reply = link.isLoginExpired ? (ifExpired as Reply) : answer();
    await travel();
    return reply;
  }

  async function readPage(table: TableName, cursor: number, after?: Row): Promise<ChangePage> {
    const rows = await request(() => server.page(table, cursor, link.pageSize, after));
    const revisions = rows.map((row) => row.revision);
    if (rows.length < link.pageSize) return { revisions };
    return { revisions, next: () => readPage(table, cursor, rows.at(-1)) };
  }

  return {
    time: () => request(() => time.now),
    send: (batch) => request(() => server.send(batch, link.latencyMs), 'denied'),
    read: (batch) => request(() => server.read(batch)),
    changesAfter: readPage,
    setTimeZone: () => request(() => undefined),
    watch(onChange) {
      function tell(table: TableName): void {
        time.after(link.latencyMs, () => {
          if (link.isUp && server.watchers.has(tell)) onChange(table, server.changedAt(table));
        });
      }
      server.watchers.add(tell);
      link.onRestored = () => TABLE_NAMES.forEach(tell);
      link.onRestored();
      return () => server.watchers.delete(tell);
    },
  };
}
