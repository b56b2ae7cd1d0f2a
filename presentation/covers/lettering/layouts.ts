import { seededDice } from '@/presentation/covers/seeding';
import { ITALIC, SANS, SERIF } from './typefaces';
import type { NameStyle } from './typesetting';

export type Layout = NameStyle & { atTop: boolean; centred: boolean; banded?: boolean };

const MASTHEAD: Layout = { typeface: SERIF, atTop: true, centred: false };
const PLAYBILL: Layout = { typeface: SANS, atTop: true, centred: true, stacked: true };
const FOOTLIGHT: Layout = { typeface: ITALIC, atTop: false, centred: true };
const PAPERBACK: Layout = { typeface: SERIF, atTop: false, centred: false, banded: true };

export function chooseLayout(imdbId: string): Layout {
  const ticket = seededDice(imdbId, 'layout').between(0, 12);
  if (ticket < 3) return MASTHEAD;
  if (ticket < 7) return PLAYBILL;
  return ticket < 10 ? FOOTLIGHT : PAPERBACK;
}
