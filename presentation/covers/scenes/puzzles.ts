import { box, disc, ground, path, polar, polyline, repeat, roundedBox } from './geometry';
import { emblem, fill, landscape, type Scene, stroke } from './scene';

export const clock: Scene = ({ lead, deep, pale }, dice) => {
  const minuteAngle = dice.between(-170, -125);
  const [wedgeX, wedgeY] = polar(74, minuteAngle);
  return emblem(
    fill(deep, disc(0, 0, 85)),
    fill(pale, disc(0, 0, 74)),
    fill(lead, path`M0 0L${wedgeX} ${wedgeY}A74 74 0 0 1 0 -74Z`),
    stroke(
      deep,
      4,
      repeat(12, (index) => polyline(polar(58, index * 30), polar(67, index * 30))),
    ),
    stroke(deep, 7, polyline(polar(50, minuteAngle), [0, 0], [0, -36]) + disc(0, 0, 3)),
  );
};

export const hourglass: Scene = ({ ink, lead, support, pale }, dice) => {
  const tilt = dice.between(-16, 16);
  return emblem(
    fill(support, 'M0 -92L98 0L0 92L-98 0Z'),
    fill(
      pale,
      'M-40 -66H40C40 -22 6 -16 6 0S40 22 40 66H-40C-40 22 -6 16 -6 0S-40 -22 -40 -66Z',
      tilt,
    ),
    fill(
      lead,
      'M-27 -40H27Q18 -22 1.5 -10V34Q24 42 33 62H-33Q-24 42 -1.5 34V-10Q-18 -22 -27 -40Z',
      tilt,
    ),
    stroke(ink, 10, 'M-46 -72H46M-46 72H46', tilt),
  );
};

export const maze: Scene = ({ lead, deep, pale }, dice) => {
  const walls = repeat(4, (ring) => {
    const radius = 22 + ring * 20;
    const gapAngle = ring * 140 + dice.between(0, 50);
    const [startX, startY] = polar(radius, gapAngle + 1300 / radius);
    const [endX, endY] = polar(radius, gapAngle);
    const crossWall = polyline(polar(radius, gapAngle - 30), polar(radius + 20, gapAngle - 30));
    return (
      path`M${startX} ${startY}A${radius} ${radius} 0 1 1 ${endX} ${endY}` +
      (ring < 3 ? crossWall : '')
    );
  });
  return emblem(
    fill(lead, disc(0, 0, 90)),
    stroke(deep, 7, walls, dice.between(0, 360)),
    fill(pale, disc(0, 0, 9)),
  );
};

export const chessKing: Scene = ({ lead, support, deep, pale }, dice) => {
  const drawSquares = (parity: number): string =>
    repeat(16, (index) => {
      const [column, row] = [index % 4, Math.floor(index / 4)];
      return (column + row) % 2 === parity ? box(-86 + column * 43, -85 + row * 43, 43, 43) : '';
    });
  const x = dice.between(-26, -14);
  const king = path`M${x - 4} -78h8v9h9v8h-9v10l22 7l-11 32h8v8h-11q0 44 18 66l6 25h-72l6 -25q18 -22 18 -66h-11v-8h8l-11 -32l22 -7v-10h-9v-8h9Z`;
  return landscape(
    fill(support, drawSquares(0)),
    fill(lead, drawSquares(1)),
    fill(pale, `${disc(48, 22, 14)}M35 34H61V40H55Q56 62 68 72L71 87H25L28 72Q40 62 41 40H35Z`),
    fill(deep, king + ground(86)),
  );
};

export const key: Scene = ({ lead, deep, pale }, dice) => {
  const tilt = dice.between(20, 60);
  const drawBow = (radius: number): string =>
    repeat(3, (index) => disc(...polar(18, index * 120 - 90, 0, -48), radius));
  return emblem(
    fill(lead, roundedBox(-76, -76, 152, 152, dice.pick([12, 76]))),
    fill(
      deep,
      `${drawBow(20)}${roundedBox(-6, -40, 12, 124, 5)}${roundedBox(-13, -14, 26, 8, 4)}M0 42H34V53H22V62H34V74H0Z`,
      tilt,
    ),
    fill(pale, drawBow(9), tilt),
  );
};

export const telephone: Scene = ({ lead, support, deep, pale }, dice) => {
  const swing = dice.between(-12, 4);
  return emblem(
    fill(support, disc(0, 0, 90)),
    fill(lead, disc(0, 8, 74)),
    stroke(deep, 3.5, `M-8 -88${'c16 2 16 14 0 12c-10 -2 -10 -6 0 -2'.repeat(4)}v10`, swing),
    fill(
      deep,
      'M-6 -42L16 -44Q24 -26 18 -8L0 -6Q-8 14 0 36L18 38Q24 56 16 74L-6 72C-36 54 -36 -24 -6 -42Z',
      swing,
    ),
    stroke(pale, 4.5, 'M32 -36q6 10 0 20M44 -42q10 16 0 32', swing),
  );
};
