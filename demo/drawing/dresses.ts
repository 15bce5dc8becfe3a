import { gathers } from './bottoms';
import { button, type Cloth, strap } from './cloth';
import { shortSleeve } from './sleeves';
import { bothSides, group, repeat, type Svg, symmetric } from './svg';
import { shirtCollar } from './tops';

const BODICE_FOLDS = 'M-70 120Q-48 160 -46 206M70 120Q50 160 48 206';
const bodice = (neck: string) => symmetric(`${neck} L92 24 L86 112Q76 170 66 216L0 220`);

const capSleeves = (fabric: Cloth): Svg =>
  bothSides(group('translate(2 2) scale(.85)', shortSleeve(fabric)));

const fullSkirt = (fabric: Cloth, details: Svg = ''): Svg =>
  fabric.panel(
    symmetric('M0 208L66 208C108 290 140 450 166 588Q140 610 108 604Q82 624 52 614Q26 628 0 620'),
    { folds: gathers(8, 216, 620, 62, 170), details },
  );

const sash = (fabric: Cloth): Svg =>
  fabric.layer(symmetric('M0 204L69 200L69 221L0 226'), { grain: 90 }) +
  fabric.layer('M34 214Q28 280 40 344L56 334Q44 280 44 214Z') +
  fabric.layer('M40 212Q72 256 78 314L92 300Q80 250 48 208Z') +
  fabric.layer('M40 212Q6 180 0 204Q2 232 40 212Q76 178 84 202Q82 228 40 212Z') +
  fabric.layer('M33 204Q40 200 48 204V221Q40 225 33 221Z');

export const wrapDress = (fabric: Cloth): Svg =>
  fabric.inside(symmetric('M0 8Q22 8 40 0L40 60L0 130')) +
  fullSkirt(fabric, fabric.seam('M44 220Q60 440 -20 620')) +
  fabric.panel(bodice('M0 112Q26 66 40 0'), { folds: BODICE_FOLDS }) +
  fabric.layer('M-40 0Q-20 110 60 204L46 208Q-32 116 -51 5Z') +
  capSleeves(fabric) +
  sash(fabric);

export const shirtDress = (fabric: Cloth): Svg =>
  fabric.inside(symmetric('M0 0L38 0L0 60')) +
  fullSkirt(fabric) +
  fabric.panel(bodice('M0 38Q26 22 38 0'), { folds: BODICE_FOLDS }) +
  fabric.layer('M-8 38H8V621H-8Z') +
  repeat(11, n => button(0, 62 + n * 50, 3.8, '#efe6d6')) +
  capSleeves(fabric) +
  shirtCollar(fabric) +
  sash(fabric);

export const slipDress = (fabric: Cloth): Svg =>
  bothSides(strap('M50 80L48 4Q46 -2 43 4L38 100', fabric.colour, 3)) +
  fabric.inside('M-68 106Q0 98 68 106L0 150Z') +
  fabric.panel(
    symmetric(
      'M0 124Q30 104 50 72Q60 106 78 124C76 170 64 200 68 236C96 310 92 400 104 490Q112 560 128 610Q96 628 66 620Q32 634 0 626',
    ),
    {
      folds:
        'M-46 130Q-30 200 -44 260M44 150Q10 230 -30 300M-52 330Q-44 480 -70 618M52 290Q44 460 70 618M4 400Q14 520 2 624',
      details: bothSides(fabric.seam('M0 150Q40 172 75 154')),
    },
  );

export const sundress = (fabric: Cloth): Svg =>
  bothSides(fabric.panel('M38 92L40 2Q48 -3 57 2L60 92Z')) +
  fabric.panel(symmetric('M0 440L128 430L170 584Q142 604 110 598Q82 618 54 608Q26 622 0 614'), {
    folds: gathers(12, 440, 620, 126, 176),
  }) +
  fabric.layer(symmetric('M0 200L68 198C100 270 118 360 132 440Q68 464 0 464'), {
    folds: gathers(8, 204, 464, 64, 134),
  }) +
  fabric.layer(symmetric('M0 94Q32 80 64 82L79 118Q76 170 68 208L0 214'), {
    folds: 'M-40 110L-34 206M44 110L38 206',
    details: bothSides(fabric.seam('M44 84Q48 150 36 212')),
  }) +
  repeat(3, n => button(0, 114 + n * 38, 4, '#efe6d6'));
