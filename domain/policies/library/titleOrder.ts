import { foldName } from '../foldName';

/** Only English ones: "Die Hard" and "La La Land" do not start with an article. */
const LEADING_ARTICLE = /^(the|an?)\s+/i;
const NUMBER_WIDTH = 12;

/** Text that sorts as a shelf does: no article, accents or case, and numbers by their value. */
export function titleSortKey(name: string): string {
  const plain = name
    .replace(LEADING_ARTICLE, '')
    .replace(/(\d),(?=\d{3})/g, '$1')
    .replace(/\p{No}/gu, ' $&');
  return foldName(plain).replace(/\d+/g, (digits) => digits.padStart(NUMBER_WIDTH, '0'));
}
