/** Amber means "act" or "selected". Green means "you already have this service", and nothing else. */
const dark = {
  bg: '#13100D',
  surface: '#1E1A16',
  raised: '#2B251F',
  line: '#352E27',
  /** Cards need a border only in the light theme. */
  cardEdge: '#1E1A16',
  outline: '#807465',
  text: '#F7EFE2',
  muted: '#BDB1A0',
  faint: '#A09482',
  accent: '#FFB43C',
  onAccent: '#201403',
  accentText: '#FFC163',
  accentMark: '#FFB43C',
  accentSoft: '#362812',
  chart: '#94652A',
  owned: '#63DDB4',
  ownedSoft: '#132C24',
  onOwned: '#06231A',
  danger: '#FF8E7F',
  dangerSoft: '#3A1C18',
  glass: '#13100DF0',
  scrim: '#000000A6',
};

export type Colours = typeof dark;
export type Tone = keyof Colours;
export type Scheme = 'dark' | 'light';

const light: Colours = {
  bg: '#F7F0E3',
  surface: '#FFFCF6',
  raised: '#ECE2D0',
  line: '#DFD3BE',
  cardEdge: '#DFD3BE',
  outline: '#887B68',
  text: '#211A13',
  muted: '#5A4F41',
  faint: '#6B5F4F',
  accent: '#F7AC2E',
  onAccent: '#201403',
  accentText: '#874B00',
  accentMark: '#B56A00',
  accentSoft: '#FBE4B8',
  chart: '#96805C',
  owned: '#08684D',
  ownedSoft: '#D6EDDF',
  onOwned: '#FFFFFF',
  danger: '#AE2C1E',
  dangerSoft: '#FADFD8',
  glass: '#F7F0E3F0',
  scrim: '#211A1380',
};

export const COLOURS: Record<Scheme, Colours> = { dark, light };

export const AVATAR_COLOURS = ['#E5C595', '#F2B5A7', '#9CC7DA', '#B6A4DA', '#B4BE96', '#F0A06E'];
