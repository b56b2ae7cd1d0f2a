import { range } from 'es-toolkit/math';
import { walker } from './figures';
import {
  bothSides,
  box,
  disc,
  ground,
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

export const vaultDoor: Scene = ({ lead, support, deep, pale }, dice) =>
  emblem(
    fill(support, roundedBox(-84, -84, 168, 168, 14)),
    fill(deep, disc(0, 0, 74) + box(-90, -40, 34, 16) + box(-90, 24, 34, 16)),
    fill(lead, disc(0, 0, 54) + repeat(12, (index) => disc(...polar(64, index * 30), 3.5))),
    stroke(
      deep,
      7,
      disc(0, 0, 26) +
        repeat(3, (index) => polyline(polar(42, index * 60), polar(-42, index * 60))),
      dice.between(0, 60),
    ),
    fill(pale, disc(0, 0, 11)),
  );

export const playingCards: Scene = ({ lead, support, deep, pale }, dice) => {
  const tilt = dice.between(8, 16);
  const drawCard = (x: number): string => roundedBox(x - 48, -68, 96, 138, 9);
  const spade =
    'M20 -36C34 -16 52 -8 52 8C52 26 30 28 23 16L30 38H10L17 16C10 28 -12 26 -12 8C-12 -8 6 -16 20 -36Z';
  return emblem(
    fill(support, drawCard(-24), -1.6 * tilt),
    fill(lead, drawCard(-4), -0.3 * tilt),
    fill(pale, drawCard(20), tilt),
    fill(deep, `${spade}M-15 -60l6 9l-6 9l-6 -9ZM55 44l6 9l-6 9l-6 -9Z`, tilt),
  );
};

export const handcuffs: Scene = ({ lead, deep, pale }, dice) => {
  const tilt = dice.between(-24, -8);
  return emblem(
    fill(lead, roundedBox(-88, -62, 176, 128, 10), tilt / 3),
    stroke(
      deep,
      4,
      repeat(5, (index) => disc(...polar(38, 210 + index * 30, 0, -8), 8.5)),
      tilt,
    ),
    stroke(
      deep,
      10,
      bothSides((side) => disc(side * 42, 22, 29) + box(side * 40 - 11, -16, 22, 8)),
      tilt,
    ),
    fill(
      pale,
      bothSides((side) => disc(side * 40, -12, 3.5)),
      tilt,
    ),
  );
};

export const brokenGlass: Scene = ({ lead, deep, pale }, dice) => {
  const [x, y] = [dice.between(10, 26), dice.between(-26, -10)];
  const angles = range(9).map((index) => index * 40 + dice.between(0, 24));
  const getCrackPoint = (angle: number, share: number): Point => {
    const [edgeX, edgeY] = polar(85, angle);
    return [x + (edgeX - x) * share, y + (edgeY - y) * share];
  };
  const drawRing = (share: number): string =>
    polygon(...angles.map((angle) => getCrackPoint(angle, share * dice.between(0.7, 1.3))));
  const cracks = angles.map((angle) => polyline([x, y], getCrackPoint(angle, 1))).join('');
  return emblem(
    fill(lead, disc(0, 0, 86)),
    fill(pale, drawRing(0.4)),
    stroke(deep, 2.5, cracks + drawRing(0.66)),
    fill(deep, drawRing(0.17)),
  );
};

export const scales: Scene = ({ lead, deep, pale }, dice) => {
  const dip = dice.between(6, 14);
  const getHookY = (side: number): number => -42 + side * dip;
  return landscape(
    fill(lead, 'M-88 87V0a1 1 0 0 1 176 0V87Z'),
    stroke(
      deep,
      2.5,
      bothSides((side) => path`M${side * 52 - 24} ${getHookY(side) + 60}l24 -60l24 60`),
    ),
    stroke(deep, 7, path`M-52 ${getHookY(-1)}L52 ${getHookY(1)}M0 -58V76` + disc(0, -62, 4)),
    fill(
      pale,
      bothSides((side) => path`M${side * 52 - 29} ${getHookY(side) + 59}h58a33 33 0 0 1 -58 0Z`),
    ),
    fill(deep, `M-36 87Q-30 72 0 68Q30 72 36 87Z${ground(86)}`),
  );
};

export const lineUp: Scene = ({ lead, deep, pale }, dice) => {
  const suspectX = dice.pick([-56, 0, 56]);
  return landscape(
    fill(lead, box(-108, -72, 216, 160)),
    fill(pale, box(suspectX - 27, -72, 54, 160)),
    stroke(
      deep,
      1.5,
      repeat(6, (index) => path`M-107 ${-54 + index * 24}H107`),
    ),
    fill(
      deep,
      repeat(3, (index) => {
        const [x, y] = [(index - 1) * 56, dice.between(-46, -20)];
        return (
          oval(x, y, 9.5, 12) +
          path`M${x - 4} ${y + 9}h8v5l15 6l3 50h-7L${x + 12} 87h-9L${x} ${y + 72}L${x - 3} 87h-9L${x - 15} ${y + 70}h-7l3 -50l15 -6Z`
        );
      }) + ground(86),
    ),
  );
};

export const alley: Scene = ({ lead, support, deep, pale }, dice) =>
  landscape(
    fill(lead, box(-31, -66, 62, 136)),
    fill(pale, disc(dice.between(-10, 10), -34, 15)),
    fill(
      support,
      bothSides((side) =>
        polygon([side * 112, -90], [side * 30, -66], [side * 30, 70], [side * 112, 70]),
      ),
    ),
    fill(
      deep,
      bothSides((side) =>
        repeat(6, (index) => {
          const [x, y] = index < 3 ? [88, -66 + index * 42] : [56, -54 + (index - 3) * 36];
          return path`M${side * x} ${y}l${side * -15} 3v20l${side * 15} 1Z`;
        }),
      ) +
        walker(0, 68, 64) +
        ground(68),
    ),
    fill(lead, 'M-30 68H-8L-26 100H-72ZM8 68H30L72 100H24Z'),
  );
