import type { Palette } from '@/presentation/covers/palettes';
import type { Dice } from '@/presentation/covers/seeding';
import { bird, drawSun, scallopedSea } from './figures';
import { box, disc, path } from './geometry';
import { fill, landscape, type Scene, type Shape } from './scene';

export function waves({ support, deep, pale }: Palette, dice: Dice): Shape[] {
  const span = dice.pick([34, 44]);
  return [
    fill(support, scallopedSea(61, span)),
    fill(pale, scallopedSea(76, span, span / 2)),
    fill(deep, scallopedSea(81, span, span / 2)),
  ];
}

export const sail: Scene = (palette, dice) => {
  const x = dice.between(-22, 10);
  return landscape(
    fill(palette.lead, drawSun(dice, x + 16, 4, 76)),
    fill(palette.pale, path`M${x} -62Q${x + 50} -10 ${x + 50} 42H${x}Z`),
    fill(palette.deep, path`M${x - 5} -40V42h-39ZM${x - 50} 48h106l-18 24h-72Z`),
    ...waves(palette, dice),
  );
};

export const gulls: Scene = (palette, dice) => {
  const x = dice.between(-22, 10);
  return landscape(
    fill(palette.lead, disc(x + 16, 4, 76)),
    fill(palette.deep, bird(x - 14, -20, 34) + bird(x + 44, 14, 20) + bird(x + 50, -62, 14)),
    ...waves(palette, dice),
  );
};

export const lighthouse: Scene = (palette, dice) => {
  const x = dice.between(-34, -8);
  const lantern = path`M${x} -80l16 16h-32ZM${x - 19} -44h38v7h-38Z`;
  const stripes = path`M${x - 15} -16h30l1.5 18h-33ZM${x - 18} 22h36l1.5 18h-39Z`;
  return landscape(
    fill(
      palette.lead,
      path`M${x} -54L112 -90Q126 -46 112 -2ZM${x} -54L-112 -28Q-120 -54 -112 -80Z`,
    ),
    fill(palette.pale, path`M${x - 13} -38h26l9 104h-44Z` + box(x - 10, -65, 20, 22)),
    fill(palette.deep, lantern + stripes + path`M${x - 54} 72l20 -18h62l30 18Z`),
    ...waves(palette, dice),
  );
};

export const rubberDuck: Scene = (palette, dice) => {
  const bob = dice.between(-9, 5);
  return landscape(
    fill(
      palette.pale,
      'M50 -42Q70 -36 84 -42Q82 -18 50 -18Z' +
        disc(-62, -46, 11) +
        disc(-38, -70, 7) +
        disc(-78, -74, 5),
      bob,
    ),
    fill(
      palette.lead,
      `${disc(24, -34, 35)}M-80 -10Q-50 12 -10 2L40 -8C84 10 82 78 20 78H-20C-66 78 -84 36 -80 -10Z`,
      bob,
    ),
    fill(palette.pale, 'M-44 22Q-10 14 22 24Q22 52 -6 52Q-34 52 -44 22Z', bob),
    fill(
      palette.deep,
      dice.chance(0.5) ? disc(36, -42, 6) : 'M-9 -50H60v6H54q0 15 -17 15t-17 -15H-10Z',
      bob,
    ),
    ...waves(palette, dice),
  );
};
