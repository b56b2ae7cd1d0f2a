import type { Identity } from '@/domain/entities/friendship';

export function firstName({ displayName, username }: Identity): string {
  return displayName.trim().split(/\s/)[0] || username;
}
