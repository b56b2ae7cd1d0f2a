import { cloud, sparkle, stars } from './figures';
import { bothSides, box, disc, ground, path, repeat, roundedBox } from './geometry';
import { emblem, fill, landscape, type Scene, stroke } from './scene';

export const crown: Scene = ({ lead, support, deep, pale }, dice) => {
  const tilt = dice.between(-14, 8);
  return emblem(
    fill(support, dice.chance(0.5) ? disc(0, 0, 86) : 'M-66 -88H66V90L0 64L-66 90Z'),
    fill(lead, 'M-58 42L-74 -34L-34 0L0 -56L34 0L74 -34L58 42Z', tilt),
    fill(deep, roundedBox(-63, 28, 126, 18, 5), tilt),
    fill(
      pale,
      `${disc(0, -60, 9)}${bothSides((side) => disc(side * 75, -38, 8))}M0 -14l10 15l-10 15l-10 -15Z`,
      tilt,
    ),
  );
};

export const shield: Scene = ({ ink, lead, deep, pale }, dice) => {
  const sword = `M0 -116l8 14V70H22v8H4v22h-8V78H-22v-8H-8V-102Z${disc(0, 104, 7)}`;
  return emblem(
    fill(ink, sword, -45),
    fill(ink, sword, 45),
    fill(deep, 'M0 -64Q24 -50 52 -52C56 14 40 52 0 74C-40 52 -56 14 -52 -52Q-24 -50 0 -64Z'),
    fill(lead, 'M0 -54Q20 -43 44 -43C46 12 32 44 0 64C-32 44 -46 12 -44 -43Q-20 -43 0 -54Z'),
    fill(pale, dice.chance(0.5) ? sparkle(0, 0, 32) : 'M0 -22L36 10L29 28L0 2L-29 28L-36 10Z'),
  );
};

export const crescent: Scene = ({ ink, lead, support }, dice) =>
  emblem(
    fill(ink, stars(dice) + sparkle(30, -14, 20)),
    fill(lead, 'M18 -76A78 78 0 1 0 72 30A62 62 0 0 1 18 -76Z', dice.between(-14, 14)),
    fill(support, cloud(-96, 66) + cloud(-58, 80) + cloud(32, 72)),
  );

export const crystalBall: Scene = ({ ink, lead, support, deep, pale }, dice) =>
  landscape(
    fill(ink, stars(dice)),
    fill(support, disc(0, -6, 80)),
    fill(lead, disc(0, -6, 64)),
    fill(pale, sparkle(dice.between(0, 12), -4, 30) + sparkle(-24, 20, 11)),
    stroke(pale, 5, 'M-48 -16A50 50 0 0 1 -16 -53'),
    fill(deep, `M-40 44Q0 62 40 44L34 64L54 87H-54L-34 64Z${ground(86)}`),
  );

export const potion: Scene = ({ ink, lead, support, deep, pale }, dice) => {
  const tilt = dice.between(-14, 14);
  return emblem(
    fill(support, 'M0 -92L98 4L0 92L-98 4Z'),
    fill(ink, stars(dice)),
    fill(deep, roundedBox(-12, -80, 24, 26, 4), tilt),
    fill(pale, disc(0, 24, 55) + box(-16, -58, 32, 40) + roundedBox(-23, -63, 46, 11, 5), tilt),
    fill(lead, 'M-46 14Q-22 2 0 14T46 14A47 47 0 1 1 -46 14Z' + disc(5, -14, 6), tilt),
    fill(
      pale,
      repeat(3, (index) => disc(-20 + index * 20, dice.between(30, 52), 7 - index * 1.5)),
      tilt,
    ),
  );
};

export const openBook: Scene = ({ ink, lead, support, deep, pale }, dice) =>
  emblem(
    fill(support, 'M-60 10L-92 -62Q0 -112 92 -62L60 10Z'),
    fill(lead, 'M-20 20L-46 -80Q0 -92 46 -80L20 20Z'),
    fill(ink, sparkle(0, dice.between(-52, -40), 20) + sparkle(-58, -42, 9) + sparkle(60, -34, 11)),
    fill(deep, 'M-84 12H84L90 76H12Q0 84 -12 76H-90Z'),
    fill(
      pale,
      bothSides(
        (side) =>
          path`M${side * 1.5} 12Q${side * 34} -10 ${side * 74} 2L${side * 80} 66Q${side * 36} 54 ${side * 1.5} 72Z`,
      ),
    ),
    stroke(
      support,
      3,
      bothSides((side) =>
        repeat(3, (row) => path`M${side * 14} ${22 + row * 14}q${side * 22} -10 ${side * 48} -5`),
      ),
    ),
  );
