import { countBy } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import { expect, test } from 'vitest';
import { draw, likedGenresOf, pickScore, topTen } from './pickScore';

const context = { country: 'US', ownedServiceIds: ['netflix'], today: '2026-06-01' };
const card = (facts) => ({ imdbId: 'tt1', genres: [], country: 'US', offers: [], ...facts });

test('liked genres are the favourites and those of titles given four or five stars, once each', () => {
  const rated = [
    { title: card({ genres: ['Crime', 'War'] }), stars: 4 },
    { title: card({ genres: ['Music'] }), stars: 5 },
    { title: card({ genres: ['Horror'] }), stars: 3 },
  ];
  expect(likedGenresOf(['Crime', 'Comedy'], rated)).toEqual(['Crime', 'Comedy', 'War', 'Music']);
});

test.each([
  ['a subscription on an owned service', { serviceId: 'netflix', kind: 'subscription' }, 5.8],
  ['a free offer on an owned service', { serviceId: 'netflix', kind: 'free' }, 5.8],
  ['a rental on an owned service', { serviceId: 'netflix', kind: 'rent' }, 4.8],
  ['an offer that has left', { serviceId: 'netflix', kind: 'free', leavesOn: '2026-05-31' }, 4.8],
  ['another service', { serviceId: 'hulu', kind: 'subscription' }, 4.8],
])('scores two liked genres, a rating of 8 and %s', (_, offer, score) => {
  const scored = card({ genres: ['Crime', 'Comedy', 'Drama'], rating: 8, offers: [offer] });
  expect(pickScore(scored, ['Crime', 'Comedy', 'War'], context)).toBeCloseTo(score);
});

test('the draw gives each of the ten best the same chance, and the rest none', () => {
  const cards = range(15).map((place) => card({ imdbId: `tt${place}`, rating: place / 2 }));
  const best = topTen(cards, [], context);
  const drawn = range(1000).map((step) => draw(best, (step + 0.5) / 1000).imdbId);
  expect(countBy(drawn, String)).toEqual(
    Object.fromEntries(range(5, 15).map((place) => [`tt${place}`, 100])),
  );
});
