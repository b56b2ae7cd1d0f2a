import { bird, cloud, knoll, walker } from './figures';
import { box, disc, FAR, ground, halfDisc, oval, path, repeat, roundedBox } from './geometry';
import { emblem, fill, landscape, type Scene, stroke } from './scene';

export const litWindow: Scene = ({ lead, support, deep, pale }, dice) => {
  const litIndex = dice.pick([1, 3, 4, 5]);
  const getX = (index: number): number => -66 + (index % 3) * 48;
  const getY = (index: number): number => -66 + Math.floor(index / 3) * 50;
  const [x, y] = [getX(litIndex), getY(litIndex)];
  return landscape(
    fill(deep, box(-80, -80, 160, 168) + box(-86, -86, 172, 8) + ground(86)),
    fill(
      support,
      repeat(
        9,
        (index) =>
          box(getX(index), getY(index), 17, 40) + box(getX(index) + 19, getY(index), 17, 40),
      ),
    ),
    fill(lead, box(x - 4, y - 4, 44, 48)),
    fill(pale, box(x + 2, y + 2, 32, 38)),
    fill(
      deep,
      oval(x + 18, y + 18, 5.5, 6.5) +
        halfDisc(x + 18, y + 37, 12, 180) +
        box(x + 6, y + 36.5, 24, 3.5),
    ),
  );
};

export const rowingBoat: Scene = ({ lead, support, deep, pale }, dice) => {
  const x = dice.between(-14, 14);
  return landscape(
    fill(lead, halfDisc(0, 4, dice.between(68, 84), 180)),
    fill(support, path`M-124 4H${FAR}V87H-170Q-124 70 -124 4Z`),
    fill(
      pale,
      repeat(5, (row) => roundedBox(-62 + row * 11, 11 + row * 15, 124 - row * 22, 6, 3)) +
        bird(52, -70, 12),
    ),
    fill(
      deep,
      path`M${x - 44} 34H${x + 46}l-16 17h-62ZM${x - 10} 35l3 -22h13l5 22Z` +
        disc(x, 4, 7) +
        ground(86),
    ),
    stroke(deep, 3, path`M${x + 4} 22L${x - 34} 64`),
  );
};

export const telegraphPoles: Scene = ({ lead, support, deep, pale }, dice) => {
  const drawPole = (x: number, height: number): string =>
    box(x - height / 56, 86 - height, height / 28, height) +
    box(x - height / 6, 86 - height * 0.92, height / 3, height / 36) +
    box(x - height / 8, 86 - height * 0.82, height / 4, height / 36);
  return landscape(
    fill(
      support,
      repeat(3, (row) => roundedBox(-112, -70 + row * 26, 224, 10 + row * 5, 5)),
    ),
    fill(lead, roundedBox(-112, 8, 224, 90, 5)),
    fill(pale, disc(dice.between(-16, 0), 78, 34)),
    stroke(deep, 1.5, 'M-84 -66Q-40 4 12 -2Q44 44 68 42M-28 -66Q4 -4 44 -2Q64 40 84 42'),
    fill(deep, drawPole(-56, 168) + drawPole(28, 98) + drawPole(76, 50) + ground(84)),
  );
};

export const bench: Scene = ({ lead, support, deep, pale }, dice) => {
  const x = dice.between(-34, -22);
  return landscape(
    fill(support, 'M-86 87V-4a1 1 0 0 1 172 0V87Z'),
    fill(lead, 'M-70 87V-4a1 1 0 0 1 140 0V87Z'),
    fill(pale, disc(26, -30, 16) + bird(-22, -38, 12)),
    stroke(deep, 6, 'M-56 38H56M-56 49H56M-60 63H60M-48 34V86M48 34V86'),
    fill(
      deep,
      oval(x, 6, 9, 10) + roundedBox(x - 17, 18, 34, 46, 11) + box(x - 9, 60, 18, 28) + ground(86),
    ),
  );
};

export const farmhouse: Scene = ({ lead, support, deep, pale }, dice) =>
  landscape(
    fill(lead, disc(dice.between(20, 36), -30, 56)),
    fill(support, `M-150 87Q-70 10 20 40T220 87Z${cloud(-100, -44)}`),
    fill(pale, 'M-52 62V16L-28 -12L-4 16H44V62Z'),
    fill(
      deep,
      `M-30 -14H14V-26H23V-14H28L52 18H-3Z${box(-35, 34, 14, 28)}${box(4, 30, 10, 13)}${box(24, 30, 10, 13)}${disc(-28, 14, 5)}${knoll(56)}`,
    ),
  );

export const crowd: Scene = ({ lead, support, deep, pale }, dice) => {
  const drawPerson = (x: number, y: number): string =>
    oval(x, y, 13, 15) + path`M${x - 23} 87V${y + 36}q0 -19 23 -19t23 19V87Z`;
  const drawRow = (count: number, y: number): string =>
    repeat(count, (index) => drawPerson((index - (count - 1) / 2) * 50, y));
  return landscape(
    fill(support, drawRow(3, -66)),
    fill(lead, drawRow(4, -16)),
    fill(pale, drawPerson(dice.pick([-25, 25]), -16)),
    fill(deep, drawRow(5, 36) + ground(86)),
  );
};

export const rain: Scene = ({ ink, lead, support, deep }, dice) =>
  landscape(
    fill(lead, 'M-56 -40H72L52 87H-76Z'),
    stroke(
      ink,
      2.5,
      repeat(12, (index) => {
        const x = -58 + (index % 6) * 25 - (index < 6 ? 0 : 8);
        return path`M${x} ${dice.between(-22, -2) + (index < 6 ? 0 : 48)}l-3 18`;
      }),
    ),
    fill(support, roundedBox(-84, -62, 176, 34, 17) + disc(-26, -60, 27) + disc(22, -58, 30)),
    fill(deep, ground(86) + walker(-4, 86, 72)),
  );

export const feather: Scene = ({ lead, deep, pale }, dice) => {
  const tilt = dice.between(18, 50);
  return emblem(
    fill(lead, disc(0, 0, 76)),
    fill(
      pale,
      'M2 -98C26 -74 34 -46 32 -22L16 -8L31 -10C28 22 16 44 0 56C-14 46 -24 30 -27 10L-14 12L-29 -4C-30 -40 -20 -72 2 -98Z',
      tilt,
    ),
    stroke(deep, 3.5, 'M2 -64Q-2 20 2 90M1 -26L15 -42M0 -6L-14 -24M0 26L14 10', tilt),
  );
};
