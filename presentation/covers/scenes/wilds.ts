import { drawSun, knoll, pointedStar, stars, walker } from './figures';
import { box, disc, FAR, ground, path, repeat } from './geometry';
import { fill, landscape, type Scene } from './scene';

export const mountains: Scene = ({ lead, support, deep, pale }, dice) => {
  const x = dice.between(-14, 18);
  const top = dice.between(-66, -44);
  const peak = (peakX: number, peakY: number, spread: number): string =>
    path`M${peakX} ${peakY}L${peakX + spread} 85H${peakX - spread}Z`;
  return landscape(
    fill(lead, drawSun(dice, x + dice.between(26, 42), -42, dice.between(36, 46))),
    fill(
      support,
      peak(-66, dice.between(-14, 8), 72) + peak(88, dice.between(-20, 6), 84) + peak(170, 24, 70),
    ),
    fill(deep, peak(x, top, 104) + ground(84)),
    fill(pale, path`M${x} ${top}L${x + 104} 84h-60L${x + 8} ${top + 86}l12 -20l-25 -24l10 -14Z`),
  );
};

export const dunes: Scene = ({ lead, support, deep, pale }, dice) => {
  const x = dice.between(-26, 6);
  return landscape(
    fill(lead, drawSun(dice, x, -20, dice.between(50, 62))),
    fill(pale, dice.chance(0.6) ? disc(x + 76, -64, 13) : ''),
    fill(support, path`M${x} 26C40 44 60 14 110 4C160 34 200 76 300 86V120H${x - 40}V70Z`),
    fill(
      pale,
      path`M${x} 26C${x + 34} 48 ${x - 44} 58 ${x + 26} 94H-190V85C-100 78 -70 44 ${x} 26Z`,
    ),
    fill(
      deep,
      path`M${-FAR} 84H-110C-10 96 40 62 110 56C170 60 220 84 900 84H${FAR}V${FAR}H${-FAR}Z` +
        walker(x, 28, 40),
    ),
  );
};

function pine(x: number, height: number): string {
  const boughs = repeat(4, (tier) => {
    const spread = height * (0.1 + tier * 0.04);
    return path`M${x} ${86 - height * (1 - tier * 0.19)}l${spread} ${height * 0.33}h${-2 * spread}Z`;
  });
  return boughs + box(x - 3, 60, 6, 28);
}

export const clearing: Scene = ({ lead, support, deep, pale }, dice) =>
  landscape(
    fill(lead, drawSun(dice, 0, 22, dice.between(70, 82))),
    fill(pale, disc(0, 50, 36)),
    fill(
      support,
      pine(-44, dice.between(84, 112)) +
        pine(48, dice.between(84, 120)) +
        pine(-102, 96) +
        pine(116, 110),
    ),
    fill(
      deep,
      pine(-72, dice.between(140, 172)) +
        pine(78, dice.between(124, 164)) +
        knoll(80) +
        walker(0, 80, 44),
    ),
  );

export const castle: Scene = ({ lead, support, deep, pale }, dice) => {
  let walls = `${ground(84)}M-120 85Q0 36 120 85Z${box(-56, 38, 112, 44)}`;
  let windows = 'M-8 72V58a1 1 0 0 1 16 0V72Z';
  [22, -8, -36, -2, 18].forEach((usualTop, index) => {
    const x = -54 + index * 27;
    const top = usualTop + dice.between(-10, 10);
    walls += box(x - 9, top, 18, 80 - top) + path`M${x} ${top - 42}l13 43h-26Z`;
    windows += path`M${x - 3} ${top + 21}v-8a1 1 0 0 1 6 0v8Z`;
  });
  return landscape(
    fill(pale, stars(dice)),
    fill(lead, disc(dice.between(-14, 14), -10, dice.between(58, 68))),
    fill(support, 'M-150 86Q-80 14 0 70Q90 4 190 86Z'),
    fill(deep, walls),
    fill(pale, windows),
  );
};

export const swordInStone: Scene = ({ ink, lead, support, deep, pale }, dice) => {
  const lean = dice.between(-7, 7);
  return landscape(
    fill(ink, stars(dice)),
    fill(lead, pointedStar(0, 0, dice.pick([12, 16, 20]), 90, 66)),
    fill(support, disc(0, 0, 56)),
    fill(pale, 'M-10 -36H10L7 70H-7Z', lean),
    fill(
      deep,
      `M-34 -48Q0 -38 34 -48L30 -35Q0 -29 -30 -35Z${box(-4.5, -72, 9, 34)}${disc(0, -76, 9)}${box(-1, -34, 2, 66)}`,
      lean,
    ),
    fill(deep, `M-72 87L-50 62L-20 50L26 53L52 66L70 87Z${ground(86)}`),
  );
};
