import type { Palette } from '@/presentation/covers/palettes';
import { pointedStar, walker } from './figures';
import { bothSides, box, disc, ground, halfDisc, oval, path, repeat, roundedBox } from './geometry';
import { emblem, fill, landscape, type Scene, type Shape, stroke } from './scene';

function vinyl({ lead, support, deep }: Palette, y: number, radius: number): Shape[] {
  return [
    fill(deep, disc(0, y, radius)),
    stroke(
      support,
      1.5,
      repeat(4, (groove) => disc(0, y, radius - 9 - groove * 9)),
    ),
    fill(lead, disc(0, y, radius * 0.38)),
    fill(deep, disc(0, y, 4)),
  ];
}

export const turntable: Scene = (palette) =>
  emblem(
    ...vinyl(palette, 0, 86),
    stroke(palette.pale, 5, 'M80 -70L74 14L52 42'),
    fill(palette.pale, disc(80, -70, 11) + disc(51, 43, 7)),
  );

export const pianoKeys: Scene = (palette, dice) => {
  const tilt = dice.between(-9, -4);
  return emblem(
    ...vinyl(palette, -18, 70),
    fill(
      palette.pale,
      repeat(10, (key) => box(-114 + key * 23, 20, 21, 54)),
      tilt,
    ),
    fill(
      palette.deep,
      [0, 1, 3, 4, 5, 7, 8].map((key) => box(-98.5 + key * 23, 19.5, 13, 33)).join(''),
      tilt,
    ),
  );
};

export const guitar: Scene = ({ lead, support, deep, pale }, dice) => {
  const lean = dice.between(26, 42);
  return emblem(
    fill(support, disc(0, 0, 80)),
    fill(
      lead,
      'M0 -22C36 -22 38 2 30 18C26 30 46 36 46 58C46 98 -46 98 -46 58C-46 36 -26 30 -30 18C-38 2 -36 -22 0 -22Z',
      lean,
    ),
    fill(
      deep,
      box(-7, -76, 14, 86) +
        roundedBox(-11, -98, 22, 28, 5) +
        disc(0, 20, 16) +
        box(-18, 58, 36, 8),
      lean,
    ),
    stroke(pale, 1.2, 'M-4 -80V62M0 -80V62M4 -80V62', lean),
    fill(
      pale,
      bothSides((side) => repeat(3, (peg) => disc(side * 15, -92 + peg * 8, 3))),
      lean,
    ),
  );
};

export const microphone: Scene = ({ ink, lead, deep, pale }, dice) =>
  landscape(
    fill(lead, dice.chance(0.5) ? disc(0, -20, 66) : pointedStar(0, -18, 14, 72, 58)),
    stroke(
      ink,
      4,
      bothSides(
        (side) =>
          path`M${side * 78} -46q${side * 10} 26 0 52M${side * 90} -56q${side * 14} 36 0 72`,
      ),
    ),
    fill(pale, roundedBox(-26, -70, 52, 92, 26)),
    stroke(
      deep,
      4,
      bothSides((side) => repeat(4, (slot) => path`M${side * 24} ${-48 + slot * 12}H${side * 9}`)),
    ),
    stroke(deep, 7, 'M-38 -12V-2a1 1 0 0 0 76 0V-12M0 38V80'),
    fill(deep, `M-38 87Q0 62 38 87Z${ground(86)}`),
  );

export const quavers: Scene = ({ lead, support, deep, pale }, dice) => {
  const tilt = dice.between(-12, 8);
  const swell = dice.between(20, 44);
  const notes = (x: number): string =>
    oval(x - 36, 48, 21, 17) +
    oval(x + 28, 34, 21, 17) +
    path`M${x - 23} -52l72 -16V34h-8V-42l-56 12V48h-8Z`;
  const picture = emblem(
    stroke(
      support,
      3,
      repeat(5, (line) => path`M-116 ${-20 + line * 14}q58 ${-swell} 116 -6t116 -6`),
    ),
    fill(lead, disc(0, 0, 76)),
    fill(deep, notes(5), tilt),
    fill(pale, notes(-2), tilt),
  );
  return { ...picture, oneWay: true };
};

export const trumpet: Scene = ({ ink, lead, support, pale }, dice) => {
  const raise = dice.between(-38, -20);
  return emblem(
    fill(support, disc(0, 0, 78)),
    stroke(lead, 8, `M-86 -6H30${roundedBox(-56, -6, 84, 36, 18)}`, raise),
    fill(lead, 'M14 -10Q56 -10 72 -42V30Q56 -2 14 -2Z', raise),
    fill(
      pale,
      oval(72, -6, 7, 37) +
        box(-94, -14, 8, 16) +
        repeat(3, (valve) => box(-32 + valve * 15, -24, 6, 62) + box(-35 + valve * 15, -29, 12, 5)),
      raise,
    ),
    stroke(ink, 4, 'M88 -26l9 -6M90 -6h12M88 14l9 6', raise),
  );
};

export const curtainUp: Scene = ({ lead, support, deep, pale }, dice) => {
  const cast = dice.chance(0.5) ? walker(0, 80, 66) : walker(-14, 80, 62) + walker(14, 80, 58, -1);
  return landscape(
    fill(support, box(-102, -84, 204, 170)),
    fill(pale, 'M-8 -80H8L52 82H-52Z'),
    fill(
      lead,
      bothSides(
        (side) =>
          path`M${side * 14} -84Q${side * 26} -4 ${side * 84} 26Q${side * 68} 50 ${side * 68} 82H${side * 104}V-84Z`,
      ),
    ),
    stroke(
      deep,
      2,
      bothSides(
        (side) =>
          path`M${side * 42} -70Q${side * 52} -14 ${side * 88} 22M${side * 72} -70Q${side * 74} -20 ${side * 94} 22M${side * 92} 30L${side * 86} 82`,
      ),
    ),
    fill(
      deep,
      ground(80) + cast + repeat(6, (swag) => halfDisc(-86.5 + swag * 34.6, -85, 17.5, 0)),
    ),
  );
};
