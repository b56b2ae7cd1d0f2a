import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { OFFER_KINDS } from '@/domain/entities/offer';
import { leavesWhen, verdictWords } from './offers/offerWording';
import { titleMatcher } from './titleMatcher';
import { isIncluded, offerRows, verdictFor, verdictLine } from './whereToWatch';

const context = { country: 'US', ownedServiceIds: ['netflix', 'prime'], today: '2027-01-10' };
const offer = (serviceId, kind = 'subscription', rest = {}) => ({ serviceId, kind, ...rest });
const priced = (serviceId, kind, price) => offer(serviceId, kind, { price, currency: 'USD' });
const verdictOn = (...offers) => verdictFor({ country: 'US', offers }, context);
const passesMyServices = (offers) =>
  titleMatcher({ myServices: true }, { context, offersOf: () => offers })({});

function said(...offers) {
  const verdict = verdictOn(...offers);
  return Object.values(verdictWords(verdict, verdict.offer.serviceId, context.today));
}

describe('the verdict', () => {
  const bestFirst = [
    offer('netflix'),
    offer('tubi', 'free'),
    offer('hulu'),
    priced('apple', 'rent', 299),
    priced('prime', 'rent', 399),
    offer('youtube', 'rent'),
    priced('apple', 'buy', 199),
  ];

  it.each([
    [0, 'Included with your netflix', ''],
    [1, 'Free on tubi', 'No subscription needed'],
    [2, 'Not on your services', 'Streams on hulu'],
    [3, 'Rent for $2.99', 'On apple'],
    [4, 'Rent for $3.99', 'On prime'],
    [5, 'Rent on youtube', 'Costs extra'],
    [6, 'Buy for $1.99', 'On apple'],
  ])('without the best %i offers is "%s"', (gone, ...words) => {
    expect(said(...bestFirst.slice(gone).reverse())).toEqual(words);
  });

  it('shows a title that is only for rent on an owned service as Rent, not included, and outside My services', () => {
    const rental = priced('prime', 'rent', 399);
    expect(offerRows([rental], context)).toEqual([{ kind: 'rent', offers: [rental] }]);
    expect(verdictLine(verdictOn(rental), String)).toBe('Rent or buy');
    expect(isIncluded(rental, context)).toBe(false);
    expect(passesMyServices([rental])).toBe(false);
  });

  it('rents from the viewer’s own service when prices are level', () => {
    expect(said(priced('apple', 'rent', 399), priced('prime', 'rent', 399))[1]).toBe('On prime');
  });

  it('keeps an offer through its last day and no longer', () => {
    const until = (leavesOn) => offer('netflix', 'subscription', { leavesOn });
    expect(said(until('2027-01-10'))).toEqual(['Included with your netflix', 'Leaves today']);
    expect(verdictOn(until('2027-01-09')).kind).toBe('none');
    expect(offerRows([until('2027-01-09')], context)).toEqual([]);
    expect(said(until('2027-01-12'), offer('prime'))).toEqual(['Included with your prime', '']);
  });

  it('never passes another country’s offers off as the viewer’s', () => {
    expect(verdictFor({ country: 'GB', offers: bestFirst }, context).kind).toBe('unknown');
  });

  it('is included exactly when the title passes My services', () => {
    const anyOffer = fc.record({
      serviceId: fc.constantFrom('netflix', 'prime', 'hulu'),
      kind: fc.constantFrom(...OFFER_KINDS),
      leavesOn: fc.constantFrom(undefined, '2027-01-09', '2027-01-10', '2027-03-01'),
    });
    fc.assert(
      fc.property(fc.array(anyOffer, { maxLength: 4 }), (offers) => {
        expect(verdictOn(...offers).kind === 'included').toBe(passesMyServices(offers));
      }),
    );
  });
});

it('lists Stream, Free, Rent and Buy, each with owned services first and then by price', () => {
  const offers = [
    priced('youtube', 'rent', 399),
    priced('apple', 'buy', 999),
    priced('apple', 'rent', 299),
    priced('prime', 'rent', 599),
    offer('tubi', 'free'),
    offer('hulu'),
    offer('netflix'),
  ];
  const rows = offerRows(offers, context);
  expect(rows.map((row) => [row.kind, ...row.offers.map(({ serviceId }) => serviceId)])).toEqual([
    ['subscription', 'netflix', 'hulu'],
    ['free', 'tubi'],
    ['rent', 'prime', 'apple', 'youtube'],
    ['buy', 'apple'],
  ]);
});

it.each([
  ['2027-01-11', 'Leaves tomorrow'],
  ['2027-01-31', 'Leaves 31 Jan'],
  ['2028-01-31', 'Leaves 31 Jan 2028'],
])('words a last day of %s as "%s"', (day, words) => {
  expect(leavesWhen(day, context.today)).toBe(words);
});
