import { bird, walker } from './figures';
import { box, disc, ground, path, repeat } from './geometry';
import { fill, landscape, type Scene, stroke } from './scene';

export const candle: Scene = ({ lead, support, deep, pale }, dice) => {
  const wick = dice.between(-4, 14);
  return landscape(
    fill(support, disc(0, wick - 18, 68)),
    fill(lead, disc(0, wick - 18, dice.between(38, 46))),
    fill(pale, path`M2 ${wick - 50}c2 18 12 24 12 36a14 14 0 0 1 -28 0c0 -12 10 -20 16 -36Z`),
    fill(
      deep,
      box(-1.2, wick - 10, 2.4, 20) +
        path`M-17 ${wick + 4}q17 7 34 2V80H-17Z` +
        'M-48 76H48L36 87H-36Z' +
        ground(86),
    ),
  );
};

export const wire: Scene = ({ lead, support, deep, pale }, dice) => {
  const strand = (y: number): string =>
    path`M-112 ${y}L116 ${y - 12}` +
    repeat(7, (barb) => path`M${-100 + barb * 32} ${y - 5 - barb * 1.7}l8 9m0 -9l-8 9`);
  return landscape(
    fill(support, disc(0, 30, 108)),
    fill(lead, disc(dice.between(-20, 20), 44, dice.between(54, 66))),
    fill(pale, bird(dice.between(-10, 24), -44, 30)),
    stroke(deep, 2.2, strand(28) + strand(50) + strand(72)),
    fill(
      deep,
      `M-116 87V16h7V87ZM-62 87L-68 6h8L-53 87ZM58 87L62 -2h8L67 87ZM112 87V4h7V87Z${ground(84)}`,
    ),
  );
};

export const procession: Scene = ({ lead, support, deep }, dice) =>
  landscape(
    fill(support, disc(0, 18, 106)),
    fill(lead, disc(dice.between(-10, 10), 26, dice.between(70, 82))),
    fill(
      deep,
      ground(68) +
        repeat(6, (place) =>
          walker(-70 + place * 28 + dice.between(-3, 3), 68, dice.between(38, 54)),
        ),
    ),
  );

export const ruins: Scene = ({ lead, support, deep, pale }, dice) =>
  landscape(
    fill(lead, disc(dice.between(0, 24), -6, dice.between(66, 78))),
    fill(support, 'M-116 87V24l16 10l10 -14V87ZM50 87V30l14 -16l8 18l16 -6l10 22l22 8V87Z'),
    fill(
      deep,
      `M-84 87V-52l16 -14l8 20l14 -4l6 26l14 8v30l14 12l4 40l18 21Z${ground(84)}${walker(28, 84, 42, -1)}`,
    ),
    fill(
      pale,
      repeat(5, (index) =>
        index === 0 || dice.chance(0.7)
          ? path`M${index < 3 ? -73 : -50} ${index < 3 ? -14 + index * 34 : index * 34 - 82}v-13a1 1 0 0 1 11 0v13Z`
          : '',
      ),
    ),
  );
