import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { checkLastLine, checkMissingTail } from './removalWarnings';
import { readOfferRows } from './rows/offerRows';
import { runSteps } from './rows/runSteps';

const ANY_ID = { has: () => true };
const readFile = (text) => runSteps(readOfferRows(text, { titleIds: ANY_ID, serviceIds: ANY_ID }));

describe('checkMissingTail', () => {
  const byNumber = range(9_999_980, 10_000_020).map((number) => `tt${number}`);
  const asText = [...byNumber].sort();
  const stored = Object.fromEntries(
    byNumber.map((id) => [id, [{ serviceId: 'hulu', kind: 'free' }]]),
  );
  const checkIds = (imdbIds) => {
    const rows = imdbIds.map((imdbId) => `${imdbId},hulu,US,free\n`);
    return checkMissingTail(
      'US',
      stored,
      readFile(`imdbId,serviceId,country,kind\n${rows.join('')}`),
    );
  };

  it.each([
    ['by number', byNumber],
    ['as text', asText],
  ])('detects a truncated file that is sorted %s', (_order, imdbIds) => {
    expect(checkIds(imdbIds.slice(0, 30))).toContain(`stops at ${imdbIds[29]}, and all 10 titles`);
  });

  it.each([
    ['is complete and sorted by number', byNumber],
    ['is complete and sorted as text', asText],
    ['drops its first titles', byNumber.slice(12)],
    ['drops only its last few titles', byNumber.slice(0, 31)],
  ])('accepts a file that %s', (_case, imdbIds) => {
    expect(checkIds(imdbIds)).toBeUndefined();
  });
});

describe('checkLastLine', () => {
  const checkEnding = (column, cell, removed = 1) =>
    checkLastLine(
      readFile(`imdbId,serviceId,country,kind,${column}\ntt0000001,hulu,US,free,${cell}`),
      [{ removed }],
    );

  it.each([
    ['url', 'https://hulu.example/1'],
    ['leavesOn', '2027-01-3'],
    ['leavesOn', '31/01/20'],
  ])('warns of an unterminated %s %s, which could be truncated', (column, cell) => {
    expect(checkEnding(column, cell)).toContain('no line break ends line 2');
  });

  it.each(['', '2027-01-31', '31/01/2027'])('accepts the unterminated date "%s"', (cell) => {
    expect(checkEnding('leavesOn', cell)).toBeUndefined();
  });

  it('accepts any ending when no offer is removed', () => {
    expect(checkEnding('url', 'https://hulu.example/1', 0)).toBeUndefined();
  });
});
