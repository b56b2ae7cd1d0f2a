import { stars, walker } from './figures';
import { box, disc, ground, oval, path, polar, repeat, roundedBox } from './geometry';
import { emblem, fill, landscape, type Scene, stroke } from './scene';

export const ringedPlanet: Scene = ({ ink, lead, support }, dice) => {
  const tilt = dice.between(-30, -14);
  const size = dice.between(54, 63);
  return emblem(
    fill(ink, stars(dice)),
    stroke(ink, 8, oval(0, 0, 108, 25), tilt),
    fill(lead, disc(0, 0, size)),
    fill(
      support,
      path`M0 ${-size}A1 1 0 0 1 0 ${size}A${size * 0.5} ${size} 0 0 0 0 ${-size}Z`,
      28,
    ),
    stroke(ink, 8, 'M-108 0A108 25 0 0 0 108 0', tilt),
    fill(ink, disc(dice.between(62, 78), dice.between(54, 68), dice.between(7, 11))),
  );
};

export const launch: Scene = ({ field, ink, lead, support, deep, pale }, dice) => {
  const x = dice.between(-30, -6);
  const plume = (spread: number): string =>
    path`M${x - 3} -22C${x - 4} 50 ${x - spread / 4} 78 ${x - spread} 87H${x + spread}C${x + spread / 4} 78 ${x + 4} 50 ${x + 3} -22Z`;
  return landscape(
    fill(ink, stars(dice)),
    fill(support, disc(x + dice.between(40, 62), 30, dice.between(66, 78))),
    fill(lead, plume(120)),
    fill(pale, plume(46)),
    fill(ink, path`M${x} -90q14 18 9 46l9 12v12l-12 -8h-12l-12 8v-12l9 -12q-5 -28 9 -46Z`),
    fill(field, disc(x, -62, 4)),
    fill(deep, ground(86)),
  );
};

export const astronaut: Scene = ({ ink, lead, support, deep, pale }, dice) =>
  landscape(
    fill(ink, stars(dice)),
    fill(support, disc(0, 4, 84)),
    fill(
      pale,
      disc(0, -10, 58) + roundedBox(-66, -26, 132, 36, 8) + 'M-84 87Q-80 50 -36 44H36Q80 50 84 87Z',
    ),
    fill(deep, roundedBox(-45, -44, 90, 66, 31) + ground(86)),
    fill(
      lead,
      roundedBox(-42, 38, 84, 12, 6) +
        disc(dice.between(4, 18), -8, dice.between(12, 19)) +
        box(30, 64, 22, 8),
    ),
    stroke(pale, 4, 'M-34 -12Q-34 -30 -16 -34'),
  );

export const monolith: Scene = ({ lead, support, deep, pale }, dice) => {
  const furrows = repeat(9, (index) => {
    const [far, near] = [(index - 4) * 11, (index - 4) * 44];
    return path`M${far - 0.4} 62h0.8L${near + 2} 100h-4Z`;
  });
  const top = dice.between(-84, -66);
  const [face, litSide] = dice.chance(0.5)
    ? [box(-24, top, 40, 63 - top), path`M16 ${top}l10 7V62H16Z`]
    : [path`M0 ${top}L34 63H-72Z`, path`M0 ${top}L72 62H34Z`];
  return landscape(
    fill(support, disc(0, 30, 104)),
    fill(lead, disc(0, 30, dice.between(72, 84))),
    fill(deep, ground(62) + face),
    fill(pale, litSide + walker(-5, 62, 32)),
    fill(lead, furrows),
  );
};

export const atom: Scene = ({ ink, lead, support }, dice) => {
  const spin = dice.between(0, 60);
  return emblem(
    fill(support, disc(0, 0, dice.between(58, 68))),
    ...[0, 60, 120].map((turn) => stroke(ink, 4, oval(0, 0, 82, 30), spin + turn)),
    fill(
      lead,
      disc(0, 0, 19) + repeat(3, (electron) => disc(...polar(82, spin + electron * 120), 9)),
    ),
  );
};
