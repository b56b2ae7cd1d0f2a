import { deburr } from 'es-toolkit/string';

/** A name as people type it: lower case, without accents, apostrophes or punctuation. */
export function foldName(name: string): string {
  return deburr(name.normalize('NFKD'))
    .toLowerCase()
    .replace(/['’‘`ʼ]/g, '')
    .replace(/&/g, ' and ')
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ')
    .trim();
}
