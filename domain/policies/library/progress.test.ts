import { expect, it } from 'vitest';
import { getSeasonFraction, stepEpisode, stepSeason } from './progress';

const severance = { totalSeasons: 2, episodeCounts: [9, 10] };
const at = (season, episode) => ({ season, episode });

it('crosses the end of a season in both directions', () => {
  expect(stepEpisode(severance, at(1, 8), 1)).toEqual(at(1, 9));
  expect(stepEpisode(severance, at(1, 9), 1)).toEqual(at(2, 1));
  expect(stepEpisode(severance, at(2, 1), -1)).toEqual(at(1, 9));
});

it('stops at the first and the last episode and season', () => {
  expect(stepEpisode(severance, at(1, 1), -1)).toBeUndefined();
  expect(stepEpisode(severance, at(2, 10), 1)).toBeUndefined();
  expect(stepSeason(severance, at(1, 5), -1)).toBeUndefined();
  expect(stepSeason(severance, at(2, 5), 1)).toBeUndefined();
});

it('starts another season at its first episode', () => {
  expect(stepSeason(severance, at(2, 10), -1)).toEqual(at(1, 1));
});

it('counts on where the catalogue does not know the end', () => {
  expect(stepEpisode({ totalSeasons: 1 }, at(1, 40), 1)).toEqual(at(1, 41));
  expect(stepEpisode({ totalSeasons: 3 }, at(2, 1), -1)).toBeUndefined();
  expect(stepSeason({}, at(30, 2), 1)).toEqual(at(31, 1));
});

it('lets a viewer step back from past the end of a catalogue that shrank', () => {
  expect(stepSeason(severance, at(4, 3), -1)).toEqual(at(3, 1));
  expect(stepEpisode(severance, at(2, 14), -1)).toEqual(at(2, 13));
});

it.each([
  [at(2, 4), 0.4],
  [at(2, 99), 1],
  [at(3, 2), 1],
])('gives %j a season fraction of %d', (progress, expectedFraction) => {
  expect(getSeasonFraction(severance, progress)).toBe(expectedFraction);
});
