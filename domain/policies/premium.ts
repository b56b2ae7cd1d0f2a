import type { Instant } from '@/domain/entities/primitives';
import type { Account } from '@/domain/entities/profile';

export function hasPremium(account: Account, now: Instant): boolean {
  return account.isPremium && (account.premiumUntil ?? Infinity) > now;
}
