import { createHash } from 'node:crypto';

/** Answers each question with a fixed number in [0, 1). */
export type Draw = (question: string) => number;

/** Hashed, not sequential, so that adding a title moves no other title's offers. */
export function seededDraw(seed: string): Draw {
  return (question) =>
    createHash('sha256').update(`${seed}/${question}`).digest().readUInt32BE() / 2 ** 32;
}

export function drawOne<Item>(items: readonly Item[], fraction: number): Item | undefined {
  return items[Math.floor(fraction * items.length)];
}
