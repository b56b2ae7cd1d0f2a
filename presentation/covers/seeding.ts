export type NonEmpty<Item> = readonly [Item, ...Item[]];

export type Dice = {
  between: (low: number, high: number) => number;
  pick: <Item>(items: NonEmpty<Item>) => Item;
  /** Like `pick`, for a list that may be empty. */
  pickIfAny: <Item>(items: readonly Item[]) => Item | undefined;
  chance: (odds: number) => boolean;
};

type Decision = 'palette' | 'motif' | 'scene' | 'shape' | 'layout' | 'mirror';

/** Changing this redraws the whole series. */
const EDITION = 120;

/** Repeatable dice. Each decision has its own, so that they stay independent. */
export function seededDice(seed: string, decision: Decision): Dice {
  const key = `${EDITION}/${decision}/${seed}`;
  let state = 2166136261;
  for (let index = 0; index < key.length; index += 1) {
    state = Math.imul(state ^ key.charCodeAt(index), 16777619);
  }
  const roll = (): number => {
    state = (state + 0x9e3779b9) | 0;
    let mixed = Math.imul(state ^ (state >>> 16), 0x21f0aaad);
    mixed = Math.imul(mixed ^ (mixed >>> 15), 0x735a2d97);
    return ((mixed ^ (mixed >>> 15)) >>> 0) / 2 ** 32;
  };
  const pickIfAny: Dice['pickIfAny'] = (items) => items[Math.floor(roll() * items.length)];
  return {
    between: (low, high) => low + roll() * (high - low),
    pick: (items) => pickIfAny(items) ?? items[0],
    pickIfAny,
    chance: (odds) => roll() < odds,
  };
}
