import { cloud, knoll, stars, walker } from './figures';
import { box, disc, oval, path, type Point } from './geometry';
import { emblem, fill, landscape, type Scene, stroke } from './scene';

export const hotAirBalloon: Scene = ({ ink, lead, support, pale }, dice) => {
  const gore = (girth: number): string =>
    path`M${-girth / 5} 48C${-girth / 2} 24 ${-girth} 8 ${-girth} -28A${girth} 60 0 0 1 ${girth} -28C${girth} 8 ${girth / 2} 24 ${girth / 5} 48Z`;
  const tilt = dice.between(-9, 9);
  return emblem(
    fill(pale, cloud(-108, dice.between(50, 72)) + cloud(50, dice.between(44, 80))),
    fill(lead, gore(64), tilt),
    fill(pale, gore(42), tilt),
    fill(support, gore(17), tilt),
    fill(
      ink,
      box(-13, 47, 26, 4) + box(-11, 50, 2, 16) + box(9, 50, 2, 16) + 'M-14 65H14L11 83H-11Z',
      tilt,
    ),
  );
};

// prettier-ignore
const BALLOON_PLACES: readonly Point[] = [
  [-26, -56], [54, -18], [26, -56], [-24, -4], [-56, -24], [12, -14],
];

export const balloonBunch: Scene = ({ ink, lead, support, pale }, dice) => {
  const places = BALLOON_PLACES.map(([x, y]): Point => [
    x + dice.between(-5, 5),
    y + dice.between(-4, 4),
  ]);
  const pairFrom = (first: number): string =>
    places
      .slice(first, first + 2)
      .map(([x, y]) => oval(x, y, 26, 30) + path`M${x} ${y + 27}l4 8h-8Z`)
      .join('');
  return emblem(
    stroke(ink, 1.3, `${places.map(([x, y]) => path`M${x} ${y + 32}L0 72`).join('')}q-7 8 2 16`),
    fill(support, pairFrom(0)),
    fill(pale, pairFrom(2) + cloud(-106, 76) + cloud(48, 62)),
    fill(lead, pairFrom(4)),
  );
};

export const kite: Scene = ({ ink, lead, support, pale }, dice) => {
  const lean = dice.between(14, 30);
  const bow = (x: number, y: number): string => path`M${x - 10} ${y - 6}l20 12v-12l-20 12Z`;
  return emblem(
    fill(support, disc(8, -18, 64)),
    fill(pale, cloud(-108, dice.between(-10, 20)) + cloud(36, dice.between(60, 80))),
    stroke(ink, 2, 'M0 34Q-12 50 0 62T0 88', lean),
    fill(pale, 'M0 -90L48 -44L0 36L-48 -44Z', lean),
    fill(lead, `M0 -90L48 -44H0ZM0 36L-48 -44H0Z${bow(-5, 51)}${bow(6, 73)}`, lean),
  );
};

export const rainbow: Scene = ({ ink, lead, support, deep, pale }, dice) => {
  const band = (radius: number): string => path`M${-radius} 90V24a1 1 0 0 1 ${2 * radius} 0V90Z`;
  return landscape(
    fill(ink, stars(dice)),
    fill(support, band(88)),
    fill(lead, band(68)),
    fill(pale, band(48)),
    fill(deep, knoll(70) + walker(-10, 71, 60) + walker(14, 71, dice.between(32, 42))),
  );
};
