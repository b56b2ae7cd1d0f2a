import { createStore, type StoreApi } from 'zustand/vanilla';
import { accountSchema, type Account } from '@/domain/entities/profile';
import { accountKey } from '@/domain/repositories/DeviceStorage';
import { keep, readKept } from '@/domain/repositories/keptValue';
import type { Session } from '@/domain/services/Sessions';
import { keepListening } from '../datasources/keepListening';
import type { AccountNews } from '../firestore/accountWatcher';
import { openViewer, type SessionParts } from './openViewer';

interface AccountEvents {
  onSession: (session: Session) => void;
  onDeleted: () => void;
}

/** Takes a signed-in user to onboarding or to their data, from this device's copy if it has one. */
export function followAccount(
  { uid, displayName }: { uid: string; displayName: string | null },
  parts: SessionParts,
  { onSession, onDeleted }: AccountEvents,
): () => void {
  const key = accountKey(uid, 'account');
  let account: StoreApi<Account> | undefined;
  let needsServer = true;
  let isUnreachable = false;
  let isOpen = true;
  let markClosed: () => void;
  const closed = new Promise<void>((resolve) => (markClosed = resolve));

  async function take(latest: Account): Promise<void> {
    if (account) return account.setState(latest, true);
    account = createStore(() => latest);
    needsServer = false;
    const viewer = await openViewer(account, parts, { onNeedsServer, closed });
    needsServer = false;
    if (isOpen) onSession({ phase: 'ready', viewer });
  }

  function onNeedsServer(): void {
    parts.firebase.enableDatabase();
    needsServer = true;
    if (isUnreachable) hear('unreachable');
  }

  function hear(news: AccountNews): void {
    if (!isOpen) return;
    isUnreachable = news === 'unreachable';
    if (news === 'unreachable') {
      if (needsServer) onSession({ phase: 'unreachable' });
    } else if (news === 'none' && !account) {
      needsServer = false;
      onSession({ phase: 'onboarding', displayName: displayName ?? '' });
    } else if (news === 'none' || news.deletionRequestedAt !== undefined) {
      onDeleted();
    } else if (JSON.stringify(news) !== JSON.stringify(account?.getState())) {
      keep(parts.storage, key, news);
      void take(news);
    }
  }

  void readKept(parts.storage, key, accountSchema).then(async (kept) => {
    if (!kept) parts.firebase.enableDatabase();
    else if (isOpen && !account) await take(kept);
  });
  const stopListening = keepListening(async (onFailure) => {
    const database = await parts.firebase.database().catch((error: unknown) => {
      hear('unreachable');
      throw error;
    });
    return database.watchAccount(uid, hear, () => {
      hear('unreachable');
      onFailure();
    });
  });

  return () => {
    isOpen = false;
    stopListening();
    markClosed();
  };
}
