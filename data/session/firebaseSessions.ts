import {
  GoogleAuthProvider,
  onAuthStateChanged,
  signInWithCredential,
  signOut,
  type User,
} from 'firebase/auth';
import { z } from 'zod/v3';
import { createStore } from 'zustand/vanilla';
import { accountKey, deviceKey } from '@/domain/repositories/DeviceStorage';
import { keep, readKept } from '@/domain/repositories/keptValue';
import type { Session, Sessions } from '@/domain/services/Sessions';
import { followAccount } from './followAccount';
import type { SessionParts } from './openViewer';

const SIGNED_IN_UID_KEY = deviceKey('signedInUid');

export function firebaseSessions(parts: SessionParts): Sessions {
  const { storage } = parts;
  const { auth, enableDatabase } = parts.firebase;
  const current = createStore<Session>(() => ({ phase: 'starting' }));
  const onSession = (session: Session): void => current.setState(session, true);
  let activeAccount: { uid: string; close: () => void } | undefined;
  let isAuthReady = false;

  function openAccount(user: Pick<User, 'uid' | 'displayName'>): void {
    if (user.uid === activeAccount?.uid) return;
    activeAccount?.close();
    if (current.getState().phase !== 'signedOut') onSession({ phase: 'starting' });
    const onDeleted = (): void => void signOutAndClear('beingDeleted');
    activeAccount = { uid: user.uid, close: followAccount(user, parts, { onSession, onDeleted }) };
    keep(storage, SIGNED_IN_UID_KEY, user.uid);
  }

  function closeAccount(notice?: 'beingDeleted'): void {
    activeAccount?.close();
    activeAccount = undefined;
    keep(storage, SIGNED_IN_UID_KEY, null);
    onSession({ phase: 'signedOut', notice });
  }

  async function signOutAndClear(notice?: 'beingDeleted'): Promise<void> {
    if (!activeAccount) return;
    const keyPrefix = accountKey(activeAccount.uid, '');
    closeAccount(notice);
    await signOut(auth);
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
    if (keys.length > 0) await storage.multiRemove(keys);
  }

  // An expired login keeps its queued edits, for when the same user signs in again.
  onAuthStateChanged(auth, (user) => {
    const signedOutDuringStartup = !isAuthReady && current.getState().phase === 'signedOut';
    isAuthReady = true;
    if (signedOutDuringStartup) return;
    if (user) openAccount(user);
    else if (activeAccount || current.getState().phase === 'starting') closeAccount();
  });

  // Auth verifies a stored login over the network before reporting it, which takes up to a minute
  // on a weak signal. The cached library opens meanwhile; requests still wait for the token.
  void readKept(storage, SIGNED_IN_UID_KEY, z.string()).then((uid) => {
    if (uid && !isAuthReady) openAccount({ uid, displayName: null });
  });

  return {
    current,
    startSync: enableDatabase,
    async signIn(googleIdToken) {
      onSession({ phase: 'signedOut' });
      await signInWithCredential(auth, GoogleAuthProvider.credential(googleIdToken));
    },
    signOut: signOutAndClear,
  };
}
