/** Keeps the `capacity` highest-scoring items without sorting the rest. The earlier wins a tie. */
export class TopK<Item> {
  private readonly entries: { item: Item; score: number }[] = [];
  /** The score that an item must exceed to be kept. */
  threshold = 0;

  constructor(private readonly capacity: number) {}

  add(item: Item, score: number): void {
    if (score <= this.threshold) return;
    const index = this.entries.findIndex((entry) => entry.score < score);
    this.entries.splice(index < 0 ? this.entries.length : index, 0, { item, score });
    if (this.entries.length > this.capacity) this.entries.pop();
    this.threshold = this.entries[this.capacity - 1]?.score ?? 0;
  }

  /** In descending order of score. */
  get items(): Item[] {
    return this.entries.map((entry) => entry.item);
  }
}
