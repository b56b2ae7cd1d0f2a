import { browseCalls } from '@/domain/calls/browseCalls';
import { cardCalls } from '@/domain/calls/cardCalls';
import { historyCalls } from '@/domain/calls/historyCalls';
import { pickCalls } from '@/domain/calls/pickCalls';
import { searchCalls } from '@/domain/calls/searchCalls';
import { browseHandlers } from '../browse/browseHandlers';
import { createHistoryHandlers } from '../history/historyHandlers';
import { pickHandlers } from '../pick/pickHandlers';
import { searchHandlers } from '../search/searchHandlers';
import { viewersOnly } from '../shared/access';
import { serve, type Endpoint } from '../shared/serve';
import type { Server } from '../shared/server';
import { cardHandlers } from './cardHandlers';
import { catalogueLoader } from './catalogueLoader';

/** Functions scale apart and to zero, so everything that needs the snapshot shares this one. */
export function catalogueEndpoint(server: Server): Endpoint {
  const load = catalogueLoader(server.db);
  return serve(server, {
    calls: { ...cardCalls, ...browseCalls, ...searchCalls, ...pickCalls, ...historyCalls },
    handlers: {
      ...cardHandlers(load),
      ...browseHandlers(load),
      ...searchHandlers(load),
      ...pickHandlers(load),
      ...createHistoryHandlers(load),
    },
    access: viewersOnly,
    // Node takes half of this as its heap, and a catalogue at the import limits fills 1 GB.
    options: { memory: '4GiB', concurrency: 40 },
  });
}
