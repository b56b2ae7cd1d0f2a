import type { Genre } from '@/domain/entities/genre';
import type { MotifName } from './motifs';
import { type Palette, PALETTES } from './palettes';

/** What a story of some tone may be drawn with. */
export type Mood = { allows: (motif: MotifName) => boolean; palettes: readonly Palette[] };

const { blush, lilac, sky, sage, cerise, charcoal, oxblood, midnight, paper, petrol, forest } =
  PALETTES;
const PASTELS = [blush, lilac, sky, sage, cerise];
const ANY_PALETTE = Object.values(PALETTES);
const WITHOUT_PASTELS = ANY_PALETTE.filter((palette) => !PASTELS.includes(palette));
const SOMBRE = [charcoal, oxblood, midnight, paper, petrol, forest];
const WITHOUT_MURK = ANY_PALETTE.filter((palette) => palette !== charcoal && palette !== oxblood);

// prettier-ignore
const COMIC: readonly MotifName[] = [
  'caper', 'balloons', 'burst', 'valentine', 'creatures', 'pulp', 'potion',
];
const MENACING: readonly MotifName[] = ['noir', 'vortex', 'target', 'slasher'];
// prettier-ignore
const DIGNIFIED: readonly MotifName[] = [
  'door', 'front', 'monument', 'peaks', 'profile', 'solitude', 'stairs', 'vigil', 'woods',
];

/** Lists what is allowed, so that a new motif never reaches a grave film by accident. */
const GRAVE: Mood = { allows: (motif) => DIGNIFIED.includes(motif), palettes: SOMBRE };

/**
 * Genres cannot tell a tragicomedy from a light one (Life Is Beautiful is Comedy, Drama and
 * Romance), so whatever might be grave goes without jokes.
 */
export function moodOf(genres: readonly Genre[]): Mood {
  const hasAny = (...wanted: Genre[]): boolean => wanted.some((genre) => genres.includes(genre));
  const isTrueStory = hasAny('Biography', 'Documentary', 'News');
  if (hasAny('War', 'History') || (isTrueStory && hasAny('Crime', 'Animation'))) return GRAVE;

  const mayBeGrave = isTrueStory || hasAny('Drama');
  const isForChildren =
    hasAny('Family') || (hasAny('Animation') && !hasAny('Drama', 'Horror', 'Thriller', 'Crime'));
  const isDark = !isForChildren && hasAny('Horror', 'Crime', 'Thriller', 'Film-Noir');

  const avoided = mayBeGrave ? [...COMIC] : [];
  if (isTrueStory) avoided.push('target', 'haunt', 'slasher');
  const allows: Mood['allows'] = (motif) => !avoided.includes(motif);
  if (isForChildren) {
    avoided.push('caper', ...MENACING);
    return { allows, palettes: WITHOUT_MURK };
  }
  if (isDark) {
    avoided.push('balloons', 'embrace', 'valentine', 'everyday');
    return { allows, palettes: WITHOUT_PASTELS };
  }
  return { allows, palettes: hasAny('Action') ? WITHOUT_PASTELS : ANY_PALETTE };
}
