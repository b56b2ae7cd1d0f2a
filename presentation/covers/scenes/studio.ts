import { pointedStar } from './figures';
import { box, disc, ground, oval, path, polar, repeat, roundedBox } from './geometry';
import { emblem, fill, landscape, type Scene, stroke } from './scene';

export const television: Scene = ({ ink, lead, support, deep, pale }, dice) => {
  const tilt = dice.between(-8, 8);
  return emblem(
    stroke(ink, 4, 'M-30 -80L0 -46L36 -76M-48 62L-56 80M48 62L56 80', tilt),
    fill(deep, roundedBox(-82, -46, 164, 112, 18), tilt),
    fill(lead, roundedBox(-70, -34, 112, 88, 14), tilt),
    fill(pale, pointedStar(-14, 12, dice.pick([5, 8]), 35, 16) + disc(62, -18, 8), tilt),
    fill(support, disc(62, 6, 8) + repeat(3, (slot) => box(53, 26 + slot * 9, 18, 4)), tilt),
  );
};

export const prizeWheel: Scene = ({ ink, lead, support, deep, pale }, dice) => {
  const pairCount = dice.pick([4, 5, 6]);
  const spin = dice.between(0, 60);
  const wedges = repeat(pairCount, (index) => {
    const [startX, startY] = polar(62, spin + (index * 360) / pairCount, 0, -4);
    const [endX, endY] = polar(62, spin + ((index + 0.5) * 360) / pairCount, 0, -4);
    return path`M0 -4L${startX} ${startY}A62 62 0 0 1 ${endX} ${endY}Z`;
  });
  return landscape(
    fill(deep, `${disc(0, -4, 77)}M0 20L44 87H-44Z${ground(86)}`),
    fill(pale, disc(0, -4, 62) + repeat(16, (bulb) => disc(...polar(69.5, bulb * 22.5, 0, -4), 3))),
    fill(lead, wedges),
    fill(support, disc(0, -4, 14)),
    fill(ink, 'M-12 -90H12L0 -62Z'),
  );
};

export const conversation: Scene = ({ lead, deep, pale }, dice) => {
  const tilt = dice.between(-8, 4);
  return emblem(
    fill(lead, `${roundedBox(-86, -76, 124, 82, 28)}M-62 0H-30L-68 30Z`, tilt),
    fill(pale, `${roundedBox(-28, -14, 114, 74, 26)}M30 54H62L68 84Z`, tilt),
    fill(
      deep,
      repeat(3, (dot) => disc(3 + dot * 26, 23, 8)),
      tilt,
    ),
    stroke(deep, 7, 'M-60 -50H10M-60 -32H-16', tilt),
  );
};

export const globe: Scene = ({ ink, lead, support, pale }, dice) => {
  const tilt = dice.between(-24, -10);
  return emblem(
    fill(support, disc(0, 0, 86)),
    fill(lead, disc(0, 0, 68)),
    stroke(
      pale,
      3.5,
      `${disc(0, 0, 68)}${oval(0, 0, 36, 68)}M0 -68V68M-68 0H68M-56 -38Q0 -22 56 -38M-56 38Q0 22 56 38`,
      tilt,
    ),
    fill(ink, disc(...polar(86, dice.between(-55, -25)), 9)),
  );
};

export const filmCamera: Scene = ({ lead, support, deep, pale }, dice) => {
  const spin = dice.between(0, 90);
  const reelHoles = (x: number, y: number): string =>
    repeat(4, (hole) => disc(...polar(13, spin + hole * 90, x, y), 5.5));
  return landscape(
    fill(support, disc(-12, 0, 88)),
    fill(lead, 'M44 -12L112 -48Q126 2 112 52L44 16Z'),
    stroke(deep, 6, 'M-20 28L-52 86M-20 28V86M-20 28L12 86'),
    fill(
      deep,
      roundedBox(-64, -24, 88, 54, 8) +
        disc(-46, -47, 25) +
        disc(5, -47, 25) +
        'M20 -4L48 -18V22L20 8Z' +
        ground(86),
    ),
    fill(pale, reelHoles(-46, -47) + reelHoles(5, -47) + box(-50, -8, 34, 8)),
  );
};

export const clapperboard: Scene = ({ lead, deep, pale }, dice) => {
  const tilt = dice.between(-10, 6);
  const stripes = repeat(
    4,
    (index) =>
      path`M${-48 + index * 29} -18h15l-9 18h-15ZM${-59 + index * 28} ${-41 - index * 7.9}l14 -4l14 15l-14 4Z`,
  );
  return emblem(
    fill(lead, disc(0, 0, 88)),
    fill(deep, `${roundedBox(-62, -20, 124, 78, 5)}M-67 -41L52 -74L58 -54L-62 -20Z`, tilt),
    fill(pale, stripes + box(-46, 18, 92, 4) + box(-46, 36, 54, 4), tilt),
  );
};
