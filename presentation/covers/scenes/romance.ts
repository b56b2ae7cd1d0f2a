import { heart, heartLobe, sparkle, stars, walker } from './figures';
import { bothSides, box, disc, ground, path, polar, polygon, repeat, roundedBox } from './geometry';
import { emblem, fill, landscape, type Scene, stroke } from './scene';

export const splitHeart: Scene = ({ lead, pale }, dice) => {
  const tilt = dice.between(-12, 12);
  return emblem(
    fill(lead, heartLobe(-1, -7, 1), tilt),
    fill(pale, heartLobe(1, 7, 1), tilt),
    fill(pale, heartLobe(-1, -3, 0.48), tilt),
    fill(lead, heartLobe(1, 3, 0.48), tilt),
  );
};

export const umbrella: Scene = ({ lead, support, deep, pale }, dice) => {
  const rain = repeat(22, (index) => {
    const isSheltered = Math.abs(index - 10.5) <= 6;
    return path`M${-106 + index * 10} ${dice.between(-88, isSheltered ? -70 : 56)}l-4 16`;
  });
  return landscape(
    stroke(support, 2.5, rain),
    fill(pale, 'M-70 -4H70L52 87H-52Z'),
    fill(lead, 'M-78 4A78 72 0 0 1 78 4q-26 -14 -52 0q-26 -14 -52 0q-26 -14 -52 0Z'),
    fill(deep, `M0 -68Q28 -44 26 4Q0 -10 -26 4Q-28 -44 0 -68Z${box(-1.2, -78, 2.4, 132)}`),
    fill(deep, ground(86) + walker(-12, 86, 68) + walker(13, 86, 62)),
  );
};

export const tulips: Scene = ({ lead, support, deep, pale }, dice) => {
  const bloom = (x: number, y: number): string =>
    path`M${x - 32} ${y - 36}l18 16l14 -22l14 22l18 -16v34a1 1 0 0 1 -64 0Z`;
  const droop = dice.between(4, 22);
  return landscape(
    fill(support, 'M-14 87Q-84 76 -88 14Q-26 26 -14 87ZM14 87Q84 80 92 30Q30 34 14 87Z'),
    stroke(deep, 5, path`M14 88Q-32 40 -35 -16M-14 88Q32 50 35 ${droop - 16}`),
    fill(lead, bloom(-35, -42)),
    fill(pale, bloom(35, droop - 42)),
    fill(deep, ground(86)),
  );
};

export const meetingOnBridge: Scene = ({ ink, lead, support, deep, pale }, dice) => {
  const apart = dice.between(12, 26);
  return landscape(
    fill(ink, stars(dice)),
    fill(lead, disc(0, -14, dice.between(58, 68))),
    fill(support, 'M-80 87V56Q0 24 80 56V87Z'),
    stroke(pale, 3, 'M-24 64H24M-14 72H14M-6 80H6'),
    fill(
      deep,
      'M-150 87Q-70 28 0 28T150 87H62C52 36 -52 36 -62 87Z' +
        ground(86) +
        walker(-apart, 31, 62) +
        walker(apart, 31, 57, -1),
    ),
  );
};

export const swans: Scene = ({ lead, support, deep, pale }, dice) =>
  landscape(
    fill(support, disc(0, 14, 100)),
    fill(lead, disc(0, 4, dice.between(58, 72))),
    stroke(
      pale,
      10,
      bothSides(
        (side) =>
          path`M${side * 13} -16C${side * 22} -52 ${side * 62} -34 ${side * 42} 4S${side * 8} 44 ${side * 22} 62`,
      ),
    ),
    fill(
      pale,
      bothSides(
        (side) =>
          path`M${side * 16} 56Q${side * 40} 24 ${side * 68} 34Q${side * 86} 36 ${side * 96} 22Q${side * 98} 72 ${side * 56} 72H${side * 30}Z`,
      ),
    ),
    fill(
      deep,
      ground(70) +
        bothSides(
          (side) =>
            polygon([side * 8, -19], [side * 17, -12], [side * 2, 0]) + disc(side * 17, -24, 1.8),
        ),
    ),
    stroke(support, 3, 'M-76 79H-24M24 79H76M-50 88H50'),
  );

