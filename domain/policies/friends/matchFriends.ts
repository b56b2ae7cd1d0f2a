import type { Friend } from '@/domain/entities/friendship';
import { foldName } from '../foldName';

/** People write a username with or without its @. */
export function withoutAtSign(typed: string): string {
  return typed.trim().replace(/^@/, '');
}

export function matchFriends(friends: readonly Friend[], typed: string): Friend[] {
  const wanted = foldName(withoutAtSign(typed));
  return friends.filter(({ displayName, username }) =>
    [displayName, username].some((name) => foldName(name).includes(wanted)),
  );
}
