import type { Dice } from '@/presentation/covers/seeding';
import { disc, FAR, oval, path, type Point, polar, polygon, repeat } from './geometry';

// prettier-ignore
const WALKER_OUTLINE: readonly Point[] = [
  [-0.4, -26], [1.4, -26], [1.6, -24.4], [2.9, -22.6], [3.2, -18.6], [5.6, -14.6], [4.8, -13.9],
  [3.1, -16], [4, -9.6], [3, -9.4], [5, -1.2], [6.8, -0.6], [6.8, 0.5], [3.6, 0.5], [0.2, -8.8],
  [-1.6, -4.6], [-4.4, -0.8], [-3, 0.5], [-6.2, 0.5], [-6.2, -1], [-3.6, -5.6], [-2.8, -8.8],
  [-6.4, -9.8], [-3.2, -17], [-2.6, -23], [-0.8, -24.6],
];

// prettier-ignore
const STAR_PLACES: readonly Point[] = [[-80, -66], [78, -72], [-56, -82], [88, -40], [124, -62]];

/** Someone in a long coat, feet at (x, y), who gives a scene its scale. */
export function walker(x: number, y: number, height: number, facing: 1 | -1 = 1): string {
  const unit = height / 30;
  const body = WALKER_OUTLINE.map(([across, down]): Point => [
    x + across * unit * facing,
    y + down * unit,
  ]);
  return oval(x + 0.8 * unit * facing, y - 27.5 * unit, 2.1 * unit, 2.4 * unit) + polygon(...body);
}

export function sparkle(x: number, y: number, size: number): string {
  return path`M${x} ${y - size}q0 ${size} ${size} ${size}q${-size} 0 ${-size} ${size}q0 ${-size} ${-size} ${-size}q${size} 0 ${size} ${-size}Z`;
}

/** Kept to the corners of the stage, clear of the subject. */
export function stars(dice: Dice): string {
  return STAR_PLACES.map(([x, y]) =>
    sparkle(x + dice.between(-5, 5), y + dice.between(-4, 4), dice.between(3.5, 8)),
  ).join('');
}

export function pointedStar(
  x: number,
  y: number,
  points: number,
  outer: number,
  inner: number,
): string {
  return polygon(
    ...Array.from({ length: points * 2 }, (_, index) =>
      polar(index % 2 ? inner : outer, (index * 180) / points - 90, x, y),
    ),
  );
}

function drawBandedDisc(x: number, y: number, radius: number): string {
  const bandCount = 7;
  const pitch = (2 * radius) / bandCount;
  const getHalfWidth = (offsetY: number): number => Math.sqrt(radius ** 2 - offsetY ** 2);
  const arc = path`A${radius} ${radius} 0 0 1 `;
  return repeat(bandCount, (index) => {
    const top = (index + 0.08) * pitch - radius;
    const bottom = top + 0.84 * pitch;
    const [topHalf, bottomHalf] = [getHalfWidth(top), getHalfWidth(bottom)];
    return [
      path`M${x - topHalf} ${y + top}H${x + topHalf}`,
      path`${x + bottomHalf} ${y + bottom}H${x - bottomHalf}`,
      path`${x - topHalf} ${y + top}Z`,
    ].join(arc);
  });
}

/** A plain, banded or rayed disc, so that two covers with the same scene still differ. */
export function drawSun(dice: Dice, x: number, y: number, radius: number): string {
  const style = dice.pick(['plain', 'plain', 'banded', 'rayed']);
  if (style === 'banded') return drawBandedDisc(x, y, radius);
  return style === 'rayed' ? pointedStar(x, y, 20, radius, radius * 0.84) : disc(x, y, radius);
}

export function bird(x: number, y: number, span: number): string {
  return (
    path`M${x} ${y}q${-span / 2} ${-span * 0.7} ${-span} ${-span / 3}q${span / 2} 0 ${span} ${span * 0.6}` +
    path`q${span / 2} ${-span * 0.7} ${span * 1.1} ${-span * 0.8}q${-span * 0.7} ${-span / 4} ${-span * 1.1} ${span * 0.53}Z`
  );
}

export function cloud(x: number, y: number): string {
  return path`M${x} ${y}a13 13 0 0 1 14 -14a18 18 0 0 1 35 1a12 12 0 0 1 13 13Z`;
}

/** Half of a heart that is 170 across at a scale of one. */
export function heartLobe(side: 1 | -1, y: number, scale: number): string {
  const across = side * scale;
  return (
    path`M0 ${y - 42 * scale}C${22 * across} ${y - 92 * scale} ${92 * across} ${y - 70 * scale} ${84 * across} ${y - 18 * scale}` +
    path`C${78 * across} ${y + 20 * scale} ${30 * across} ${y + 48 * scale} 0 ${y + 78 * scale}Z`
  );
}

export function heart(y: number, scale: number): string {
  return heartLobe(-1, y, scale) + heartLobe(1, y, scale);
}

export function scallopedSea(y: number, span: number, shift = 0): string {
  const waves = path`q${span / 2} 15 ${span} 0`.repeat(Math.ceil((1.5 * FAR) / span));
  return path`M${shift - FAR} ${y}` + waves + path`V${FAR}H${-FAR}Z`;
}

/** The floor, swelling to a low hill whose top is at (0, `top`). */
export function knoll(top: number): string {
  return path`M${-FAR} 86H-150C-80 86 -60 ${top} 0 ${top}S90 86 170 86H${FAR}V${FAR}H${-FAR}Z`;
}
