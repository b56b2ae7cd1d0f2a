import { describe, expect, it } from 'vitest';
import { readOfferRows } from './offerRows';
import { runSteps } from './runSteps';
import { readServiceRows } from './serviceRows';
import { readTitleRows } from './titleRows';

const HEADER = 'imdbId,serviceId,country,kind,url,price,currency,leavesOn\n';
const known = { titleIds: new Set(['tt0000001', 'tt0000002']), serviceIds: new Set(['hulu']) };

function readOffers(text: string) {
  const { read, table } = runSteps(readOfferRows(text, known));
  const offers = table
    .listCountries()
    .flatMap((country) =>
      [...table.groupByTitle(country).values()].flat().map((offer) => ({ country, ...offer })),
    );
  return { ...read, offers };
}

describe('offer rows', () => {
  it('read the same from a spreadsheet as from a clean file', () => {
    const clean = `${HEADER}tt0000001,hulu,US,rent,https://a.example/1,3.99,EUR,2027-02-01
tt0000002,hulu,NA,buy,,1250,JPY,2027-02-13
tt0000002,hulu,GB,free,,,,\n`;
    const saved = `\uFEFFOffers, January\r\n\r\nCountry;IMDb ID;Service_ID;KIND;Leaves on;Price;Currency;URL\r
us;TT0000001;Hulu;Rent;01/02/2027;3,99 €;eur;https://a.example/1\r\n;;;;;;;\r
NA;tt0000002;hulu;buy;13/02/2027;1.250;JPY;N/A\r
uk;tt0000002;hulu;free;;;GBP;`;
    expect(readOffers(clean).offers).toEqual([
      {
        country: 'US',
        serviceId: 'hulu',
        kind: 'rent',
        url: 'https://a.example/1',
        price: 399,
        currency: 'EUR',
        leavesOn: '2027-02-01',
      },
      {
        country: 'NA',
        serviceId: 'hulu',
        kind: 'buy',
        price: 1250,
        currency: 'JPY',
        leavesOn: '2027-02-13',
      },
      { country: 'GB', serviceId: 'hulu', kind: 'free' },
    ]);
    expect(readOffers(saved).offers).toEqual(readOffers(clean).offers);
  });

  it.each([
    ['tt0000009,hulu,US,rent', 'imdbId "tt0000009" is not an imported title'],
    ['1,hulu,US,rent', 'imdbId "1" is not an IMDb id'],
    ['tt0000001,hullu,US,rent', 'serviceId "hullu" is not an imported service'],
    ['tt0000001,hulu,,rent', 'country is empty'],
    ['tt0000001,hulu,XX,rent', 'country "XX" is not a two-letter country code'],
    ['tt0000001,hulu,US,lease', 'kind "lease" is not one of'],
    [
      'tt0000001,hulu,US,rent,javascript:alert(1)',
      'url "javascript:alert(1)" is not an https link',
    ],
    ['tt0000001,hulu,US,rent,http://a.example', 'is not an https link'],
    ['tt0000001,hulu,US,rent,https://hulu.example@b.example', 'is not an https link'],
    ['tt0000001,hulu,US,rent,,3.99', 'price "3.99" has no currency'],
    ['tt0000001,hulu,US,rent,,1.250,USD', 'could have decimals or thousands'],
    ['tt0000001,hulu,US,rent,,€3.99,USD', 'is not an amount in its currency'],
    ['tt0000001,hulu,US,rent,,-1,USD', 'is not an amount'],
    ['tt0000001,hulu,US,rent,,3.99,JPY', 'has more decimals than its currency'],
    ['tt0000001,hulu,US,rent,,3.99,DOL', 'is not a currency code'],
    ['tt0000001,hulu,US,rent,,,,01/02/2027', 'could be day or month first'],
    ['tt0000001,hulu,US,rent,,,,2027-02-30', 'is not a date'],
  ])('report %s by line and cause', (row, cause) => {
    const { badRows, offers } = readOffers(`${HEADER}\n${row}\ntt0000002,hulu,US,free\n`);
    expect(badRows).toEqual({ count: 1, details: [expect.stringMatching(/^Line 3: /)] });
    expect(badRows.details[0]).toContain(cause);
    expect(offers).toHaveLength(1);
  });

  it('count a repeat once, and report one that disagrees', () => {
    const rent = (price: number) => `tt0000001,hulu,US,rent,,${price},USD,\n`;
    expect(readOffers(HEADER + rent(3) + rent(3) + rent(4))).toMatchObject({
      rows: 3,
      repeatedRows: 1,
      badRows: { details: ['Line 4: the row repeats an earlier one with other details (line 2)'] },
      offers: [{ price: 300 }],
    });
  });

  it('keep each row’s own terms within one service, country and kind', () => {
    const rows = 'tt0000001,hulu,US,rent,,3,USD,\ntt0000002,hulu,US,rent,,4,USD,\n';
    expect(readOffers(HEADER + rows).offers.map((offer) => offer.price)).toEqual([300, 400]);
  });

  it('do not let a common cause hide a rare one', () => {
    const rows = `${'tt0000001,hulu,,rent\n'.repeat(1_020)}tt0000001,hulu,US,lease\n`;
    const { badRows } = readOffers(HEADER + rows);
    expect(badRows.count).toBe(1_021);
    expect(badRows.details.slice(-2)).toEqual([
      'and 1,000 more rows where country is empty',
      expect.stringContaining('Line 1022: kind'),
    ]);
  });
});

