import {
  GoogleAuthProvider,
  onAuthStateChanged,
  signInWithCredential,
  signOut,
} from 'firebase/auth';
import { createStore } from 'zustand/vanilla';
import { accountKey } from '@/domain/repositories/DeviceStorage';
import type { Session, Sessions } from '@/domain/services/Sessions';
import { followAccount } from './followAccount';
import type { SessionParts } from './openViewer';

export function firebaseSessions(parts: SessionParts): Sessions {
  const { storage } = parts;
  const { auth } = parts.firebase;
  const current = createStore<Session>(() => ({ phase: 'starting' }));
  const onSession = (session: Session): void => current.setState(session, true);
  let stopFollowing: (() => void) | undefined;

  async function leave(notice?: 'beingDeleted'): Promise<void> {
    const uid = auth.currentUser?.uid;
    if (!uid) return;
    stopFollowing?.();
    onSession({ phase: 'signedOut', notice });
    await signOut(auth);
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(accountKey(uid, '')));
    if (keys.length > 0) await storage.multiRemove(keys);
  }

  // A login that merely expires keeps its unsent edits, for when the same person signs in again.
  onAuthStateChanged(auth, (user) => {
    stopFollowing?.();
    if (user) {
      const onDeleted = (): void => void leave('beingDeleted');
      if (current.getState().phase !== 'signedOut') onSession({ phase: 'starting' });
      stopFollowing = followAccount(user, parts, { onSession, onDeleted });
    } else if (current.getState().phase !== 'signedOut') {
      onSession({ phase: 'signedOut' });
    }
  });

  return {
    current,
    async signIn(googleIdToken) {
      onSession({ phase: 'signedOut' });
      await signInWithCredential(auth, GoogleAuthProvider.credential(googleIdToken));
    },
    signOut: leave,
  };
}
