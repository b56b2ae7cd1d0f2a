import type { TitleCard } from '@/domain/entities/title';

/** Caches `derive` by card identity, since folding thousands of names on every edit is slow. */
export function memoiseByCard(derive: (card: TitleCard) => string): (card: TitleCard) => string {
  const cache = new WeakMap<TitleCard, string>();
  return (card) => {
    let value = cache.get(card);
    if (value === undefined) {
      value = derive(card);
      cache.set(card, value);
    }
    return value;
  };
}
