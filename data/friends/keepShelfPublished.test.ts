import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { keepShelfPublished } from './keepShelfPublished';

const LEVEL = { complete: true, current: true, waiting: 0 };

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function device(state = LEVEL) {
  const entries = createStore(() => []);
  const sync = createStore(() => state);
  const publish = vi.fn(async () => undefined);
  return {
    entries,
    sync,
    publish,
    stop: keepShelfPublished({ entries, sync, now: () => 7 }, publish),
  };
}

test.each([{ complete: false }, { current: false }, { waiting: 1 }])(
  'waits while the mirror is %o',
  async (lag) => {
    const { sync, publish } = device({ ...LEVEL, ...lag });
    await vi.runAllTimersAsync();
    expect(publish).not.toHaveBeenCalled();
    sync.setState(LEVEL);
    await vi.runAllTimersAsync();
    expect(publish).toHaveBeenCalledOnce();
  },
);

test('a burst of edits reads the library once, afterwards', async () => {
  const { entries, publish } = device();
  const read = vi.spyOn(entries, 'getState');
  for (const edit of ['a', 'b', 'c']) entries.setState([edit], true);
  expect(read).not.toHaveBeenCalled();
  await vi.runAllTimersAsync();
  expect(publish.mock.calls).toEqual([[['c'], 7]]);
});

test('tries again after a failure, but not after signing out', async () => {
  const { publish, stop } = device();
  publish.mockRejectedValue(new Error('offline'));
  await vi.advanceTimersByTimeAsync(20_000);
  expect(publish).toHaveBeenCalledTimes(2);
  stop();
  await vi.runAllTimersAsync();
  expect(publish).toHaveBeenCalledTimes(2);
});
