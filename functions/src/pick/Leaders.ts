/** The few highest scorers of many, without sorting the rest. The earlier wins a tie. */
export class Leaders<Item> {
  private readonly held: { item: Item; points: number }[] = [];
  /** What an item must beat to get in. */
  bar = 0;

  constructor(private readonly size: number) {}

  offer(item: Item, points: number): void {
    if (points <= this.bar) return;
    const beaten = this.held.findIndex((leader) => leader.points < points);
    this.held.splice(beaten < 0 ? this.held.length : beaten, 0, { item, points });
    if (this.held.length > this.size) this.held.pop();
    this.bar = this.held[this.size - 1]?.points ?? 0;
  }

  /** Highest first. */
  get items(): Item[] {
    return this.held.map((leader) => leader.item);
  }
}
