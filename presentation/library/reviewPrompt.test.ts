import { expect, it, vi } from 'vitest';
import { countTowardsReview } from './reviewPrompt';

it('asks for a review once, at the fifth different title', async () => {
  const kept = new Map();
  const ports = {
    storage: {
      getItem: async (key) => kept.get(key),
      setItem: async (...pair) => kept.set(...pair),
    },
    device: { askForReview: vi.fn() },
  };
  for (const imdbId of ['a', 'b', 'a', 'c', 'd', 'd']) await countTowardsReview(ports, imdbId);
  expect(ports.device.askForReview).not.toHaveBeenCalled();
  for (const imdbId of 'efghijklmn') await countTowardsReview(ports, imdbId);
  expect(ports.device.askForReview).toHaveBeenCalledOnce();
});
