import { expect, it } from 'vitest';
import { exceededLimit } from './listLimits';

it.each([
  [{ lists: 3, items: 100 }, undefined, undefined],
  [{ lists: 4, items: 0 }, 'lists', undefined],
  [{ items: 101 }, 'items', undefined],
  [{ items: 10_000 }, 'items', undefined],
  [{ items: 10_001 }, 'ceiling', 'ceiling'],
])('%j is past %s when free, and past %s with Premium', (growth, free, premium) => {
  expect(exceededLimit(growth, false)).toBe(free);
  expect(exceededLimit(growth, true)).toBe(premium);
});
