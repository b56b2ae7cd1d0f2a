import { range } from 'es-toolkit';
import { expect, test, vi } from 'vitest';
import { HISTORY_LIMITS } from '@/domain/history/historyLimits';
import { readHistory } from '@/domain/history/read/readHistory';
import { createDiaryCsv, createFilmsCsv, createZip } from './support/historyFixtures';
import { classifyFiles, HEAT, readFiles } from './support/importFiles';

const DIARY = createDiaryCsv(
  '2021-03-04,Heat,1995,u,4.5,,,2021-03-02',
  '2021-03-25,Amélie,2001,u,,,,2021-03-01',
);
const ISO_DAY = /(\d{4})-(\d\d)-(\d\d)/g;

test.each(
  Object.entries({
    'a byte-order mark and CRLF': `\uFEFF${DIARY.replaceAll('\n', '\r\n')}`,
    'semicolons and decimal commas': DIARY.replaceAll(',', ';').replace('4.5', '4,5'),
    'day-first dates': DIARY.replace(ISO_DAY, '$3/$2/$1'),
    'month-first dates': DIARY.replace(ISO_DAY, '$2/$3/$1'),
    'a date as a serial number': DIARY.replace('2021-03-02', '44257'),
    'a title and empty rows': `My diary,,\n,,\n${DIARY},,,,,,,\n`,
    'years formatted as numbers': DIARY.replace('1995', '"1,995"').replace('2001', '2001.0'),
  }),
)('a diary saved with %s gives the same rows', async (_description, text) => {
  expect(await readFiles({ 'a.csv': text })).toEqual(await readFiles({ 'a.csv': DIARY }));
});

test.each([
  ['ambiguous dates', createFilmsCsv('01/02/2021,Heat,1995,u'), /1 Feb 2021 or 2 Jan 2021/],
  ['Windows-1252', Buffer.from(DIARY, 'latin1'), /not saved as UTF-8/],
  ['double encoding', Buffer.from(DIARY).toString('latin1'), /not saved as UTF-8/],
  ['UTF-16', Buffer.from(`\uFEFF${DIARY}`, 'utf16le'), /not saved as UTF-8/],
  ['a missing column', DIARY.replace('Year,', ''), /no column named year/],
  ['a workbook', createZip({ 'xl/workbook.xml': '<workbook/>' }), /spreadsheet workbook/],
  ['a truncated ZIP', createZip({ 'diary.csv': DIARY }).slice(0, 90), /ZIP is damaged/],
  ['truncated JSON', '[{"rating": 8, "mov', /JSON is damaged/],
])('the refusal of %s names the cause', async (_description, content, expected) => {
  await expect(readFiles({ file: content })).rejects.toThrow(expected);
});

test.each([
  ['a bank statement', 'Date,Payee,Amount\n2021-01-01,Cinema,12.50\n'],
  ['a list of links', 'Date,Name,URL,Description\n2021-01-01,Docs,https://example.com,Read\n'],
  ['other JSON', '{"name": "package", "files": ["dist"]}'],
  ['an image', Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 13, 10, 26, 10, 0, 0, 0, 13)],
  ['a ZIP of photos', createZip({ 'beach.jpg': 'x' })],
])('%s is refused as unrelated', async (_description, content) => {
  await expect(readFiles({ file: content })).rejects.toMatchObject({ reason: 'unknown-file' });
});

test.each([
  ['no bytes', ''],
  ['only a header', createFilmsCsv()],
  ['an empty array', '[]'],
  ['a ZIP of headers', createZip({ 'watched.csv': createFilmsCsv() })],
])('a file with %s is refused as empty', async (_description, content) => {
  await expect(readFiles({ file: content })).rejects.toMatchObject({ reason: 'empty-file' });
});

test.each([
  ['2021-03-04,Alien,1979,u,11,,,2021-03-02', '“11” is not a rating out of 5.'],
  ['2021-03-04,Alien,1979,u,4,,,2021-02-30', '“2021-02-30” is not a date.'],
  ['2021-03-04,Alien,soon,u,4,,,2021-03-02', '“soon” is not a year.'],
  ['2021-03-04,,1979,u,4,,,2021-03-02', 'The row names no title.'],
  ['2021-03-04,"Alien,1979,u,4,,,2021-03-02', expect.stringContaining('quote')],
])('the row %s is skipped, and the next is read', async (invalidRow, reason) => {
  const diary = createDiaryCsv(invalidRow, '2021-03-04,Heat,1995,u,4,,,2021-03-02');
  expect(await classifyFiles({ 'diary.csv': diary })).toMatchObject({
    skipped: [{ location: 'diary.csv, line 2', reason }],
    matched: [{ imdbId: HEAT }],
  });
});

test('a file over the byte limit is refused unread', async () => {
  const file = { name: 'a.csv', byteCount: HISTORY_LIMITS.bytes + 1, readBytes: vi.fn() };
  await expect(readHistory([file])).rejects.toThrow('up to 50 MB');
  expect(file.readBytes).not.toHaveBeenCalled();
});

test('a ZIP is refused by its declared unzipped size', async () => {
  const zip = Buffer.from(createZip({ 'diary.csv': DIARY }));
  const unzippedSizeOffset = zip.indexOf('PK\x01\x02') + 24;
  zip.writeUInt32LE(HISTORY_LIMITS.unzippedBytes + 1, unzippedSizeOffset);
  await expect(readFiles({ 'a.zip': zip })).rejects.toThrow('up to 100 MB unzipped');
});

test('a file over the row limit is refused', async () => {
  const text = createFilmsCsv() + '2021-03-04,Heat,1995,u\n'.repeat(HISTORY_LIMITS.rows + 1);
  await expect(readFiles({ 'a.csv': text })).rejects.toThrow('up to 100,000 rows');
});

test('a file over the title limit is refused', async () => {
  const rows = range(HISTORY_LIMITS.titles + 1).map((index) => `2021-03-04,Film ${index},1995,u`);
  const text = createFilmsCsv(rows.join('\n'));
  await expect(classifyFiles({ 'a.csv': text })).rejects.toThrow('up to 25,000 titles');
});
