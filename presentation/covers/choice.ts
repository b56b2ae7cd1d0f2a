import { type Genre, GENRES } from '@/domain/entities/genre';
import type { CoverSubject } from './coverSubject';
import { moodOf } from './moods';
import { type MotifName, MOTIFS } from './motifs';
import { type Palette, PALETTES } from './palettes';
import type { Scene } from './scenes/scene';
import { seededDice } from './seeding';

/** All of a title's genres go into one draw. The more telling the genre, the more tickets. */
const DRAW: Record<Genre, { tickets: number; motifs: readonly MotifName[] }> = {
  Action: { tickets: 3, motifs: ['burst', 'burst', 'burst', 'target', 'noir', 'skyline'] },
  Adventure: { tickets: 2, motifs: ['peaks', 'peaks', 'dunes', 'tide', 'tide', 'woods'] },
  Animation: {
    tickets: 6,
    motifs: ['balloons', 'balloons', 'creatures', 'creatures', 'tide', 'spires'],
  },
  Biography: { tickets: 4, motifs: ['profile', 'profile', 'stairs', 'solitude'] },
  Comedy: { tickets: 3, motifs: ['caper', 'caper', 'caper', 'caper', 'balloons', 'everyday'] },
  Crime: { tickets: 5, motifs: ['skyline', 'skyline', 'noir', 'noir', 'door', 'clue'] },
  Documentary: { tickets: 4, motifs: ['eye', 'peaks', 'tide', 'profile', 'camera', 'globe'] },
  Drama: {
    tickets: 2,
    motifs: ['solitude', 'solitude', 'solitude', 'door', 'stairs', 'profile', 'tide'],
  },
  Family: { tickets: 3, motifs: ['balloons', 'balloons', 'creatures', 'tide', 'everyday'] },
  Fantasy: { tickets: 6, motifs: ['spires', 'spires', 'spires', 'peaks', 'woods'] },
  'Film-Noir': { tickets: 8, motifs: ['noir', 'noir', 'skyline'] },
  'Game Show': { tickets: 24, motifs: ['prize', 'prize', 'broadcast', 'stage'] },
  History: { tickets: 5, motifs: ['vigil', 'vigil', 'monument', 'stairs', 'profile'] },
  Horror: {
    tickets: 16,
    motifs: ['haunt', 'haunt', 'haunt', 'haunt', 'haunt', 'eye', 'door', 'vortex', 'woods'],
  },
  Music: { tickets: 24, motifs: ['record'] },
  Musical: { tickets: 12, motifs: ['record', 'record', 'stage'] },
  Mystery: { tickets: 4, motifs: ['door', 'eye', 'vortex', 'clue', 'woods'] },
  News: { tickets: 16, motifs: ['globe', 'globe', 'chat', 'monument'] },
  Reality: { tickets: 12, motifs: ['broadcast', 'camera', 'eye', 'everyday'] },
  Romance: { tickets: 9, motifs: ['embrace', 'valentine'] },
  'Sci-Fi': { tickets: 12, motifs: ['orbit', 'orbit', 'orbit', 'monolith', 'dunes'] },
  Short: { tickets: 1, motifs: ['camera'] },
  Sport: { tickets: 12, motifs: ['arena', 'arena', 'arena', 'stairs'] },
  'Talk Show': { tickets: 24, motifs: ['chat', 'chat', 'broadcast', 'skyline'] },
  Thriller: { tickets: 4, motifs: ['vortex', 'noir', 'stairs', 'target'] },
  War: { tickets: 16, motifs: ['front', 'front', 'front', 'vigil'] },
  Western: { tickets: 32, motifs: ['frontier'] },
};

export function chooseMotif({ imdbId, genres, motif }: CoverSubject): MotifName {
  if (motif) return motif;
  const { allows } = moodOf(genres);
  const hat = GENRES.filter((genre) => genres.includes(genre)).flatMap((genre) => {
    const allowed = DRAW[genre].motifs.filter(allows);
    return allowed.length > 0 ? Array<MotifName[]>(DRAW[genre].tickets).fill(allowed) : [];
  });
  const dice = seededDice(imdbId, 'motif');
  return dice.pickIfAny(dice.pickIfAny(hat) ?? []) ?? 'solitude';
}

export function chooseScene(title: CoverSubject): Scene {
  return seededDice(title.imdbId, 'scene').pick(MOTIFS[chooseMotif(title)]);
}

export function choosePalette({ imdbId, genres }: CoverSubject): Palette {
  return seededDice(imdbId, 'palette').pickIfAny(moodOf(genres).palettes) ?? PALETTES.midnight;
}
