import { accountCalls } from '@/domain/calls/accountCalls';
import { exportCalls } from '@/domain/calls/exportCalls';
import { requestDeletion } from '../deletion/requestDeletion';
import { readSocialData } from '../history/readSocialData';
import { redeemReceipt, type ReceiptChecker } from '../purchases/redeemReceipt';
import { viewersOnly } from '../shared/access';
import { serve, type Endpoint } from '../shared/serve';
import type { Server } from '../shared/server';

export function accountEndpoint(server: Server, checkReceipt?: ReceiptChecker): Endpoint {
  return serve(server, {
    calls: { ...accountCalls, ...exportCalls },
    access: viewersOnly,
    handlers: {
      redeemReceipt: ({ receipt }, { authId }) =>
        redeemReceipt(server, checkReceipt, authId, receipt),
      requestDeletion: (_request, { authId }) => requestDeletion(server, authId),
      readSocialData: (_request, { authId }) => readSocialData(server.db, authId),
    },
  });
}
