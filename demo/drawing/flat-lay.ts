import { darker, lighter } from './colour';
import { group, type Svg } from './svg';

export type Slot =
  'coat' | 'jacket' | 'top' | 'long' | 'short' | 'dress' | 'shoes' | 'bag' | 'extra';

export interface Garment {
  slot: Slot;
  drawing: Svg;
}

/** Where a slot's top centre goes on a 900 x 1200 ground, its scale, and its tilt in degrees. */
type Place = [x: number, y: number, scale: number, tilt: number];
/** In the order in which the slots are laid down. */
type Layout = Partial<Record<Slot, Place>>;

const LAYOUTS: Layout[] = [
  {
    long: [320, 440, 1.27, 1],
    top: [320, 100, 1.4, 0],
    bag: [700, 400, 1.3, 6],
    shoes: [690, 810, 1.35, 7],
    extra: [715, 170, 1.3, -12],
  },
  {
    short: [330, 560, 1.5, 2],
    top: [335, 135, 1.55, 0],
    bag: [715, 470, 1.2, 6],
    shoes: [690, 840, 1.3, 12],
    extra: [730, 190, 1.25, -12],
  },
  {
    dress: [320, 90, 1.6, 1],
    bag: [705, 400, 1.3, 6],
    shoes: [730, 810, 1.25, 6],
    extra: [700, 160, 1.35, -12],
  },
  {
    long: [635, 450, 1.25, -2],
    top: [628, 125, 1.27, -1],
    jacket: [265, 95, 1.3, 3],
    bag: [200, 560, 1.2, -6],
    shoes: [290, 890, 1.15, -8],
    extra: [105, 900, 0.9, 14],
  },
  {
    short: [630, 510, 1.35, -3],
    top: [618, 160, 1.3, -1],
    jacket: [265, 100, 1.3, 3],
    bag: [225, 640, 1.35, -6],
    shoes: [600, 890, 1.2, 20],
    extra: [250, 1010, 1.05, 10],
  },
  {
    jacket: [270, 100, 1.3, 3],
    dress: [610, 130, 1.46, 0],
    bag: [190, 570, 1.2, -6],
    shoes: [230, 890, 1.2, -10],
    extra: [790, 50, 0.8, 14],
  },
  {
    long: [655, 440, 1.2, -2],
    top: [648, 120, 1.22, -1],
    coat: [270, 80, 1.3, -2],
    bag: [155, 810, 1.08, -6],
    shoes: [385, 890, 1.08, 4],
    extra: [795, 1050, 0.8, -12],
  },
  {
    short: [650, 470, 1.3, -3],
    top: [640, 130, 1.25, -1],
    coat: [270, 80, 1.34, -2],
    bag: [240, 840, 1.2, -6],
    shoes: [660, 860, 1.25, 6],
    extra: [450, 1000, 0.85, -12],
  },
  {
    coat: [270, 80, 1.3, -2],
    dress: [645, 100, 1.32, 0],
    bag: [165, 830, 1.1, -6],
    shoes: [410, 930, 1.08, 4],
    extra: [720, 1040, 0.9, -12],
  },
];

const GROUNDS = ['#eee6df', '#e9dfd3', '#f1ebe3', '#e6dbcf', '#ece4dc', '#e8e1d6', '#efe3d8'];

/** The garments laid out as one picture. `variant` picks the ground and which side is which. */
export function flatLay(garments: Garment[], variant: number): Svg {
  const layout = LAYOUTS.find(places => garments.every(({ slot }) => places[slot]));
  if (!layout) throw new Error(`No layout holds ${garments.map(({ slot }) => slot).join(', ')}.`);

  const laid = Object.entries(layout).flatMap(([slot, [x, y, scale, tilt]]) =>
    garments
      .filter(garment => garment.slot === slot)
      .map(({ drawing }) => group(`translate(${x} ${y}) rotate(${tilt}) scale(${scale})`, drawing)),
  );
  const ground = GROUNDS[variant % GROUNDS.length] as string;
  // Set in from the edges, where a tile has its badge and buttons.
  const facing = `translate(450 25) scale(${variant % 2 ? -0.9 : 0.9} 0.9) translate(-450 0)`;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="1200" viewBox="0 0 900 1200">
    <filter id="shadow" color-interpolation-filters="sRGB">
      <feDropShadow dx="2" dy="9" stdDeviation="9" flood-color="#2e1d10" flood-opacity=".32"/>
    </filter>
    <radialGradient id="daylight" cx=".3" cy=".2" r="1.1">
      <stop stop-color="${lighter(ground, 0.25)}"/><stop offset="1" stop-color="${darker(ground, 0.04)}"/>
    </radialGradient>
    <rect width="900" height="1200" fill="url(#daylight)"/>
    <g filter="url(#shadow)">${group(facing, ...laid)}</g>
  </svg>`;
}
