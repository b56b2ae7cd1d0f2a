import { cloud, knoll, sparkle, walker } from './figures';
import { bothSides, box, disc, FAR, ground, oval, path, repeat, roundedBox } from './geometry';
import { emblem, fill, landscape, type Scene, stroke } from './scene';

export const climb: Scene = ({ lead, support, deep, pale }, dice) => {
  const stepCount = dice.pick([6, 8, 10]);
  const run = 200 / stepCount;
  const rise = 124 / stepCount;
  const flight = (x: number): string =>
    path`M${x} 87` + path`v${-rise}h${run}`.repeat(stepCount) + path`H${FAR}V87Z`;
  const treads = repeat(stepCount, (step) =>
    box(-80 + (step - 1) * run, 83 - (step + 1) * rise, step < stepCount - 1 ? run * 2 : FAR, 4.5),
  );
  const reached = Math.floor(stepCount * dice.between(0.3, 0.55));
  const x = -80 + (reached - 0.5) * run;
  const y = 87 - (reached + 1) * rise;
  return landscape(
    fill(lead, disc(x, y - 42, dice.between(46, 54))),
    fill(support, flight(-80 - run)),
    fill(pale, treads),
    fill(deep, flight(-80) + ground(86) + walker(x, y - 4, 44)),
  );
};

function face(x: number): string {
  return path`M${x - 30} 87c8 -25 10 -41 -2 -61c-36 -44 -14 -98 34 -98c32 0 46 22 45 50l15 30l-13 5l3 10l-6 4l4 5l-4 6c3 18 -8 21 -26 18l2 31Z`;
}

function eyelid(x: number): string {
  return path`M${x + 20} -15q8 8 17 0`;
}

export const echoedProfile: Scene = ({ lead, deep, pale }, dice) => {
  const gap = dice.between(22, 29);
  return landscape(
    fill(pale, face(gap - 4)),
    fill(lead, face(-4)),
    fill(deep, face(-gap - 4) + ground(86)),
    stroke(pale, 3, eyelid(-gap - 4)),
  );
};

export const cameo: Scene = ({ lead, deep, pale }, dice) =>
  landscape(
    fill(lead, disc(0, -2, 88)),
    fill(deep, face(-2) + ground(86)),
    fill(pale, dice.chance(0.5) ? sparkle(-12, -30, 26) : walker(-12, -6, 46)),
    stroke(pale, 3, eyelid(-2)),
  );

export const longRoad: Scene = ({ lead, support, deep, pale }, dice) => {
  const x = dice.between(-4, 26);
  const poplar = (at: number, height: number): string =>
    oval(at, 30 - height, height / 4, height) + box(at - 1.5, 20, 3, 26);
  return landscape(
    fill(lead, disc(x, -14, dice.between(52, 66))),
    fill(support, 'M-160 87C-100 70 -70 8 10 8S150 70 240 87Z'),
    fill(
      pale,
      path`M${x} 8C${x - 46} 26 ${x + 70} 36 26 87H-62C${x + 34} 42 ${x - 64} 28 ${x - 4} 8Z`,
    ),
    fill(
      deep,
      ground(86) +
        walker(-4, 82, 42) +
        poplar(72, dice.between(28, 40)) +
        poplar(92, 22) +
        poplar(-62, dice.between(16, 26)),
    ),
  );
};

export const autumnTree: Scene = ({ lead, support, deep, pale }, dice) => {
  const leaves = repeat(
    6,
    (index) => path`M${dice.between(44, 92)} ${-6 + index * 11}q2 -9 12 -7q-2 9 -12 7Z`,
  );
  return landscape(
    fill(support, disc(-52, -10, dice.between(30, 38)) + disc(30, -22, dice.between(36, 44))),
    fill(lead, disc(-14, -36, dice.between(48, 54))),
    fill(pale, leaves),
    stroke(deep, 5, 'M-14 30V-56M-14 20L-54 -14M-14 4L26 -30M-14 -18L-34 -42'),
    fill(deep, `M-17 0h6l5 72h-16Z${knoll(68)}${walker(22, 71, 38)}`),
  );
};

