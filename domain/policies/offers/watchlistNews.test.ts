import { expect, it } from 'vitest';
import { newsAmong } from './watchlistNews';

const context = { country: 'US', ownedServiceIds: ['netflix', 'prime'], today: '2027-01-20' };
const on = (serviceId, rest = {}) => ({ serviceId, kind: 'subscription', ...rest });
const card = (name, ...offers) => ({ name, country: 'US', offers });
const listed = (items) => items.map((item) => `${item.card.name} ${item.day}`);

it('counts as new what came lately within the viewer’s reach, latest first', () => {
  const lately = { arrivedOn: '2027-01-19' };
  const cards = [
    card('a fortnight ago', on('prime', { arrivedOn: '2027-01-06' })),
    card('yesterday', on('netflix', lately), on('hulu')),
    card('too long ago', on('netflix', { arrivedOn: '2027-01-05' })),
    card('had it all along', on('netflix', lately), on('prime')),
    card('not my service', on('hulu', lately)),
    card('for rent', on('prime', { ...lately, kind: 'rent' })),
    { ...card('another country', on('netflix', lately)), country: 'GB' },
  ];
  expect(listed(newsAmong(cards, context).arrived)).toEqual([
    'yesterday 2027-01-19',
    'a fortnight ago 2027-01-06',
  ]);
});

it('sees no arrival in adding a service or changing country', () => {
  const cards = [card('here', on('hulu')), { ...card('there', on('netflix')), country: 'GB' }];
  expect(newsAmong(cards, { ...context, ownedServiceIds: ['hulu'] }).arrived).toEqual([]);
  expect(newsAmong(cards, { ...context, country: 'GB' }).arrived).toEqual([]);
});

it('counts as leaving what the viewer will soon have nowhere, soonest first', () => {
  const until = (leavesOn, serviceId = 'netflix') => on(serviceId, { leavesOn });
  const cards = [
    card('leaves both', until('2027-01-22'), until('2027-02-01', 'prime')),
    card('last day', until('2027-01-20'), on('hulu')),
    card('stays on another of mine', until('2027-01-22'), on('prime')),
    card('gone', until('2027-01-19')),
    card('far off', until('2027-02-20')),
  ];
  expect(listed(newsAmong(cards, context).leaving)).toEqual([
    'last day 2027-01-20',
    'leaves both 2027-02-01',
  ]);
});
