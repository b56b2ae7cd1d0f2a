import { doc, onSnapshot, type Firestore } from 'firebase/firestore';
import { accountSchema, type Account } from '@/domain/entities/profile';

export type AccountNews = Account | 'none' | 'unreachable';

export type WatchAccount = (
  uid: string,
  onNews: (news: AccountNews) => void,
  onFailure: () => void,
) => () => void;

export function accountWatcher(db: Firestore): WatchAccount {
  return (uid, onNews, onFailure) =>
    onSnapshot(
      doc(db, 'users', uid),
      { includeMetadataChanges: true },
      (profile) => {
        if (profile.metadata.fromCache) onNews('unreachable');
        else onNews(profile.exists() ? accountSchema.parse(profile.data()) : 'none');
      },
      onFailure,
    );
}
