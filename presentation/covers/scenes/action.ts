import { range } from 'es-toolkit/math';
import { pointedStar, stars, walker } from './figures';
import { bothSides, box, disc, ground, path, type Point, polar, polygon, repeat } from './geometry';
import { emblem, fill, landscape, type Scene, stroke } from './scene';

export const openRoad: Scene = ({ lead, support, deep, pale }, dice) => {
  const rayCount = dice.pick([7, 9]);
  const rayTip = (degrees: number): Point => {
    const [x, y] = polar(148, degrees);
    return [x * 0.84, y + 62];
  };
  const rays = repeat(rayCount, (index) => {
    const angle = 180 + ((index + 0.2) * 180) / rayCount;
    return polygon([0, 62], rayTip(angle), rayTip(angle + 108 / rayCount));
  });
  return landscape(
    fill(lead, rays),
    fill(pale, disc(0, 62, 44)),
    fill(deep, ground(62)),
    fill(support, 'M-34 62H34L96 100H-96Z'),
    fill(deep, 'M-40 76V50l8 -6l9 -16h46l9 16l8 6v26h-14v-7h-52v7Z'),
    fill(
      pale,
      `${bothSides((side) => disc(side * 28, 56, 6))}M-19 33h38l6 11h-50ZM-2 80h4l2 20h-8Z`,
    ),
  );
};

export const lightning: Scene = ({ lead, deep, pale }, dice) => {
  const bolt = (x: number): string => path`M${x + 34} -90l-22 72h40l-86 108l22 -74h-40Z`;
  const tilt = dice.between(2, 16);
  return emblem(fill(lead, disc(0, 0, 72)), fill(deep, bolt(7), tilt), fill(pale, bolt(-5), tilt));
};

export const explosion: Scene = ({ lead, deep, pale }, dice) => {
  const cornerCount = dice.pick([18, 22, 26]);
  const corners = range(cornerCount).map((index) =>
    polar(index % 2 ? dice.between(42, 52) : dice.between(76, 92), (index * 360) / cornerCount + 8),
  );
  const blast = (scale: number): string =>
    polygon(...corners.map(([x, y]): Point => [x * scale * 1.22, y * scale]));
  return emblem(fill(deep, blast(1)), fill(lead, blast(0.72), 5), fill(pale, blast(0.38), -6));
};

export const trophy: Scene = ({ ink, lead, support, deep, pale }, dice) =>
  landscape(
    fill(support, disc(0, 8, 84)),
    fill(ink, stars(dice)),
    stroke(
      pale,
      7,
      bothSides((side) => path`M${side * 40} -46H${side * 64}Q${side * 64} -4 ${side * 26} 2`),
    ),
    fill(lead, 'M-44 -62H44Q46 14 7 24V46L26 60H-26L-7 46V24Q-46 14 -44 -62Z'),
    fill(deep, box(-38, 59, 76, 28) + ground(86)),
    fill(pale, pointedStar(0, -26, 5, 21, 9) + box(-16, 69, 32, 7)),
  );

export const floodlights: Scene = ({ lead, support, deep, pale }, dice) => {
  const top = dice.between(-88, -70);
  return landscape(
    fill(
      support,
      bothSides((side) =>
        polygon([side * 50, top + 8], [side * 82, top + 26], [side * 40, 87], [side * -84, 87]),
      ),
    ),
    fill(lead, disc(0, 66, 60)),
    fill(
      deep,
      ground(84) +
        walker(0, 84, 64) +
        bothSides((side) => box(side * 68 - 23, top, 46, 31) + box(side * 68 - 2.5, top, 5, 180)),
    ),
    fill(
      pale,
      bothSides((side) =>
        repeat(6, (lamp) => disc(side * 68 - 13 + (lamp % 3) * 13, top + (lamp < 3 ? 9 : 22), 5)),
      ),
    ),
  );
};
