import { clamp } from 'es-toolkit/math';
import type { Artwork, LetteredArtwork } from './artwork';
import { boundedMemo } from './boundedMemo';
import { choosePalette, chooseScene } from './choice';
import type { CoverSubject } from './coverSubject';
import { chooseLayout, type Layout } from './lettering/layouts';
import { heightOf, typesetName } from './lettering/typesetting';
import { lightsDown, type Palette } from './palettes';
import { ground } from './scenes/geometry';
import { fill, type Picture } from './scenes/scene';
import { seededDice } from './seeding';

export const POSTER_FRAME = { width: 200, height: 300 };
export const STAGE_SIZE = 200;

const REMEMBERED_TITLES = 600;
const RIGHT_TO_LEFT = /[\u0590-\u08ff]/;
const NAME_ROOM = { top: 92, foot: 78 };
/** The paperback layout's plain strip under the stage. */
const NAME_BAND = ground(STAGE_SIZE / 2 - 1);
/** From the centre of a panorama's subject to its right edge, in stage units. */
const SUBJECT_INSET = 120;

function memoiseByTitle<Result extends object>(
  draw: (title: CoverSubject) => Result,
): (title: CoverSubject) => Result {
  return boundedMemo(
    draw,
    ({ imdbId, genres, motif, name }) => `${imdbId}|${genres.join()}|${motif}|${name}`,
    REMEMBERED_TITLES,
  );
}

function paint(title: CoverSubject, palette: Palette): Picture & { mirrored: boolean } {
  const picture = chooseScene(title)(palette, seededDice(title.imdbId, 'shape'));
  return {
    ...picture,
    mirrored: !picture.oneWay && seededDice(title.imdbId, 'mirror').chance(0.4),
  };
}

function stageAt(y: number, scale: number): Artwork['stage'] {
  return { x: POSTER_FRAME.width / 2, y, scale };
}

/** Landscapes stand on the bottom edge and grow under a short name. Emblems centre below it. */
function stageUnderName(nameBottom: number, grounded: boolean): Artwork['stage'] {
  const scale = clamp((292 - nameBottom) / 194, 0.96, grounded ? 1.2 : 1);
  return stageAt(grounded ? 301 - 100 * scale : (nameBottom + 298) / 2, scale);
}

function letteringColour(palette: Palette, layout: Layout, grounded: boolean): string {
  if (layout.banded) return palette.deep;
  return grounded && !layout.atTop ? palette.pale : palette.ink;
}

/** The full cover, with the name set large. */
export const poster = memoiseByTitle((title): LetteredArtwork => {
  const palette = choosePalette(title);
  const { shapes, grounded, mirrored } = paint(title, palette);
  const layout = chooseLayout(title.imdbId);
  const name = typesetName(title.name, layout, layout.atTop ? NAME_ROOM.top : NAME_ROOM.foot);
  const nameHeight = heightOf(name);
  const hasFloor = grounded || layout.banded;
  const nameTop = layout.atTop
    ? 13 + Math.min(10, (NAME_ROOM.top - nameHeight) / 4)
    : (hasFloor ? 248 : 242) - nameHeight / 2;

  let rowTop = nameTop;
  const lines = name.rows.map(({ text, size, typeface, height, baseline }) => {
    const line = { text, size, typeface, baseline: rowTop + baseline };
    rowTop += height;
    return line;
  });

  return {
    ...POSTER_FRAME,
    background: palette.field,
    shapes: layout.banded ? [...shapes, fill(palette.pale, NAME_BAND)] : shapes,
    mirrored,
    stage: layout.atTop
      ? stageUnderName(nameTop + nameHeight, grounded)
      : stageAt(hasFloor ? 101 : 104, 1),
    lettering: {
      lines,
      colour: letteringColour(palette, layout, grounded),
      centred: layout.centred || RIGHT_TO_LEFT.test(title.name),
      showsWholeName: name.isWhole,
    },
  };
});

/** The same picture, cropped closer, without text. */
export const thumbnail = memoiseByTitle((title): Artwork => {
  const palette = choosePalette(title);
  const { shapes, grounded, mirrored } = paint(title, palette);
  const stage = grounded ? stageAt(166, 1.35) : stageAt(150, 1);
  return { ...POSTER_FRAME, background: palette.field, shapes, mirrored, stage };
});

const nightPicture = memoiseByTitle((title) => {
  const palette = lightsDown(choosePalette(title));
  return { background: palette.field, shapes: paint(title, palette).shapes };
});

export type PanoramaFrame = {
  width: number;
  height: number;
  /** The part of `height` that is left as empty sky, for a status bar. */
  headroom?: number;
  /** Otherwise the subject keeps to the right, and the left is free for text. */
  centred?: boolean;
};

/** The same picture with the lights down, up to seven times as wide as it is tall. */
export function panorama(
  title: CoverSubject,
  { width, height, headroom = 0, centred = false }: PanoramaFrame,
): Artwork {
  const scale = (height - headroom) / STAGE_SIZE;
  const x = centred ? width / 2 : Math.max(width / 2, width - SUBJECT_INSET * scale);
  return { ...nightPicture(title), width, height, stage: { x, y: (height + headroom) / 2, scale } };
}

/** False when the full cover shortens or omits the name, which then needs a caption. */
export function coverShowsWholeName(title: CoverSubject): boolean {
  return poster(title).lettering.showsWholeName;
}
