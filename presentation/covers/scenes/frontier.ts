import { bird, knoll, pointedStar } from './figures';
import { box, disc, ground, path, polar, polygon, polyline, repeat } from './geometry';
import { emblem, fill, landscape, type Scene, stroke } from './scene';

export const saguaro: Scene = ({ lead, support, deep, pale }, dice) => {
  const x = dice.between(-30, -8);
  return landscape(
    fill(lead, disc(x + 26, -8, dice.between(62, 76))),
    fill(support, 'M20 87L42 56V34H78V52H92V42H112L150 87ZM-130 87L-104 52H-72L-48 87Z'),
    stroke(deep, 20, path`M${x} 84V-56`),
    stroke(
      deep,
      14,
      path`M${x} 30h-16q-16 0 -16 -16V${dice.between(-26, -6)}M${x} 10h16q16 0 16 -16V${dice.between(-42, -22)}`,
    ),
    fill(deep, knoll(76)),
    fill(pale, bird(62, -58, 16)),
  );
};

const HORSE_AND_RIDER =
  'm-20 -30l16 1l1 -13l3 -3v-4h-6l5 -2l1 -5h6l1 5l5 2h-6v4l3 4l1 11l9 -10l2 -5l2 4l9 10l-3 3l-7 -4l-4 12l4 9l-2 11h-3l1 -10l-5 -6l-2 16h-3l-1 -16h-16l-4 7l2 9h-3l-4 -9l1 -5l-5 6v8h-3v-10l2 -14l-4 4l-2 10l-2 -11l5 -8Z';

export const riderAmongButtes: Scene = ({ lead, support, deep, pale }, dice) => {
  const butte = (x: number, top: number): string =>
    path`M${x - 46} 87l26 -52L${x - 17} ${top}h22l2 14h5v-9h6L${x + 22} 35l30 52Z`;
  return landscape(
    fill(lead, disc(0, 6, dice.between(78, 90))),
    fill(pale, disc(0, 42, 46)),
    fill(support, butte(-80, dice.between(-44, -8)) + butte(82, dice.between(-56, -16))),
    fill(deep, knoll(70)),
    fill(deep, `M0 72${HORSE_AND_RIDER}`),
  );
};

export const sheriffStar: Scene = ({ lead, support, deep, pale }, dice) => {
  const points = 5;
  const tilt = dice.between(-14, 14);
  const studs = repeat(points, (index) => disc(...polar(76, (index * 360) / points - 90), 9));
  return emblem(
    stroke(support, 13, disc(0, 0, 64)),
    fill(lead, pointedStar(0, 0, points, 78, 41) + studs, tilt),
    fill(deep, disc(0, 0, 27)),
    fill(pale, pointedStar(0, 0, 5, 19, 8), tilt),
  );
};

export const gunslinger: Scene = ({ lead, support, deep, pale }, dice) =>
  landscape(
    fill(lead, disc(0, -2, dice.between(80, 88))),
    fill(
      deep,
      'M-78 -38Q-58 -18 -34 -24L-26 -66Q-14 -74 0 -64Q14 -74 26 -66L34 -24Q58 -18 78 -38Q72 -4 29 0L26 36L78 58L90 87H-90L-78 58L-26 36L-29 0Q-72 -4 -78 -38Z' +
        ground(86),
    ),
    fill(support, 'M-32 -34Q0 -26 32 -34L34 -24Q0 -15 -34 -24Z'),
    fill(
      pale,
      'M-30 18Q0 12 30 18Q28 48 0 70Q-28 48 -30 18ZM-21 3l15 2q-9 6 -15 -2ZM21 3l-15 2q9 6 15 -2Z',
    ),
    fill(lead, disc(-14, 28, 3) + disc(14, 28, 3) + disc(0, 36, 3) + disc(0, 54, 3)),
  );

export const windpump: Scene = ({ lead, support, deep, pale }, dice) => {
  const spin = dice.between(0, 30);
  const blades = repeat(12, (index) => {
    const angle = spin + index * 30;
    return polygon(
      polar(7, angle + 10, -28, -42),
      polar(40, angle, -28, -42),
      polar(40, angle + 20, -28, -42),
    );
  });
  return landscape(
    fill(support, disc(0, 10, 100)),
    fill(lead, disc(dice.between(20, 40), 44, 58)),
    stroke(deep, 3.5, 'M-50 86L-28 -42L-6 86M-37 10H-19L-43 44H-13L-49 82M-28 -42H26'),
    fill(pale, blades),
    fill(deep, `${ground(84)}${disc(-28, -42, 7)}M18 -42L44 -56V-28ZM22 85V58L52 40L82 58V85Z`),
    fill(pale, box(46, 62, 12, 13)),
  );
};

export const coveredWagon: Scene = ({ lead, support, deep, pale }, dice) => {
  const spin = dice.between(0, 45);
  const wheel = (x: number): string =>
    disc(x, 62, 21) +
    repeat(4, (spoke) =>
      polyline(polar(21, spin + spoke * 45, x, 62), polar(-21, spin + spoke * 45, x, 62)),
    );
  return landscape(
    fill(lead, disc(dice.between(-8, 8), 8, 94)),
    fill(pale, 'M-56 24L-72 -36Q-50 -50 -24 -38Q0 -46 24 -38Q50 -50 72 -36L56 24Z'),
    stroke(support, 3, 'M-24 -36L-19 24M24 -36L19 24'),
    stroke(deep, 4, `${wheel(-36)}${wheel(36)}M58 40L100 56`),
    fill(deep, `M-64 22H64L58 46H-58Z${ground(84)}`),
  );
};
