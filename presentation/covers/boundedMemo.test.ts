import { expect, it } from 'vitest';
import { boundedMemo } from './boundedMemo';

it('keeps results up to its capacity, then forgets the oldest', () => {
  const wrap = boundedMemo((key) => ({ key }), String, 2);
  const [first, second] = [wrap('a'), wrap('b')];
  expect(wrap('a')).toBe(first);
  wrap('c');
  expect(wrap('b')).toBe(second);
  expect(wrap('a')).not.toBe(first);
});
