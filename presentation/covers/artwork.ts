import type { Typeface } from './lettering/typefaces';
import type { Shape } from './scenes/scene';

/** A picture framed for one format. Lengths are in the frame's own units. */
export type Artwork = {
  width: number;
  height: number;
  background: string;
  shapes: readonly Shape[];
  /** Where the centre of the scene's stage lands. */
  stage: { x: number; y: number; scale: number };
  mirrored?: boolean;
};

export type Lettering = {
  lines: readonly { text: string; baseline: number; size: number; typeface: Typeface }[];
  colour: string;
  centred: boolean;
  showsWholeName: boolean;
};

export type LetteredArtwork = Artwork & { lettering: Lettering };
