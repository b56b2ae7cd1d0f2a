import { deburr } from 'es-toolkit/string';

/** A name as people type it: lower case, without accents, apostrophes or punctuation. */
export function foldName(name: string): string {
  return name
    .replace(/['’‘`´ʼ]/g, '')
    .replace(/[^ -~]+/g, (accented) => deburr(accented.normalize('NFKD')))
    .toLowerCase()
    .replace(/&/g, ' and ')
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ')
    .trim();
}
