// Helpers return path data: joining the strings makes many marks cost one element.
// They all wind clockwise, because overlapping marks of opposite winding cut holes.

export type Point = readonly [x: number, y: number];

/** Beyond the edge of any crop. */
export const FAR = 1400;

export function round(value: number): number {
  return Math.round(value * 10) / 10;
}

/** A template tag that rounds its numbers. */
export function path(parts: TemplateStringsArray, ...values: number[]): string {
  return values.reduce(
    (text, value, index) => `${text}${round(value)}${parts[index + 1]}`,
    parts[0] ?? '',
  );
}

export function repeat(count: number, draw: (index: number) => string): string {
  let marks = '';
  for (let index = 0; index < count; index += 1) marks += draw(index);
  return marks;
}

export function bothSides(draw: (side: 1 | -1) => string): string {
  return draw(-1) + draw(1);
}

export function polar(radius: number, degrees: number, x = 0, y = 0): Point {
  const radians = (degrees * Math.PI) / 180;
  return [x + radius * Math.cos(radians), y + radius * Math.sin(radians)];
}

export function polyline(...points: Point[]): string {
  return points.reduce((text, [x, y]) => `${text}${text ? 'L' : 'M'}${round(x)} ${round(y)}`, '');
}

export function polygon(...points: Point[]): string {
  const signedArea = points.reduce((area, point, index) => {
    const previous = points.at(index - 1) ?? point;
    return area + previous[0] * point[1] - point[0] * previous[1];
  }, 0);
  return `${polyline(...(signedArea < 0 ? points.reverse() : points))}Z`;
}

export function box(x: number, y: number, width: number, height: number): string {
  return path`M${x} ${y}h${width}v${height}h${-width}Z`;
}

export function roundedBox(
  x: number,
  y: number,
  width: number,
  height: number,
  radius: number,
): string {
  const corner = (across: number, down: number): string =>
    path`a${radius} ${radius} 0 0 1 ${across * radius} ${down * radius}`;
  return (
    path`M${x + radius} ${y}H${x + width - radius}` +
    corner(1, 1) +
    path`V${y + height - radius}` +
    corner(-1, 1) +
    path`H${x + radius}` +
    corner(-1, -1) +
    path`V${y + radius}` +
    `${corner(1, -1)}Z`
  );
}

export function oval(x: number, y: number, radiusX: number, radiusY: number): string {
  const arc = path`a${radiusX} ${radiusY} 0 0 1`;
  const across = 2 * round(radiusX);
  return path`M${x - radiusX} ${y}` + `${arc} ${across} 0${arc} ${-across} 0Z`;
}

export function disc(x: number, y: number, radius: number): string {
  return oval(x, y, radius, radius);
}

export function halfDisc(x: number, y: number, radius: number, degrees: number): string {
  const [startX, startY] = polar(radius, degrees, x, y);
  const [endX, endY] = polar(radius, degrees + 180, x, y);
  return path`M${startX} ${startY}A1 1 0 0 1 ${endX} ${endY}Z`;
}

export function ground(y: number): string {
  return box(-FAR, y, 2 * FAR, FAR);
}
