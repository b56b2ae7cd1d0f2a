import { range } from 'es-toolkit';
import { expect, it } from 'vitest';
import { MOTIFS } from './motifs';
import { PALETTES } from './palettes';
import { seededDice } from './seeding';

it.each(Object.entries(MOTIFS))(
  "%s is at most seven well-formed paths in the palette's inks",
  (_name, scenes) => {
    const pictures = scenes.flatMap((scene) =>
      range(20).map((seed) => scene(PALETTES.petrol, seededDice(`tt${seed}`, 'shape'))),
    );
    for (const { shapes } of pictures) {
      expect(shapes.length).toBeGreaterThanOrEqual(3);
      expect(shapes.length).toBeLessThanOrEqual(7);
      for (const shape of shapes) {
        expect(shape.d).toMatch(/^M[-\d .achlmqstvz]+$/i);
        expect(Object.values(PALETTES.petrol)).toContain(shape.colour);
      }
    }
  },
);
