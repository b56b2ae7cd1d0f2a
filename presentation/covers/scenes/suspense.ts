import { walker } from './figures';
import { box, disc, ground, path, polar, polygon, repeat } from './geometry';
import { emblem, fill, landscape, type Scene, stroke } from './scene';

export const well: Scene = ({ lead, support, deep, pale }, dice) => {
  const twist = dice.between(9, 14);
  const isRound = dice.chance(0.5);
  const rings = [deep, support, deep, lead, deep, pale].map((colour, depth) => {
    if (isRound)
      return fill(colour, disc(...polar(depth ? 6 : 0, depth * twist * 5), 88 - depth * 11.5));
    const side = 153 * 0.82 ** depth;
    return fill(colour, box(-side / 2, -side / 2, side, side), (depth - 0.5) * twist);
  });
  return emblem(...rings, fill(deep, walker(0, 19, 38), dice.between(25, 60)));
};

export const eye: Scene = ({ ink, lead, deep, pale }, dice) => {
  const glance = dice.between(-18, 18);
  const lashCount = dice.pick([5, 7, 9]);
  const lashes = repeat(lashCount, (index) => {
    const angle = -128 + (76 * index) / (lashCount - 1);
    return polygon(
      polar(128, angle - 2.2, 0, 74),
      polar(160, angle, 0, 74),
      polar(128, angle + 2.2, 0, 74),
    );
  });
  const tear = path`M${glance} 52l10 20a11.5 11.5 0 1 1 -20 0Z`;
  return emblem(
    fill(ink, lashes),
    dice.chance(0.5) ? fill(ink, lashes, 180) : fill(lead, tear),
    fill(pale, 'M-94 0A119 119 0 0 1 94 0A119 119 0 0 1 -94 0Z'),
    fill(lead, disc(glance, 0, 41)),
    fill(deep, disc(glance, 0, dice.between(19, 27))),
    fill(pale, disc(glance + 13, -13, 7)),
  );
};

type Opening = (glow: number) => string;
const squareDoor: Opening = (glow) => box(-25 - glow, -52 - glow, 50 + 2 * glow, 114 + glow);
const arch: Opening = (glow) => path`M${-25 - glow} 62V-30a1 1 0 0 1 ${50 + 2 * glow} 0V62Z`;
const keyhole: Opening = (glow) =>
  disc(0, -30, 27 + glow) + path`M${-11 - glow} -14H${11 + glow}L${25 + glow} 62H${-25 - glow}Z`;

export const doorway: Scene = ({ lead, support, deep, pale }, dice) => {
  const lean = dice.between(-46, 30);
  const opening = dice.pick([squareDoor, arch, keyhole]);
  return landscape(
    fill(support, opening(32)),
    fill(lead, opening(16)),
    fill(pale, opening(0)),
    fill(deep, ground(62)),
    fill(lead, path`M-25 62H25L${lean + 72} 100h-144Z`),
    fill(deep, walker(0, 62, 56) + path`M-9 62H9L${lean + 15} 101h-30Z`),
  );
};

export const crosshairs: Scene = ({ ink, lead, deep, pale }, dice) => {
  const tilt = dice.between(-16, 16);
  return emblem(
    fill(lead, disc(0, 0, 74)),
    fill(pale, disc(0, 0, dice.between(44, 50))),
    stroke(ink, 5, disc(0, 0, 74)),
    stroke(ink, 5, 'M0 -88V-58M0 88V58M-88 0H-58M88 0H58', tilt),
    fill(deep, walker(dice.between(-6, 6), 34, 70)),
  );
};

export const fingerprint: Scene = ({ ink, lead, deep, pale }, dice) => {
  const ridges = repeat(5, (index) => {
    const radius = 7 + index * 10;
    const gapAt = dice.between(0, 360);
    const [startX, startY] = polar(radius, gapAt + 18 + 400 / radius, -14, -16);
    const [endX, endY] = polar(radius, gapAt, -14, -16);
    return path`M${startX} ${startY}A${radius} ${radius} 0 1 1 ${endX} ${endY}`;
  });
  return emblem(
    stroke(ink, 9, 'M30 28L52 50'),
    stroke(ink, 19, 'M50 48L78 76'),
    fill(lead, disc(-14, -16, 70)),
    fill(pale, disc(-14, -16, 59)),
    stroke(deep, 4.5, ridges),
  );
};