export const windowSeat: Scene = ({ lead, support, deep, pale }, dice) => {
  const frame = dice.chance(0.5) ? 'M-58 60V-28a1 1 0 0 1 116 0V60Z' : box(-58, -82, 116, 142);
  const watcher = oval(-26, 14, 13, 15) + 'M-56 87V58Q-54 38 -32 35V24H-20V35Q2 38 4 58V87Z';
  return landscape(
    fill(lead, frame),
    fill(pale, disc(28, dice.between(-50, -42), 14)),
    fill(
      support,
      repeat(5, (index) => {
        const height = dice.between(14, 50);
        return box(-58 + index * 23, 60 - height, 23.5, height);
      }),
    ),
    stroke(deep, 6, `${frame}M0 -82V60M-58 -18H58M-70 62H70`),
    fill(deep, watcher + ground(86)),
  );
};

export const emptyChair: Scene = ({ lead, support, deep, pale }, dice) => {
  const cone = (spread: number): string => path`M-12 -56H12L${spread} 87H${-spread}Z`;
  return landscape(
    fill(support, cone(116)),
    fill(lead, cone(dice.between(66, 80))),
    fill(pale, disc(0, -55, 10)),
    stroke(deep, 5.5, 'M-25 86L-18 48L-25 0M-18 48H20L24 86M-21 68H21'),
    fill(deep, `M-1.5 -91h3v14L26 -55H-26L-1.5 -77Z${roundedBox(-21, 42, 48, 9, 4)}${ground(86)}`),
  );
};

export const terrace: Scene = ({ lead, support, deep, pale }, dice) => {
  const house = (x: number, eaves: number): string =>
    path`M${x - 29} 87V${eaves}l29 -30l10 10v-12h8v20l11 12V87Z`;
  const openings = (x: number, eaves: number): string =>
    bothSides((side) => box(x + side * 12 - 5, eaves + 6, 10, 15)) +
    path`M${x - 8} 87V64a1 1 0 0 1 16 0V87Z`;
  const [left, middle, right] = [dice.between(0, 24), dice.between(-34, -12), dice.between(-4, 22)];
  return landscape(
    fill(support, disc(dice.between(-24, 24), -6, 82)),
    fill(lead, house(-60, left) + house(60, right)),
    fill(pale, house(0, middle)),
    fill(
      deep,
      openings(-60, left) +
        openings(0, middle) +
        openings(0, middle + 30) +
        openings(60, right) +
        ground(86),
    ),
  );
};

export const coffee: Scene = ({ lead, support, deep, pale }, dice) => {
  const curl = dice.between(10, 18);
  return landscape(
    fill(support, disc(0, 2, 86)),
    stroke(
      pale,
      5,
      repeat(
        3,
        (index) => path`M${-30 + index * 24} ${index === 1 ? -16 : -10}q${-curl} -13 0 -26t0 -26`,
      ),
    ),
    stroke(pale, 9, 'M44 18C84 12 80 58 34 56'),
    fill(pale, 'M-60 4H48Q50 64 16 76H-28Q-62 64 -60 4Z'),
    fill(
      lead,
      'M-82 74H70Q62 87 36 87H-48Q-74 87 -82 74Z' +
        (dice.chance(0.5)
          ? 'M-59.5 18H47.5L45.5 34H-57.5Z'
          : repeat(3, (index) => disc(-36 + index * 30, 32, 9))),
    ),
    fill(deep, ground(86)),
  );
};

export const suitcase: Scene = ({ ink, lead, support, deep, pale }, dice) => {
  const tilt = dice.between(-12, 8);
  return emblem(
    fill(support, disc(0, 0, 86)),
    stroke(ink, 7, 'M-20 -36V-48q0 -8 8 -8h24q8 0 8 8V-36', tilt),
    fill(lead, roundedBox(-76, -38, 152, 98, 13), tilt),
    fill(
      deep,
      bothSides((side) => box(side * 48 - 5, -38, 10, 98)),
      tilt,
    ),
    fill(
      pale,
      disc(-16, dice.between(-12, 0), 15) +
        'M2 22l30 -8l6 22l-30 8Z' +
        bothSides((side) => box(side * 48 - 8, -14, 16, 9)),
      tilt,
    ),
  );
};

export const paperPlane: Scene = ({ ink, lead, support, deep, pale }, dice) => {
  const pitch = dice.between(-10, 8);
  return emblem(
    fill(lead, disc(12, -14, dice.between(64, 74))),
    fill(support, cloud(30, 76) + cloud(-100, -44)),
    stroke(ink, 2.5, 'M-20 40C-30 76 -76 72 -66 48S-24 80 -92 80', pitch),
    fill(deep, 'M76 -60L-20 -2L-12 32L14 12Z', pitch),
    fill(pale, 'M76 -60L-20 0L-58 -18ZM76 -60L40 30L-6 8Z', pitch),
  );
};
