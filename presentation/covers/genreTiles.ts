import type { Genre } from '@/domain/entities/genre';
import type { Artwork } from './artwork';
import { STAGE_SIZE } from './formats';
import { PALETTES } from './palettes';
import { openRoad, trophy } from './scenes/action';
import { teeteringBowls } from './scenes/capers';
import { colonnade, skyline, stranger } from './scenes/city';
import { saguaro } from './scenes/frontier';
import { cameo, echoedProfile } from './scenes/lives';
import { curtainUp, pianoKeys } from './scenes/music';
import { wire } from './scenes/remembrance';
import { umbrella } from './scenes/romance';
import type { Scene } from './scenes/scene';
import { gulls } from './scenes/sea';
import { balloonBunch, kite } from './scenes/skies';
import { ringedPlanet } from './scenes/space';
import { clapperboard, conversation, globe, prizeWheel, television } from './scenes/studio';
import { eye, fingerprint, well } from './scenes/suspense';
import { castle, mountains } from './scenes/wilds';
import { seededDice } from './seeding';

const TILES: Record<Genre, readonly [Scene, keyof typeof PALETTES]> = {
  Action: [openRoad, 'vermilion'],
  Adventure: [mountains, 'sky'],
  Animation: [balloonBunch, 'lilac'],
  Biography: [echoedProfile, 'petrol'],
  Comedy: [teeteringBowls, 'mustard'],
  Crime: [skyline, 'midnight'],
  Documentary: [gulls, 'sage'],
  Drama: [cameo, 'paper'],
  Family: [kite, 'sky'],
  Fantasy: [castle, 'plum'],
  'Film-Noir': [stranger, 'charcoal'],
  'Game Show': [prizeWheel, 'cerise'],
  History: [colonnade, 'forest'],
  Horror: [eye, 'oxblood'],
  Music: [pianoKeys, 'tangerine'],
  Musical: [curtainUp, 'plum'],
  Mystery: [fingerprint, 'midnight'],
  News: [globe, 'paper'],
  Reality: [television, 'lilac'],
  Romance: [umbrella, 'blush'],
  'Sci-Fi': [ringedPlanet, 'cobalt'],
  Short: [clapperboard, 'mustard'],
  Sport: [trophy, 'forest'],
  'Talk Show': [conversation, 'cerise'],
  Thriller: [well, 'petrol'],
  War: [wire, 'charcoal'],
  Western: [saguaro, 'tangerine'],
};

export function genreTile(genre: Genre, width: number, height: number): Artwork {
  const [scene, paletteName] = TILES[genre];
  const palette = PALETTES[paletteName];
  const { shapes, grounded } = scene(palette, seededDice(genre, 'shape'));
  const side = Math.min(width, height) * 0.96;
  const y = grounded ? height - side / 2 : height / 2;
  return {
    width,
    height,
    background: palette.field,
    shapes,
    stage: { x: width / 2, y, scale: side / STAGE_SIZE },
  };
}
