import { expect, it } from 'vitest';
import { GENRES } from '@/domain/entities/genre';
import { genreTile } from './genreTiles';

const tiles = GENRES.map((genre) => genreTile(genre, 110, 84));

it('gives each genre a picture of its own', () => {
  const outlines = tiles.map((tile) =>
    tile.shapes.map((shape) => shape.d.replace(/[^a-z]/gi, '')).join(),
  );
  expect(new Set(outlines).size).toBe(GENRES.length);
});

it('gives neighbours in a three-column grid different colours', () => {
  tiles.forEach((tile, index) => {
    expect([tiles[index + 1]?.background, tiles[index + 3]?.background]).not.toContain(
      tile.background,
    );
  });
});
