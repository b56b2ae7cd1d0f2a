import { range } from 'es-toolkit';
import { describe, expect, it, vi } from 'vitest';
import { GENRES } from '@/domain/entities/genre';
import { coverShowsWholeName, panorama, poster, thumbnail } from './formats';
import { PALETTES } from './palettes';

const arrival = { imdbId: 'tt2543164', name: 'Arrival', genres: ['Drama', 'Sci-Fi'] } as const;
const catalogue = range(1500).map((index) => ({
  imdbId: `tt${1000000 + index}`,
  name: 'The Long Way Home: Part Two',
  genres: [GENRES[index % GENRES.length]],
}));

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5].map((at) => {
    const level = parseInt(hex.slice(at, at + 2), 16) / 255;
    return level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colours) {
  const levels = colours.map((colour) => luminance(colour) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

function colourBehindName({ background, lettering, shapes }) {
  const floor = shapes.findLast((shape) => /[vV]1400/.test(shape.d));
  return floor && lettering.lines[0].baseline > 200 ? floor.colour : background;
}

describe('poster', () => {
  it('is the same on every launch, whatever the order of the genres', async () => {
    vi.resetModules();
    const relaunched = await import('./formats');
    expect(relaunched.poster({ ...arrival, genres: ['Sci-Fi', 'Drama'] })).toEqual(poster(arrival));
  });

  it('is remembered until the title changes', () => {
    expect(poster({ ...arrival })).toBe(poster(arrival));
    expect(poster({ ...arrival, name: 'Contact' }).lettering).not.toEqual(
      poster(arrival).lettering,
    );
    expect(poster({ ...arrival, motif: 'tide' }).shapes).not.toEqual(poster(arrival).shapes);
  });

  it('keeps a contrast of 4.5 behind the name, in every palette', () => {
    const covers = catalogue.map(poster);
    expect(new Set(covers.map((cover) => cover.background)).size).toBe(
      Object.keys(PALETTES).length,
    );
    for (const cover of covers) {
      expect(contrast(cover.lettering.colour, colourBehindName(cover))).toBeGreaterThanOrEqual(4.5);
    }
  });
});

describe('thumbnail', () => {
  it("shows the poster's picture without the name", () => {
    expect(thumbnail(arrival).shapes).toEqual(poster(arrival).shapes);
    expect(thumbnail(arrival)).not.toHaveProperty('lettering');
  });
});

describe('panorama', () => {
  it('is always dark enough for pale text', () => {
    for (const title of catalogue) {
      const { background } = panorama(title, { width: 360, height: 160 });
      expect(contrast('#F7EFE2', background)).toBeGreaterThanOrEqual(7);
    }
  });

  it('keeps the subject under the headroom, to the right unless centred', () => {
    const frame = { width: 800, height: 250, headroom: 50 };
    expect(panorama(arrival, frame).stage).toEqual({ x: 680, y: 150, scale: 1 });
    expect(panorama(arrival, { ...frame, centred: true }).stage.x).toBe(400);
  });
});

describe('coverShowsWholeName', () => {
  it.each([
    ['Arrival', true],
    ['The Lord of the Rings: The Fellowship of the Ring', true],
    ["Don't Be a Menace to South Central While Drinking Your Juice in the Hood", false],
    ['Borat: Cultural Learnings of America for Make Benefit Glorious Nation of Kazakhstan', false],
    ['W'.repeat(40), false],
  ])('%s: %s', (name, isWhole) => {
    expect(coverShowsWholeName({ ...arrival, name })).toBe(isWhole);
  });
});
