import { knoll, stars, walker } from './figures';
import { bothSides, box, disc, ground, halfDisc, oval, path, repeat, roundedBox } from './geometry';
import { emblem, fill, landscape, type Scene, stroke } from './scene';

export const helix: Scene = ({ ink, lead, support }, dice) => {
  const tilt = dice.between(20, 50);
  const drawStrand = (side: number): string =>
    path`M${side * 32} -80C${side * 32} -48 ${side * -36} -40 ${side * -36} 0S${side * 32} 48 ${side * 32} 80`;
  const rungs = bothSides(
    (side) => path`M-28 ${side * 76}H28M-18 ${side * 62}H18M-26 ${side * 18}H26`,
  );
  return emblem(
    fill(support, disc(0, 0, 80)),
    stroke(ink, 4, `${rungs}M-34 0H34`, tilt),
    stroke(ink, 12, drawStrand(1), tilt),
    stroke(lead, 12, drawStrand(-1), tilt),
  );
};

export const microchip: Scene = ({ ink, lead, support, deep, pale }, dice) => {
  const rotation = dice.pick([0, 45]);
  const traces = bothSides(
    (end) =>
      path`M0 ${end * 40}V${end * 76}` +
      disc(0, end * 82, 5) +
      bothSides(
        (side) =>
          path`M${side * 22} ${end * 40}v${end * 14}l${side * 16} ${end * 14}` +
          disc(side * 42, end * 72, 5),
      ),
  );
  return emblem(
    fill(support, disc(0, 0, 70)),
    stroke(ink, 4, traces, rotation),
    stroke(ink, 4, traces, rotation + 90),
    fill(deep, roundedBox(-42, -42, 84, 84, 9), rotation),
    fill(lead, disc(0, 0, 27)),
    fill(pale, disc(0, 0, 9)),
  );
};

export const radioDish: Scene = ({ ink, lead, support, deep, pale }, dice) =>
  landscape(
    fill(support, 'M-150 87Q-80 20 0 60Q80 16 190 87Z'),
    fill(ink, stars(dice)),
    stroke(lead, 7, 'M22 -56a22 22 0 0 1 22 22M24 -74a38 38 0 0 1 38 38'),
    fill(deep, `M-30 10H-12L4 80H-50Z${knoll(74)}`),
    stroke(ink, 3, `M-46 -38L20 -32L26 34M-10 -2L20 -32${disc(20, -32, 3)}`),
    fill(pale, 'M-62 -54L42 50A78 78 0 0 1 -62 -54Z'),
  );

export const eclipse: Scene = ({ lead, support, deep, pale }, dice) =>
  landscape(
    fill(support, disc(0, -16, 75)),
    fill(lead, disc(0, -16, dice.between(57, 63))),
    fill(pale, disc(5, -20, 49)),
    fill(deep, disc(0, -16, 48) + ground(86) + walker(dice.between(56, 72), 86, 36)),
  );

export const portal: Scene = ({ lead, support, deep, pale }, dice) => {
  const drawTriangle = (size: number): string => path`M0 ${66 - size * 1.5}L${size} 66H${-size}Z`;
  const gridLines =
    repeat(7, (index) => path`M${(index - 3) * 22} 68L${(index - 3) * 44} 99`) +
    'M-80 75H80M-104 86H104';
  return landscape(
    fill(support, drawTriangle(104)),
    fill(lead, drawTriangle(dice.between(76, 86))),
    fill(pale, drawTriangle(54)),
    fill(deep, ground(66) + walker(0, 66, 48)),
    stroke(support, 1.5, gridLines),
  );
};

export const saucer: Scene = ({ ink, lead, support, deep, pale }, dice) =>
  landscape(
    fill(ink, stars(dice)),
    fill(lead, path`M-20 -40H20L${dice.between(52, 72)} 87H-62Z`),
    fill(pale, halfDisc(0, -58, 25, 180)),
    fill(support, oval(0, -48, 66, 16)),
    fill(
      pale,
      repeat(5, (index) => disc((index - 2) * 22, -47, 3.5)),
    ),
    fill(deep, ground(86) + walker(0, dice.between(50, 74), 48)),
  );

export const robot: Scene = ({ ink, lead, support, deep, pale }, dice) =>
  landscape(
    fill(
      support,
      repeat(7, (index) => box(-96, -74 + index * 24, 192, 14)),
    ),
    stroke(ink, 4, `M0 -56V-76${disc(0, -81, 4)}`),
    fill(pale, 'M-32 -60H32L50 -40V10L26 44H-26L-50 10V-40Z' + box(-58, -26, 116, 28)),
    fill(
      deep,
      roundedBox(-40, -28, 80, 26, 13) +
        repeat(4, (index) => box(-17 + index * 10, 16, 4, 16)) +
        `M-16 44H16V56L74 64L84 87H-84L-74 64L-16 56Z${ground(86)}`,
    ),
    fill(
      lead,
      dice.chance(0.5) ? bothSides((side) => disc(side * 22, -15, 8)) : box(-30, -18, 60, 6),
    ),
  );
