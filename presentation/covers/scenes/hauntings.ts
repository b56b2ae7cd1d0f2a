import { range } from 'es-toolkit/math';
import { knoll } from './figures';
import {
  bothSides,
  box,
  disc,
  oval,
  path,
  type Point,
  polar,
  polygon,
  polyline,
  repeat,
  roundedBox,
} from './geometry';
import { emblem, fill, landscape, type Scene, stroke } from './scene';

export const houseOnHill: Scene = ({ lead, support, deep, pale }, dice) => {
  const windows = [box(-8, -32, 9, 14), box(-36, 14, 9, 14), box(22, 18, 9, 14)].filter(
    (_, index) => index === 0 || dice.chance(0.6),
  );
  return landscape(
    fill(lead, disc(dice.between(-16, 16), -18, dice.between(62, 72))),
    fill(
      support,
      roundedBox(-110, 22, 80, 9, 4) + roundedBox(36, -4, 84, 9, 4) + roundedBox(56, 14, 50, 8, 4),
    ),
    fill(
      deep,
      `M-46 66V4H-54L-36 -20H-20V-40H-27L-4 -84L19 -40H12V-12H26V-26H34V-10L52 10H44V66Z${knoll(52)}`,
    ),
    fill(pale, `${windows.join('')}M-10 52V34a1 1 0 0 1 14 0V52Z`),
  );
};

export const graveyard: Scene = ({ lead, support, deep, pale }, dice) => {
  const headstone = (x: number, top: number): string => path`M${x} 87V${top}a1 1 0 0 1 24 0V87Z`;
  return landscape(
    fill(lead, disc(dice.between(-14, 10), -14, dice.between(66, 76))),
    fill(support, headstone(-92, 58) + headstone(72, 56)),
    fill(pale, headstone(22, dice.between(36, 46))),
    stroke(
      deep,
      4,
      'M-34 4L-62 -18L-70 -48M-62 -18L-86 -22M-28 -20L-38 -52L-28 -78M-38 -52L-54 -66M-26 -10L6 -36L40 -38L56 -54M6 -36L12 -64M30 -38L44 -22',
    ),
    fill(deep, `M-54 80Q-34 46 -40 2L-30 -28L-20 -14Q-26 40 -8 80Z${knoll(72)}`),
  );
};

export const reachingHand: Scene = ({ lead, support, deep }, dice) => {
  const lean = dice.between(-10, 10);
  return landscape(
    fill(support, disc(0, 4, 94)),
    fill(lead, disc(0, -6, dice.between(68, 76))),
    stroke(
      deep,
      11,
      'M-18 20L-42 6L-50 -14M-16 -4L-28 -36L-22 -60M-2 -8L-3 -46L7 -68M11 -4L21 -38L34 -54M20 6L40 -14L52 -20',
      lean,
    ),
    fill(deep, 'M-22 -8L0 -14L25 2Q24 28 14 40L20 96H-18L-13 42Q-28 24 -22 -8Z', lean),
    fill(deep, knoll(74)),
  );
};

export const cobweb: Scene = ({ ink, lead, support, deep }, dice) => {
  const spin = dice.between(0, 36);
  const spokeEnd = (radius: number, spoke: number): Point => polar(radius, spin + spoke * 36);
  const threads =
    repeat(5, (spoke) => polyline(spokeEnd(90, spoke), spokeEnd(-90, spoke))) +
    repeat(3, (ring) => polygon(...range(10).map((spoke) => spokeEnd(52 + ring * 15, spoke))));
  const legs = bothSides(
    (side) =>
      path`M0 0L${side * 18} -18L${side * 14} -36M0 2L${side * 26} -8L${side * 36} -20M0 6L${side * 26} 8L${side * 36} 22M0 8L${side * 18} 22L${side * 14} 38`,
  );
  return emblem(
    fill(support, disc(0, 0, 76)),
    stroke(ink, 1.6, threads),
    fill(lead, disc(0, 0, 44)),
    stroke(deep, 3.5, legs, spin - 18),
    fill(deep, oval(0, -9, 12, 16) + disc(0, 12, 8), spin - 18),
  );
};

export const skull: Scene = ({ lead, deep, pale }, dice) => {
  const tilt = dice.between(-12, 12);
  const drips = repeat(6, (index) => roundedBox(-60 + index * 22, 10, 10, dice.between(54, 80), 5));
  return emblem(
    fill(lead, disc(0, -12, 78) + drips),
    fill(
      pale,
      oval(0, -22, 50, 46) + roundedBox(-43, -14, 86, 38, 14) + roundedBox(-27, 10, 54, 38, 8),
      tilt,
    ),
    fill(
      deep,
      bothSides(
        (side) =>
          path`M${side * 7} -12L${side * 36} -26Q${side * 42} 4 ${side * 20} 4Q${side * 8} 2 ${side * 7} -12Z`,
      ) +
        'M0 4l8 17h-16Z' +
        repeat(4, (gap) => box(-17 + gap * 10.5, 32, 2.5, 16)),
      tilt,
    ),
  );
};
