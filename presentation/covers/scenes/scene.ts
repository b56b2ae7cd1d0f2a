import type { Palette } from '@/presentation/covers/palettes';
import type { Dice } from '@/presentation/covers/seeding';
import { round } from './geometry';

/** One flat path, turned by `rotation` degrees about the centre of the stage. */
export type Shape = { d: string; colour: string; rotation: number; strokeWidth?: number };

export type Picture = {
  /** At most seven. */
  shapes: readonly Shape[];
  /** Stands on a floor of the deep ink. */
  grounded: boolean;
  /** Would read backwards in a mirror. */
  oneWay?: boolean;
};

/**
 * Draws on a 200 x 200 stage centred on (0, 0). Nothing rises above y = -92, and left of
 * x = -125 nothing rises above y = 60: that is where text goes.
 */
export type Scene = (palette: Palette, dice: Dice) => Picture;

export function fill(colour: string, d: string, rotation = 0): Shape {
  return { d, colour, rotation: round(rotation) };
}

export function stroke(colour: string, strokeWidth: number, d: string, rotation = 0): Shape {
  return { d, colour, rotation: round(rotation), strokeWidth };
}

export function emblem(...shapes: Shape[]): Picture {
  return { shapes: shapes.filter((shape) => shape.d), grounded: false };
}

export function landscape(...shapes: Shape[]): Picture {
  return { ...emblem(...shapes), grounded: true };
}
