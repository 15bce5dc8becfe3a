import { button, type Cloth, cloth, strap } from './cloth';
import { GOLD, TAN } from './colour';
import { bothSides, dot, line, oval, repeat, shape, type Svg, symmetric } from './svg';

export const tote = (leather: Cloth): Svg =>
  strap('M-34 84C-36 -4 42 -4 40 84', leather.colour, 6) +
  leather.panel(symmetric('M0 76L98 74L86 214Q84 226 72 226L0 228'), {
    folds: 'M-66 90Q-56 160 -60 220M72 96Q62 160 66 218',
    details: leather.stitch('M-97 83L0 85L97 83') + bothSides(leather.seam('M84 76L70 226')),
  }) +
  strap('M-42 106C-48 2 48 2 42 106', leather.colour, 7) +
  bothSides(leather.layer('M35 98H49V122L42 129L35 122Z'), button(42, 112, 2.8, GOLD));

export const crossbody = (leather: Cloth): Svg =>
  strap(
    'M-70 108C-104 40 -50 -6 0 8C44 20 20 62 -6 48C-30 30 40 -16 76 26Q94 56 70 108',
    leather.colour,
    5,
  ) +
  leather.panel(symmetric('M0 98L66 98Q80 98 80 114L82 170Q80 222 0 222')) +
  leather.layer(symmetric('M0 96L66 96Q81 96 81 112L80 146Q72 186 0 188'), {
    folds: 'M-40 116Q0 108 50 118',
    details: bothSides(leather.stitch('M74 104V144Q68 180 0 182')),
  }) +
  leather.layer('M-8 160H8V204L0 210L-8 204Z') +
  line('M-12 172h24v18h-24ZM0 172v10', GOLD, 3);

export const basket = (straw: Cloth): Svg =>
  straw.inside(oval(0, 86, 100, 13)) +
  straw.panel(symmetric('M0 98Q60 98 101 86C100 150 88 200 68 218Q36 228 0 228'), {
    folds: 'M-60 110Q-56 170 -40 220M70 110Q64 170 48 218',
  }) +
  strap('M-100 87Q0 110 100 87', straw.colour, 6) +
  strap('M-40 128C-52 -10 52 -10 40 128', TAN, 7) +
  bothSides(cloth(TAN).layer(oval(40, 130, 9, 13)), dot(40, 131, 2.4, GOLD));

export const clutch = (leather: Cloth): Svg =>
  line('M-74 112C-90 30 -20 20 10 44C40 66 96 30 74 112', GOLD, 3.6, 'stroke-dasharray="3 4"') +
  leather.panel(symmetric('M0 108L80 108Q88 108 88 116L88 202Q88 210 80 210L0 210')) +
  leather.layer(symmetric('M0 106L82 106Q89 106 89 114L88 140L0 180'), {
    folds: 'M-50 124H56',
    details: bothSides(leather.stitch('M84 136L0 174')),
  }) +
  button(0, 172, 7, GOLD);

export const sunglasses = (frame: Cloth): Svg =>
  strap('M-58 46L34 22M58 46L-34 22', frame.colour, 3.4) +
  strap('M-9 50Q0 43 9 50', frame.colour, 4) +
  bothSides(
    shape('M8 48Q32 36 61 42C62 68 50 80 34 80C18 80 8 66 8 48Z', '#3b302b'),
    strap('M8 48Q32 36 61 42C62 68 50 80 34 80C18 80 8 66 8 48Z', frame.colour, 4.5),
  ) +
  line('M22 62L32 50M-46 62L-36 50', '#ffffff40', 4);

export const hoops = (metal: Cloth): Svg =>
  [oval(-25, 46, 19, 19), oval(25, 60, 19, 19)]
    .map(ring => strap(ring, metal.colour, 4.6) + line(ring, metal.light, 1.2))
    .join('');

export const sunHat = (straw: Cloth): Svg =>
  straw.panel(oval(0, 52, 84, 82), {
    details: repeat(4, n => straw.seam(oval(0, 52, 54 + n * 8, 52 + n * 8))),
  }) +
  strap(`${oval(0, 52, 44, 43)}M30 84L54 124M30 84L68 106`, '#2c2a2b', 7) +
  straw.layer(oval(0, 50, 41, 40), { folds: 'M-12 34Q6 50 -6 70' });

export const beanie = (wool: Cloth): Svg =>
  wool.panel(symmetric('M0 0C36 0 54 34 54 80L0 80'), { folds: 'M-14 8L-26 66M18 8L28 66' }) +
  wool.ribbing(symmetric('M0 66L56 68Q60 88 56 106L0 109'));

export const watch = (leather: Cloth): Svg =>
  leather.panel('M-9 -16H9V118Q0 132 -9 118Z') +
  line('M-10 -20h20v12h-20Z', GOLD, 2.4) +
  dot(0, 48, 21, GOLD) +
  dot(0, 48, 17.5, '#fbf7ee') +
  line('M0 36V48L8 53', '#3b302b', 1.6);
