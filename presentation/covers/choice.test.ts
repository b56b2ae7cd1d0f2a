import { countBy, range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { chooseMotif, choosePalette, chooseScene } from './choice';
import { PALETTES } from './palettes';

const titlesOf = (genres) =>
  range(400).map((index) => ({ imdbId: `tt${2000000 + index}`, name: 'Untitled', genres }));
const COMIC = ['caper', 'balloons', 'burst', 'valentine', 'creatures', 'prize', 'pulp', 'potion'];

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
    ['Children of Men', ['Drama', 'Sci-Fi', 'Thriller']],
    ['The Green Mile', ['Crime', 'Drama', 'Fantasy']],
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

  it('keeps spacecraft from a superhero story', () => {
    expect(titlesOf(['Action', 'Comedy', 'Sci-Fi']).map(chooseMotif)).not.toContain('orbit');
  });

  it('prefers spacecraft when the name of a science-fiction title mentions space', () => {
    const titles = titlesOf(['Action', 'Sci-Fi']).map((title) => ({ ...title, name: 'Star Trek' }));
    expect(countBy(titles, chooseMotif).orbit).toBeGreaterThan(titles.length / 2);
  });

  it('keeps modern vehicles from an action drama, which may be a period piece', () => {
    expect(titlesOf(['Action', 'Drama']).map(chooseMotif)).not.toContain('chase');
  });

  it('keeps horror props from a true story', () => {
    expect(titlesOf(['Documentary', 'Horror']).map(chooseMotif)).not.toContain('haunt');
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

  it.each([
    ['Action', 'Crime', 'Drama'],
    ['Adventure', 'Drama', 'Fantasy'],
    ['Drama', 'Mystery', 'Thriller'],
    ['Comedy', 'Drama'],
  ])('spreads a common genre set over at least 20 scenes (%s, %s)', (...genres) => {
    expect(new Set(titlesOf(genres).map(chooseScene)).size).toBeGreaterThanOrEqual(20);
  });
});

describe('choosePalette', () => {
  it.each([
    ['Horror'],
    ['Crime'],
    ['Thriller'],
    ['Film-Noir'],
    ['Action', 'Comedy', 'Sci-Fi'],
    ['Animation', 'War'],
    ['Animation', 'Horror'],
  ])('keeps pastels from a dark story (%s)', (...genres) => {
    const drawn = titlesOf(genres).map(choosePalette);
    for (const pastel of ['blush', 'lilac', 'sky', 'sage', 'cerise']) {
      expect(drawn).not.toContain(PALETTES[pastel]);
    }
  });
});
