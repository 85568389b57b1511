/** SVG path data, for a canvas 200 wide and 186 high. Shapes that overlap in one path cut holes. */

export type Point = [x: number, y: number];

const round = (value: number): number => Math.round(value * 10) / 10;

export const repeat = (count: number, draw: (index: number) => string): string =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');

export const polygon = (...points: Point[]): string =>
  `M${points.map(point => point.map(round).join(' ')).join('L')}Z`;

export const box = (x: number, y: number, width: number, height: number): string =>
  polygon([x, y], [x + width, y], [x + width, y + height], [x, y + height]);

export const disc = (x: number, y: number, radius: number): string =>
  `M${round(x - radius)} ${round(y)}a${radius} ${radius} 0 1 0 ${radius * 2} 0a${radius} ${radius} 0 1 0 ${-radius * 2} 0Z`;

export const ring = (x: number, y: number, radius: number, thickness: number): string =>
  disc(x, y, radius) + disc(x, y, radius - thickness);

/** A doorway that stands on the canvas's bottom edge. */
export const arch = (x: number, top: number, radius: number): string =>
  `M${x - radius} 186V${top + radius}a${radius} ${radius} 0 0 1 ${radius * 2} 0V186Z`;

/** Two arcs that meet at both points: an eye, a leaf. */
export const lens = (from: Point, to: Point, radius: number): string => {
  const [start, end] = [from, to].map(point => point.map(round).join(' '));
  return `M${start}A${radius} ${radius} 0 0 1 ${end}A${radius} ${radius} 0 0 1 ${start}Z`;
};

export const around = ([x, y]: Point, radius: number, turns: number): Point => [
  x + radius * Math.cos(turns * 2 * Math.PI),
  y + radius * Math.sin(turns * 2 * Math.PI),
];

export const star = (centre: Point, outer: number, inner: number, points: number): string =>
  polygon(
    ...Array.from({ length: points * 2 }, (_, index) =>
      around(centre, index % 2 ? inner : outer, index / points / 2 - 0.25),
    ),
  );

/** Everything under a rolling line. */
export const swell = (y: number, rise: number, length: number, shift: number): string =>
  `M${-shift} ${y}q${length / 2} ${-rise} ${length} 0${`t${length} 0`.repeat(Math.ceil((200 + shift) / length))}V186H${-shift}Z`;

/** A small standing person, feet at the point. */
export const figure = (x: number, y: number): string =>
  disc(x, y - 29, 4) +
  polygon(
    [x - 5, y - 24],
    [x + 5, y - 24],
    [x + 7, y - 9],
    [x + 3, y - 9],
    [x + 3, y],
    [x - 3, y],
    [x - 3, y - 9],
    [x - 7, y - 9],
  );
