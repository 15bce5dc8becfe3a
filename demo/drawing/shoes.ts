import { type Cloth, cloth, strap } from './cloth';
import { darker, GOLD } from './colour';
import { dot, flipped, group, line, repeat, shape, type Svg } from './svg';

const INSOLE = cloth('#d8b890');
const SOLE =
  'M-3 0C18 0 33 34 33 72C33 104 25 124 25 156C25 180 14 190 0 190C-14 190 -24 180 -24 156C-24 126 -30 104 -30 70C-30 32 -22 0 -3 0Z';

const opening = (top: number) =>
  `M0 ${top}C16 ${top} 23 ${top + 8} 21 ${top + 30}L18 158C18 176 10 182 0 182C-10 182 -17 176 -17 158L-19 ${top + 30}C-21 ${top + 8} -14 ${top} 0 ${top}Z`;

const footbed = (top: number): Svg => INSOLE.panel(opening(top)) + line('M0 146V164', '#a98457', 5);
const welt = (colour: string): Svg => line(SOLE, colour, 5);
const upper = (leather: Cloth): Svg => leather.panel(SOLE, { folds: 'M2 14Q-10 30 -10 60' });

/** Seen from above. */
const sideBySide = (...shoe: Svg[]): Svg =>
  group('translate(37 16) rotate(3)', ...shoe) +
  group('translate(-37 0) rotate(-3)', flipped(...shoe));

/** Seen from the side, one behind the other. */
const staggered = (...shoe: Svg[]): Svg =>
  group('translate(26 0)', ...shoe) + group('translate(-14 34)', ...shoe);

export const loafers = (leather: Cloth): Svg =>
  sideBySide(
    welt(darker(leather.colour, 0.5)),
    upper(leather),
    footbed(88),
    leather.layer('M-2 12C14 12 23 40 22 72L20 98Q0 108 -19 98L-20 70C-21 40 -16 12 -2 12Z', {
      folds: 'M4 24Q-2 40 -2 60',
    }),
    leather.layer('M-29 72Q0 64 32 72L31 88Q0 81 -28 88Z'),
    line('M-13 77H15', GOLD, 3),
    dot(-13, 77, 3.6, GOLD) + dot(15, 77, 3.6, GOLD),
  );

export const balletFlats = (leather: Cloth): Svg =>
  sideBySide(
    upper(leather),
    footbed(54),
    leather.seam('M-24 30Q0 20 26 32'),
    strap('M0 51C-18 36 -20 58 0 51C18 36 20 58 0 51L-7 64M0 51L7 64', leather.light, 1.4),
  );

export const trainers = (canvas: Cloth): Svg =>
  sideBySide(
    line(SOLE, '#cfc6b8', 8) + welt('#fbf8f2'),
    upper(canvas),
    cloth('#b9b2a6').panel(opening(104)),
    canvas.seam('M-27 44Q0 26 30 44'),
    canvas.layer('M-13 48Q1 42 15 48L17 118Q1 128 -15 118Z'),
    repeat(5, n => strap(`M-13 ${56 + n * 12}L15 ${60 + n * 12}`, '#fffdf9', 3)),
    line('M-11 184Q0 191 12 184', '#3f6b52', 6),
  );

export const sandals = (leather: Cloth): Svg =>
  sideBySide(
    welt(darker(leather.colour, 0.3)),
    INSOLE.panel(SOLE),
    INSOLE.stitch('M-18 156C-18 188 19 188 19 156'),
    leather.layer('M-31 40L34 76L32 96L-33 60Z'),
    leather.layer('M31 42L-33 76L-30 96L35 62Z'),
    strap('M-25 138Q0 124 27 138', leather.colour, 6),
    line('M15 128h9v12h-9Z', GOLD, 2),
  );

export const ankleBoots = (leather: Cloth): Svg =>
  staggered(
    shape('M28 132H70L66 168H34Z', darker(leather.colour, 0.55)),
    line('M-86 163Q-50 170 -24 162Q4 142 30 138L69 135', darker(leather.colour, 0.6), 6),
    leather.layer(
      'M2 4Q32 10 62 0C60 40 62 66 70 96Q74 118 70 134L30 137Q4 140 -24 160Q-54 167 -86 161C-92 146 -72 138 -52 128C-24 112 -2 92 2 66Z',
      {
        folds: 'M14 20Q16 80 -10 112Q-34 134 -62 144M-4 88L14 96',
        details:
          shape('M22 6H46L45 62Q34 78 23 62Z', darker(leather.colour, 0.5)) +
          leather.stitch('M34 76V136M70 100Q48 104 42 136'),
      },
    ),
    strap('M56 4L59 -10', leather.colour, 5),
  );

export const heels = (leather: Cloth): Svg =>
  staggered(
    leather.panel('M48 62L78 46Q70 90 68 134H59Q60 90 48 62Z'),
    INSOLE.panel('M68 10Q44 34 16 62Q-8 86 -36 96L0 106L66 44Z'),
    leather.layer(
      'M69 8C82 22 84 44 74 58C48 66 30 84 10 112Q-2 132 -26 133L-90 131C-88 120 -58 108 -36 93Q-14 104 8 84C30 62 48 40 69 8Z',
      { folds: 'M70 32Q36 66 14 94M-24 114L-60 122' },
    ),
  );
