import type { ListItem } from '@/domain/entities/namedList';

const GAP = 1024;
const SMALLEST_GAP = 1 / 1024;

/** Two devices can give two items one position. Every device settles that the same way. */
function byPosition(a: ListItem, b: ListItem): number {
  return a.position - b.position || a.addedAt - b.addedAt || (a.imdbId < b.imdbId ? -1 : 1);
}

export function inListOrder(items: readonly ListItem[]): ListItem[] {
  return [...items].sort(byPosition);
}

export function positionAtEnd(items: readonly ListItem[]): number {
  return items.reduce((last, item) => Math.max(last, item.position), 0) + GAP;
}

/**
 * The items to store so that the one at `from` stands at `to`. That is one item, unless its new
 * neighbours leave no room: then the next few make way too.
 */
export function movedItems(ordered: readonly ListItem[], from: number, to: number): ListItem[] {
  const moved = ordered[from];
  if (!moved || from === to || !ordered[to]) return [];
  const others = ordered.filter((item) => item !== moved);
  const floor = others[to - 1]?.position ?? (others[0]?.position ?? 0) - 2 * GAP;

  for (const run = [moved]; ;) {
    const next = others[to + run.length - 1];
    const gap = next ? (next.position - floor) / (run.length + 1) : GAP;
    if (!next || gap >= SMALLEST_GAP) {
      return run.map((item, index) => ({ ...item, position: floor + gap * (index + 1) }));
    }
    run.push(next);
  }
}
