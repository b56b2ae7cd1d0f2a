import type { Firestore } from 'firebase-admin/firestore';
import { readPart, type Part } from './parts';

/** Keeps the latest part read for each slot, so a warm instance reads only the pointer. */
export class PartCache {
  private readonly slots = new Map<string, { hash: string; content: Promise<unknown> }>();

  constructor(private readonly db: Firestore) {}

  async read<Content>(slot: string, part: Part<Content> | undefined): Promise<Content | undefined> {
    if (!part) return undefined;
    const held = this.slots.get(slot);
    if (held?.hash === part.hash) return held.content as Promise<Content>;

    const content = readPart(this.db, part);
    this.slots.set(slot, { hash: part.hash, content });
    content.catch(() => this.slots.delete(slot));
    return content;
  }
}
