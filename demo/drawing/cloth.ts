import { darker, isDark, lighter, sheer } from './colour';
import { brush, dot, group, haze, idOf, line, oval, repeat, shape, type Svg } from './svg';

const band = (x: number, y: number, width: number, height: number, fill: string, opacity = 1) =>
  shape(`M${x} ${y}h${width}v${height}h${-width}Z`, sheer(fill, opacity));

const cross = (at: number, width: number, size: number, fill: string, opacity: number) =>
  band(at, 0, width, size, fill, opacity) + band(0, at, size, width, fill, opacity);

const flower = (x: number, y: number, petal: string) =>
  repeat(5, n => dot(x + 4.2 * Math.sin(n * 1.257), y + 4.2 * Math.cos(n * 1.257), 2.9, petal)) +
  dot(x, y, 1.9, '#d9a441') +
  shape(`M${x + 6} ${y + 6}q8 -1 9 7q-8 1 -9 -7`, '#8a9a6b');

/** Each weave is the side of a square tile, and what is drawn on it in the accent colour. */
const WEAVES = {
  plain: [8, () => ''],
  breton: [22, ink => band(0, 0, 22, 8, ink)],
  stripe: [11, ink => band(0, 0, 4, 11, ink)],
  pinstripe: [13, ink => band(0, 0, 1, 13, ink, 0.55)],
  gingham: [22, ink => cross(0, 11, 22, ink, 0.5)],
  check: [
    44,
    ink =>
      cross(0, 15, 44, ink, 0.3) + cross(28, 2, 44, ink, 0.6) + cross(7, 1, 44, '#ffffff', 0.5),
  ],
  dots: [26, ink => dot(6, 6, 3, ink) + dot(19, 19, 3, ink)],
  floral: [54, ink => flower(11, 12, ink) + flower(37, 36, ink) + dot(40, 9, 1.8, ink)],
  twill: [4, ink => line('M-1 5L5 -1', sheer(ink, 0.16), 1)],
  linen: [4, ink => cross(0, 1, 4, ink, 0.13)],
  rib: [7, ink => band(0, 0, 2, 7, ink, 0.3)],
  herringbone: [12, ink => line('M0 0l6 6l6 -6M0 6l6 6l6 -6', sheer(ink, 0.35), 1.5)],
  straw: [12, ink => line('M1 3h8M7 9h8M-5 9h8', sheer(ink, 0.45), 2.6)],
  cable: [
    36,
    ink =>
      line('M6 0C6 12 22 14 22 27V36M22 0Q22 8 16 12M11 17Q6 22 6 36', sheer(ink, 0.45), 2.2) +
      line('M29 0V36M34 0V36', sheer(ink, 0.3), 1.5),
  ],
} satisfies Record<string, [number, (ink: string) => Svg]>;

export type Weave = keyof typeof WEAVES;

interface PanelOptions {
  /** Soft creases, as one path. */
  folds?: string;
  /** Drawn on the panel, and cut off at its edge. */
  details?: Svg;
  /** Turns the weave, in degrees, as on a sleeve. */
  grain?: number;
}

/** A fabric or leather, and the ways in which it can be cut and sewn. */
export function cloth(colour: string, weave: Weave = 'plain', accent?: string) {
  const dark = isDark(colour);
  const shadow = darker(colour, dark ? 0.75 : 0.5);
  const light = lighter(colour, dark ? 0.22 : 0.45);
  const thread = dark ? lighter(colour, 0.17) : darker(colour, 0.26);
  const [size, drawTile] = WEAVES[weave];
  const tile = band(0, 0, size, size, colour) + drawTile(accent ?? thread);

  function panel(outline: string, { folds = '', details = '', grain = 0 }: PanelOptions = {}): Svg {
    const clip = idOf(outline);
    const pattern = idOf(tile + grain);
    const shading =
      haze(outline, shadow, 20, 0.17) +
      group('translate(-6 -2)', brush(folds, light, 14, 0.36)) +
      brush(folds, shadow, 9, 0.34);
    return [
      `<pattern id="${pattern}" width="${size}" height="${size}" patternUnits="userSpaceOnUse" patternTransform="rotate(${grain})">${tile}</pattern>`,
      `<clipPath id="${clip}">${shape(outline, colour)}</clipPath>`,
      shape(outline, weave === 'plain' ? colour : `url(#${pattern})`),
      `<g clip-path="url(#${clip})">${shading}${details}</g>`,
      line(outline, dark ? thread : darker(colour, 0.22), 0.8),
    ].join('');
  }

  return {
    colour,
    light,
    panel,
    /** A part that lies on top of another: a collar, a pocket, a belt. */
    layer: (outline: string, options?: PanelOptions) =>
      group('translate(0 1.5)', haze(outline, '#1e120a', 7, 0.24)) + panel(outline, options),
    inside: (outline: string) => shape(outline, darker(colour, dark ? 0.45 : 0.24)),
    seam: (path: string) => line(path, thread),
    stitch: (path: string, ink = thread) => line(path, ink, 1, 'stroke-dasharray="3 3"'),
    ribbing: (outline: string, grain = 0) => cloth(colour, 'rib').layer(outline, { grain }),
  };
}

export type Cloth = ReturnType<typeof cloth>;

export const button = (x: number, y: number, radius: number, colour: string): Svg =>
  dot(x, y + 0.9, radius + 0.6, '#00000040') +
  dot(x, y, radius, colour) +
  line(oval(x, y, radius * 0.55, radius * 0.55), darker(colour, 0.25), 0.7);

export const strap = (path: string, colour: string, width: number): Svg =>
  line(path, darker(colour, 0.28), width + 1.6) + line(path, colour, width);