export const loveLetter: Scene = ({ ink, lead, support, deep, pale }, dice) => {
  const tilt = dice.between(-16, 12);
  return emblem(
    fill(support, disc(0, 0, 82)),
    fill(ink, sparkle(72, -70, 11) + sparkle(-76, 72, 8)),
    fill(pale, roundedBox(-76, -48, 152, 100, 6), tilt),
    stroke(deep, 3, 'M-70 -42L0 12L70 -42M-70 46L-22 -4M70 46L22 -4', tilt),
    fill(lead, heart(10, dice.between(0.3, 0.38)), tilt),
  );
};

export const bloomInVase: Scene = ({ lead, support, deep, pale }, dice) => {
  const petalCount = dice.pick([5, 6, 8]);
  const x = dice.between(-6, 20);
  return landscape(
    fill(support, 'M-70 87V-18a1 1 0 0 1 140 0V87Z'),
    stroke(deep, 4, path`M0 40Q-6 0 ${x} -36`),
    fill(
      lead,
      repeat(petalCount, (index) =>
        disc(...polar(25, (index * 360) / petalCount - 90, x, -38), 7 + 50 / petalCount),
      ) + 'M38 84q6 -16 24 -10q-4 14 -24 10ZM44 22q16 0 16 18q-16 -2 -16 -18Z',
    ),
    fill(
      pale,
      `${disc(x, -38, 15)}M-11 28H11Q4 42 18 54Q32 72 16 87H-16Q-32 72 -18 54Q-4 42 -11 28Z`,
    ),
    fill(deep, `M-2 22Q-34 24 -40 -2Q-10 -4 -2 22Z${ground(86)}`),
  );
};

export const twoGlasses: Scene = ({ ink, lead, support, pale }, dice) => {
  const lean = dice.between(9, 14);
  const glass = (x: number): string =>
    path`M${x - 22} -52h44q14 60 -19 72v42l20 8h-46l20 -8v-42q-33 -12 -19 -72Z`;
  const wine = (x: number): string => path`M${x - 21} -24h42q0 34 -21 38q-21 -4 -21 -38Z`;
  return emblem(
    fill(support, disc(0, 8, 78)),
    fill(pale, glass(-36), lean),
    fill(lead, wine(-36), lean),
    fill(pale, glass(36), -lean),
    fill(lead, wine(36), -lean),
    fill(ink, heart(-78, 0.15) + sparkle(-34, -80, 7) + sparkle(34, -80, 7)),
  );
};

export const faceToFace: Scene = ({ lead, support, deep, pale }, dice) => {
  const taller = dice.between(4, 16);
  const head = (side: 1 | -1, y: number): string =>
    path`M${side * 42} 87L${side * 40} ${y + 46}c${side * -16} 3 ${side * -25} 0 ${side * -23} -15` +
    path`l${side * -4} -5l${side * 4} -4l${side * -5} -4l${side * 3} -8l${side * -12} -5l${side * 13} -25` +
    path`c0 -24 ${side * 12} -42 ${side * 38} -42c${side * 40} 0 ${side * 56} 46 ${side * 28} 82` +
    path`Q${side * 72} ${y + 44} ${side * 88} 87Z`;
  return landscape(
    fill(support, disc(0, -4, 84)),
    fill(lead, head(-1, -taller)),
    fill(pale, head(1, 6)),
    stroke(deep, 3, path`M-40 ${-13 - taller}q7 7 15 0M25 -7q7 7 15 0`),
    fill(deep, ground(86)),
  );
};

export const perchedBirds: Scene = ({ lead, support, deep, pale }, dice) => {
  const tilt = dice.between(-9, 9);
  const songbird = (side: 1 | -1): string =>
    path`M${side * 2} -26l${side * 10} -6c${side * 6} -18 ${side * 32} -16 ${side * 35} 4` +
    path`c${side * 2} 16 ${side * 16} 26 ${side * 16} 50l${side * 12} 44l${side * -14} 4l${side * -14} -38` +
    path`c${side * -30} 0 ${side * -44} -24 ${side * -34} -54Z`;
  const leaves = [-74, -8, 62].map((x) => path`M${x} 34q${-4} 22 14 30q6 -20 -14 -30Z`).join('');
  return emblem(
    fill(lead, disc(0, -4, dice.between(74, 84))),
    fill(support, leaves, tilt),
    stroke(deep, 5, 'M-96 38Q0 26 96 36', tilt),
    fill(pale, songbird(-1), tilt),
    fill(deep, songbird(1) + disc(-23, -30, 2.6), tilt),
    fill(pale, disc(23, -30, 2.6), tilt),
  );
};
