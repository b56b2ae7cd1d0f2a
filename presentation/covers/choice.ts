import { sumBy } from 'es-toolkit/math';
import type { Genre } from '@/domain/entities/genre';
import type { CoverSubject } from './coverSubject';
import { moodOf } from './moods';
import { MOTIF_RULES } from './motifRules';
import { type MotifName, MOTIFS } from './motifs';
import { type Palette, PALETTES } from './palettes';
import type { Scene } from './scenes/scene';
import { seededDice } from './seeding';

/** A motif's weight is proportional to its scene count, so that no one scene dominates a grid. */
function getWeightedMotifs(title: CoverSubject): { motif: MotifName; weight: number }[] {
  const { allows } = moodOf(title.genres);
  const hasGenre = (genre: Genre): boolean => title.genres.includes(genre);
  return MOTIF_RULES.filter(
    ({ genres, unless, name }) =>
      genres.every(hasGenre) && !unless?.some(hasGenre) && (!name || name.test(title.name)),
  ).flatMap(({ motifs, weight }) =>
    motifs.filter(allows).map((motif) => ({ motif, weight: weight * MOTIFS[motif].length })),
  );
}

export function chooseMotif(title: CoverSubject): MotifName {
  if (title.motif) return title.motif;
  const options = getWeightedMotifs(title);
  const totalWeight = sumBy(options, (option) => option.weight);
  let remainingWeight = seededDice(title.imdbId, 'motif').between(0, totalWeight);
  for (const { motif, weight } of options) {
    remainingWeight -= weight;
    if (remainingWeight < 0) return motif;
  }
  return 'solitude';
}

export function chooseScene(title: CoverSubject): Scene {
  return seededDice(title.imdbId, 'scene').pick(MOTIFS[chooseMotif(title)]);
}

export function choosePalette({ imdbId, genres }: CoverSubject): Palette {
  return seededDice(imdbId, 'palette').pickIfAny(moodOf(genres).palettes) ?? PALETTES.midnight;
}
