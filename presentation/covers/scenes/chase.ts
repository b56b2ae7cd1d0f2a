import { cloud, drawSun } from './figures';
import { box, disc, FAR, ground, oval, path, polar, polygon, polyline, repeat } from './geometry';
import { emblem, fill, landscape, type Scene, stroke } from './scene';

export const helicopter: Scene = ({ lead, support, deep, pale }, dice) => {
  const pitch = dice.between(4, 14);
  const body =
    oval(22, 4, 40, 25) +
    polygon([-4, -13], [-70, -7], [-80, -28], [-88, -28], [-82, 4], [-4, 18]) +
    box(16, -34, 8, 16);
  return emblem(
    fill(lead, disc(0, 0, 86)),
    fill(support, cloud(-100, 66) + cloud(38, -52)),
    fill(deep, body, pitch),
    stroke(deep, 4.5, 'M-46 -35H86M6 26L2 42M38 26L42 42M-14 42H56L64 36', pitch),
    fill(pale, 'M28 -14Q52 -12 56 6H28ZM2 -10H21V6H2Z', pitch),
  );
};

export const rooftopLeap: Scene = ({ lead, support, deep, pale }, dice) => {
  const roofY = dice.between(26, 40);
  const limbs =
    'M7 -42L-2 -22L17 -20L26 -3M-2 -22L-16 -9L-35 -13M28 -45L19 -34L6 -40L-10 -42L-20 -32';
  return landscape(
    fill(lead, drawSun(dice, 0, -22, 66)),
    fill(
      support,
      repeat(4, (index) => box(-44 + index * 22, dice.between(30, 60), 22.5, 60)),
    ),
    stroke(deep, 7, limbs + disc(12, -53, 3)),
    fill(deep, box(-122, 14, 82, 74) + box(42, roofY, FAR, 70) + ground(86)),
    fill(
      pale,
      repeat(6, (index) => box(-94 + (index % 3) * 16, index < 3 ? 28 : 52, 7, 12)) +
        repeat(3, (index) => box(55 + index * 16, roofY + 14, 7, 12)),
    ),
  );
};

export const speedometer: Scene = ({ lead, support, deep, pale }, dice) =>
  emblem(
    fill(support, disc(0, 0, 88)),
    fill(deep, disc(0, 0, 78)),
    stroke(lead, 14, 'M31 -53.7A62 62 0 0 1 53.7 31'),
    stroke(
      pale,
      4,
      repeat(9, (index) => polyline(polar(55, 150 + index * 30), polar(68, 150 + index * 30))) +
        'M-18 50H18',
    ),
    fill(pale, `M-18 -6L60 0L-18 6Z${disc(0, 0, 11)}`, dice.between(-50, 15)),
  );

export const jets: Scene = ({ lead, support, ink }, dice) => {
  const heading = dice.between(24, 48);
  const drawFormation = (draw: (x: number, y: number) => string): string =>
    draw(-50, -34) + draw(0, -84) + draw(50, -34);
  return emblem(
    fill(support, disc(0, 0, 78)),
    fill(
      lead,
      drawFormation((x, y) => path`M${x - 3} ${y + 58}h6L${x + 9} ${x ? 68 : 88}h-18Z`),
      heading,
    ),
    fill(
      ink,
      drawFormation((x, y) => path`M${x} ${y}l6 20l20 19v5l-20 -3l6 13h-24l6 -13l-20 3v-5l20 -19Z`),
      heading,
    ),
  );
};

function drawFlame(scale: number): string {
  const at = (x: number, height: number): string => path`${x * scale} ${84 - height * scale}`;
  return (
    `M0 84C${at(-50, 0)} ${at(-74, 36)} ${at(-62, 78)}Q${at(-54, 60)} ${at(-42, 58)}` +
    `C${at(-52, 104)} ${at(-22, 142)} ${at(8, 172)}C${at(4, 136)} ${at(32, 124)} ${at(38, 92)}` +
    `Q${at(50, 102)} ${at(50, 120)}C${at(84, 64)} ${at(66, 0)} 0 84Z`
  );
}

export const flame: Scene = ({ lead, support, pale }, dice) =>
  emblem(
    fill(support, drawFlame(1)),
    fill(lead, drawFlame(dice.between(0.72, 0.8))),
    fill(pale, drawFlame(dice.between(0.34, 0.46))),
  );
