import { gzipSync } from 'node:zlib';
import { expect, it } from 'vitest';
import { unpackFile } from './unpackFile';

const TEXT = 'imdbId,type,name\ntt0211915,movie,Amélie\n';

it('refuses a gzipped file wherever it is cut', () => {
  const whole = gzipSync(TEXT);
  expect(unpackFile(whole)).toBe(TEXT);
  for (let length = 2; length < whole.length; length += 1) {
    expect(() => unpackFile(whole.subarray(0, length))).toThrow('cut off');
  }
});

it('refuses a damaged one', () => {
  expect(() => unpackFile(gzipSync(TEXT).fill(0, 50, 56))).toThrow(/damaged|cut off/);
});

it.each(['latin1', 'utf16le'] as const)('refuses %s text, and names the cure', (encoding) => {
  expect(() => unpackFile(gzipSync(Buffer.from(TEXT, encoding)))).toThrow('CSV UTF-8');
});

it('refuses a small file that unzips past the limit', () => {
  const tenMegabytes = gzipSync(Buffer.alloc(10_000_000));
  expect(() => unpackFile(Buffer.concat(Array(1_000).fill(tenMegabytes)))).toThrow(
    '200 MB unzipped',
  );
});