describe('title rows', () => {
  it('take years, numbers and genres as they are spelled, and count unknown genres', () => {
    const { titles, unknownGenres, read } = runSteps(
      readTitleRows(`imdbId;type;name;year;genres;rating;votes;cast;episodeCounts;studio
tt0000001;TV Series;NA;2008-2013;scifi|Sci-Fi|european;9,5;2.100.000;Sammy Davis, Jr.| Cher;7|13;x
tt0000002;Movie;1917;2019.0;european, constructor;;N/A;;;\n`),
    );
    expect(titles).toEqual([
      {
        imdbId: 'tt0000001',
        type: 'series',
        name: 'NA',
        year: '2008–2013',
        genres: ['Sci-Fi'],
        rating: 9.5,
        votes: 2_100_000,
        cast: ['Sammy Davis, Jr.', 'Cher'],
        episodeCounts: [7, 13],
      },
      { imdbId: 'tt0000002', type: 'movie', name: '1917', year: '2019', genres: [] },
    ]);
    expect(unknownGenres).toEqual([
      { spelling: 'european', count: 2 },
      { spelling: 'constructor', count: 1 },
    ]);
    expect(read.ignoredColumns).toEqual(['studio']);
  });

  it.each([
    ['rating', '85', 'is not a number from 0 to 10'],
    ['year', '08', 'is not a year'],
    ['votes', '1.2M', 'is not a whole number'],
    ['episodeCounts', '7||13', 'is not a whole number'],
    ['posterUrl', 'data:image/png', 'is not an https link'],
    ['plot', 'x'.repeat(10_001), 'is longer than 10,000 characters'],
  ])('report a bad %s', (column, cell, cause) => {
    const { read } = runSteps(
      readTitleRows(`imdbId,type,name,${column}\ntt0000001,movie,A,${cell}\n`),
    );
    expect(read.badRows.details).toEqual([expect.stringContaining(cause)]);
  });

  it('replace no-break spaces and tabs in text with plain spaces', () => {
    const { titles } = runSteps(
      readTitleRows('imdbId,type,name\ntt0000001,movie,The\u00A0Third\tMan\n'),
    );
    expect(titles[0].name).toBe('The Third Man');
  });

  it('stop at the limit of 300,000', () => {
    const rows = Array.from({ length: 300_001 }, (_, n) => `tt${1_000_000 + n},movie,A\n`);
    expect(() => runSteps(readTitleRows(`imdbId,type,name\n${rows.join('')}`))).toThrow(
      'at most 300,000 titles',
    );
  });
});

it('reads service rows, and reports a link that is not https', () => {
  const { services, read } = runSteps(
    readServiceRows(
      'id,name,homeUrl,colour\nHulu,Hulu,https://hulu.example,1ce783\nx,X,javascript:x,\n',
    ),
  );
  expect(services).toEqual([
    { id: 'hulu', name: 'Hulu', homeUrl: 'https://hulu.example', colour: '#1CE783' },
  ]);
  expect(read.badRows.details).toEqual(['Line 3: homeUrl "javascript:x" is not an https link']);
});
