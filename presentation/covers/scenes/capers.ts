import { pointedStar, sparkle } from './figures';
import { bothSides, box, disc, ground, halfDisc, oval, path, repeat, roundedBox } from './geometry';
import { emblem, fill, landscape, type Scene, stroke } from './scene';

export const disguise: Scene = ({ lead, deep, pale }, dice) => {
  const tilt = dice.between(-14, 14);
  const lenses = bothSides((side) => disc(side * 27, 6, 20));
  const moustache = bothSides(
    (side) =>
      path`M0 40C${side * 22} 24 ${side * 36} 56 ${side * 56} 38C${side * 50} 68 ${side * 14} 68 0 52Z`,
  );
  return emblem(
    fill(lead, disc(0, 0, 88)),
    fill(pale, lenses, tilt),
    stroke(deep, 5, `${lenses}M-7 4q7 -6 14 0M18 9q9 -9 18 0`, tilt),
    fill(deep, moustache + disc(-22, 6, 7), tilt),
    fill(deep, 'M-38 -38a38 40 0 0 1 76 0h22q-2 12 -16 12h-88q-14 0 -16 -12Z', tilt - 8),
  );
};

export const tippedGlass: Scene = ({ lead, support, deep, pale }, dice) => {
  const lean = dice.between(5, 19);
  return emblem(
    fill(support, disc(-6, 6, 74)),
    fill(pale, 'M-68 -52H68L3 18V68L36 78H-36L-3 68V18Z', lean),
    fill(lead, 'M-41 -31L54 -45L0 11Z', lean),
    stroke(deep, 3, 'M6 -8L-36 -76', lean),
    fill(deep, disc(-2, -21, 10), lean),
    fill(lead, disc(76, -60, 8) + disc(56, -76, 5) + disc(88, -80, 4)),
  );
};

export const teeteringBowls: Scene = ({ ink, lead, support, deep, pale }, dice) =>
  landscape(
    fill(lead, halfDisc(-4, 22, 65, 11)),
    fill(pale, halfDisc(14, -21, 46, -13)),
    fill(support, halfDisc(-8, -47, 30, 14)),
    fill(
      ink,
      disc(dice.between(-6, 4), -60, 14) +
        disc(dice.between(56, 76), dice.between(-76, -56), 8) +
        disc(-70, dice.between(-40, -16), 6),
    ),
    fill(deep, ground(86)),
  );

export const jackInTheBox: Scene = ({ ink, lead, support, deep, pale }, dice) => {
  const sway = dice.between(8, 22);
  return landscape(
    stroke(ink, 4, 'M8 36L-12 24L16 16L-14 6L14 -2L0 -14', sway),
    fill(support, `${box(-40, 30, 80, 57)}M-40 32L-88 -12L-82 -19L-36 26Z`),
    fill(lead, disc(0, -46, 40), sway),
    fill(pale, pointedStar(0, 60, 5, 20, 9) + sparkle(-62, -58, 13) + sparkle(74, 8, 10)),
    fill(deep, halfDisc(0, -42, 25, 0) + bothSides((side) => oval(side * 13, -60, 4.5, 7)), sway),
    fill(pale, box(-19, -40, 38, 7), sway),
    fill(deep, ground(86)),
  );
};

export const iceCream: Scene = ({ ink, lead, support, deep, pale }, dice) => {
  const lean = dice.between(10, 24);
  const scoop = (x: number, y: number): string =>
    halfDisc(x, y, 33, 180) + repeat(4, (index) => disc(x - 27 + index * 18, y, 11));
  return emblem(
    fill(support, disc(0, 4, 78)),
    fill(deep, 'M-31 10H31L0 90Z', lean),
    stroke(support, 2, 'M-22 26L12 52M-4 22L18 38M22 26L-12 52M4 22L-18 38', lean),
    fill(pale, scoop(0, 6), lean),
    fill(lead, scoop(8, -34), lean),
    fill(ink, disc(dice.between(50, 66), -76, 9) + sparkle(-66, -62, 10)),
  );
};

export const headOverHeels: Scene = ({ lead, support, deep, pale }, dice) => {
  const kick = dice.between(34, 50);
  return landscape(
    fill(lead, pointedStar(0, 2, dice.pick([10, 14]), 92, 72)),
    stroke(deep, 17, path`M-10 44L-16 0L${-kick} -34M10 44L26 4L20 -44`),
    fill(
      pale,
      path`M${-kick + 12} -40l-22 18l-20 -6q-10 -8 0 -14l30 -14ZM8 -42v-20h38q12 4 4 13l-18 7Z`,
    ),
    fill(support, 'M-38 38H38L31 87H-31Z'),
    fill(
      pale,
      roundedBox(-45, 30, 90, 12, 5) + repeat(3, (index) => box(-19 + index * 17, 50, 4, 28)),
    ),
    fill(deep, ground(86)),
  );
};
