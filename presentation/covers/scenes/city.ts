import { drawSun, walker } from './figures';
import { bothSides, box, disc, FAR, ground, halfDisc, path, repeat } from './geometry';
import { fill, landscape, type Scene, stroke } from './scene';

export const skyline: Scene = ({ lead, support, deep, pale }, dice) => {
  let towers = ground(84);
  let lights = '';
  [44, 12, -20, 18, -44, 0, 26, 8, 48].forEach((usualTop, index) => {
    const x = -116 + index * 29;
    const top = usualTop + dice.between(-14, 14);
    towers += box(x, top, 27, 86 - top);
    if (usualTop < -10)
      towers += box(x + 6, top - 10, 15, 11) + path`M${x + 13.5} ${top - 32}l2.5 23h-5Z`;
    for (let y = top + 8; y < 72; y += 13) {
      lights += repeat(2, (column) => (dice.chance(0.3) ? box(x + 6 + column * 10, y, 5, 7) : ''));
    }
  });
  return landscape(
    fill(lead, drawSun(dice, dice.between(-26, 34), -26, dice.between(52, 62))),
    fill(
      support,
      repeat(9, (index) => box(-102 + index * 30, dice.between(-6, 34), 30.5, 110)),
    ),
    fill(deep, towers),
    fill(pale, lights),
  );
};

const HAT_AND_COLLAR =
  'M-66 -6Q-50 -18 -36 -21L-33 -58Q-16 -70 -4 -62Q10 -72 26 -64L37 -28Q52 -29 68 -22Q50 -6 32 -3L28 30H-26L-30 2Q-50 2 -66 -6Z' +
  'M-42 12L0 30L44 8L50 42L82 56L92 87H-92L-80 58L-48 44Z';

export const stranger: Scene = ({ lead, support, deep, pale }, dice) => {
  const slatCount = dice.pick([6, 8, 10]);
  const pitch = 150 / slatCount;
  return landscape(
    fill(
      lead,
      repeat(
        slatCount,
        (index) => path`M-104 ${-62 + index * pitch}l208 -26v${pitch * 0.68}l-208 26Z`,
      ),
    ),
    fill(deep, HAT_AND_COLLAR + ground(86)),
    fill(support, 'M-35.4 -29Q0 -26 34.5 -37L37 -28Q0 -17 -36 -21Z'),
    fill(
      pale,
      'M-22 7l16 1q-8 8 -16 -1ZM8 7l16 -4q-6 11 -16 4ZM-18 44L-3 52L-6 80ZM19 43L4 52L7 80Z',
    ),
  );
};

export const streetLamp: Scene = ({ lead, support, deep, pale }, dice) => {
  const x = dice.between(-6, 16);
  const beam = (spread: number): string => path`M${x - 8} -64h16L${x + spread} 85H${x - spread}Z`;
  return landscape(
    fill(support, beam(112)),
    fill(lead, beam(dice.between(56, 72))),
    fill(pale, disc(x, -63, 9)),
    stroke(deep, 5, path`M${x - 70} 86V-56Q${x - 70} -88 ${x - 34} -88Q${x} -88 ${x} -76`),
    fill(deep, halfDisc(x, -63, 17, 180) + ground(84) + walker(x + dice.between(-8, 14), 84, 78)),
  );
};

export const colonnade: Scene = ({ lead, support, deep, pale }, dice) => {
  const columnCount = dice.pick([4, 6]);
  const columns = repeat(columnCount, (index) => {
    const x = -60 + (120 * index) / (columnCount - 1);
    return box(x - 6, -4, 12, 68) + box(x - 9, -8, 18, 5);
  });
  return landscape(
    fill(lead, disc(dice.between(-24, 24), -18, dice.between(62, 72))),
    fill(support, box(-62, -10, 124, 74)),
    fill(pale, columns),
    fill(
      deep,
      'M0 -54L78 -20V-8H-78V-20Z' +
        box(-78, 62, 156, 9) +
        box(-90, 70, 180, 9) +
        box(-102, 78, 204, 9) +
        ground(86),
    ),
    fill(pale, disc(0, -30, 7)),
  );
};

export const suspensionBridge: Scene = ({ lead, support, deep, pale }, dice) => {
  const top = dice.between(-62, -44);
  const sag = 32 - top;
  const hangers = repeat(7, (index) => {
    const x = (index - 3) * 13;
    return path`M${x} 46V${32 - sag * (x / 54) ** 2}`;
  });
  const cables = path`M-122 46Q-76 30 -54 ${top}Q0 ${top + 2 * sag} 54 ${top}Q76 30 122 46`;
  const towers = bothSides(
    (side) => path`M${side * 54 - 5} ${top - 6}h10L${side * 54 + 9} 87h-18Z`,
  );
  return landscape(
    fill(lead, drawSun(dice, dice.between(-16, 16), -8, dice.between(62, 76))),
    fill(support, box(-FAR, 62, 2 * FAR, 26)),
    stroke(pale, 3, 'M-30 69H30M-16 78H16'),
    stroke(deep, 2.5, cables + hangers),
    fill(deep, `M-124 44H124L150 62H120L112 54H-112L-120 62H-150Z${towers}${ground(86)}`),
  );
};

export const cellWindow: Scene = ({ lead, support, deep, pale }, dice) => {
  const x = dice.between(-40, -22);
  const shafts = repeat(
    4,
    (gap) => path`M${x - 31 + gap * 16.5} -18h12.5L${x + 14 + gap * 34} 87h-27Z`,
  );
  return landscape(
    fill(
      support,
      path`M${x - 42} -10V-46a1 1 0 0 1 84 0V-10Z` +
        box(44, -66, 30, 11) +
        box(58, -51, 30, 11) +
        box(-92, 30, 30, 11),
    ),
    fill(lead, shafts),
    fill(pale, path`M${x - 31} -18V-46a1 1 0 0 1 62 0V-18Z`),
    stroke(
      deep,
      4,
      repeat(3, (bar) => path`M${x + (bar - 1) * 16.5} -18V${bar === 1 ? -78 : -73}`) +
        path`M${x - 34} -18h68`,
    ),
    fill(deep, ground(86) + walker(x + 52, 86, 66, -1)),
  );
};
