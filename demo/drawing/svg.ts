import { createHash } from 'node:crypto';
import { sheer } from './colour';

/** Markup. Every drawing has its origin at its top centre, with y running down. */
export type Svg = string;

/** Equal definitions get equal ids, so a picture may repeat one without harm. */
export const idOf = (definition: string) =>
  `i${createHash('sha1').update(definition).digest('hex').slice(0, 10)}`;

export const group = (transform: string, ...parts: Svg[]): Svg =>
  `<g transform="${transform}">${parts.join('')}</g>`;

export const flipped = (...parts: Svg[]): Svg => group('scale(-1 1)', ...parts);
export const bothSides = (...parts: Svg[]): Svg => parts.join('') + flipped(...parts);

export const repeat = (count: number, draw: (index: number) => string): string =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');

export const line = (path: string, colour: string, width = 1.2, extra = ''): Svg =>
  `<path d="${path}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round" ${extra}/>`;

export const shape = (path: string, fill: string, extra = ''): Svg =>
  `<path d="${path}" fill="${fill}" ${extra}/>`;

export const dot = (x: number, y: number, radius: number, fill: string): Svg =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;

export const oval = (x: number, y: number, rx: number, ry: number): string =>
  `M${x - rx} ${y}a${rx} ${ry} 0 1 0 ${2 * rx} 0a${rx} ${ry} 0 1 0 ${-2 * rx} 0Z`;

/** A whole outline from its right half, written with absolute M, L, Q and C commands. */
export function symmetric(half: string): string {
  const points = (half.match(/-?[\d.]+ -?[\d.]+/g) ?? []).reverse();
  const mirrored = points.map(point => (point[0] === '-' ? point.slice(1) : `-${point}`));
  const commands = ['L', ...(half.match(/[LQC]/g) ?? []).reverse()];
  const back = commands.map(name => name + mirrored.splice(0, 'LQC'.indexOf(name) + 1).join(' '));
  return `${half} ${back.join(' ')}Z`;
}

/** A line with soft edges, built up from sheer strokes. */
export const haze = (path: string, colour: string, width: number, opacity: number): Svg =>
  repeat(4, n => line(path, sheer(colour, opacity / 4), (width * (n + 1)) / 4));

/** Soft strokes that taper at both ends, one for each straight or quadratic part of the path. */
export function brush(path: string, colour: string, width: number, opacity: number): Svg {
  const strokes = path.split('M').slice(1);
  const leaf = (stroke: string, swell: number) => {
    const numbers = (stroke.match(/-?[\d.]+/g) ?? []).map(Number);
    const [x0 = 0, y0 = 0] = numbers;
    const [x1 = 0, y1 = 0] = numbers.slice(-2);
    const [x = (x0 + x1) / 2, y = (y0 + y1) / 2] = numbers.slice(2, -2);
    const across = swell / Math.hypot(x1 - x0, y1 - y0);
    const [dx, dy] = [(y1 - y0) * across, (x0 - x1) * across];
    return `M${x0} ${y0}Q${x + dx} ${y + dy} ${x1} ${y1}Q${x - dx} ${y - dy} ${x0} ${y0}`;
  };
  return repeat(4, n =>
    shape(
      strokes.map(stroke => leaf(stroke, (width * (n + 1)) / 4)).join(''),
      sheer(colour, opacity / 4),
    ),
  );
}
