import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { readTable } from './readTable';

const FILMS = { required: ['imdbId', 'name'], optional: ['year'] };
const rowsOf = (text: string) => [...readTable(text, [FILMS]).rows];
const refusal = (reason: string, words = '') =>
  expect.objectContaining({ reason, message: expect.stringContaining(words) });

describe('readTable', () => {
  it.each(
    Object.entries({
      clean: 'imdbId,name,year\ntt1,"I, Robot",2004\ntt2,Heat,\n',
      'BOM and CRLF': '\uFEFFimdbId,name,year\r\ntt1,"I, Robot",2004\r\ntt2,Heat,\r\n',
      'mixed line endings': 'imdbId,name,year\rtt1,"I, Robot",2004\r\ntt2,Heat,\n',
      semicolons: 'sep=;\nimdbId;name;year\ntt1;I, Robot;2004\ntt2;Heat;\n',
      tabs: 'imdbId\tname\tyear\ntt1\tI, Robot\t2004\ntt2\tHeat\t',
      'other heading case and order': 'YEAR, Name ,IMDb ID\n2004,"I, Robot",tt1\n, Heat ,tt2\n',
      'blank rows': '\n,,\nimdbId,name,year\n\ntt1,"I, Robot",2004\n , ,\ntt2,Heat\n\n',
      'a title above': 'Films, new, and old\n\nimdbId;name;year\ntt1;I, Robot;2004\ntt2;Heat;\n',
      'spare columns': ',imdbId,name,year,notes,,\n1,tt1,"I, Robot",2004,x,,\n2,tt2,Heat,,,,\n',
      'two files joined': 'imdbId,name,year\ntt1,"I, Robot",2004\n\uFEFFname,imdbId\nHeat,tt2\n',
    }),
  )('reads a file that is saved this way: %s', (_, text) => {
    expect(rowsOf(text).map(({ cells, fault }) => ({ ...cells, fault }))).toEqual([
      { imdbId: 'tt1', name: 'I, Robot', year: '2004' },
      { imdbId: 'tt2', name: 'Heat' },
    ]);
  });

  it('numbers rows as an editor would', () => {
    const text = 'Films\r\n\r\nimdbId,name\r\ntt1,"Two\r\nlines"\r\n\r\ntt2,Heat\r\n';
    expect(rowsOf(text).map((row) => row.line)).toEqual([4, 7]);
  });

  it('gives back what was written, with true lines, however long the file', () => {
    const name = fc.string({ unit: fc.constantFrom('a', 'é', '"', ',', ';', '\n', ' ') });
    fc.assert(
      fc.property(fc.array(name, { minLength: 1 }), (names) => {
        let next = 2;
        const written = Array.from({ length: 8_000 }, (_, n) => {
          const cells = {
            imdbId: `tt${1000 + n}`,
            name: `<${names[n % names.length]}>`.repeat(12),
          };
          const line = next;
          next += cells.name.split('\n').length;
          return { line, cells };
        });
        const read = rowsOf(Papa.unparse(written.map((row) => row.cells)));
        expect(JSON.stringify(read.map(({ line, cells, fault }) => ({ line, cells, fault })))).toBe(
          JSON.stringify(written),
        );
      }),
      { numRuns: 8 },
    );
  });

  it('tells formats apart by their header, also two in one file and in other languages', () => {
    const list = { required: ['date', 'name', 'url'] };
    const items = { required: ['position', 'name'], otherNames: { position: ['Posição'] } };
    const text = 'List export\nDate,Name,URL\n2020-01-01,Best,x\n\nPOSIÇÃO,Name\n1,Heat\n';
    const rows = [...readTable(text, [list, items]).rows];
    expect(rows.map((row) => [row.header.layout, row.cells.name])).toEqual([
      [list, 'Best'],
      [items, 'Heat'],
    ]);
  });

  it('lets a faulty row cost no other', () => {
    const rows = rowsOf(
      'imdbId,name\ntt1,"Heat\ntt2,Up\ntt3,I, Robot\ntt4,"Jaws"\ntt5,"Al" Y\ntt6,Z\n',
    );
    expect(rows.map(({ line, cells, fault }) => [line, fault?.cause ?? cells.name])).toEqual([
      [2, 'has a misplaced quote (")'],
      [3, 'Up'],
      [4, expect.stringContaining('more cells than the header')],
      [5, 'Jaws'],
      [6, 'has a misplaced quote (")'],
      [7, 'Z'],
    ]);
  });

  it.each(['imdbId,name,year\ntt1,He', 'imdbId,name\ntt1,"I, Ro'])(
    'sees that %j is cut off',
    (text) => {
      expect(rowsOf(text)[0].fault?.isCutOff).toBe(true);
    },
  );

  it('tells an empty file from an unrelated one, and names what a header lacks', () => {
    expect(() => rowsOf('\uFEFF\n,,\n')).toThrow(refusal('empty-file'));
    expect(() => rowsOf('a,b\n1,2\n')).toThrow(refusal('unknown-file', 'imdbId or name'));
    expect(() => rowsOf('\nimdbId;title\n')).toThrow(
      refusal('unknown-file', 'line 2 has no column named name'),
    );
    expect(() => rowsOf('imdbId,name,Name\n')).toThrow(refusal('bad-file', 'two name columns'));
    expect(rowsOf('imdbId,name')).toEqual([]);
  });

  it('refuses what is no table, and does not labour over it', () => {
    expect(() => rowsOf(`imdbId,name\n${'x'.repeat(600_000)}\n`)).toThrow('Line 2 is too long');
    expect(() => rowsOf(`imdbId,name\n${'tt1,"a" b\n'.repeat(600)}`)).toThrow('misplaced quote');
  });
});
