import { stars } from './figures';
import { bothSides, disc, ground, oval, path, polygon, repeat } from './geometry';
import { emblem, fill, landscape, type Scene, stroke } from './scene';
import { waves } from './sea';

export const whale: Scene = (palette, dice) => {
  const spout = dice.between(-84, -68);
  return landscape(
    stroke(
      palette.pale,
      6,
      path`M-28 -18V${spout}` +
        bothSides(
          (side) =>
            path`M-28 -18C-28 ${spout + 10} ${side * 30 - 28} ${spout + 8} ${side * 32 - 28} ${spout + 30}`,
        ),
    ),
    fill(
      palette.lead,
      'M-88 78C-98 8 -62 -16 -26 -16C24 -16 30 40 52 36Q64 32 62 6Q38 0 38 -26Q60 -26 68 -10Q76 -28 96 -28Q98 0 78 6Q88 60 50 78Z',
    ),
    stroke(palette.deep, 4, `${disc(-34, 24, 2.5)}M-86 42Q-56 56 -38 42`),
    ...waves(palette, dice),
  );
};

export const owl: Scene = ({ ink, lead, support, deep, pale }, dice) => {
  const glance = dice.between(-6, 6);
  return emblem(
    fill(ink, stars(dice)),
    fill(lead, disc(0, 0, 80)),
    fill(deep, 'M-48 -68L-22 -52H22L48 -68V10C48 80 -48 80 -48 10ZM-92 62L92 56V64L-92 70Z'),
    fill(support, oval(0, 28, 27, 30)),
    fill(
      pale,
      bothSides((side) => disc(side * 21, -22, 19)),
    ),
    fill(
      deep,
      bothSides((side) => disc(side * 21 + glance, -22, 9)),
    ),
    fill(lead, `M-7 -6H7L0 10Z${bothSides((side) => oval(side * 14, 61, 8, 5))}`),
  );
};

export const cat: Scene = ({ lead, support, deep, pale }, dice) => {
  const tilt = dice.between(-12, 12);
  const ears = bothSides((side) => polygon([side * 54, -10], [side * 52, -70], [side * 12, -38]));
  const whiskers = bothSides((side) =>
    repeat(3, (hair) => path`M${side * 26} ${14 + hair * 4}L${side * 74} ${4 + hair * 14}`),
  );
  return landscape(
    fill(lead, disc(0, -2, 86)),
    fill(deep, `M-50 87Q-46 40 -26 24H26Q46 40 50 87Z${ground(86)}`),
    fill(support, `M-38 42Q0 58 38 42L42 52Q0 68 -42 52Z${disc(0, 67, 8)}`),
    fill(deep, oval(0, 0, 58, 44) + ears, tilt),
    fill(pale, `${bothSides((side) => oval(side * 24, -7, 14, 12))}M-6 10H6L0 18Z`, tilt),
    fill(
      deep,
      bothSides((side) => oval(side * 24 + tilt / 3, -7, 5, 10)),
      tilt,
    ),
    stroke(pale, 1.6, whiskers, tilt),
  );
};
