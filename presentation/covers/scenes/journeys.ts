import { bird, cloud, drawSun, pointedStar, stars, walker } from './figures';
import { box, disc, FAR, ground, path, polar, polyline, repeat } from './geometry';
import { emblem, fill, landscape, type Scene, stroke } from './scene';

export const compass: Scene = ({ ink, lead, support, deep, pale }, dice) => {
  const bearing = dice.between(15, 70);
  return emblem(
    fill(support, pointedStar(0, 0, 8, 90, 58)),
    fill(ink, disc(0, 0, 69)),
    fill(pale, disc(0, 0, 62)),
    stroke(
      deep,
      3,
      repeat(12, (index) =>
        polyline(polar(index % 3 ? 52 : 44, index * 30), polar(58, index * 30)),
      ),
    ),
    fill(deep, 'M14 0L0 54L-14 0Z', bearing),
    fill(lead, 'M-14 0L0 -54L14 0Z', bearing),
    fill(pale, disc(0, 0, 5)),
  );
};

export const ropeBridge: Scene = ({ lead, support, deep, pale }, dice) =>
  landscape(
    fill(lead, drawSun(dice, dice.between(-10, 10), -18, 70)),
    fill(support, 'M-70 87L-22 40L0 60L26 34L76 87Z'),
    fill(pale, bird(-62, -66, 13) + bird(72, -54, 9)),
    stroke(
      deep,
      3,
      'M-66 4Q0 32 66 4M-66 4V-14Q0 14 66 -14V4M-40 -5v18M-20 -1v18M20 -1v18M40 -5v18',
    ),
    fill(
      deep,
      path`M-124 87L-112 2H-60L-68 30L-54 52L-58 68L-42 87ZM60 2H${FAR}V87H44L60 62L54 44L68 24Z` +
        walker(0, 17, 44) +
        ground(86),
    ),
  );

export const camp: Scene = ({ ink, lead, support, deep, pale }, dice) =>
  landscape(
    fill(ink, stars(dice) + disc(dice.between(0, 36), -66, 14)),
    fill(support, path`M-124 87L-52 ${dice.between(-44, -24)}L0 24L56 -30L170 87Z`),
    fill(lead, 'M-26 6L44 12L88 85H-26Z'),
    fill(pale, 'M-26 6L22 85H-74Z'),
    fill(deep, `M-26 32L-6 85H-46Z${ground(84)}`),
  );

export const waterfall: Scene = ({ lead, support, deep, pale }, dice) =>
  landscape(
    fill(lead, drawSun(dice, 0, -42, 46)),
    fill(support, path`M-124 87L-108 -30L-70 -46L-26 -36H26L62 -52L112 -34L170 87Z`),
    fill(
      pale,
      box(-26, -36, 52, 122) +
        repeat(5, (index) => disc(-44 + index * 22, 82, dice.between(13, 22))),
    ),
    stroke(
      support,
      3,
      repeat(4, (index) => path`M${-16 + index * 11} ${dice.between(-28, 14)}v36`),
    ),
    fill(
      deep,
      `M-124 87L-112 48H-54L-36 87ZM58 87L76 30L112 18L150 87Z${walker(-70, 48, 40)}${ground(86)}`,
    ),
  );

export const viaduct: Scene = ({ lead, support, deep, pale }, dice) => {
  const arches = repeat(6, () => 'h-9V50a1 1 0 0 0 -31 0V87');
  const train = `M14 14V-14H32V-5H50V-18H58V-5H64L70 14Z${box(-34, -8, 44, 22)}${box(-82, -8, 44, 22)}`;
  return landscape(
    fill(lead, drawSun(dice, dice.between(-10, 10), 4, 90)),
    fill(support, 'M-130 87Q-60 40 0 76Q70 36 150 87Z'),
    fill(deep, `M-124 16H124V87${arches}H-124Z${train}${ground(86)}`),
    fill(
      pale,
      repeat(4, (index) => disc(50 - index * 21, -30 - index * 10, 7 + index * 3.5)) +
        repeat(6, (index) => box(-77 + index * 13 + (index < 3 ? 0 : 9), -3, 8, 8)),
    ),
  );
};

export const signpost: Scene = ({ lead, support, deep, pale }, dice) => {
  const tilt = dice.between(-7, -2);
  return landscape(
    fill(support, `M-150 87Q-70 10 0 56Q80 -4 190 87Z${cloud(-104, -50)}`),
    fill(deep, box(14, -84, 9, 172) + walker(-42, 86, 62) + ground(86)),
    fill(lead, 'M-8 -70H72L88 -56L72 -42H-8ZM0 -2H58L72 10L58 22H0Z', tilt),
    fill(pale, 'M46 -38V-12H-34L-50 -25L-34 -38Z', -tilt),
  );
};
