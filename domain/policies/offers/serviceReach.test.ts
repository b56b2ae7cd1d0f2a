import { expect, it } from 'vitest';
import { bestServiceFor, streamsAbroad } from './serviceReach';

const context = { country: 'US', ownedServiceIds: ['netflix'], today: '2027-01-20' };
const on = (serviceId, rest = {}) => ({ serviceId, kind: 'subscription', ...rest });
const card = (imdbId, ...offers) => ({ imdbId, country: 'US', offers });

const wanted = card('wanted', on('mubi'), on('hulu'), on('apple', { kind: 'rent' }));
const watchlist = [
  wanted,
  card('a', on('hulu'), on('mubi'), on('apple')),
  card('b', on('hulu'), on('hulu', { kind: 'free' }), on('apple')),
  card('rental', on('hulu', { kind: 'rent' }), on('apple')),
  card('gone', on('hulu', { leavesOn: '2027-01-19' })),
];

it('makes the case for the service that streams the title and most other watchlist titles', () => {
  expect(bestServiceFor(wanted, watchlist, context)).toEqual({ serviceId: 'hulu', more: 2 });
});

it('makes no case for an included title, or one that stands alone', () => {
  expect(bestServiceFor(card('c', on('netflix'), on('hulu')), watchlist, context)).toBeUndefined();
  expect(bestServiceFor(wanted, [wanted], context)).toBeUndefined();
});

it('lists where a title streams abroad, the viewer’s services first', () => {
  const offers = {
    FR: [on('mubi'), on('hulu')],
    GB: [on('hulu'), on('netflix'), on('netflix', { kind: 'free' })],
    DE: [on('netflix', { kind: 'rent' })],
    JP: [on('netflix', { leavesOn: '2027-01-01' })],
  };
  expect(streamsAbroad(offers, context)).toEqual([
    { serviceId: 'netflix', owned: true, countries: ['GB'] },
    { serviceId: 'hulu', owned: false, countries: ['FR', 'GB'] },
    { serviceId: 'mubi', owned: false, countries: ['FR'] },
  ]);
});
