import { countBy, range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { chooseMotif, choosePalette, chooseScene } from './choice';
import { PALETTES } from './palettes';

const titlesOf = (genres) =>
  range(400).map((index) => ({ imdbId: `tt${2000000 + index}`, name: 'Untitled', genres }));
const COMIC = ['caper', 'balloons', 'burst', 'valentine', 'creatures', 'prize'];

describe('chooseMotif', () => {
  it.each([
    ["Schindler's List", ['Biography', 'Drama', 'History']],
    ['Grave of the Fireflies', ['Animation', 'Drama', 'War']],
    ['Life Is Beautiful', ['Comedy', 'Drama', 'Romance']],
    ['Shoah', ['Documentary', 'History', 'War']],
    ['Flee', ['Animation', 'Biography', 'Documentary']],
    ['United 93', ['Action', 'Drama', 'History']],
    ['A Silent Voice', ['Animation', 'Drama']],
    ['Bridge to Terabithia', ['Drama', 'Family', 'Fantasy']],
    ['The Great Dictator', ['Comedy', 'War']],
  ])('never gives a comic motif to a film like %s', (_name, genres) => {
    expect(
      titlesOf(genres)
        .map(chooseMotif)
        .filter((motif) => COMIC.includes(motif)),
    ).toEqual([]);
  });

  it('gives a plain comedy its jokes', () => {
    expect(titlesOf(['Comedy']).map(chooseMotif)).toContain('caper');
  });

  it('lets a chosen motif overrule the draw', () => {
    expect(chooseMotif({ ...titlesOf(['Western'])[0], motif: 'orbit' })).toBe('orbit');
  });

  it('draws something quiet for a title without genres', () => {
    expect(chooseMotif(titlesOf([])[0])).toBe('solitude');
  });
});

describe('chooseScene', () => {
  it.each(['Romance', 'Music', 'Western', 'Horror', 'Drama', 'Comedy'])(
    'fills under a quarter of a %s grid with any one scene',
    (genre) => {
      const titles = titlesOf([genre]);
      const counts = countBy(titles, (title) => chooseScene(title).name);
      expect(Math.max(...Object.values(counts))).toBeLessThan(titles.length / 4);
    },
  );
});

describe('choosePalette', () => {
  it.each([
    ['Horror'],
    ['Crime'],
    ['Thriller'],
    ['Film-Noir'],
    ['Animation', 'War'],
    ['Animation', 'Horror'],
  ])('keeps pastels from a dark story (%s)', (...genres) => {
    const drawn = titlesOf(genres).map(choosePalette);
    for (const pastel of ['blush', 'lilac', 'sky', 'sage', 'cerise']) {
      expect(drawn).not.toContain(PALETTES[pastel]);
    }
  });
});
