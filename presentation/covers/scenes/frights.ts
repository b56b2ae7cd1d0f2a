import { knoll } from './figures';
import { bothSides, disc, oval, path, repeat } from './geometry';
import { emblem, fill, landscape, type Scene, stroke } from './scene';

function drawBat(x: number, y: number, scale: number): string {
  return bothSides((side) => {
    const at = (offsetX: number, offsetY: number): string =>
      path`${x + side * offsetX * scale} ${y + offsetY * scale}`;
    return (
      `M${at(-1, -8)}L${at(4, -8)}L${at(8, -17)}L${at(9, -3)}Q${at(24, -4)} ${at(30, -26)}` +
      `Q${at(56, -20)} ${at(64, 6)}Q${at(48, -4)} ${at(42, 12)}Q${at(28, 2)} ${at(22, 18)}` +
      `Q${at(8, 10)} ${at(-1, 30)}Z`
    );
  });
}

export const bats: Scene = ({ lead, support, deep, pale }, dice) =>
  emblem(
    fill(support, disc(0, 0, 90)),
    fill(lead, disc(0, 0, 76)),
    fill(pale, disc(0, 0, 60)),
    fill(
      deep,
      drawBat(0, 4, 1.1) + drawBat(30, -44, 0.45) + drawBat(-34, 48, 0.35),
      dice.between(-20, 20),
    ),
  );

export const knife: Scene = ({ lead, deep, pale }, dice) => {
  const tilt = dice.between(14, 40);
  const drips = repeat(4, (index) => path`M${-45 + index * 30} 30V${dice.between(66, 86)}`);
  return emblem(
    fill(lead, disc(0, -12, 76)),
    stroke(lead, 10, drips),
    fill(pale, 'M-10 -30H24C26 20 16 58 -10 86Z', tilt),
    fill(deep, 'M-11 -30V-80Q0 -90 12 -80L9 -38H26V-30Z', tilt),
    fill(pale, disc(0, -72, 2.5) + disc(0, -50, 2.5), tilt),
  );
};

export const eyesInTheDark: Scene = ({ lead, support, deep, pale }, dice) => {
  const drawEyes = (x: number, y: number, size: number): string =>
    bothSides(
      (side) =>
        path`M${x + side * size * 0.25} ${y}l${side * size} ${-size * 0.55}q0 ${size} ${-side * size} ${size * 0.55}Z`,
    );
  const y = dice.between(6, 18);
  return landscape(
    fill(support, 'M-96 87V6a1 1 0 0 1 192 0V87Z'),
    fill(deep, `M-82 87V6a1 1 0 0 1 164 0V87Z${knoll(84)}`),
    fill(lead, drawEyes(0, y, 44)),
    fill(pale, drawEyes(22, -44, 14) + drawEyes(-42, 58, 15)),
    fill(
      deep,
      bothSides((side) => oval(side * 36, y - 7, 3.5, 11)),
    ),
  );
};
